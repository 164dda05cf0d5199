import { memberType } from '@cuelamp/core';
import { findUserByEmail } from '@cuelamp/server/domains/auth/users';
import { expect, test } from '../support/browserTest';
import { fillVisibleField, submitSignInForm } from '../support/signInForm';

async function submitDeleteConfirmation(page) {
    await fillVisibleField(page, 'Type DELETE to confirm', 'DELETE');
    await page.keyboard.press('Enter');
}

test('acceptance 12: deleting an account signs the user out, and sign-in then fails', async ({ studio, openApp }) => {
    const page = await openApp(studio.engineer, '/more');
    await page.getByRole('button', { name: 'Account' }).click();
    await page.getByRole('button', { name: 'Delete account' }).click();

    await submitDeleteConfirmation(page);

    await expect(page.getByText('Sign in to your studio.')).toBeVisible();
    await submitSignInForm(page, studio.engineer.email);
    await expect(page.getByText('That email and password don’t match.')).toBeVisible();
});

test('a sole owner transfers ownership, then deletes their account', async ({ studio, openApp }) => {
    const page = await openApp(studio.owner, '/account/delete');
    await page.getByRole('button', { name: 'Transfer ownership' }).click();
    await page.getByRole('button', { name: 'Noor Haddad' }).click();
    await page.getByRole('button', { name: 'Transfer', exact: true }).click();

    await submitDeleteConfirmation(page);

    await expect(page.getByText('Sign in to your studio.')).toBeVisible();
    expect(await studio.manager.getRecord(memberType, studio.manager.memberId)).toMatchObject({ role: 'owner' });
});

test('a sole owner deletes the studio, then their account', async ({ server, studio, openApp }) => {
    const page = await openApp(studio.owner, '/account/delete');
    await page.getByRole('button', { name: 'Delete studio' }).click();
    await submitDeleteConfirmation(page);
    await expect(page.getByRole('heading', { name: 'No studio' })).toBeVisible();
    await page.getByRole('button', { name: 'Delete account' }).click();

    await submitDeleteConfirmation(page);

    await expect(page.getByText('Sign in to your studio.')).toBeVisible();
    expect(await findUserByEmail(server.context.database, studio.owner.email)).toBeUndefined();
});
