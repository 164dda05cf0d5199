import { z } from 'zod';
import { defineEdit } from '../edits/edit';
import { idSchema } from '../fields';
import { updateRecord } from '../records/changes';
import { findRecords, getRecord } from '../records/reads';
import { Refusal } from '../refusal';
import { canManageInvoices } from './access';
import { formatAmount } from './amounts';
import { invoiceType } from './invoice';
import { paymentType } from './payment';
import { updatePaymentVisibility } from './settlement';

export const invoiceVoidEdit = defineEdit({
    name: 'invoice.void',
    title: 'Void an invoice',
    method: 'POST',
    path: 'invoices/:id/void',
    input: z.object({ id: idSchema }),
    isAllowed: canManageInvoices,
    *decide({ id }) {
        const invoice = yield* getRecord(invoiceType, id);
        const summary = `Void invoice ${invoice.number} for ${invoice.clientName}`;
        if (invoice.status === 'void') return { changes: [], summary };
        if (invoice.paid > 0) {
            throw new Refusal(
                'invoice_has_payments',
                `${formatAmount(invoice.paid)} has been paid on this invoice, so it can’t be voided.`,
            );
        }
        const reversedPayments = yield* findRecords(paymentType, { invoiceId: id });
        return {
            changes: [
                updateRecord(invoiceType, invoice, { status: 'void' }),
                ...updatePaymentVisibility(reversedPayments, { ...invoice, status: 'void' }),
            ],
            summary,
        };
    },
});
