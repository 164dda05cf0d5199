import { SAMPLE_INVITED_EMAIL, SAMPLE_STAFF } from '../../../dev/sample/team';
import { waitForMailedCode } from '../../support/mailedCodes';
import { submitSignInForm } from '../../support/signInForm';
import type { Scene } from '../scene';

export const scenes: Scene[] = [
    {
        name: 'sign-in',
        viewer: 'signedOut',
        path: '/',
        prepare: (page) => page.getByRole('button', { name: 'Use single sign-on' }).waitFor(),
    },
    {
        name: 'join',
        viewer: 'signedOut',
        path: async (sample) => `/join?code=${await waitForMailedCode(sample, SAMPLE_INVITED_EMAIL)}`,
    },
    { name: 'forgot-password', viewer: 'signedOut', path: '/forgot-password' },
    { name: 'reset-password', viewer: 'signedOut', path: '/reset-password?code=unchecked-until-submit' },
    { name: 'single-sign-on-refused', viewer: 'signedOut', path: '/single-sign-on?error=invalid_state' },
    { name: 'server-address', viewer: 'signedOut', path: '/server' },
    {
        name: 'studio-picker',
        viewer: 'signedOut',
        path: '/',
        async prepare(page) {
            await submitSignInForm(page, SAMPLE_STAFF.owner.email);
            await page.getByRole('heading', { name: 'Choose a studio' }).waitFor();
        },
    },
    { name: 'account', viewer: 'owner', path: '/account' },
    { name: 'devices', viewer: 'engineer', path: '/account/devices' },
    { name: 'delete-account', viewer: 'engineer', path: '/account/delete' },
    { name: 'sole-owner', viewer: 'owner', path: '/account/delete' },
];
