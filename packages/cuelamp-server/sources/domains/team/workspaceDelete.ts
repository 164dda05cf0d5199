import { createForbiddenRefusal, getRecord, isActiveOwner, memberType, type ReadContext } from '@cuelamp/core';
import type { ServerContext } from '../../context';
import { runTransaction } from '../../edits/transaction';
import { enqueueJob } from '../../jobs/job';
import { workspaceFilesDeleteJob } from '../books/expenses/workspaceFilesDeleteJob';

export async function deleteWorkspace(context: ServerContext, { workspaceId, actor }: ReadContext): Promise<void> {
    await runTransaction(context, async (transaction) => {
        const workspace = await transaction.lockWorkspace(workspaceId);
        // Checked again under the lock, because another owner may just have removed the actor.
        if (!isActiveOwner(await workspace.read(getRecord(memberType, actor.memberId)))) throw createForbiddenRefusal();
        await transaction.database.deleteFrom('workspaces').where('id', '=', workspaceId).execute();
        await enqueueJob(transaction, workspaceFilesDeleteJob, { workspaceId });
    });
    context.live.revokeWorkspace(workspaceId);
}
