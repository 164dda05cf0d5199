import {
    accountEndpoint,
    addMilliseconds,
    buildRequest,
    DAY_MS,
    deviceSignOutEndpoint,
    LIVE_SOCKET_PATH,
    signedInDeviceListEndpoint,
    signInEndpoint,
    signOutEndpoint,
} from '@cuelamp/core';
import { expiredCredentialsDeleteJob } from '@cuelamp/server/domains/auth/expiredCredentialsDeleteJob';
import { startServer } from '@cuelamp/server/server';
import { io } from 'socket.io-client';
import { describe, expect, onTestFinished } from 'vitest';
import { TEST_PASSWORD } from '../../dev/sample/studioBuilder';
import { countRaceStatuses, test } from '../support/apiTest';
import { createUniqueEmail } from '../support/mailedCodes';
import { waitUntil } from '../support/polling';
import { signIn } from '../support/signInRequests';

const WRONG_PASSWORD = 'not the password';

function advanceDays({ clock }, dayCount) {
    clock.setNow(addMilliseconds(clock.getNow(), dayCount * DAY_MS));
}

describe('password sign-in', () => {
    test('case and spaces in the email do not matter', async ({ server, studio }) => {
        const client = await signIn(server, { email: `  ${studio.engineer.email.toUpperCase()} ` });

        expect(await client.callEndpoint(accountEndpoint, {})).toMatchObject({ id: studio.engineer.userId });
    });

    test('an unknown email gets the same refusal as a wrong password', async ({ server, studio }) => {
        const expected = { status: 401, field: 'password', message: 'That email and password don’t match.' };

        await expect(signIn(server, { email: createUniqueEmail() })).rejects.toMatchObject(expected);
        await expect(signIn(server, studio.engineer, { password: WRONG_PASSWORD })).rejects.toMatchObject(expected);
    });
});

describe('throttling', () => {
    test('two servers share one limit of 10 guesses', async ({ server, studio }) => {
        const secondServer = await startServer({
            ...server.context,
            settings: { ...server.context.settings, PORT: 0 },
        });
        onTestFinished(secondServer.stop);

        const statuses = await countRaceStatuses(14, (index) =>
            signIn(index % 2 ? server : secondServer, studio.engineer, { password: WRONG_PASSWORD }),
        );

        expect(statuses).toEqual({ 401: 10, 429: 4 });
    });

    test('an unknown email is throttled like a known one', async ({ server }) => {
        const email = createUniqueEmail();

        expect(await countRaceStatuses(11, () => signIn(server, { email }))).toEqual({ 401: 10, 429: 1 });
    });

    test('guesses at one account do not block a colleague at the same address', async ({ server, studio }) => {
        await countRaceStatuses(11, () => signIn(server, studio.engineer, { password: WRONG_PASSWORD }));

        await expect(signIn(server, studio.assistant)).resolves.toHaveProperty('token');
    });

    test('guesses from many addresses block new addresses, but not one that the user has signed in from', async ({
        server,
        studio,
    }) => {
        await signIn(server, studio.engineer, { ipAddress: '192.0.2.7' });

        const statuses = await countRaceStatuses(33, (index) =>
            signIn(server, studio.engineer, { password: WRONG_PASSWORD, ipAddress: `198.51.100.${index}` }),
        );

        expect(statuses).toEqual({ 401: 30, 429: 3 });
        await expect(signIn(server, studio.engineer, { ipAddress: '192.0.2.7' })).resolves.toHaveProperty('token');
    });
});

