import { invoiceList, paymentList } from '@cuelamp/core';
import { useRecords } from '@/sync/useRecords';

/** Every invoice that awaits payment. The Dashboard and the Money list share this read, so their figures agree. */
export function useOpenInvoices() {
    return useRecords(invoiceList, { open: true });
}

/** Keeps open invoices and their payments cached, so that any of them can be paid offline. */
export function OpenInvoiceCache(): null {
    useOpenInvoices();
    useRecords(paymentList, { isInvoiceOpen: true });
    return null;
}
