import {
    countDaysBetween,
    getMonthEndDate,
    getMonthStartDate,
    paymentList,
    paymentTotalsEndpoint,
    sumCents,
    sumReceivedPayments,
} from '@cuelamp/core';
import { useEndpoint } from '@/sync/useEndpoint';
import { useRecords } from '@/sync/useRecords';

const MAX_UNPAGED_DAYS = 31;

/** Both dates are included. */
export interface PaymentPeriod {
    from: string;
    to: string;
}

export function getMonthPeriod(date: string): PaymentPeriod {
    return { from: getMonthStartDate(date), to: getMonthEndDate(date) };
}

/**
 * The payments of a period and their total, which is undefined until it is known. Up to a month is loaded whole and
 * summed on the device, so the total includes queued edits. A longer period is paged and summed by the server.
 */
export function usePeriodPayments({ from, to }: PaymentPeriod) {
    const payments = useRecords(paymentList, { from, to }, { isPaged: countDaysBetween(from, to) >= MAX_UNPAGED_DAYS });
    const serverTotals = useEndpoint(paymentTotalsEndpoint, { from, to }, { isEnabled: payments.hasNextPage });

    const isFullyLoaded = payments.isComplete && !payments.hasNextPage;
    const serverTotal = serverTotals.data && sumCents(serverTotals.data.months.map(({ amount }) => amount));
    return { payments, total: isFullyLoaded ? sumReceivedPayments(payments.items) : serverTotal };
}
