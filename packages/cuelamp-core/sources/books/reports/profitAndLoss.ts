import { z } from 'zod';
import { defineDownload, defineWorkspaceEndpoint } from '../../api/endpoint';
import { dateSchema } from '../../fields';
import { sumCents } from '../../money/amounts';
import { paymentType } from '../../money/payment';
import { requirePermissions } from '../../team/permissions';
import { expenseType } from '../expenses/expense';
import { formatReportPeriod, reportPeriodSchema, type ReportPeriod } from './reportPeriod';

export const CASH_BASIS_NOTE =
    'Cash basis: payments received, less their share of sales tax, less expenses. Bank transactions count only once they have an expense.';

export const canViewReports = requirePermissions('reports.view');

const profitAndLossSchema = z.object({
    from: dateSchema,
    to: dateSchema,
    /** `paymentsReceived` less `salesTax`. */
    income: z.int(),
    expenses: z.int(),
    profit: z.int(),
    /** Reversed payments are left out. */
    paymentsReceived: z.int(),
    salesTax: z.int(),
    /** Largest first. */
    expensesByCategory: z.array(z.object({ category: z.string(), amount: z.int() })),
    /** In date order, without the days that have no payment or expense. */
    days: z.array(z.object({ date: dateSchema, income: z.int(), expenses: z.int() })),
});
export type ProfitAndLoss = z.infer<typeof profitAndLossSchema>;
export type ReportTotals = Pick<ProfitAndLoss, 'income' | 'expenses' | 'profit'>;

export const profitAndLossEndpoint = defineWorkspaceEndpoint({
    title: 'Read profit and loss',
    method: 'GET',
    path: 'reports/profit-and-loss',
    input: reportPeriodSchema,
    output: profitAndLossSchema,
    isAllowed: canViewReports,
    dependsOn: [paymentType, expenseType],
});

export const profitAndLossDownloads = {
    pdf: defineDownload({
        title: 'Download the profit and loss statement as a PDF',
        path: 'reports/profit-and-loss.pdf',
        input: reportPeriodSchema,
        isAllowed: canViewReports,
    }),
    csv: defineDownload({
        title: 'Download the payments and expenses behind profit and loss as CSV',
        path: 'reports/profit-and-loss.csv',
        input: reportPeriodSchema,
        isAllowed: canViewReports,
    }),
};
export type ReportFormat = keyof typeof profitAndLossDownloads;

export function getReportFileName(period: ReportPeriod, format: ReportFormat): string {
    return `Profit and loss ${formatReportPeriod(period)}.${format}`;
}

/** Totals the elements of `days` that fall in the period. */
export function sumReportDays(days: ProfitAndLoss['days'], { from, to }: ReportPeriod): ReportTotals {
    const periodDays = days.filter(({ date }) => date >= from && date <= to);
    const income = sumCents(periodDays.map((day) => day.income));
    const expenses = sumCents(periodDays.map((day) => day.expenses));
    return { income, expenses, profit: income - expenses };
}
