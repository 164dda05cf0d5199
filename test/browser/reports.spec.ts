import { readFile } from 'node:fs/promises';
import { expect, getVisibleText, test } from '../support/browserTest';
import { addExpense } from '../support/testBank';

test('acceptance 10: Integrations and Reports are absent from More for front desk', async ({ studio, openApp }) => {
    const menuRows = { name: /^(Expenses|Reports|Integrations)/ };
    const ownerPage = await openApp(studio.owner, '/more');
    await expect(ownerPage.getByRole('button', menuRows)).toHaveText([/Expenses/, /Reports/, /Integrations/]);

    const frontDeskPage = await openApp(studio.frontdesk, '/more');

    await expect(frontDeskPage.getByRole('button', menuRows)).toHaveText([/Expenses/]);
});

test("a category of the chosen quarter opens that quarter's expenses", async ({ studio, openApp }) => {
    await addExpense(studio, { vendor: 'March landlord', category: 'Rent', date: '2025-03-31' });
    await addExpense(studio, { vendor: 'April landlord', category: 'Rent', date: '2025-04-01' });
    const page = await openApp(studio.manager, '/reports?date=2025-04-01');

    await page.getByRole('radio', { name: 'Quarter' }).click();
    await page.getByRole('button', { name: 'Previous quarter' }).click();
    await expect(page.getByText('Q1 2025', { exact: true })).toBeVisible();
    await page.getByRole('button', { name: /^Rent/ }).click();

    await expect(getVisibleText(page, /landlord/)).toHaveText(['March landlord']);
});

test('the chosen period is exported as a CSV file', async ({ studio, openApp }) => {
    await addExpense(studio, { date: '2025-03-31' });
    const page = await openApp(studio.manager, '/reports?unit=year&date=2025-01-01');
    const downloadEvent = page.waitForEvent('download');

    await page.getByRole('button', { name: 'Export' }).click();
    await page.getByRole('button', { name: 'Spreadsheet (CSV)' }).click();

    const download = await downloadEvent;
    expect(download.suggestedFilename()).toBe('Profit and loss 2025.csv');
    expect(await readFile(await download.path(), 'utf8')).toContain('2025-03-31,Expense,Supplies,Cable Barn,-42.10');
});
