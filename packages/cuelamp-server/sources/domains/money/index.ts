import {
    getInvoiceFileName,
    getRecord,
    invoicePdfDownload,
    invoiceRemindEdit,
    invoiceSendEdit,
    invoiceType,
    paymentTotalsEndpoint,
    readUnbilledBookings,
    readVisibleRecord,
    unbilledBookingsEndpoint,
    workspaceProfileType,
    type EditDefinition,
} from '@cuelamp/core';
import { defineEditEffect, listWrittenRecords, type EditEffect } from '../../edits/editEffect';
import { enqueueJob } from '../../jobs/job';
import { readWorkspace } from '../../storage/recordRead';
import type { Domain } from '../domain';
import { clientRenameEffect } from './clientRename';
import { invoiceMailJob } from './invoiceMailJob';
import { renderInvoicePdf } from './invoicePdf';
import { readPaymentTotals } from './paymentTotalsRead';

/** Enqueues the mail that `edit` appended to an invoice, if any. */
function createMailEffect(edit: EditDefinition): EditEffect {
    return defineEditEffect(edit, async ({ transaction, changes, editContext: { workspaceId } }) => {
        for (const invoice of listWrittenRecords(invoiceType, changes)) {
            const mail = invoice.mails.at(-1);
            if (mail)
                await enqueueJob(transaction, invoiceMailJob, { workspaceId, invoiceId: invoice.id, mailId: mail.id });
        }
    });
}

export const moneyDomain: Domain = {
    editEffects: [createMailEffect(invoiceSendEdit), createMailEffect(invoiceRemindEdit), clientRenameEffect],
    jobs: [invoiceMailJob],
    registerRoutes(router, { database }) {
        router.addWorkspaceEndpoint(paymentTotalsEndpoint, async (period, { readContext }) => ({
            months: await readPaymentTotals(database, readContext.workspaceId, period),
        }));

        router.addWorkspaceEndpoint(unbilledBookingsEndpoint, async (_input, { readContext }) => ({
            items: await readWorkspace(database, readContext.workspaceId, readUnbilledBookings(readContext.now)),
            nextCursor: null,
        }));

        router.addDownload(invoicePdfDownload, async ({ id }, { readContext }) => {
            const { workspaceId } = readContext;
            const invoice = await readWorkspace(database, workspaceId, readVisibleRecord(invoiceType, id, readContext));
            const studio = await readWorkspace(database, workspaceId, getRecord(workspaceProfileType, workspaceId));
            return {
                fileName: getInvoiceFileName(invoice),
                contentType: 'application/pdf',
                body: await renderInvoicePdf(invoice, studio),
            };
        });
    },
};
