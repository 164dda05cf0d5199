import { randomUUID } from 'node:crypto';
import {
    expenseCategoryListEndpoint,
    expenseCreateEdit,
    expenseDeleteEdit,
    expenseList,
    expenseMonthTotalEndpoint,
    getRecord,
    memberType,
    receiptDeleteEdit,
    receiptFileDownload,
    receiptList,
    receiptMatchEdit,
    updateRecord,
} from '@cuelamp/core';
import { expect } from 'vitest';
import { countRaceStatuses, createStudioAt, test } from '../support/apiTest';
import { uploadReceipt } from '../support/receiptClient';
import { drawReceiptPng } from '../support/receiptDocuments';

const png = await drawReceiptPng();

async function addExpense(studio, fields) {
    const expense = {
        id: randomUUID(),
        vendor: 'Cable Barn',
        date: '2027-01-04',
        amount: 4210,
        category: 'Supplies',
        ...fields,
    };
    await studio.frontdesk.sendEdit(expenseCreateEdit, expense);
    return expense.id;
}

async function addMatchedPair(server, studio) {
    const expenseId = await addExpense(studio);
    const { id: receiptId } = await uploadReceipt(server, studio.frontdesk, png);
    await studio.frontdesk.sendEdit(receiptMatchEdit, { id: receiptId, expenseId });
    return { expenseId, receiptId };
}

test.for([
    [{ search: ' cable ' }, ['Cable Barn']],
    [{ search: '$386.55' }, ['City Power']],
    [{ search: '%' }, ['City Power']],
    [{ category: 'Supplies' }, ['Cable Barn']],
    [{ from: '2027-01-04', to: '2027-02-01' }, ['City Power', 'Cable Barn']],
    [{ hasReceipt: true }, []],
])('the list for %j is %j', async ([params, expectedVendors], { studio }) => {
    await addExpense(studio);
    await addExpense(studio, {
        vendor: 'City Power',
        date: '2027-02-01',
        amount: 38_655,
        category: 'Utilities',
        note: 'Up 5%',
    });

    const expenses = await studio.manager.listRecords(expenseList, params);

    expect(expenses.map(({ vendor }) => vendor)).toEqual(expectedVendors);
});

test("a month's total covers its first and last day and follows the filter", async ({ studio }) => {
    for (const date of ['2027-01-31', '2027-02-01', '2027-02-28', '2027-03-01']) await addExpense(studio, { date });
    await addExpense(studio, { date: '2027-02-10', category: 'Rent' });

    const result = await studio.manager.callEndpoint(expenseMonthTotalEndpoint, {
        month: '2027-02-15',
        category: 'Supplies',
    });

    expect(result).toEqual({ total: 8420 });
});

test("the studio's categories are listed most used first", async ({ server }) => {
    const studio = await createStudioAt(server, '2027-01-10T12:00:00Z');
    for (const category of ['Rent', 'Tape stock', 'Tape stock']) await addExpense(studio, { category });

    const { items } = await studio.frontdesk.callEndpoint(expenseCategoryListEndpoint, {});

    expect(items).toEqual(['Tape stock', 'Rent']);
});

test('deleting an expense returns its receipt to review', async ({ server, studio }) => {
    const { expenseId } = await addMatchedPair(server, studio);

    await studio.frontdesk.sendEdit(expenseDeleteEdit, { id: expenseId });

    expect(await studio.frontdesk.listRecords(receiptList)).toMatchObject([{ status: 'review', expenseId: null }]);
});

test('deleting a receipt keeps its expense', async ({ server, studio }) => {
    const { receiptId } = await addMatchedPair(server, studio);

    await studio.frontdesk.sendEdit(receiptDeleteEdit, { id: receiptId });

    expect(await studio.frontdesk.listRecords(expenseList)).toMatchObject([{ amount: 4210, receiptId: null }]);
});

test('racing matches of one receipt to ten expenses leave one match', async ({ server, studio }) => {
    const { id } = await uploadReceipt(server, studio.frontdesk, png);
    const expenseIds = await Promise.all(Array.from({ length: 10 }, () => addExpense(studio)));

    const statuses = await countRaceStatuses(10, (index) =>
        studio.frontdesk.sendEdit(receiptMatchEdit, { id, expenseId: expenseIds[index] }),
    );

    expect(statuses).toEqual({ 200: 1, 409: 9 });
});

test('reports.view alone reads expenses but not their receipts', async ({ server, studio }) => {
    const { receiptId } = await addMatchedPair(server, studio);
    const member = await studio.read(getRecord(memberType, studio.engineer.memberId));
    await studio.writeChanges([updateRecord(memberType, member, { permissions: ['reports.view'] })]);

    expect(await studio.engineer.listRecords(expenseList)).toHaveLength(1);
    expect((await studio.engineer.download(receiptFileDownload, { id: receiptId })).status).toBe(403);
});