describe('tokens', () => {
    test('a token expires 90 days after its last use', async ({ server, studio }) => {
        advanceDays(server, 90);

        await expect(studio.engineer.callEndpoint(accountEndpoint, {})).rejects.toMatchObject({ status: 401 });
    });

    test('each use renews a token', async ({ server, studio }) => {
        advanceDays(server, 89);
        await studio.engineer.callEndpoint(accountEndpoint, {});
        advanceDays(server, 89);

        await expect(studio.engineer.callEndpoint(accountEndpoint, {})).resolves.toHaveProperty('email');
    });

    test('the cleanup job deletes only expired tokens', async ({ server, studio }) => {
        advanceDays(server, 60);
        await studio.engineer.callEndpoint(accountEndpoint, {});
        advanceDays(server, 60);

        await expiredCredentialsDeleteJob.run(undefined, server.context, { isLastAttempt: true });

        const tokens = await server.context.database
            .selectFrom('authTokens')
            .select('userId')
            .where('userId', 'in', [studio.engineer.userId, studio.assistant.userId])
            .execute();
        expect(tokens).toEqual([{ userId: studio.engineer.userId }]);
    });

    test('signing out ends the token', async ({ studio }) => {
        await studio.engineer.callEndpoint(signOutEndpoint, {});

        await expect(studio.engineer.callEndpoint(accountEndpoint, {})).rejects.toMatchObject({ status: 401 });
    });

    test("a remote sign-out ends that device's token and socket", async ({ server, studio }) => {
        const phone = await signIn(server, studio.engineer, { deviceName: 'Lost phone' });
        const { revocations } = await phone.openSocket();
        const { items } = await studio.engineer.callEndpoint(signedInDeviceListEndpoint, {});

        await studio.engineer.callEndpoint(deviceSignOutEndpoint, { id: items.find(({ isCurrent }) => !isCurrent).id });

        expect(await waitUntil(() => revocations[0])).toMatchObject({ code: 'sign_in_required' });
        await expect(phone.callEndpoint(accountEndpoint, {})).rejects.toMatchObject({ status: 401 });
    });

    test("a user cannot sign out another user's device", async ({ studio }) => {
        const { items } = await studio.engineer.callEndpoint(signedInDeviceListEndpoint, {});

        await studio.owner.callEndpoint(deviceSignOutEndpoint, { id: items[0].id });

        await expect(studio.engineer.callEndpoint(accountEndpoint, {})).resolves.toHaveProperty('email');
    });
});

describe('the browser cookie', () => {
    function signInWithCookie(studio, member, headers = {}) {
        const input = { email: member.email, password: TEST_PASSWORD, transport: 'cookie' };
        return studio.anonymous.sendRequest(buildRequest(signInEndpoint, input), headers);
    }

    function getCookieHeaders(member, headers) {
        return { cookie: `cuelamp_token=${member.token}`, ...headers };
    }

    function openSocketFrom(origin, server, member) {
        const socket = io(server.url, {
            path: LIVE_SOCKET_PATH,
            transports: ['websocket'],
            auth: { workspaceId: member.workspaceId },
            extraHeaders: getCookieHeaders(member, { origin }),
            forceNew: true,
            reconnection: false,
        });
        return new Promise((resolve, reject) => socket.once('resync', resolve).once('connect_error', reject));
    }

    test('the token is set as an HttpOnly SameSite cookie and left out of the body', async ({ studio }) => {
        const response = await signInWithCookie(studio, studio.engineer);

        expect(response.headers.get('set-cookie')).toMatch(/^cuelamp_token=[\w-]{43};.*HttpOnly; SameSite=Strict/);
        expect(await response.json()).not.toHaveProperty('token');
    });

    test('a sign-in ends the token of the cookie that it replaces', async ({ studio }) => {
        await signInWithCookie(studio, studio.assistant, getCookieHeaders(studio.engineer));

        await expect(studio.engineer.callEndpoint(accountEndpoint, {})).rejects.toMatchObject({ status: 401 });
    });

    test('another origin cannot sign a browser in', async ({ studio }) => {
        const response = await signInWithCookie(studio, studio.engineer, { origin: 'https://other.test' });

        expect([response.status, response.headers.get('set-cookie')]).toEqual([403, null]);
    });

    test.for([{ origin: 'https://other.test' }, { origin: 'null' }, { 'sec-fetch-site': 'same-site' }])(
        'a request with %o cannot use the cookie',
        async (headers, { studio }) => {
            const response = await studio.anonymous.sendRequest(
                buildRequest(accountEndpoint, {}),
                getCookieHeaders(studio.engineer, headers),
            );

            expect(await response.json()).toMatchObject({ code: 'foreign_origin' });
        },
    );

    test("only the server's own origin can open a socket with the cookie", async ({ server, studio }) => {
        await expect(openSocketFrom(server.url, server, studio.engineer)).resolves.toHaveProperty('revision');
        await expect(openSocketFrom('https://other.test', server, studio.engineer)).rejects.toMatchObject({
            data: { code: 'foreign_origin' },
        });
    });
});
