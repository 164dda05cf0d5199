import {
    expenseCategoryListEndpoint,
    expenseMonthTotalEndpoint,
    readExpenseMonthTotal,
    receiptConsentEndpoint,
    receiptConsentGrantEndpoint,
    receiptConsentRevokeEndpoint,
    receiptDeleteEdit,
    receiptFileDownload,
    receiptPageDownload,
    receiptReadEdit,
    receiptType,
    receiptUploadEndpoint,
} from '@cuelamp/core';
import { defineEditEffect } from '../../../edits/editEffect';
import { enqueueJob } from '../../../jobs/job';
import { readWorkspace } from '../../../storage/recordRead';
import type { Domain } from '../../domain';
import { listExpenseCategories } from './expenseCategoryList';
import { grantReceiptConsent, readReceiptConsent, revokeReceiptConsent } from './receiptConsent';
import { downloadReceiptFile, downloadReceiptPage } from './receiptDownload';
import { receiptFilesDeleteJob } from './receiptFilesDeleteJob';
import { receiptReadJob } from './receiptReadJob';
import { handleReceiptUpload, RECEIPT_UPLOAD_ROUTE_SCHEMA } from './receiptUpload';
import { workspaceFilesDeleteJob } from './workspaceFilesDeleteJob';

export const expensesDomain: Domain = {
    jobs: [receiptReadJob, receiptFilesDeleteJob, workspaceFilesDeleteJob],
    editEffects: [
        defineEditEffect(receiptReadEdit, ({ transaction, input, editContext: { workspaceId, actor } }) =>
            enqueueJob(transaction, receiptReadJob, { workspaceId, receiptId: input.id, memberId: actor.memberId }),
        ),
        defineEditEffect(receiptDeleteEdit, ({ transaction, changes }) => {
            const deletion = changes.find(({ collection }) => collection === receiptType.collection);
            const { fileKey } = receiptType.schema.parse(deletion?.before);
            return enqueueJob(transaction, receiptFilesDeleteJob, { fileKey });
        }),
    ],
    registerRoutes(router, context) {
        router.addWorkspaceEndpoint(expenseCategoryListEndpoint, async (_input, { readContext }) => ({
            items: await listExpenseCategories(context.database, readContext),
            nextCursor: null,
        }));
        router.addWorkspaceEndpoint(expenseMonthTotalEndpoint, (input, { readContext }) =>
            readWorkspace(context.database, readContext.workspaceId, readExpenseMonthTotal(input)),
        );

        router.addWorkspaceEndpoint(
            receiptUploadEndpoint,
            (_input, { request, readContext }) => handleReceiptUpload(context, request, readContext),
            RECEIPT_UPLOAD_ROUTE_SCHEMA,
        );
        router.addDownload(receiptFileDownload, ({ id }, { readContext }) =>
            downloadReceiptFile(context, readContext, id),
        );
        router.addDownload(receiptPageDownload, ({ id, page }, { readContext }) =>
            downloadReceiptPage(context, readContext, id, page),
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
