import { randomUUID } from 'node:crypto';
import {
    createRecord,
    deleteRecord,
    findRecords,
    getRecord,
    getRoleGrant,
    invitationType,
    memberType,
    Refusal,
    updateRecord,
    workspaceProfileType,
    type Decision,
    type Reading,
    type User,
} from '@cuelamp/core';
import type { Transaction } from '../../edits/transaction';
import { hashSecret } from '../../security/secrets';
import type { Database } from '../../storage/database';

function selectValidInvitations(database: Database, now: string) {
    return database
        .selectFrom('invitations')
        .select(['id', 'workspaceId', 'email', 'role'])
        .where('expiresAt', '>', now);
}

export function getValidInvitation(database: Database, code: string, now: string) {
    return selectValidInvitations(database, now)
        .where('codeHash', '=', hashSecret(code))
        .executeTakeFirstOrThrow(
            () =>
                new Refusal(
                    'invalid_invitation',
                    'This invitation has expired, was withdrawn or was already used. Ask the studio for a new one.',
                    { field: 'code' },
                ),
        );
}

function* decideJoin(workspaceId: string, invitationId: string, user: User): Reading<Decision> {
    const invitation = yield* getRecord(invitationType, invitationId);
    const profile = yield* getRecord(workspaceProfileType, workspaceId);
    const [member] = yield* findRecords(memberType, { userId: user.id });
    const fields = { ...getRoleGrant(profile, invitation.role), active: true };

    const changes = [deleteRecord(invitationType, invitation)];
    if (!member) {
        changes.push(
            createRecord(memberType, { ...fields, id: randomUUID(), userId: user.id, displayName: user.name }),
        );
    } else if (!member.active) {
        changes.push(updateRecord(memberType, member, fields));
    }
    return { changes, summary: `${user.name} joined` };
}

/** Makes `user` a member of the workspace that `code` invites them to, and returns its id. */
export async function acceptInvitation(
    transaction: Transaction,
    code: string,
    user: User,
    now: string,
): Promise<string> {
    const { workspaceId, email } = await getValidInvitation(transaction.database, code, now);
    if (email !== user.email) {
        throw new Refusal('wrong_account', `This invitation is for ${email}, but you signed in as ${user.email}.`);
    }
    const workspace = await transaction.lockWorkspace(workspaceId);
    // Checked again under the lock, because the code may have been used or replaced in the meantime.
    const { id } = await getValidInvitation(transaction.database, code, now);
    await workspace.writeDecision('invitation.accept', await workspace.read(decideJoin(workspaceId, id, user)));
    return workspaceId;
}

/** Accepts every valid invitation to a user whose email was verified without a code. Returns the workspace ids. */
export async function acceptAllInvitations(transaction: Transaction, user: User, now: string): Promise<string[]> {
    const invitations = await selectValidInvitations(transaction.database, now)
        .where('email', '=', user.email)
        .orderBy('workspaceId')
        .execute();
    for (const { id, workspaceId } of invitations) {
        const workspace = await transaction.lockWorkspace(workspaceId);
        await workspace.writeDecision('invitation.accept', await workspace.read(decideJoin(workspaceId, id, user)));
    }
    return invitations.map(({ workspaceId }) => workspaceId);
}
