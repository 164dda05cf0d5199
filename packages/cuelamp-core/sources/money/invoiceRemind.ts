import { z } from 'zod';
import { defineEdit } from '../edits/edit';
import { emailSchema, idSchema } from '../fields';
import { updateRecord } from '../records/changes';
import { getRecord } from '../records/reads';
import { Refusal } from '../refusal';
import { clientType } from '../schedule/client';
import { formatDate, formatDateTime } from '../time/formatting';
import { addMilliseconds, HOUR_MS } from '../time/instants';
import { canCollectPayments } from './access';
import {
    getGraceEndDate,
    getInvoiceStatus,
    invoiceType,
    isInvoiceOpen,
    type Invoice,
    type StudioTime,
} from './invoice';
import { requestInvoiceMail } from './invoiceMail';

const REMINDER_INTERVAL_MS = 24 * HOUR_MS;

type ReminderRestriction = { reason: 'part_paid'; graceEndDate: string } | { reason: 'too_soon'; availableAt: string };

/** Returns why an open invoice cannot take a reminder now, or undefined when it can. */
export function findReminderRestriction(invoice: Invoice, time: StudioTime): ReminderRestriction | undefined {
    if (getInvoiceStatus(invoice, time) === 'partial') {
        return { reason: 'part_paid', graceEndDate: getGraceEndDate(invoice, time.timezone) };
    }
    if (!invoice.lastReminderAt) return undefined;
    const availableAt = addMilliseconds(invoice.lastReminderAt, REMINDER_INTERVAL_MS);
    return time.now < availableAt ? { reason: 'too_soon', availableAt } : undefined;
}

function assertRemindable(invoice: Invoice, time: StudioTime): void {
    if (!isInvoiceOpen(invoice)) {
        throw new Refusal('invoice_not_remindable', 'A reminder can only be sent for a sent or overdue invoice.');
    }
    const restriction = findReminderRestriction(invoice, time);
    if (restriction?.reason === 'part_paid') {
        const date = formatDate(restriction.graceEndDate, 'monthDay');
        throw new Refusal(
            'invoice_not_remindable',
            `This invoice is partly paid. A reminder can be sent if it’s still unpaid after ${date}.`,
        );
    }
    if (restriction?.reason === 'too_soon') {
        const dateTime = formatDateTime(restriction.availableAt, time.timezone);
        throw new Refusal(
            'reminder_too_soon',
            `A reminder went out in the last 24 hours. The next can be sent on ${dateTime}.`,
        );
    }
}

export const invoiceRemindEdit = defineEdit({
    name: 'invoice.remind',
    title: 'Send a payment reminder',
    method: 'POST',
    path: 'invoices/:id/remind',
    input: z.object({ id: idSchema, email: emailSchema.optional() }),
    isAllowed: canCollectPayments,
    requiresConnection: true,
    *decide({ id, email }, context) {
        const invoice = yield* getRecord(invoiceType, id);
        assertRemindable(invoice, context);
        const client = yield* getRecord(clientType, invoice.clientId);
        const { mailFields, clientChanges } = requestInvoiceMail({ kind: 'reminder', invoice, client, email }, context);
        return {
            changes: [updateRecord(invoiceType, invoice, mailFields), ...clientChanges],
            summary: `Remind ${invoice.clientName} about invoice ${invoice.number}`,
        };
    },
});
