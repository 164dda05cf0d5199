import { getRecord, memberType, updateRecord, type User } from '@cuelamp/core';
import type { ServerContext } from '../../context';
import { runTransaction } from '../../edits/transaction';
import { lockUser } from './users';

/** Sets the user's name, and their display name in every workspace where they are active. */
export function renameAccount(context: ServerContext, userId: string, name: string): Promise<User> {
    return runTransaction(context, async (transaction) => {
        const { database } = transaction;
        const { email } = await lockUser(transaction, userId);
        await database.updateTable('users').set({ name }).where('id', '=', userId).execute();

        const members = await database
            .selectFrom('members')
            .select(['id', 'workspaceId'])
            .where('userId', '=', userId)
            .where('active', '=', true)
            .orderBy('workspaceId')
            .execute();
        for (const { id, workspaceId } of members) {
            const workspace = await transaction.lockWorkspace(workspaceId);
            const member = await workspace.read(getRecord(memberType, id));
            const changes = [updateRecord(memberType, member, { displayName: name })];
            await workspace.writeDecision('account.rename', { changes, summary: `Rename ${member.displayName}` }, id);
        }
        return { id: userId, email, name };
    });
}
