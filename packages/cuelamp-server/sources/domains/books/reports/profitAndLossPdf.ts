import {
    CASH_BASIS_NOTE,
    findReportUnit,
    formatAmount,
    formatDate,
    formatReportPeriod,
    splitReportPeriod,
    sumReportDays,
    type ProfitAndLoss,
    type ReportTotals,
} from '@cuelamp/core';
import {
    drawHeading,
    drawParagraph,
    drawTable,
    renderPdf,
    type PdfColumn,
    type PdfTable,
} from '../../../documents/pdf';

interface Statement {
    studioName: string;
    report: ProfitAndLoss;
    previousReport: ProfitAndLoss;
    today: string;
}

function buildColumns(amountTitles: string[]): PdfColumn[] {
    return [
        { title: '', weight: 2 },
        ...amountTitles.map((title): PdfColumn => ({ title, weight: 1, align: 'right' })),
    ];
}

function getCategoryAmount({ expensesByCategory }: ProfitAndLoss, category: string): number {
    return expensesByCategory.find((entry) => entry.category === category)?.amount ?? 0;
}

function buildComparisonTables({ report, previousReport }: Statement): PdfTable[] {
    const columns = buildColumns([formatReportPeriod(report), formatReportPeriod(previousReport), 'Change']);
    const categoryTotals = [...report.expensesByCategory, ...previousReport.expensesByCategory];
    const categories = [...new Set(categoryTotals.map(({ category }) => category))];

    function buildRow(label: string, getAmount: (source: ProfitAndLoss) => number): string[] {
        const amount = getAmount(report);
        const previousAmount = getAmount(previousReport);
        return [label, ...[amount, previousAmount, amount - previousAmount].map(formatAmount)];
    }

    return [
        {
            title: 'Income',
            columns,
            rows: [
                buildRow('Payments received', ({ paymentsReceived }) => paymentsReceived),
                buildRow('Less sales tax collected', ({ salesTax }) => -salesTax),
            ],
            totalRow: buildRow('Total income', ({ income }) => income),
        },
        {
            title: 'Expenses',
            columns,
            rows: categories.map((category) => buildRow(category, (source) => getCategoryAmount(source, category))),
            totalRow: buildRow('Total expenses', ({ expenses }) => expenses),
        },
        { title: 'Result', columns, rows: [], totalRow: buildRow('Net profit', ({ profit }) => profit) },
    ];
}

function buildTotalsRow(label: string, { income, expenses, profit }: ReportTotals): string[] {
    return [label, ...[income, expenses, profit].map(formatAmount)];
}

function buildMonthTable(report: ProfitAndLoss): PdfTable {
    return {
        title: 'By month',
        columns: buildColumns(['Income', 'Expenses', 'Net profit']),
        rows: splitReportPeriod(report, 'month').map((month) =>
            buildTotalsRow(formatReportPeriod(month), sumReportDays(report.days, month)),
        ),
        totalRow: buildTotalsRow('Total', report),
    };
}

export function renderProfitAndLossPdf(statement: Statement): Promise<Buffer> {
    const { studioName, report, today } = statement;
    const title = `Profit and loss, ${formatReportPeriod(report)}`;
    const dates = `${formatDate(report.from, 'withYear')} to ${formatDate(report.to, 'withYear')}`;
    const footer = `Prepared ${formatDate(today, 'withYear')} · ${studioName}`;
    const unit = findReportUnit(report);

    return renderPdf({ title, footer }, (document) => {
        drawHeading(document, { title, subtitle: `${studioName} · ${dates} · Cash basis · US dollars` });
        for (const table of buildComparisonTables(statement)) drawTable(document, table);
        if (unit === 'quarter' || unit === 'year') drawTable(document, buildMonthTable(report));
        drawParagraph(document, CASH_BASIS_NOTE, 'detail');
    });
}
