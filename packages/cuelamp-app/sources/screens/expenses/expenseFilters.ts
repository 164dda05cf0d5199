import { dateSchema, flagSchema, formatDate, nameSchema } from '@cuelamp/core';
import { z } from 'zod';
import { setScreenParams } from '@/navigation/navigate';
import { expensesText } from '@/text/expenses';
import { joinDetails } from '@/text/joinDetails';

/** Parses the screen's params. An invalid one is ignored. */
export const expenseFiltersSchema = z.object({
    from: dateSchema.optional().catch(undefined),
    to: dateSchema.optional().catch(undefined),
    category: nameSchema.optional().catch(undefined),
    hasReceipt: flagSchema.optional().catch(undefined),
});
export type ExpenseFilters = z.output<typeof expenseFiltersSchema>;

/** Replaces all filters in the screen's params. */
export function applyExpenseFilters({ from, to, category, hasReceipt }: ExpenseFilters): void {
    setScreenParams<'Expenses'>({ from, to, category, hasReceipt: hasReceipt?.toString() });
}

export function describePeriod({ from, to }: ExpenseFilters): string {
    if (from && to) return `${formatDate(from, 'withYear')} – ${formatDate(to, 'withYear')}`;
    if (from) return expensesText.filter.since(formatDate(from, 'withYear'));
    return to ? expensesText.filter.until(formatDate(to, 'withYear')) : '';
}

/** Returns "" when no filter is set. */
export function describeFilters(filters: ExpenseFilters): string {
    const { withReceipt, withoutReceipt } = expensesText.filter;
    return joinDetails(
        filters.category,
        describePeriod(filters),
        filters.hasReceipt !== undefined && (filters.hasReceipt ? withReceipt : withoutReceipt),
    );
}
