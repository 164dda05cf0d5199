import { createHash } from 'node:crypto';
import { screen, userEvent } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';
import { createPhone, renderApp } from '../../../../../test/native/renderApp';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const SERVER_URL = 'https://studio.test';
const RESPONSES_BY_PATH = {
    '/v1/server': { hasSingleSignOn: true },
    '/v1/workspaces': { items: [] },
    '/v1/auth/single-sign-on/finish': { token: 'issued-token', user: { id: 'user-id', email: 'mara@studio.test' } },
    '/v1/auth/preview-invitation': { workspaceName: 'Attic Sound', email: 'mara@studio.test', role: 'engineer' },
};
let requests = [];

beforeEach(() => {
    requests = [];
    Linking.addEventListener.mockClear();
    globalThis.fetch = async (url, { body }) => {
        requests.push({ url, body: body && JSON.parse(body) });
        const headers = new Map([['server-time', new Date().toISOString()]]);
        return { ok: true, headers, json: async () => RESPONSES_BY_PATH[new URL(url).pathname] };
    };
});

describe('single sign-on', () => {
    /** Android also delivers the redirect as a deep link. iOS only returns it. */
    async function returnFromBrowser(_startUrl, redirectUri) {
        const url = `${redirectUri}?code=exchange-code`;
        if (Platform.OS === 'android')
            for (const [, listener] of Linking.addEventListener.mock.calls) listener({ url });
        return { type: 'success', url };
    }

    async function signInThroughBrowser() {
        jest.requireMock('expo-crypto').digestStringAsync = async (_algorithm, text, { encoding }) =>
            createHash('sha256').update(text).digest(encoding);
        openAuthSessionAsync.mockImplementation(returnFromBrowser);
        const phone = createPhone(SERVER_URL);
        renderApp(phone);
        await userEvent.press(await screen.findByRole('button', { name: 'Use single sign-on' }));
        await screen.findByRole('heading', { name: 'No studio' });
        return phone;
    }

    test('stores the token in the keychain', async () => {
        expect((await signInThroughBrowser()).keychain.token).toBe('issued-token');
    });

    test('exchanges the code once, with the verifier of the challenge that it started with', async () => {
        await signInThroughBrowser();

        const { searchParams } = new URL(openAuthSessionAsync.mock.lastCall[0]);
        const exchanges = requests.filter(({ url }) => url.endsWith('/finish'));
        expect(exchanges.map(({ body }) => createHash('sha256').update(body.codeVerifier).digest('base64url'))).toEqual(
            [searchParams.get('codeChallenge')],
        );
    });
});

describe('an invitation link for another server', () => {
    async function openInvitationLink(server) {
        renderApp(createPhone(SERVER_URL), `/join?code=invitation-code&server=${encodeURIComponent(server)}`);
        return screen.findByRole('button', { name: 'Use this server' });
    }

    test('sends nothing there, and the code nowhere, before the user confirms', async () => {
        await openInvitationLink('https://attic.test');

        expect(requests.filter(({ url }) => url !== `${SERVER_URL}/v1/server`)).toEqual([]);
    });

    test('opens on that server once the user confirms', async () => {
        await userEvent.press(await openInvitationLink('https://attic.test'));

        await screen.findByRole('heading', { name: 'Join Attic Sound' });
        expect(requests.filter(({ body }) => body?.code)).toEqual([
            { url: 'https://attic.test/v1/auth/preview-invitation', body: { code: 'invitation-code' } },
        ]);
    });

    test('is refused when that server is public and unencrypted', async () => {
        await userEvent.press(await openInvitationLink('http://attic.test'));

        expect(await screen.findByText(/isn’t encrypted/)).toBeVisible();
    });
});
