import { z } from 'zod';
import { flagSchema, idSchema, searchSchema } from '../fields';
import { defineList } from '../records/list';
import type { Filter } from '../records/query';
import { getDayStart, toLocalDate } from '../time/zones';
import {
    invoiceStatusSchema,
    invoiceType,
    OPEN_INVOICE_STATUSES,
    type Invoice,
    type InvoiceStatus,
    type StudioTime,
} from './invoice';

const OPEN_FILTER: Filter<Invoice> = { status: { in: OPEN_INVOICE_STATUSES } };
const NOT_OPEN_FILTER: Filter<Invoice> = { status: { in: ['draft', 'paid', 'void'] } };

/** Selects the invoices for which `getInvoiceStatus` returns `status`. */
function buildStatusFilter(status: InvoiceStatus, { now, timezone }: StudioTime): Filter<Invoice> {
    const today = toLocalDate(now, timezone);
    const dayStart = getDayStart(today, timezone);
    switch (status) {
        case 'sent':
            return { ...OPEN_FILTER, paid: 0, dueDate: { gte: today } };
        case 'partial':
            return {
                ...OPEN_FILTER,
                paid: { gt: 0 },
                or: [{ dueDate: { gte: today } }, { lastPaymentAt: { gte: dayStart } }],
            };
        case 'overdue':
            return {
                ...OPEN_FILTER,
                dueDate: { lt: today },
                or: [{ lastPaymentAt: null }, { lastPaymentAt: { lt: dayStart } }],
            };
        default:
            return { status };
    }
}

/** Matches a client's name or a number, which may be typed as "#1042" or "Invoice 1042". */
export function buildInvoiceSearchFilter(search: string | undefined): Filter<Invoice> {
    if (!search) return {};
    const number = search.replace(/^(?:invoice)?[\s#]*(?=\d)/i, '');
    return { or: [{ clientName: { contains: search } }, { number: { contains: number } }] };
}

export const invoiceList = defineList({
    recordType: invoiceType,
    params: z
        .object({ open: flagSchema, status: invoiceStatusSchema, bookingId: idSchema, search: searchSchema })
        .partial(),
    buildQuery({ open, status, bookingId, search }, context) {
        const filters = [buildInvoiceSearchFilter(search)];
        if (open !== undefined) filters.push(open ? OPEN_FILTER : NOT_OPEN_FILTER);
        if (status) filters.push(buildStatusFilter(status, context));
        return { where: { bookingId, and: filters }, orderBy: { field: 'sequence', direction: 'desc' } };
    },
});
