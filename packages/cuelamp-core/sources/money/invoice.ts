import { z } from 'zod';
import { defineDownload } from '../api/endpoint';
import { dateSchema, emailSchema, idSchema, instantSchema, nameSchema, noteSchema } from '../fields';
import { baseRecordSchema, defineRecordType, type ReadContext } from '../records/recordType';
import { hasPermission } from '../team/permissions';
import { getLater } from '../time/instants';
import { toLocalDate } from '../time/zones';
import { canCollectPayments, canReadInvoices, canViewMoneyTotals, getRecentlyPaidCutoff } from './access';
import { centsSchema } from './amounts';
import { invoiceLinesSchema, taxPercentSchema } from './invoiceLine';

export const invoiceStatusSchema = z.enum(['draft', 'sent', 'partial', 'paid', 'overdue', 'void']);
export type InvoiceStatus = z.infer<typeof invoiceStatusSchema>;

/** The statuses of an invoice that awaits payment. */
export const OPEN_INVOICE_STATUSES: readonly InvoiceStatus[] = ['sent', 'partial', 'overdue'];

const invoiceMailSchema = z.object({
    id: idSchema,
    kind: z.enum(['invoice', 'reminder']),
    /** Null when the reader may not see clients' contact details. */
    recipient: emailSchema.nullable(),
    requestedBy: idSchema,
    requestedAt: instantSchema,
    /** "cancelled" means that the invoice was paid or voided before the mail left. */
    status: z.enum(['sending', 'sent', 'failed', 'cancelled']),
});
export type InvoiceMail = z.infer<typeof invoiceMailSchema>;

const invoiceSchema = baseRecordSchema.extend({
    bookingId: idSchema,
    clientId: idSchema,
    clientName: nameSchema,
    number: z.string(),
    /** `number` as an integer, for ordering. */
    sequence: z.int(),
    lines: invoiceLinesSchema,
    note: noteSchema,
    taxPercent: taxPercentSchema,
    subtotal: centsSchema,
    tax: centsSchema,
    total: centsSchema,
    /** The sums of `amount` and `taxAmount` over the payments that are not reversed. */
    paid: centsSchema,
    taxPaid: centsSchema,
    dueDate: dateSchema,
    /** "overdue" is never stored: `getInvoiceStatus` derives it from "sent" and "partial". */
    status: invoiceStatusSchema,
    /** The day on which the invoice was sent or marked sent. */
    issueDate: dateSchema.nullable(),
    /** When the latest payment that is not reversed was recorded. */
    lastPaymentAt: instantSchema.nullable(),
    /** When the latest reminder that did not fail was requested. */
    lastReminderAt: instantSchema.nullable(),
    /** Oldest first. */
    mails: z.array(invoiceMailSchema),
});
export type Invoice = z.infer<typeof invoiceSchema>;

export type StudioTime = Pick<ReadContext, 'now' | 'timezone'>;

export function isInvoiceOpen({ status }: Pick<Invoice, 'status'>): boolean {
    return OPEN_INVOICE_STATUSES.includes(status);
}

export function getInvoiceBalance({ total, paid }: Pick<Invoice, 'total' | 'paid'>): number {
    return total - paid;
}

/** Unlike the "overdue" status, this also holds on the day of a part payment. */
export function isInvoicePastDue(invoice: Invoice, today: string): boolean {
    return isInvoiceOpen(invoice) && invoice.dueDate < today;
}

/** Returns the last date on which an open invoice does not read "overdue". */
export function getGraceEndDate({ dueDate, lastPaymentAt }: Invoice, timezone: string): string {
    return lastPaymentAt ? getLater(dueDate, toLocalDate(lastPaymentAt, timezone)) : dueDate;
}

export function getInvoiceStatus(invoice: Invoice, { now, timezone }: StudioTime): InvoiceStatus {
    if (!isInvoiceOpen(invoice)) return invoice.status;
    if (toLocalDate(now, timezone) > getGraceEndDate(invoice, timezone)) return 'overdue';
    return invoice.paid > 0 ? 'partial' : 'sent';
}

export const invoiceType = defineRecordType({
    collection: 'invoices',
    label: 'invoice',
    schema: invoiceSchema,
    getReadFilter({ actor, now }) {
        if (canViewMoneyTotals(actor)) return {};
        if (!canCollectPayments(actor)) return null;
        return {
            or: [
                { status: { in: OPEN_INVOICE_STATUSES } },
                { status: 'paid' as const, lastPaymentAt: { gte: getRecentlyPaidCutoff(now) } },
            ],
        };
    },
    presentRecord: (invoice, context) => ({
        ...invoice,
        status: getInvoiceStatus(invoice, context),
        mails: hasPermission(context.actor, 'schedule.edit')
            ? invoice.mails
            : invoice.mails.map((mail) => ({ ...mail, recipient: null })),
    }),
});

export const invoicePdfDownload = defineDownload({
    title: 'Download an invoice as a PDF',
    path: 'invoices/:id/pdf',
    input: z.object({ id: idSchema }),
    isAllowed: canReadInvoices,
});

export function getInvoiceFileName({ number }: Pick<Invoice, 'number'>): string {
    return `Invoice ${number}.pdf`;
}
