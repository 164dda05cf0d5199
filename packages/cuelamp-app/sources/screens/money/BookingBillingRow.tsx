import {
    canViewMoneyTotals,
    formatAmount,
    formatDuration,
    getInvoiceBalance,
    isInvoiceOpen,
    sumCents,
    canReadInvoices,
} from '@cuelamp/core';
import { Row } from '@/components/Row';
import { openScreen } from '@/navigation/navigate';
import { useMembership } from '@/sync/WorkspaceProvider';
import { joinDetails } from '@/text/joinDetails';
import { moneyText } from '@/text/money';
import { paymentsText } from '@/text/payments';
import { useBookingBilling } from './useBookingBilling';

const text = moneyText.billing;

interface BookingBillingRowProps {
    bookingId: string;
    /** Called before the billing screen opens, to close the sheet that holds the row. */
    onNavigate(): void;
}

function BillingSummaryRow({ bookingId, onNavigate }: BookingBillingRowProps) {
    const showsUnbilledTime = canViewMoneyTotals(useMembership());
    const { invoices, isUnbilledTimeKnown, unbilledDurationMs } = useBookingBilling(bookingId);
    const hasInvoices = invoices.items.length > 0;
    const balance = sumCents(invoices.items.filter(isInvoiceOpen).map(getInvoiceBalance));

    function formatUnbilledTime(): string {
        if (unbilledDurationMs > 0) return text.unbilled(formatDuration(unbilledDurationMs));
        return hasInvoices ? text.allBilled : text.nothingToBill;
    }

    function openBilling(): void {
        onNavigate();
        openScreen('BookingBilling', { bookingId });
    }

    if (!showsUnbilledTime && !hasInvoices) return null;
    return (
        <Row
            icon="document-text-outline"
            iconColor={unbilledDurationMs > 0 ? 'amber' : 'green'}
            title={text.title}
            subtitle={joinDetails(
                isUnbilledTimeKnown && formatUnbilledTime(),
                balance > 0 && paymentsText.record.balance(formatAmount(balance)),
            )}
            onPress={openBilling}
        />
    );
}

/** A booking's unbilled time and balance, leading to its invoices. Renders nothing without a money permission. */
export function BookingBillingRow(props: BookingBillingRowProps) {
    return canReadInvoices(useMembership()) ? <BillingSummaryRow {...props} /> : null;
}
