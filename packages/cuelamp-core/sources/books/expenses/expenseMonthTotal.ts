import { z } from 'zod';
import { defineWorkspaceEndpoint } from '../../api/endpoint';
import { dateSchema } from '../../fields';
import { sumCents } from '../../money/amounts';
import { findRecords, type Reading } from '../../records/reads';
import { getMonthEndDate, getMonthStartDate } from '../../time/dates';
import { buildExpenseFilter, canReadExpenses, expenseListParamsSchema, expenseType, type Expense } from './expense';

/** Takes the filters of the expense list. `month` is any date in the month. */
export const expenseMonthTotalEndpoint = defineWorkspaceEndpoint({
    title: 'Total one month of expenses',
    method: 'GET',
    path: 'expense-month-total',
    input: expenseListParamsSchema.extend({ month: dateSchema }),
    output: z.object({ total: z.int() }),
    isAllowed: canReadExpenses,
    dependsOn: [expenseType],
});

export function sumExpenses(expenses: Pick<Expense, 'amount'>[]): number {
    return sumCents(expenses.map(({ amount }) => amount));
}

export function* readExpenseMonthTotal({
    month,
    ...params
}: z.output<typeof expenseMonthTotalEndpoint.input>): Reading<{ total: number }> {
    const monthFilter = { date: { gte: getMonthStartDate(month), lte: getMonthEndDate(month) } };
    return { total: sumExpenses(yield* findRecords(expenseType, { and: [monthFilter, buildExpenseFilter(params)] })) };
}

/** Groups expenses by the first day of their month, keeping their order. */
export function groupExpensesByMonth(expenses: Expense[]): { month: string; expenses: Expense[] }[] {
    const expensesByMonth = new Map<string, Expense[]>();
    for (const expense of expenses) {
        const month = getMonthStartDate(expense.date);
        const monthExpenses = expensesByMonth.get(month) ?? [];
        monthExpenses.push(expense);
        expensesByMonth.set(month, monthExpenses);
    }
    return [...expensesByMonth].map(([month, monthExpenses]) => ({ month, expenses: monthExpenses }));
}
