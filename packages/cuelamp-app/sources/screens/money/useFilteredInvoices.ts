import {
    buildInvoiceSearchFilter,
    countDaysBetween,
    getInvoiceStatus,
    invoiceList,
    isInvoicePastDue,
    matchesFilter,
    type Invoice,
} from '@cuelamp/core';
import { useRecords, type RecordsResult } from '@/sync/useRecords';
import { useOpenInvoices } from './openInvoices';
import { useStudioTime } from './useStudioTime';

export const INVOICE_FILTERS = ['unpaid', 'overdue', 'paid', 'draft', 'sent', 'partial', 'void', 'all'] as const;
export type InvoiceFilter = (typeof INVOICE_FILTERS)[number];
type OpenInvoiceFilter = 'unpaid' | 'overdue' | 'sent' | 'partial';

export function isOpenInvoiceFilter(filter: InvoiceFilter): filter is OpenInvoiceFilter {
    return ['unpaid', 'overdue', 'sent', 'partial'].includes(filter);
}

/**
 * Open invoices are filtered on the device, which works offline and follows the clock, and listed by due date.
 * The other filters are paged from the server, newest first.
 */
export function useFilteredInvoices(filter: InvoiceFilter, search: string): RecordsResult<Invoice> {
    const time = useStudioTime();
    const isOpenFilter = isOpenInvoiceFilter(filter);
    const openInvoices = useOpenInvoices();
    const pagedInvoices = useRecords(
        invoiceList,
        { status: isOpenFilter || filter === 'all' ? undefined : filter, search: search || undefined },
        { isPaged: true, isEnabled: !isOpenFilter },
    );
    if (!isOpenFilter) return pagedInvoices;

    function matchesStatus(invoice: Invoice): boolean {
        if (filter === 'overdue') return isInvoicePastDue(invoice, time.today);
        return filter === 'unpaid' || getInvoiceStatus(invoice, time) === filter;
    }
    const searchFilter = buildInvoiceSearchFilter(search);
    const items = openInvoices.items
        .filter((invoice) => matchesFilter(invoice, searchFilter) && matchesStatus(invoice))
        .sort((left, right) => countDaysBetween(right.dueDate, left.dueDate));
    return { ...openInvoices, items };
}
