import { findRecords, invoiceType, type Filter, type Invoice } from '@cuelamp/core';
import type { Page } from '@playwright/test';
import type { Sample } from '../../../dev/sample';
import type { Scene } from '../scene';

/** Builds the address of the oldest invoice that matches `filter`. */
function createInvoicePath(filter: Filter<Invoice>, buildPath = ({ id }: Invoice) => `/invoices/${id}`) {
    return async (sample: Sample) => {
        const [invoice] = await sample.read(
            findRecords(invoiceType, filter, { orderBy: { field: 'sequence', direction: 'asc' } }),
        );
        if (!invoice) throw new Error(`No sample invoice matches filter ${JSON.stringify(filter)}`);
        return buildPath(invoice);
    };
}

function createButtonClick(name: string | RegExp) {
    return (page: Page) => page.getByRole('button', { name }).first().click();
}

const partialPath = createInvoicePath({ status: 'partial' });
const overduePath = createInvoicePath({ status: 'sent' });
const editorPath = createInvoicePath({ status: 'draft' }, ({ id }) => `/invoices/${id}/edit`);
const newInvoicePath = createInvoicePath({ status: 'void' }, ({ bookingId }) => `/bookings/${bookingId}/new-invoice`);
const billingPath = createInvoicePath({ status: 'void' }, ({ bookingId }) => `/bookings/${bookingId}/billing`);

export const scenes: Scene[] = [
    { name: 'dashboard', viewer: 'owner', path: '/dashboard' },
    { name: 'dashboard-empty', viewer: 'emptyStudioOwner', path: '/dashboard' },
    { name: 'dashboard-bookings', viewer: 'frontdesk', path: '/dashboard/bookings?period=week' },
    { name: 'payments', viewer: 'owner', path: '/payments' },
    { name: 'list', viewer: 'owner', path: '/money' },
    { name: 'list-empty', viewer: 'emptyStudioOwner', path: '/money' },
    { name: 'invoice-partial', viewer: 'frontdesk', path: partialPath },
    { name: 'invoice-overdue', viewer: 'owner', path: overduePath },
    { name: 'record-payment', viewer: 'frontdesk', path: partialPath, prepare: createButtonClick('Record payment') },
    {
        name: 'send-invoice',
        viewer: 'manager',
        path: createInvoicePath({ status: 'draft' }),
        prepare: createButtonClick('Send invoice'),
    },
    { name: 'new-invoice', viewer: 'manager', path: newInvoicePath },
    { name: 'editor', viewer: 'manager', path: editorPath },
    { name: 'unbilled', viewer: 'manager', path: '/money/unbilled' },
    { name: 'booking-billing', viewer: 'manager', path: billingPath },
];
