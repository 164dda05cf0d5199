import {
    bankConnectEndpoint,
    bankDisconnectEdit,
    bankImportRequestEdit,
    bankSetupEndpoint,
    unreconciledCountEndpoint,
} from '@cuelamp/core';
import { defineEditEffect } from '../../../edits/editEffect';
import { enqueueJob } from '../../../jobs/job';
import type { Domain } from '../../domain';
import { connectBank } from './bankConnect';
import { updateConnectionState } from './connectionState';
import { bankImportJob, bankImportScheduleJob } from './importJobs';

export const bankDomain: Domain = {
    jobs: [bankImportJob, bankImportScheduleJob],
    editEffects: [
        defineEditEffect(bankImportRequestEdit, ({ transaction, editContext }) =>
            enqueueJob(transaction, bankImportJob, { workspaceId: editContext.workspaceId }),
        ),
        defineEditEffect(bankDisconnectEdit, ({ transaction, editContext }) =>
            updateConnectionState(transaction.database, editContext.workspaceId, { encryptedAccessUrl: null }),
        ),
    ],
    registerRoutes(router, context) {
        router.addWorkspaceEndpoint(bankSetupEndpoint, () => ({ url: context.services.bank?.setupUrl ?? null }));

        router.addWorkspaceEndpoint(bankConnectEndpoint, ({ setupToken }, { readContext: { workspaceId, actor } }) =>
            connectBank(context, { workspaceId, memberId: actor.memberId }, setupToken),
        );

        router.addWorkspaceEndpoint(unreconciledCountEndpoint, (_input, { readContext }) =>
            context.database
                .selectFrom('bankTransactions')
                .select(({ fn }) => fn.countAll<number>().as('count'))
                .where('workspaceId', '=', readContext.workspaceId)
                .where('reconciled', '=', false)
                .where('amount', '<', 0)
                .executeTakeFirstOrThrow(),
        );
    },
};
