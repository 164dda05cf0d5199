import {
    addMilliseconds,
    createNonMemberRefusal,
    createSignInRefusal,
    DAY_MS,
    getDurationMs,
    MINUTE_MS,
    type Actor,
    type ReadContext,
} from '@cuelamp/core';
import { hashSecret } from '../../security/secrets';
import { buildRequestSource, runBatched } from '../../storage/batchedStatement';
import type { Database } from '../../storage/database';
import type { EditLogRow } from '../../storage/editLog';

const TOKEN_LIFETIME_MS = 90 * DAY_MS;
/** `last_used_at` is rewritten at most this often, so that most requests do not write it. */
const TOKEN_RENEWAL_INTERVAL_MS = 15 * MINUTE_MS;

export interface Credential {
    token: string;
    expectedUserId?: string;
}

export interface Identity {
    tokenId: string;
    userId: string;
}

export type StoredResponse = Pick<EditLogRow, 'name' | 'revision' | 'changes' | 'refusal' | 'warning'>;

export interface WorkspaceAccess extends Identity {
    readContext: ReadContext;
    revision: number;
    /** The first response to the idempotency key, if the member has used it. */
    storedResponse: StoredResponse | null;
}

type TokenRow = Identity & { lastUsedAt: string };
type MembershipColumns = Actor &
    Pick<ReadContext, 'timezone' | 'weekStart'> &
    Pick<WorkspaceAccess, 'revision' | 'storedResponse'>;

const WORKSPACE_ACCESS_QUERY = `
    select "batchIndex", token.id as "tokenId", token.user_id as "userId", token.last_used_at as "lastUsedAt",
        member.id as "memberId", member.role, member.permissions,
        workspace.revision, profile.timezone, profile.week_start as "weekStart",
        (select json_build_object('name', name, 'revision', revision, 'changes', changes, 'refusal', refusal, 'warning', warning)
            from edit_log
            where workspace_id = "workspaceId" and member_id = member.id and idempotency_key = "idempotencyKey") as "storedResponse"
    from ${buildRequestSource('"tokenHash" text, "expiryCutoff" timestamptz, "workspaceId" uuid, "idempotencyKey" uuid')}
    join auth_tokens token on token.token_hash = "tokenHash" and token.last_used_at > "expiryCutoff"
    left join members member on member.user_id = token.user_id and member.workspace_id = "workspaceId" and member.active
    left join workspaces workspace on workspace.id = "workspaceId"
    left join workspace_profiles profile on profile.workspace_id = "workspaceId" and profile.id = "workspaceId"`;

/** A token last used at or before the returned instant has expired. */
export function getTokenExpiryCutoff(now: string): string {
    return addMilliseconds(now, -TOKEN_LIFETIME_MS);
}

async function acceptToken<Row extends TokenRow>(
    database: Database,
    row: Row | undefined,
    credential: Credential,
    now: string,
): Promise<Row> {
    if (!row || (credential.expectedUserId && credential.expectedUserId !== row.userId)) throw createSignInRefusal();
    if (getDurationMs(row.lastUsedAt, now) > TOKEN_RENEWAL_INTERVAL_MS) {
        await database.updateTable('authTokens').set({ lastUsedAt: now }).where('id', '=', row.tokenId).execute();
    }
    return row;
}

export async function loadIdentity(database: Database, credential: Credential, now: string): Promise<Identity> {
    const row = await database
        .selectFrom('authTokens')
        .select(['id as tokenId', 'userId', 'lastUsedAt'])
        .where('tokenHash', '=', hashSecret(credential.token))
        .where('lastUsedAt', '>', getTokenExpiryCutoff(now))
        .executeTakeFirst();
    return acceptToken(database, row, credential, now);
}

/** Checks the token and the membership and looks up the idempotency key, in one round trip. */
export async function loadWorkspaceAccess(
    database: Database,
    credential: Credential,
    workspaceId: string,
    now: string,
    idempotencyKey: string | null = null,
): Promise<WorkspaceAccess> {
    const request = {
        tokenHash: hashSecret(credential.token),
        expiryCutoff: getTokenExpiryCutoff(now),
        workspaceId,
        idempotencyKey,
    };
    const rows = await runBatched<TokenRow & (MembershipColumns | { memberId: null })>(
        database,
        WORKSPACE_ACCESS_QUERY,
        request,
    );
    const row = await acceptToken(database, rows[0], credential, now);
    if (row.memberId === null) throw createNonMemberRefusal();

    const { tokenId, userId, memberId, role, permissions, timezone, weekStart, revision, storedResponse } = row;
    const readContext = { actor: { memberId, role, permissions }, workspaceId, timezone, weekStart, now };
    return { tokenId, userId, revision, storedResponse, readContext };
}
