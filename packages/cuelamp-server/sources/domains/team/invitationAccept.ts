import { randomUUID } from 'node:crypto';
import {
    createRecord,
    deleteRecord,
    findRecords,
    getRecord,
    getRolePermissions,
    invitationType,
    memberType,
    Refusal,
    updateRecord,
    workspaceProfileType,
    type Decision,
    type Reading,
    type User,
} from '@cuelamp/core';
import type { ServerContext } from '../../context';
import { runTransaction } from '../../edits/transaction';
import { hashSecret } from '../../security/secrets';
import type { Database } from '../../storage/database';
import { hashPassword, verifyPassword } from '../auth/passwords';

function getValidInvitation(database: Database, code: string, now: string) {
    return database
        .selectFrom('invitations')
        .select(['id', 'workspaceId', 'email'])
        .where('codeHash', '=', hashSecret(code))
        .where('expiresAt', '>', now)
        .executeTakeFirstOrThrow(
            () =>
                new Refusal(
                    'invalid_invitation',
                    'This invitation has expired or was already used. Ask the studio for a new one.',
                    { field: 'code' },
                ),
        );
}

function* decideJoin(workspaceId: string, invitationId: string, user: User): Reading<Decision> {
    const invitation = yield* getRecord(invitationType, invitationId);
    const profile = yield* getRecord(workspaceProfileType, workspaceId);
    const [member] = yield* findRecords(memberType, { userId: user.id });
    const { role } = invitation;
    const fields = { role, permissions: getRolePermissions(profile, role), hasCustomPermissions: false, active: true };

    const changes = [deleteRecord(invitationType, invitation)];
    if (!member)
        changes.push(
            createRecord(memberType, { ...fields, id: randomUUID(), userId: user.id, displayName: user.name }),
        );
    else if (!member.active) changes.push(updateRecord(memberType, member, fields));
    return { changes, summary: `${user.name} joined` };
}

/** Creates the account if the invited email has none. For an existing account, `password` must be its password. */
export async function acceptInvitation(
    context: ServerContext,
    { code, name, password }: { code: string; name: string; password: string },
): Promise<{ user: User; workspaceId: string }> {
    const now = context.services.clock.getNow();
    const { workspaceId, email } = await getValidInvitation(context.database, code, now);
    const existingUser = await context.database
        .selectFrom('users')
        .selectAll()
        .where('email', '=', email)
        .executeTakeFirst();
    if (existingUser && !(await verifyPassword(existingUser.passwordHash, password))) {
        throw new Refusal('wrong_credentials', 'You already have an account. Enter its password.', {
            status: 401,
            field: 'password',
        });
    }
    const userRow = existingUser ?? { id: randomUUID(), email, name, passwordHash: await hashPassword(password) };
    const user = { id: userRow.id, email, name: userRow.name };

    await runTransaction(context, async (transaction) => {
        const workspace = await transaction.lockWorkspace(workspaceId);
        // Checked again under the lock, so that two requests cannot both use the code.
        const invitation = await getValidInvitation(transaction.database, code, now);
        if (!existingUser) await transaction.database.insertInto('users').values(userRow).execute();
        await workspace.writeDecision(
            'invitation.accept',
            await workspace.read(decideJoin(workspaceId, invitation.id, user)),
        );
    });
    return { user, workspaceId };
}
