import { z } from 'zod';
import { defineEdit } from '../edits/edit';
import { emailSchema, idSchema } from '../fields';
import { updateRecord } from '../records/changes';
import { getRecord } from '../records/reads';
import { Refusal } from '../refusal';
import { clientType } from '../schedule/client';
import { toLocalDate } from '../time/zones';
import { canManageInvoices } from './access';
import { invoiceType, isInvoiceOpen, type Invoice } from './invoice';
import { isMailSentOrSending, requestInvoiceMail } from './invoiceMail';

/** True for a draft, and for an open invoice of which no mail has reached the client or is on its way. */
export function isInvoiceSendable(invoice: Invoice): boolean {
    if (invoice.status === 'draft') return true;
    return isInvoiceOpen(invoice) && !invoice.mails.some(isMailSentOrSending);
}

export const invoiceSendEdit = defineEdit({
    name: 'invoice.send',
    title: 'Send an invoice, or mark it sent',
    method: 'POST',
    path: 'invoices/:id/send',
    input: z.object({
        id: idSchema,
        /** False only marks the invoice sent. By default it is mailed if there is an address. */
        byEmail: z.boolean().optional(),
        email: emailSchema.optional(),
    }),
    isAllowed: canManageInvoices,
    requiresConnection: true,
    *decide({ id, byEmail, email }, context) {
        const invoice = yield* getRecord(invoiceType, id);
        if (invoice.status === 'void') throw new Refusal('invoice_void', 'This invoice is void, so it can’t be sent.');
        if (invoice.total === 0)
            throw new Refusal('invoice_empty', 'This invoice totals $0.00. Give a line a price first.');

        const client = yield* getRecord(clientType, invoice.clientId);
        const shouldMail = byEmail ?? Boolean(email ?? client.email);
        const isDraft = invoice.status === 'draft';
        const isAccepted = shouldMail ? isInvoiceSendable(invoice) : isDraft;
        if (!isAccepted) throw new Refusal('invoice_already_sent', 'This invoice has already been sent.');

        const issueFields = isDraft
            ? { status: 'sent' as const, issueDate: toLocalDate(context.now, context.timezone) }
            : {};
        if (!shouldMail) {
            return {
                changes: [updateRecord(invoiceType, invoice, issueFields)],
                summary: `Mark invoice ${invoice.number} for ${invoice.clientName} as sent`,
            };
        }
        const { mailFields, clientChanges } = requestInvoiceMail({ kind: 'invoice', invoice, client, email }, context);
        return {
            changes: [updateRecord(invoiceType, invoice, { ...issueFields, ...mailFields }), ...clientChanges],
            summary: `Send invoice ${invoice.number} to ${invoice.clientName}`,
        };
    },
});
