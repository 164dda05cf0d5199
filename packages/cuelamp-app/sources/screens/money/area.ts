import { canManageInvoices, canReadInvoices, canViewMoneyTotals, requireAnyPermission } from '@cuelamp/core';
import type { AppArea } from '@/navigation/appArea';
import { deferComponent } from '@/navigation/deferComponent';
import { dashboardText } from '@/text/dashboard';
import { moneyText } from '@/text/money';
import { OpenInvoiceCache } from './openInvoices';

declare module '@/navigation/appArea' {
    interface ScreenParams {
        Dashboard: NoParams;
        DashboardBookings: { period?: string };
        Money: { filter?: string };
        Invoice: { id: string };
        InvoiceCreate: { bookingId: string };
        InvoiceEdit: { id: string };
        UnbilledBookings: NoParams;
        BookingBilling: { bookingId: string };
        Payments: { from?: string; to?: string };
    }
}

const canViewDashboard = requireAnyPermission('schedule.edit', 'money.view');

export const moneyArea: AppArea = {
    screens: {
        Dashboard: {
            path: 'dashboard',
            tab: 'More',
            Component: deferComponent('DashboardScreen'),
            isAllowed: canViewDashboard,
            menu: { section: 'books', title: dashboardText.title, icon: 'speedometer-outline', color: 'blue' },
        },
        DashboardBookings: {
            path: 'dashboard/bookings',
            tab: 'More',
            Component: deferComponent('DashboardBookingsScreen'),
            isAllowed: canViewDashboard,
        },
        Money: {
            path: 'money',
            tab: 'More',
            Component: deferComponent('MoneyScreen'),
            isAllowed: canReadInvoices,
            menu: { section: 'books', title: moneyText.title, icon: 'cash-outline', color: 'green' },
        },
        Invoice: {
            path: 'invoices/:id',
            tab: 'More',
            Component: deferComponent('InvoiceScreen'),
            isAllowed: canReadInvoices,
        },
        InvoiceCreate: {
            path: 'bookings/:bookingId/new-invoice',
            tab: 'More',
            Component: deferComponent('InvoiceCreateScreen'),
            isAllowed: canManageInvoices,
        },
        InvoiceEdit: {
            path: 'invoices/:id/edit',
            tab: 'More',
            Component: deferComponent('InvoiceEditScreen'),
            isAllowed: canManageInvoices,
        },
        UnbilledBookings: {
            path: 'money/unbilled',
            tab: 'More',
            Component: deferComponent('UnbilledBookingsScreen'),
            isAllowed: canManageInvoices,
        },
        BookingBilling: {
            path: 'bookings/:bookingId/billing',
            tab: 'More',
            Component: deferComponent('BookingBillingScreen'),
            isAllowed: canReadInvoices,
        },
        Payments: {
            path: 'payments',
            tab: 'More',
            Component: deferComponent('PaymentsScreen'),
            isAllowed: canViewMoneyTotals,
        },
    },
    Background: OpenInvoiceCache,
};
