import {
    canViewMoneyTotals,
    formatShortAmount,
    getInvoiceBalance,
    isInvoicePastDue,
    sumCents,
    type Invoice,
    type Session,
} from '@cuelamp/core';
import { ReadState } from '@/components/ReadState';
import { Screen } from '@/components/Screen';
import { useToday } from '@/hooks/useNow';
import { openScreen } from '@/navigation/navigate';
import { useConnectionState } from '@/sync/useSyncState';
import { useMembership } from '@/sync/WorkspaceProvider';
import { dashboardText as text } from '@/text/dashboard';
import { moneyText } from '@/text/money';
import { useOpenInvoices } from '../money/openInvoices';
import { FigureCard, FigureCardPair } from './FigureCards';
import { PaymentFigures } from './PaymentFigures';
import { useBookedSessions } from './useBookedSessions';

function formatConfirmationState(sessions: Session[]): string {
    if (sessions.length === 0) return text.nothingBooked;
    const tentativeCount = sessions.filter(({ status }) => status === 'tentative').length;
    return tentativeCount > 0 ? text.tentativeCount(tentativeCount) : text.allConfirmed;
}

function formatTotalBalance(invoices: Invoice[]): string {
    return formatShortAmount(sumCents(invoices.map(getInvoiceBalance)));
}

function BookingFigures() {
    const today = useBookedSessions('today');
    const week = useBookedSessions('week');
    // Offline, each card reports its own state, so that an uncached week does not hide a cached day.
    const isOffline = useConnectionState().status === 'offline';
    return (
        <ReadState reads={isOffline ? [] : [today.read, week.read]}>
            <FigureCardPair title={text.bookings}>
                <FigureCard
                    label={text.periods.today}
                    figure={String(today.sessions.length)}
                    caption={formatConfirmationState(today.sessions)}
                    isKnown={today.read.isComplete}
                    onPress={() => openScreen('DashboardBookings', { period: 'today' })}
                />
                <FigureCard
                    label={text.periods.week}
                    figure={String(week.sessions.length)}
                    caption={text.roomHours(week.roomHours)}
                    isKnown={week.read.isComplete}
                    onPress={() => openScreen('DashboardBookings', { period: 'week' })}
                />
            </FigureCardPair>
        </ReadState>
    );
}

function InvoiceFigures() {
    const today = useToday();
    const openInvoices = useOpenInvoices();
    const pastDueInvoices = openInvoices.items.filter((invoice) => isInvoicePastDue(invoice, today));
    return (
        <ReadState reads={[openInvoices]}>
            <FigureCardPair title={text.invoices}>
                <FigureCard
                    label={text.outstanding}
                    figure={formatTotalBalance(openInvoices.items)}
                    caption={moneyText.invoiceCount(openInvoices.items.length)}
                    isKnown={openInvoices.isComplete}
                    onPress={() => openScreen('Money', { filter: 'unpaid' })}
                />
                <FigureCard
                    label={text.overdue}
                    figure={formatTotalBalance(pastDueInvoices)}
                    color={pastDueInvoices.length > 0 ? 'red' : 'text'}
                    caption={moneyText.invoiceCount(pastDueInvoices.length)}
                    isKnown={openInvoices.isComplete}
                    onPress={() => openScreen('Money', { filter: 'overdue' })}
                />
            </FigureCardPair>
        </ReadState>
    );
}

export function DashboardScreen() {
    const showsMoney = canViewMoneyTotals(useMembership());
    return (
        <Screen title={text.title}>
            <BookingFigures />
            {showsMoney && <InvoiceFigures />}
            {showsMoney && <PaymentFigures />}
        </Screen>
    );
}
