import { formatCount } from '@cuelamp/core';

export const dashboardText = {
    title: 'Dashboard',
    bookings: 'Bookings',
    periods: { today: 'Today', week: 'This week' },
    periodLabel: 'Period',
    sessionCount: (count: number) => formatCount(count, 'session'),
    tentativeCount: (count: number) => `${count} tentative`,
    allConfirmed: 'All confirmed',
    nothingBooked: 'Nothing booked',
    nothingBookedHint: 'Sessions booked in Schedule appear here.',
    roomHours: (hours: number) => formatCount(hours, 'room hour'),
    invoices: 'Invoices',
    outstanding: 'Outstanding',
    overdue: 'Overdue',
    payments: 'Payments',
    receivedIn: (month: string) => `Received in ${month}`,
    noPayments: 'No payments in the last six months. Record one on an invoice, under Money.',
    chartLabel: 'Payments received in the last six months',
};
