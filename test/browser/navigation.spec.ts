import { TEST_PASSWORD } from '../../dev/sample/studioBuilder';
import { WIDE_VIEWPORT } from '../support/browserSession';
import { expect, test } from '../support/browserTest';

test('a screen keeps its address and title through a reload', async ({ studio, openApp }) => {
    const page = await openApp(studio.engineer);
    await page.getByRole('tab', { name: 'More' }).click();
    await page.getByRole('button', { name: 'Settings' }).click();
    await expect(page).toHaveURL('/settings');

    await page.reload();

    await expect(page.getByRole('heading', { name: 'Sync queue' })).toBeVisible();
    await expect(page).toHaveTitle('Settings · Cuelamp');
});

test("the browser's Back button retraces screens and tabs", async ({ studio, openApp }) => {
    const page = await openApp(studio.engineer);
    await page.getByRole('tab', { name: 'More' }).click();
    await expect(page).toHaveURL('/more');
    await page.getByRole('button', { name: 'Settings' }).click();
    await expect(page).toHaveURL('/settings');

    await page.goBack();
    await expect(page.getByRole('heading', { name: 'More' })).toBeVisible();
    await page.goBack();
    await expect(page.getByRole('button', { name: 'Clock in' })).toBeVisible();
});

test("the browser's Back button retraces sidebar screens", async ({ studio, openApp }) => {
    const page = await openApp(studio.engineer, '/', { viewport: WIDE_VIEWPORT });
    await page.getByRole('button', { name: 'Settings' }).click();
    await expect(page).toHaveURL('/settings');
    await page.getByRole('button', { name: 'Account' }).click();
    await expect(page).toHaveURL('/account');

    await page.goBack();

    await expect(page.getByRole('heading', { name: 'Sync queue' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Settings' })).toHaveAttribute('aria-current', 'page');
});

test('an address opened while signed out is shown after sign-in', async ({ studio, openApp }) => {
    const page = await openApp(null, '/settings');
    await page.getByLabel('Email').fill(` ${studio.engineer.email.toUpperCase()} `);
    await page.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);

    await page.keyboard.press('Enter');

    await expect(page.getByRole('heading', { name: 'Sync queue' })).toBeVisible();
});
