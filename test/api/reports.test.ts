import {
    addDays,
    bankTransactionExcludeEdit,
    bankTransactionList,
    bankTransactionMatchEdit,
    getRecord,
    memberType,
    paymentReverseEdit,
    profitAndLossDownloads,
    profitAndLossEndpoint,
    splitReportPeriod,
    sumCents,
    updateRecord,
} from '@cuelamp/core';
import fc from 'fast-check';
import { expect } from 'vitest';
import { buildSimpleFinTransaction, CARD_ACCOUNT, CHECKING_ACCOUNT } from '../../dev/standIns/bankAccounts';
import { createStudioAt, test as apiTest } from '../support/apiTest';
import { readPdfPageTexts } from '../support/pdfText';
import { addExpense, connectTestBank, importTransactions } from '../support/testBank';
import { createTestInvoice } from '../support/testInvoice';

const JUNE = { from: '2027-06-01', to: '2027-06-30' };
const YEAR_2026 = { from: '2026-01-01', to: '2026-12-31' };

const test = apiTest.extend({
    studio: async ({ server }, provide) => provide(await createStudioAt(server, '2027-06-20T16:00:00Z')),
});

function readReport(studio, period = JUNE) {
    return studio.manager.callEndpoint(profitAndLossEndpoint, period);
}

async function downloadCsvLines(member) {
    const response = await member.download(profitAndLossDownloads.csv, JUNE);
    return (await response.text()).trim().split('\r\n');
}

test('$1,400 of payments, $350 of expenses and $2,000 moved to savings are a profit of $1,050', async ({
    server,
    studio,
}) => {
    const invoice = await createTestInvoice(studio, { total: 140_000 });
    await invoice.recordPayment(140_000);
    await addExpense(studio, { amount: 35_000 });
    await importTransactions(server, studio, { 'TO SAVINGS': -200_000, DEPOSIT: 140_000 });

    expect(await readReport(studio)).toMatchObject({ income: 140_000, expenses: 35_000, profit: 105_000 });
});

test('a $220 repair on a card that is then paid off is $220 of expenses', async ({ server, studio }) => {
    await connectTestBank(server, studio, [
        { ...CARD_ACCOUNT, transactions: [buildSimpleFinTransaction('2027-06-03', 'AMP REPAIR', -22_000)] },
        { ...CHECKING_ACCOUNT, transactions: [buildSimpleFinTransaction('2027-06-15', 'CARD PAYMENT', -22_000)] },
    ]);
    const [payoff, repair] = await studio.owner.listRecords(bankTransactionList);
    const expenseId = await addExpense(studio, { amount: 22_000 });

    await studio.owner.sendEdit(bankTransactionMatchEdit, { id: repair.id, expenseId });
    await studio.owner.sendEdit(bankTransactionExcludeEdit, { id: payoff.id, resolution: 'transfer' });

    expect(await readReport(studio)).toMatchObject({ expenses: 22_000 });
});

test('a part payment counts as income without its share of sales tax', async ({ studio }) => {
    const invoice = await createTestInvoice(studio, { total: 100_000, taxPercent: 8 });
    await invoice.recordPayment(54_000);

    expect(await readReport(studio)).toMatchObject({ paymentsReceived: 54_000, salesTax: 4000, income: 50_000 });
});

test('a reversed payment is in neither the report nor the CSV', async ({ studio }) => {
    const invoice = await createTestInvoice(studio);
    await studio.owner.sendEdit(paymentReverseEdit, { id: await invoice.recordPayment(20_000), reason: 'Bounced' });

    expect(await readReport(studio)).toMatchObject({ income: 0, days: [] });
    expect(await downloadCsvLines(studio.owner)).toHaveLength(1);
});

test('categories are totalled and sorted largest first', async ({ studio }) => {
    await addExpense(studio, { category: 'Rent', amount: 500 });
    await addExpense(studio, { category: 'Supplies', amount: 300, date: JUNE.from });
    await addExpense(studio, { category: 'Supplies', amount: 400, date: JUNE.to });

    expect((await readReport(studio)).expensesByCategory).toEqual([
        { category: 'Supplies', amount: 700 },
        { category: 'Rent', amount: 500 },
    ]);
});

test('twelve months add up to the year, to the cent', async ({ studio }) => {
    const invoice = await createTestInvoice(studio, { total: 500_000_000, taxPercent: 8.875 });
    const months = splitReportPeriod(YEAR_2026, 'month');
    const boundaryDates = months.flatMap(({ from, to }) => [addDays(from, -1), from, to, addDays(to, 1)]);
    const entries = fc.record({
        date: fc.constantFrom(...boundaryDates),
        amount: fc.integer({ min: 1, max: 999_999 }),
    });

    // Each run adds to the books of the previous runs.
    const property = fc.asyncProperty(fc.array(entries), fc.array(entries), async (payments, expenses) => {
        for (const { amount, date } of payments) await invoice.recordPayment(amount, date);
        for (const expense of expenses) await addExpense(studio, expense);

        const yearReport = await readReport(studio, YEAR_2026);
        const monthReports = await Promise.all(months.map((month) => readReport(studio, month)));
        for (const total of ['income', 'expenses', 'profit', 'paymentsReceived', 'salesTax']) {
            expect(sumCents(monthReports.map((report) => report[total])), total).toBe(yearReport[total]);
        }
    });
    await fc.assert(property, { numRuns: 12, endOnFailure: true });
});

test('a period that ends before it starts is refused', async ({ studio }) => {
    await expect(readReport(studio, { from: JUNE.to, to: JUNE.from })).rejects.toMatchObject({
        status: 400,
        field: 'to',
    });
});

test('in the CSV, a vendor named =2+3 stays text and -18.00 stays a number', async ({ studio }) => {
    await addExpense(studio, { vendor: '=2+3', amount: 1800 });

    expect(await downloadCsvLines(studio.manager)).toEqual([
        'Date,Type,Category,Name,Amount,Sales tax collected,Invoice,Receipt,Reconciled,Note',
        "2027-06-20,Expense,Supplies,'=2+3,-18.00,,,No,No,",
    ]);
});

test('the CSV names clients only to a member who may see invoices', async ({ studio }) => {
    const invoice = await createTestInvoice(studio, { total: 100_000, taxPercent: 8 });
    await invoice.recordPayment(54_000);
    const engineer = await studio.read(getRecord(memberType, studio.engineer.memberId));
    await studio.writeChanges([updateRecord(memberType, engineer, { permissions: ['reports.view'] })]);

    expect((await downloadCsvLines(studio.manager))[1]).toContain('Payments received,The Paper Kilns,500.00,40.00');
    expect((await downloadCsvLines(studio.engineer))[1]).toBe('2027-06-20,Income,Payments received,,500.00,40.00,,,,');
});

test('the PDF shows each category beside the period before', async ({ studio }) => {
    await addExpense(studio, { category: 'Rent', amount: 280_000 });
    await addExpense(studio, { category: 'Travel', amount: 1200, date: '2027-05-31' });

    const response = await studio.manager.download(profitAndLossDownloads.pdf, JUNE);

    const [text] = await readPdfPageTexts(new Uint8Array(await response.arrayBuffer()));
    expect(text).toContain('Rent $2,800.00 $0.00 $2,800.00');
    expect(text).toContain('Travel $0.00 $12.00 −$12.00');
});

test.for(['csv', 'pdf'])('the widest period downloads as %s', async (format, { studio }) => {
    const response = await studio.owner.download(profitAndLossDownloads[format], {
        from: '1970-01-01',
        to: '2199-12-31',
    });

    expect(response.status).toBe(200);
});
