import { accountEndpoint, shiftList, signOutEndpoint } from '@cuelamp/core';
import { expect, getVisibleText, test } from '../support/browserTest';
import { invitePerson, waitForMailedCode } from '../support/mailedCodes';
import { fillVisibleField, submitSignInForm } from '../support/signInForm';

test('a forgotten password is reset from the mailed link', async ({ server, studio, openApp }) => {
    const page = await openApp(null);
    await fillVisibleField(page, 'Email', studio.engineer.email);
    await page.getByRole('button', { name: 'Forgot password?' }).click();
    await page.getByRole('button', { name: 'Email me a link' }).click();

    await page.goto(`/reset-password?code=${await waitForMailedCode(server, studio.engineer.email)}`);
    await fillVisibleField(page, 'New password', 'tape is rolling');
    // A password manager submits the form element instead of pressing the button.
    await page.getByLabel('New password').evaluate((input) => input.form.requestSubmit());

    await expect(page.getByRole('button', { name: 'Clock in' })).toBeVisible();
});

test('an invited person joins through the OpenID provider', async ({ server, studio, openApp }) => {
    const { email, code } = await invitePerson(server, studio.manager);
    const page = await openApp(null, `/join?code=${code}`);

    await page.getByRole('button', { name: 'Use single sign-on' }).click();
    await page.waitForURL(`${server.environment.OIDC_ISSUER}/**`);
    await page.getByLabel('Email').fill(email);
    await page.getByRole('button', { name: 'Continue' }).click();

    await expect(page.getByRole('button', { name: 'Clock in' })).toBeVisible();
    await expect(page).toHaveURL('/');
});

test('sign-in says that it needs internet', async ({ studio, openApp }) => {
    const page = await openApp(null);
    await expect(page.getByRole('button', { name: 'Use single sign-on' })).toBeVisible();
    await page.waitForLoadState('networkidle');
    await page.context().setOffline(true);

    await submitSignInForm(page, studio.engineer.email);

    await expect(page.getByText('Sign-in needs internet')).toBeVisible();
});

test('an offline sign-out warns of unfinished work and ends the cookie on reconnect', async ({ studio, openApp }) => {
    const page = await openApp(studio.engineer);
    await expect(page.getByText('Live', { exact: true })).toBeVisible();
    await page.waitForLoadState('networkidle');
    await page.context().setOffline(true);
    await page.getByRole('button', { name: 'Clock in' }).click();
    await page.getByRole('tab', { name: 'More' }).click();
    await page.getByRole('button', { name: 'Account' }).click();
    await page.getByRole('button', { name: 'Sign out' }).click();
    await expect(page.getByRole('dialog')).toContainText(/1 edit waiting to sync.*still clocked in/s);
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
    await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();

    await page.context().setOffline(false);

    await expect.poll(() => page.context().cookies()).toEqual([]);
    await expect(studio.engineer.callEndpoint(accountEndpoint, {})).rejects.toMatchObject({ status: 401 });
});

test('a queued edit that meets 401 syncs after sign-in', async ({ studio, openApp }) => {
    const page = await openApp(studio.engineer);
    await expect(page.getByText('Live', { exact: true })).toBeVisible();
    await page.waitForLoadState('networkidle');
    await page.context().setOffline(true);
    await page.getByRole('button', { name: 'Clock in' }).click();
    await expect(getVisibleText(page, 'Offline · 1 edit waiting')).toBeVisible();
    await studio.engineer.callEndpoint(signOutEndpoint, {});
    await page.context().setOffline(false);
    await expect(page.getByText('You were signed out.')).toBeVisible();
    expect(await studio.manager.listRecords(shiftList)).toEqual([]);

    await submitSignInForm(page, studio.engineer.email);

    await expect.poll(() => studio.manager.listRecords(shiftList)).toHaveLength(1);
});
