import { sumCents, sumReportDays, type ProfitAndLoss, type ReportPeriod } from '@cuelamp/core';
import { sql } from 'kysely';
import type { Database } from '../../../storage/database';

/** The totals of one day, or the expenses of one category. */
type TotalsRow = { received: number; salesTax: number; expenses: number } & (
    { date: string; category: null } | { date: null; category: string }
);

/** All figures come from one statement, so they agree with each other during concurrent edits. */
export async function readProfitAndLoss(
    database: Database,
    workspaceId: string,
    { from, to }: ReportPeriod,
): Promise<ProfitAndLoss> {
    const isInPeriod = sql`workspace_id = ${workspaceId} and date between ${from} and ${to}`;
    const { rows } = await sql<TotalsRow>`
        with expense_totals as (
            select date, category, sum(amount)::bigint as expenses
            from expenses where ${isInPeriod} group by grouping sets (date, category)
        ), payment_totals as (
            select date, sum(amount)::bigint as received, sum(tax_amount)::bigint as sales_tax
            from payments where ${isInPeriod} and reversed_at is null group by date
        )
        select date, category,
            coalesce(expenses, 0) as expenses, coalesce(received, 0) as received, coalesce(sales_tax, 0) as sales_tax
        from expense_totals full join payment_totals using (date)
        order by date, expenses desc, category`.execute(database);

    const dayRows = rows.filter((row) => row.date !== null);
    const categoryRows = rows.filter((row) => row.date === null);
    const days = dayRows.map(({ date, received, salesTax, expenses }) => ({
        date,
        income: received - salesTax,
        expenses,
    }));
    return {
        from,
        to,
        ...sumReportDays(days, { from, to }),
        paymentsReceived: sumCents(dayRows.map(({ received }) => received)),
        salesTax: sumCents(dayRows.map(({ salesTax }) => salesTax)),
        expensesByCategory: categoryRows.map(({ category, expenses }) => ({ category, amount: expenses })),
        days,
    };
}
