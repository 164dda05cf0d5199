import { canManageInvoices, canReadInvoices, canViewMoneyTotals, requireAnyPermission } from '@cuelamp/core';
import type { AppArea } from '@/navigation/appArea';
import { dashboardText } from '@/text/dashboard';
import { moneyText } from '@/text/money';
import { DashboardBookingsScreen } from '../dashboard/DashboardBookingsScreen';
import { DashboardScreen } from '../dashboard/DashboardScreen';
import { BookingBillingScreen } from './BookingBillingScreen';
import { InvoiceCreateScreen } from './InvoiceCreateScreen';
import { InvoiceEditScreen } from './InvoiceEditScreen';
import { InvoiceScreen } from './InvoiceScreen';
import { MoneyScreen } from './MoneyScreen';
import { OpenInvoiceCache } from './openInvoices';
import { PaymentsScreen } from './PaymentsScreen';
import { UnbilledBookingsScreen } from './UnbilledBookingsScreen';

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
            Component: DashboardScreen,
            isAllowed: canViewDashboard,
            menu: { section: 'books', title: dashboardText.title, icon: 'speedometer-outline', color: 'blue' },
        },
        DashboardBookings: {
            path: 'dashboard/bookings',
            tab: 'More',
            Component: DashboardBookingsScreen,
            isAllowed: canViewDashboard,
        },
        Money: {
            path: 'money',
            tab: 'More',
            Component: MoneyScreen,
            isAllowed: canReadInvoices,
            menu: { section: 'books', title: moneyText.title, icon: 'cash-outline', color: 'green' },
        },
        Invoice: { path: 'invoices/:id', tab: 'More', Component: InvoiceScreen, isAllowed: canReadInvoices },
        InvoiceCreate: {
            path: 'bookings/:bookingId/new-invoice',
            tab: 'More',
            Component: InvoiceCreateScreen,
            isAllowed: canManageInvoices,
        },
        InvoiceEdit: {
            path: 'invoices/:id/edit',
            tab: 'More',
            Component: InvoiceEditScreen,
            isAllowed: canManageInvoices,
        },
        UnbilledBookings: {
            path: 'money/unbilled',
            tab: 'More',
            Component: UnbilledBookingsScreen,
            isAllowed: canManageInvoices,
        },
        BookingBilling: {
            path: 'bookings/:bookingId/billing',
            tab: 'More',
            Component: BookingBillingScreen,
            isAllowed: canReadInvoices,
        },
        Payments: { path: 'payments', tab: 'More', Component: PaymentsScreen, isAllowed: canViewMoneyTotals },
    },
    Background: OpenInvoiceCache,
};
