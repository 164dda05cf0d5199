import { bankTransactionList, expenseList } from '@cuelamp/core';
import { expect, getVisibleText, test } from '../support/browserTest';
import { addExpense, connectTestBank, importTransactions } from '../support/testBank';

const RECONCILE_PATH = '/expenses?view=reconcile';

test.afterEach(({ server }) => {
    server.standIns.bank.faults.accounts = undefined;
});

test("an owner connects a bank with the token from the provider's page", async ({ studio, openApp }) => {
    const page = await openApp(studio.owner, '/integrations');
    await page.getByRole('button', { name: 'Connect a bank' }).click();
    const providerTab = page.context().waitForEvent('page');
    await page.getByRole('button', { name: 'Open SimpleFIN' }).click();
    const setupToken = await (await providerTab).getByLabel('Setup token').inputValue();

    await page.getByRole('textbox', { name: 'Setup token' }).fill(setupToken);
    await page.getByRole('button', { name: 'Connect', exact: true }).click();

    await expect(page.getByRole('button', { name: 'Checking ··4410' })).toContainText('$24,318.62');
    await expect(page).toHaveURL('/integrations');
});

test('connecting offline says "Needs internet" and keeps the token', async ({ studio, openApp }) => {
    const page = await openApp(studio.owner, '/integrations/connect');
    const tokenField = page.getByRole('textbox', { name: 'Setup token' });
    await tokenField.fill('token');
    await page.context().setOffline(true);

    await page.getByRole('button', { name: 'Connect', exact: true }).click();

    await expect(page.getByRole('alert').filter({ hasText: /^Needs internet$/ })).toBeVisible();
    await expect(tokenField).toHaveValue('token');
});

test('revoked access offers Reconnect in place of Import now', async ({ server, studio, openApp }) => {
    await connectTestBank(server, studio, []);
    const page = await openApp(studio.owner, '/integrations');
    server.standIns.bank.faults.accounts = 'revoked';

    await page.getByRole('button', { name: 'Import now' }).click();

    await expect(page.getByText('Access ended')).toBeVisible();
    await expect(page.getByRole('button', { name: /Reconnect|Import now/ })).toHaveText('Reconnect');
});

test("the provider's message is shown as text", async ({ server, studio, openApp }) => {
    const login = await connectTestBank(server, studio, []);
    const page = await openApp(studio.owner, '/integrations');
    login.errors = ['<b>Sign in again</b>'];

    await page.getByRole('button', { name: 'Import now' }).click();

    await expect(page.getByText('<b>Sign in again</b>')).toBeVisible();
});

test('a suggestion matched offline leaves the list at once and syncs later', async ({ server, studio, openApp }) => {
    const [{ id }] = await importTransactions(server, studio, { 'CABLE BARN 0231': -4210, PARKING: -1200 });
    await addExpense(studio);
    const page = await openApp(studio.frontdesk, RECONCILE_PATH);
    await expect(page.getByText(/^Same amount/)).toBeVisible();
    await page.context().setOffline(true);

    await page.getByRole('button', { name: 'Match CABLE BARN 0231' }).click();

    await expect(page.getByRole('radio', { name: 'Reconcile · 1' })).toBeVisible();
    await page.context().setOffline(false);
    await expect.poll(() => studio.owner.listRecords(expenseList)).toMatchObject([{ bankTxnId: id }]);
});

test('Undo brings a matched suggestion back', async ({ server, studio, openApp }) => {
    await importTransactions(server, studio, { 'CABLE BARN 0231': -4210 });
    await addExpense(studio);
    const page = await openApp(studio.frontdesk, RECONCILE_PATH);
    await page.getByRole('button', { name: 'Match CABLE BARN 0231' }).click();
    await expect(page.getByText('Everything is reconciled')).toBeVisible();

    await page.getByRole('button', { name: 'Undo' }).click();

    await expect(page.getByRole('button', { name: 'Match CABLE BARN 0231' })).toBeVisible();
    await expect.poll(() => studio.owner.listRecords(bankTransactionList)).toMatchObject([{ reconciled: false }]);
});

test('a debit becomes a new expense', async ({ server, studio, openApp }) => {
    const [{ id }] = await importTransactions(server, studio, { 'SQ *HARBOR DELI': -2840 });
    const page = await openApp(studio.frontdesk, RECONCILE_PATH);

    await page.getByRole('button', { name: 'HARBOR DELI' }).click();
    await page.getByRole('button', { name: 'Add as a new expense' }).click();
    await page.getByRole('radio', { name: 'Hospitality' }).click();
    await page.getByRole('button', { name: 'Save and match' }).click();

    await expect
        .poll(() => studio.owner.listRecords(expenseList))
        .toMatchObject([{ vendor: 'Harbor Deli', amount: 2840, category: 'Hospitality', bankTxnId: id }]);
});

test('matching different amounts by hand asks first', async ({ server, studio, openApp }) => {
    const [{ id }] = await importTransactions(server, studio, { 'CB STORE': -4500 });
    await addExpense(studio);
    const page = await openApp(studio.frontdesk, RECONCILE_PATH);

    await page.getByRole('button', { name: 'CB STORE' }).click();
    await page.getByRole('button', { name: 'Match an existing expense' }).click();
    await page.getByRole('button', { name: 'Cable Barn' }).click();

    await expect(getVisibleText(page, 'The bank paid $45.00 and the expense is $42.10.')).toBeVisible();
    await page.getByRole('button', { name: 'Match anyway' }).click();
    await expect.poll(() => studio.owner.listRecords(expenseList)).toMatchObject([{ amount: 4210, bankTxnId: id }]);
});
