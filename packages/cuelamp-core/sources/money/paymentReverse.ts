import { z } from 'zod';
import { defineEdit } from '../edits/edit';
import { idSchema, noteSchema } from '../fields';
import { updateRecord } from '../records/changes';
import { findRecords, getRecord } from '../records/reads';
import { Refusal } from '../refusal';
import { canManageInvoices } from './access';
import { formatAmount } from './amounts';
import { invoiceType } from './invoice';
import { paymentType, type Payment } from './payment';
import { getPaymentVisibility, getSettlementStatus, updatePaymentVisibility } from './settlement';

function findLastPaymentTime(payments: Payment[]): string | null {
    const recordTimes = payments.filter(({ reversedAt }) => reversedAt === null).map(({ recordedAt }) => recordedAt);
    return recordTimes.sort().at(-1) ?? null;
}

export const paymentReverseEdit = defineEdit({
    name: 'payment.reverse',
    title: 'Reverse a payment',
    method: 'POST',
    path: 'payments/:id/reverse',
    input: z.object({ id: idSchema, reason: noteSchema.min(1, 'Say why this payment is being reversed.') }),
    isAllowed: canManageInvoices,
    *decide({ id, reason }, { actor, editedAt }) {
        const payment = yield* getRecord(paymentType, id);
        if (payment.reversedAt) throw new Refusal('already_reversed', 'This payment has already been reversed.');
        const invoice = yield* getRecord(invoiceType, payment.invoiceId);
        const otherPayments = yield* findRecords(paymentType, { invoiceId: invoice.id, id: { not: id } });

        const paid = invoice.paid - payment.amount;
        const settlement = {
            paid,
            taxPaid: invoice.taxPaid - payment.taxAmount,
            status: getSettlementStatus(invoice.total, paid),
            lastPaymentAt: findLastPaymentTime(otherPayments),
        };
        return {
            changes: [
                updateRecord(paymentType, payment, {
                    ...getPaymentVisibility(settlement),
                    reversedAt: editedAt,
                    reversedBy: actor.memberId,
                    reversalReason: reason,
                }),
                updateRecord(invoiceType, invoice, settlement),
                ...updatePaymentVisibility(otherPayments, settlement),
            ],
            summary: `Reverse ${formatAmount(payment.amount)} from ${invoice.clientName} (invoice ${invoice.number})`,
        };
    },
});
