import { updateRecord, type Change } from '../records/changes';
import { isInvoiceOpen, type Invoice, type InvoiceStatus } from './invoice';
import { paymentType, type Payment } from './payment';

type InvoiceState = Pick<Invoice, 'status' | 'lastPaymentAt'>;

/** Returns the stored status of an issued invoice. */
export function getSettlementStatus(total: number, paid: number): InvoiceStatus {
    if (paid === total) return 'paid';
    return paid > 0 ? 'partial' : 'sent';
}

/** Returns the fields that a payment copies from its invoice. */
export function getPaymentVisibility(invoice: InvoiceState): Pick<Payment, 'isInvoiceOpen' | 'invoicePaidAt'> {
    return {
        isInvoiceOpen: isInvoiceOpen(invoice),
        invoicePaidAt: invoice.status === 'paid' ? invoice.lastPaymentAt : null,
    };
}

/** Updates each of `payments` whose copied fields differ from the new state of its invoice. */
export function updatePaymentVisibility(payments: Payment[], invoice: InvoiceState): Change[] {
    const visibility = getPaymentVisibility(invoice);
    return payments
        .filter((payment) => payment.isInvoiceOpen !== visibility.isInvoiceOpen)
        .map((payment) => updateRecord(paymentType, payment, visibility));
}
