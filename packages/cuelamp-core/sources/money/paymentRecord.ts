import { z } from 'zod';
import { defineEdit } from '../edits/edit';
import { dateSchema, idSchema, noteSchema } from '../fields';
import { createDuplicateIdRefusal, createRecord, updateRecord } from '../records/changes';
import { findRecords, getRecord } from '../records/reads';
import { Refusal } from '../refusal';
import { getLater } from '../time/instants';
import { canCollectPayments } from './access';
import { formatAmount, positiveCentsSchema } from './amounts';
import { getInvoiceBalance, invoiceType, type Invoice, type InvoiceStatus } from './invoice';
import { getPaymentTaxShare } from './invoiceTotals';
import { paymentMethodSchema, paymentType } from './payment';
import { getPaymentVisibility, getSettlementStatus, updatePaymentVisibility } from './settlement';

const NOT_PAYABLE_MESSAGES: Partial<Record<InvoiceStatus, string>> = {
    draft: 'This invoice is still a draft. Send it, or mark it sent, before recording a payment.',
    void: 'This invoice is void, so it can’t take a payment.',
    paid: 'This invoice is already paid in full.',
};

function assertPayable(invoice: Invoice, amount: number): void {
    const message = NOT_PAYABLE_MESSAGES[invoice.status];
    if (message) throw new Refusal('invoice_not_payable', message);
    const balance = getInvoiceBalance(invoice);
    if (amount > balance) {
        throw new Refusal('payment_exceeds_balance', `That’s more than the ${formatAmount(balance)} left to pay.`, {
            field: 'amount',
        });
    }
}

export const paymentRecordEdit = defineEdit({
    name: 'payment.record',
    title: 'Record a payment',
    method: 'POST',
    path: 'payments',
    input: z.object({
        id: idSchema,
        invoiceId: idSchema,
        amount: positiveCentsSchema,
        method: paymentMethodSchema,
        date: dateSchema,
        note: noteSchema.default(''),
    }),
    isAllowed: canCollectPayments,
    *decide(input, { actor, editedAt }) {
        const { id, invoiceId, amount, method } = input;
        const invoice = yield* getRecord(invoiceType, invoiceId);
        const earlierPayments = yield* findRecords(paymentType, { invoiceId });
        if (earlierPayments.some((payment) => payment.id === id)) throw createDuplicateIdRefusal();
        assertPayable(invoice, amount);

        const taxAmount = getPaymentTaxShare(invoice, amount);
        const paid = invoice.paid + amount;
        const settlement = {
            paid,
            taxPaid: invoice.taxPaid + taxAmount,
            status: getSettlementStatus(invoice.total, paid),
            lastPaymentAt: getLater(editedAt, invoice.lastPaymentAt ?? editedAt),
        };
        return {
            changes: [
                createRecord(paymentType, {
                    ...input,
                    ...getPaymentVisibility(settlement),
                    invoiceNumber: invoice.number,
                    clientName: invoice.clientName,
                    taxAmount,
                    recordedBy: actor.memberId,
                    recordedAt: editedAt,
                    reversedAt: null,
                    reversedBy: null,
                    reversalReason: null,
                }),
                updateRecord(invoiceType, invoice, settlement),
                ...updatePaymentVisibility(earlierPayments, settlement),
            ],
            summary: `Record ${formatAmount(amount)} from ${invoice.clientName} (${method}, invoice ${invoice.number})`,
        };
    },
});
