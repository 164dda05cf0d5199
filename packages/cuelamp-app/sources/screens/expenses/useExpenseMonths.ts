import {
    expenseList,
    expenseMonthTotalEndpoint,
    formatAmount,
    formatDate,
    groupExpensesByMonth,
    sumExpenses,
    type ExpenseListParams,
} from '@cuelamp/core';
import { useMemo } from 'react';
import { useEndpoint } from '@/sync/useEndpoint';
import { useRecords } from '@/sync/useRecords';

/**
 * A paged list of expenses as one section per month. A fully loaded month is summed here, so its total includes
 * queued edits. The month that continues on the next page gets its total from the server.
 */
export function useExpenseMonths(params: ExpenseListParams) {
    const expenses = useRecords(expenseList, params, { isPaged: true });
    const { items, hasNextPage, isComplete } = expenses;
    const months = useMemo(() => groupExpensesByMonth(items), [items]);

    const partialMonth = hasNextPage ? months.at(-1)?.month : undefined;
    const partialMonthTotal = useEndpoint(
        expenseMonthTotalEndpoint,
        { ...params, month: partialMonth ?? '' },
        { isEnabled: partialMonth !== undefined },
    ).data?.total;

    const sections = useMemo(
        () =>
            months.map(({ month, expenses: monthExpenses }) => {
                const total = month === partialMonth ? partialMonthTotal : sumExpenses(monthExpenses);
                return {
                    key: month,
                    title: formatDate(month, 'monthYear'),
                    accessory: isComplete && total !== undefined ? formatAmount(total) : undefined,
                    items: monthExpenses,
                };
            }),
        [months, partialMonth, partialMonthTotal, isComplete],
    );
    return { expenses, sections };
}
