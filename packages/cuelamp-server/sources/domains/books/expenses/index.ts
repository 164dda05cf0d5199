import {
    expenseCategoryListEndpoint,
    expenseMonthTotalEndpoint,
    readExpenseMonthTotal,
    receiptConsentEndpoint,
    receiptConsentGrantEndpoint,
    receiptConsentRevokeEndpoint,
} from '@cuelamp/core';
import { readWorkspace } from '../../../storage/recordRead';
import type { Domain } from '../../domain';
import { listExpenseCategories } from './expenseCategoryList';
import { grantReceiptConsent, readReceiptConsent, revokeReceiptConsent } from './receiptConsent';
import { workspaceFilesDeleteJob } from './workspaceFilesDeleteJob';

export const expensesDomain: Domain = {
    jobs: [workspaceFilesDeleteJob],
    registerRoutes(router, context) {
        router.addWorkspaceEndpoint(expenseCategoryListEndpoint, async (_input, { readContext }) => ({
            items: await listExpenseCategories(context.database, readContext),
            nextCursor: null,
        }));
        router.addWorkspaceEndpoint(expenseMonthTotalEndpoint, (input, { readContext }) =>
            readWorkspace(context.database, readContext.workspaceId, readExpenseMonthTotal(input)),
        );

        router.addUserEndpoint(receiptConsentEndpoint, (_input, { identity }) =>
            readReceiptConsent(context, identity.userId),
        );
        router.addUserEndpoint(receiptConsentGrantEndpoint, ({ readerName }, { identity }) =>
            grantReceiptConsent(context, identity.userId, readerName),
        );
        router.addUserEndpoint(receiptConsentRevokeEndpoint, (_input, { identity }) =>
            revokeReceiptConsent(context, identity.userId),
        );
    },
};
