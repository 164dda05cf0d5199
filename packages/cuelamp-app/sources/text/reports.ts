import {
    formatAmount,
    formatReportPeriod,
    type ReportFormat,
    type ReportPeriod,
    type ReportTotals,
    type ReportUnit,
} from '@cuelamp/core';

export const reportsText = {
    menuTitle: 'Reports',
    title: 'Profit and loss',
    period: 'Period',
    units: { month: 'Month', quarter: 'Quarter', year: 'Year' } satisfies Record<ReportUnit, string>,
    previous: (unit: ReportUnit) => `Previous ${unit}`,
    next: (unit: ReportUnit) => `Next ${unit}`,
    soFar: (period: string) => `${period} so far`,
    profit: 'Net profit',
    loss: 'Net loss',
    cashBasis: 'Cash basis',
    income: 'Income',
    expenses: 'Expenses',
    paymentsReceived: 'Payments received',
    salesTax: 'Sales tax collected',
    byCategory: 'Expenses by category',
    comparedWith: (period: ReportPeriod) => `Compared with ${formatReportPeriod(period)}`,
    previousAmount: (cents: number) => `Was ${formatAmount(cents)}`,
    change: (cents: number) => (cents === 0 ? 'No change' : `${cents > 0 ? '+' : ''}${formatAmount(cents)}`),
    chart: 'Income and expenses',
    chartGroup: (period: string, { income, expenses }: ReportTotals) =>
        `${period}: income ${formatAmount(income)}, expenses ${formatAmount(expenses)}`,
    empty: {
        title: (period: string) => `Nothing recorded in ${period}`,
        message: 'Payments on invoices and the studio’s expenses add up here.',
        action: 'Open Expenses',
    },
    export: {
        title: 'Export',
        formats: {
            pdf: { title: 'Statement (PDF)', subtitle: 'Income and expenses by category' },
            csv: { title: 'Spreadsheet (CSV)', subtitle: 'Every payment and expense, one per row' },
        } satisfies Record<ReportFormat, object>,
    },
};
