import { randomUUID } from 'node:crypto';
import { expenseCreateEdit, expenseList, memberUpdateEdit, shiftClockInEdit } from '@cuelamp/core';
import { expect, getVisibleText, test } from '../support/browserTest';
import { createUniqueEmail, waitForMailedCode } from '../support/mailedCodes';
import { fillVisibleField } from '../support/signInForm';
import { createTestStudio } from '../support/testStudio';

async function readBrowserStorage(page) {
    return JSON.stringify(await page.context().storageState({ indexedDB: true }));
}

test('a person invited from Team joins from the mail and appears in the list', async ({ server, studio, openApp }) => {
    const email = createUniqueEmail();
    const managerPage = await openApp(studio.manager, '/team');
    await managerPage.getByRole('button', { name: 'Invite someone' }).click();
    await fillVisibleField(managerPage, 'Email', email);
    await managerPage.getByRole('radio', { name: 'Front desk' }).click();
    await managerPage.getByRole('button', { name: 'Send invitation' }).click();

    const page = await openApp(null, `/join?code=${await waitForMailedCode(server, email)}`);
    await fillVisibleField(page, 'Your name', 'Priya Raman');
    await fillVisibleField(page, 'Password', 'tape is rolling');
    await page.getByRole('button', { name: 'Join studio' }).click();

    await expect(page.getByRole('button', { name: 'Clock in' })).toBeVisible();
    await expect(managerPage.getByRole('button', { name: 'Priya Raman Front desk' })).toBeVisible();
});

test('a permission removed in the grid closes an open screen and drops its cached data', async ({
    server,
    studio,
    openApp,
}) => {
    const expense = {
        vendor: 'Valve Depot',
        date: server.clock.getNow().slice(0, 10),
        amount: 4210,
        category: 'Repairs',
    };
    await studio.owner.sendEdit(expenseCreateEdit, { id: randomUUID(), ...expense });
    const page = await openApp(studio.frontdesk, '/expenses');
    await expect.poll(() => readBrowserStorage(page)).toContain('Valve Depot');
    const ownerPage = await openApp(studio.owner, '/permissions');

    await ownerPage.getByRole('checkbox', { name: 'Front desk: Record expenses' }).click();

    await expect(page.getByText('Not available to your role')).toBeVisible();
    await expect.poll(() => readBrowserStorage(page)).not.toContain('Valve Depot');
});

test('a queued edit that meets 403 is discarded with a notice', async ({ studio, openApp }) => {
    const page = await openApp(studio.frontdesk, '/expenses');
    await expect(page.getByText('No expenses yet')).toBeVisible();
    await page.getByRole('button', { name: 'Add expense' }).first().click();
    await fillVisibleField(page, 'Vendor', 'Valve Depot');
    await fillVisibleField(page, 'Amount', '42.10');
    await fillVisibleField(page, 'Category', 'Repairs');
    await page.context().setOffline(true);
    await page
        .getByRole('dialog')
        .getByRole('button', { name: /^(Add expense|Save)$/ })
        .click();
    await expect(getVisibleText(page, 'Offline · 1 edit waiting')).toBeVisible();
    await studio.owner.sendEdit(memberUpdateEdit, { id: studio.frontdesk.memberId, permissions: [] });

    await page.context().setOffline(false);

    await expect(getVisibleText(page, /Not saved: .*Valve Depot/)).toBeVisible();
    await expect(getVisibleText(page, /^Live$/)).toBeVisible();
    expect(await studio.owner.listRecords(expenseList)).toEqual([]);
});

test('a switch shows only the other studio and is remembered', async ({ server, studio, openApp }) => {
    await (await createTestStudio(server, 'Attic Sound')).addMember(studio.engineer, 'assistant');
    await studio.frontdesk.sendEdit(shiftClockInEdit, { id: randomUUID(), source: 'app' });
    const page = await openApp(studio.engineer);
    await expect(page.getByText('Dana Okafor')).toBeVisible();
    await page.getByRole('tab', { name: 'More' }).click();
    await page.getByRole('button', { name: 'Account' }).click();

    await page.getByRole('radio', { name: 'Attic Sound' }).click();

    await expect(page.getByRole('heading', { name: 'Attic Sound' })).toBeVisible();
    await expect(page.getByText('Dana Okafor')).toHaveCount(0);
    await page.reload();
    await expect(page.getByRole('heading', { name: 'Attic Sound' })).toBeVisible();
});
