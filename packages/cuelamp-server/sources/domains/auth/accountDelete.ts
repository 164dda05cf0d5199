import {
    findRecords,
    getRecord,
    listMemberChanges,
    memberType,
    workspaceProfileType,
    type Decision,
    type Reading,
    type User,
} from '@cuelamp/core';
import { sql } from 'kysely';
import type { ServerContext } from '../../context';
import { runTransaction } from '../../edits/transaction';
import type { Database } from '../../storage/database';
import { withdrawInvitationsTo } from '../team/invitationWithdraw';
import { deleteUserTokens } from './tokenDelete';
import { lockUser } from './users';

/** Returns, in lock order, the workspaces where the user is or was a member, or is invited. */
async function listRelatedWorkspaceIds(database: Database, { id, email }: User): Promise<string[]> {
    const rows = await database
        .selectFrom('members')
        .select('workspaceId')
        .where('userId', '=', id)
        .union(database.selectFrom('invitations').select('workspaceId').where('email', '=', email))
        .orderBy('workspaceId')
        .execute();
    return rows.map(({ workspaceId }) => workspaceId);
}

function* decideDeparture(workspaceId: string, user: User, now: string): Reading<Decision> {
    const profile = yield* getRecord(workspaceProfileType, workspaceId);
    const [member] = yield* findRecords(memberType, { userId: user.id });
    return {
        changes: member ? yield* listMemberChanges(member, { active: false, userId: null }, profile, now) : [],
        summary: `${member?.displayName ?? user.name} left the studio`,
    };
}

/** The LIKE condition must equal the predicate of the index `edit_log_with_invitations`. */
async function eraseEmailFromEditLog(database: Database, email: string): Promise<void> {
    const emailField = `"email":${JSON.stringify(email)}`;
    await sql`
        update edit_log set changes = replace(changes::text, ${emailField}, '"email":""')::json
        where changes::text like '%"collection":"invitations"%' and strpos(changes::text, ${emailField}) > 0
    `.execute(database);
}

/** Removes the user's sign-in, email and memberships, or nothing if they are the sole owner of any workspace. */
export async function deleteAccount(context: ServerContext, userId: string): Promise<void> {
    const deletedTokenIds = await runTransaction(context, async (transaction) => {
        const { database } = transaction;
        const user = await lockUser(transaction, userId);
        for (const workspaceId of await listRelatedWorkspaceIds(database, user)) {
            const workspace = await transaction.lockWorkspace(workspaceId);
            const departure = await workspace.read(decideDeparture(workspaceId, user, context.services.clock.getNow()));
            await workspace.writeDecision('account.delete', departure);
            await withdrawInvitationsTo(workspace, user.email);
        }
        await eraseEmailFromEditLog(database, user.email);
        const tokenIds = await deleteUserTokens(database, userId);
        await database.deleteFrom('users').where('id', '=', userId).execute();
        return tokenIds;
    });
    context.live.revokeTokens(deletedTokenIds);
}
