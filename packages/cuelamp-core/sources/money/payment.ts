import { z } from 'zod';
import { defineWorkspaceEndpoint } from '../api/endpoint';
import { dateSchema, flagSchema, idSchema, instantSchema, nameSchema, noteSchema } from '../fields';
import { defineList } from '../records/list';
import { baseRecordSchema, defineRecordType } from '../records/recordType';
import { canCollectPayments, canViewMoneyTotals, getRecentlyPaidCutoff } from './access';
import { centsSchema, positiveCentsSchema, sumCents } from './amounts';

export const PAYMENT_METHODS = ['card', 'cash', 'transfer', 'check', 'other'] as const;
export const paymentMethodSchema = z.enum(PAYMENT_METHODS, 'Choose card, cash, transfer, check or other.');
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;

const paymentSchema = baseRecordSchema.extend({
    invoiceId: idSchema,
    invoiceNumber: z.string(),
    clientName: nameSchema,
    amount: positiveCentsSchema,
    /** The part of `amount` that is sales tax. */
    taxAmount: centsSchema,
    method: paymentMethodSchema,
    /** The day on which the money was received. */
    date: dateSchema,
    note: noteSchema,
    recordedBy: idSchema,
    recordedAt: instantSchema,
    /** A reversed payment counts in no total. */
    reversedAt: instantSchema.nullable(),
    reversedBy: idSchema.nullable(),
    reversalReason: noteSchema.nullable(),
    /** Copies of the invoice's state, so that a payment is readable exactly when its invoice is. */
    isInvoiceOpen: z.boolean(),
    invoicePaidAt: instantSchema.nullable(),
});
export type Payment = z.infer<typeof paymentSchema>;

export const paymentType = defineRecordType({
    collection: 'payments',
    label: 'payment',
    schema: paymentSchema,
    getReadFilter({ actor, now }) {
        if (canViewMoneyTotals(actor)) return {};
        if (!canCollectPayments(actor)) return null;
        return { or: [{ isInvoiceOpen: true }, { invoicePaidAt: { gte: getRecentlyPaidCutoff(now) } }] };
    },
});

/** `from` and `to` are both included. */
export const paymentList = defineList({
    recordType: paymentType,
    params: z.object({ invoiceId: idSchema, isInvoiceOpen: flagSchema, from: dateSchema, to: dateSchema }).partial(),
    buildQuery: ({ invoiceId, isInvoiceOpen, from, to }) => ({
        where: { invoiceId, isInvoiceOpen, date: { gte: from, lte: to } },
        orderBy: { field: 'date', direction: 'desc' },
    }),
});

export function sumReceivedPayments(payments: Payment[]): number {
    return sumCents(payments.filter(({ reversedAt }) => reversedAt === null).map(({ amount }) => amount));
}

export const paymentPeriodSchema = z.object({ from: dateSchema, to: dateSchema });

/** `month` is the first day of a month. Months without payments are omitted. */
export const paymentTotalsEndpoint = defineWorkspaceEndpoint({
    title: 'Total the payments received in each month',
    method: 'GET',
    path: 'payment-totals',
    input: paymentPeriodSchema,
    output: z.object({ months: z.array(z.object({ month: dateSchema, amount: z.int() })) }),
    isAllowed: canViewMoneyTotals,
    dependsOn: [paymentType],
});
