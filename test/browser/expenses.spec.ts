import { randomUUID } from 'node:crypto';
import { createExpenseRecord, expenseList, receiptList } from '@cuelamp/core';
import { expect, getVisibleText, test } from '../support/browserTest';
import { chooseFile } from '../support/fileChooser';
import { drawReceiptPng } from '../support/receiptDocuments';

function buildExpense(fields) {
    return createExpenseRecord({
        id: randomUUID(),
        vendor: 'City Power',
        date: '2026-06-03',
        amount: 10_000,
        category: 'Utilities',
        ...fields,
    });
}

test('expenses are added, edited and deleted offline, then sync', async ({ studio, openApp }) => {
    await studio.writeChanges([buildExpense(), buildExpense({ vendor: 'Drum Loft', category: 'Supplies' })]);
    const page = await openApp(studio.frontdesk, '/expenses');
    await expect(getVisibleText(page, '$200.00')).toBeVisible();
    await page.context().setOffline(true);

    await page.getByRole('button', { name: 'New expense' }).click();
    await page.getByRole('textbox', { name: 'Vendor' }).fill('city');
    await page.getByRole('radio', { name: 'City Power' }).click();
    await page.getByRole('textbox', { name: 'Amount' }).fill('1,250');
    await page.getByLabel('Date').fill('2026-06-20');
    await page.getByRole('button', { name: 'Save' }).click();

    await page.getByRole('button', { name: /Drum Loft/ }).click();
    await page.getByRole('button', { name: 'Delete expense' }).click();
    await page.getByRole('button', { name: 'Delete', exact: true }).click();

    await page.getByRole('button', { name: /City Power.*Jun 3/ }).click();
    await page.getByRole('button', { name: 'Edit expense' }).click();
    await page.getByRole('textbox', { name: 'Amount' }).fill('99.50');
    await page.getByRole('button', { name: 'Save' }).click();
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(getVisibleText(page, '$1,349.50')).toBeVisible();

    await page.context().setOffline(false);

    await expect
        .poll(() => studio.owner.listRecords(expenseList))
        .toMatchObject([
            { vendor: 'City Power', amount: 125_000, category: 'Utilities' },
            { vendor: 'City Power', amount: 9950 },
        ]);
});

test('a month that spans several pages shows its whole total', async ({ studio, openApp }) => {
    await studio.writeChanges(Array.from({ length: 130 }, () => buildExpense()));

    const page = await openApp(studio.manager, '/expenses');

    await expect(getVisibleText(page, '$13,000.00')).toBeVisible();
});

test('a receipt attached to an expense is stored without being read', async ({ studio, openApp }) => {
    const expense = buildExpense();
    await studio.writeChanges([expense]);
    const page = await openApp(studio.frontdesk, `/expenses/${expense.id}`);

    await page.getByRole('button', { name: 'Attach a receipt' }).click();
    await chooseFile(page, 'Choose file', { buffer: await drawReceiptPng() });

    await expect(page.getByRole('button', { name: 'View receipt' })).toBeVisible();
    await expect
        .poll(() => studio.owner.listRecords(receiptList))
        .toMatchObject([{ expenseId: expense.id, aiConsent: false }]);
});
