import { createHash } from 'node:crypto';
import {
    addMinutes,
    buildRequest,
    memberList,
    singleSignOnFinishEndpoint,
    singleSignOnStartRoute,
} from '@cuelamp/core';
import { startAuthorization } from '@cuelamp/server/domains/auth/singleSignOnRedirects';
import { findUserByEmail } from '@cuelamp/server/domains/auth/users';
import { generateSecret } from '@cuelamp/server/security/secrets';
import { createSingleSignOnClient } from '@cuelamp/server/services/singleSignOn/singleSignOnClient';
import { describe, expect } from 'vitest';
import { test } from '../support/apiTest';
import { createUniqueEmail, invitePerson } from '../support/mailedCodes';
import { createTestStudio } from '../support/testStudio';

const CODE_VERIFIER = generateSecret();
const APP_REQUEST = {
    redirectUri: 'cuelamp://single-sign-on',
    codeChallenge: createHash('sha256').update(CODE_VERIFIER).digest('base64url'),
};

/** Returns a function that requests a URL with this browser's cookies and returns the URL that it redirects to. */
function createRedirectReader() {
    const cookies = new Map();
    return async function readRedirect(url, options = {}) {
        const response = await fetch(url, {
            ...options,
            redirect: 'manual',
            headers: { cookie: [...cookies.values()].join('; ') },
        });
        for (const cookie of response.headers.getSetCookie()) cookies.set(cookie.split('=')[0], cookie.split(';')[0]);
        return new URL(response.headers.get('location'), url);
    };
}

function getStartUrl(server, overrides = {}) {
    return server.url + buildRequest(singleSignOnStartRoute, { ...APP_REQUEST, ...overrides }).path;
}

/** Submits the provider's sign-in form and returns the server's callback URL, which has not been requested yet. */
async function authorizeAtProvider(server, form) {
    const readRedirect = createRedirectReader();
    const authorizationUrl = await readRedirect(getStartUrl(server));
    const formUrl = await readRedirect(authorizationUrl);
    const resumeUrl = await readRedirect(formUrl, { method: 'POST', body: new URLSearchParams(form) });
    return readRedirect(resumeUrl);
}

const readRedirect = createRedirectReader();

async function obtainCode(server, form) {
    const appUrl = await readRedirect(await authorizeAtProvider(server, form));
    return appUrl.searchParams.get('code');
}

function exchangeCode(studio, code, overrides = {}) {
    return studio.anonymous.callEndpoint(singleSignOnFinishEndpoint, {
        code,
        codeVerifier: CODE_VERIFIER,
        ...overrides,
    });
}

function buildVerifiedClaims({ email }, fields = {}) {
    return { email, isVerified: 'on', ...fields };
}

describe('linking', () => {
    test('a verified email signs in to its existing account, whatever its case', async ({ server, studio }) => {
        const code = await obtainCode(server, buildVerifiedClaims({ email: studio.engineer.email.toUpperCase() }));

        expect(await exchangeCode(studio, code)).toMatchObject({
            token: expect.any(String),
            user: { id: studio.engineer.userId },
        });
    });

    test('an invited email gets an account and its membership', async ({ server, studio }) => {
        const invitation = await invitePerson(server, studio.manager, 'assistant');

        await exchangeCode(studio, await obtainCode(server, buildVerifiedClaims(invitation, { name: 'Priya Raman' })));

        expect(await studio.owner.listRecords(memberList)).toContainEqual(
            expect.objectContaining({ displayName: 'Priya Raman', role: 'assistant' }),
        );
    });

    test('an existing user joins a studio only with the code of its invitation', async ({ server, studio }) => {
        const otherStudio = await createTestStudio(server, 'Attic Sound');
        const invitation = await invitePerson(server, otherStudio.owner, 'engineer', studio.engineer.email);

        const withoutCode = await exchangeCode(studio, await obtainCode(server, buildVerifiedClaims(invitation)));
        const withCode = await exchangeCode(studio, await obtainCode(server, buildVerifiedClaims(invitation)), {
            invitationCode: invitation.code,
        });

        expect([withoutCode.workspaceId, withCode.workspaceId]).toEqual([undefined, otherStudio.workspaceId]);
    });

    test('an email that was not invited gets no account', async ({ server, studio }) => {
        const email = createUniqueEmail();

        await expect(exchangeCode(studio, await obtainCode(server, buildVerifiedClaims({ email })))).rejects.toThrow(
            'hasn’t been invited',
        );
        expect(await findUserByEmail(server.context.database, email)).toBeUndefined();
    });

    test('an unverified email is refused', async ({ server, studio }) => {
        const code = await obtainCode(server, { email: studio.owner.email });

        await expect(exchangeCode(studio, code)).rejects.toThrow('hasn’t verified your email');
    });

    test('a linked subject keeps its user when its email changes', async ({ server, studio }) => {
        const subject = generateSecret();
        await exchangeCode(studio, await obtainCode(server, buildVerifiedClaims(studio.assistant, { subject })));

        const { user } = await exchangeCode(
            studio,
            await obtainCode(server, buildVerifiedClaims(studio.owner, { subject })),
        );

        expect(user.id).toBe(studio.assistant.userId);
    });

    test('a second subject cannot link to the same email', async ({ server, studio }) => {
        await exchangeCode(studio, await obtainCode(server, buildVerifiedClaims(studio.owner)));
        const code = await obtainCode(server, buildVerifiedClaims(studio.owner, { subject: generateSecret() }));

        await expect(exchangeCode(studio, code)).rejects.toThrow('is linked to another single sign-on account');
    });
});

describe('the exchange code', () => {
    const INVALID_CODE_MESSAGE = 'This sign-in has expired or was already used. Start again.';

    test('works once', async ({ server, studio }) => {
        const code = await obtainCode(server, buildVerifiedClaims(studio.engineer));
        await exchangeCode(studio, code);

        await expect(exchangeCode(studio, code)).rejects.toThrow(INVALID_CODE_MESSAGE);
    });

    test('expires after 60 seconds', async ({ server, studio }) => {
        const code = await obtainCode(server, buildVerifiedClaims(studio.engineer));
        server.clock.setNow(addMinutes(server.clock.getNow(), 1));

        await expect(exchangeCode(studio, code)).rejects.toThrow(INVALID_CODE_MESSAGE);
    });

    test('cannot be replaced by the state', async ({ server, studio }) => {
        const { searchParams } = await readRedirect(getStartUrl(server));

        await expect(exchangeCode(studio, searchParams.get('state'))).rejects.toThrow(INVALID_CODE_MESSAGE);
    });

    test('needs the verifier of the app that started the flow', async ({ server, studio }) => {
        const code = await obtainCode(server, buildVerifiedClaims(studio.engineer));

        await expect(exchangeCode(studio, code, { codeVerifier: generateSecret() })).rejects.toThrow(
            'was started somewhere else',
        );
    });
});

describe('redirects', () => {
    test.for(['https://other.test/single-sign-on', 'other://single-sign-on', 'cuelamp://single-sign-on/../join'])(
        '%s is refused as a redirect address',
        async (redirectUri, { server }) => {
            const { href } = await readRedirect(getStartUrl(server, { redirectUri }));

            expect(href).toBe(`${server.url}/single-sign-on?error=foreign_redirect`);
        },
    );

    test('a wrong state is refused', async ({ server, studio }) => {
        const callbackUrl = await authorizeAtProvider(server, buildVerifiedClaims(studio.engineer));
        callbackUrl.searchParams.set('state', generateSecret());

        expect((await readRedirect(callbackUrl)).href).toBe(`${server.url}/single-sign-on?error=invalid_state`);
    });

    test("another flow's state fails at the provider, and neither value is logged", async ({ server, studio }) => {
        const callbackUrl = await authorizeAtProvider(server, buildVerifiedClaims(studio.owner));
        const otherState = (await readRedirect(getStartUrl(server))).searchParams.get('state');
        callbackUrl.searchParams.set('state', otherState);

        expect((await readRedirect(callbackUrl)).href).toBe('cuelamp://single-sign-on?error=provider_failed');
        expect(server.logLines.join()).toContain('OpenID code exchange failed');
        expect(server.logLines.join()).not.toContain(otherState);
        expect(server.logLines.join()).not.toContain(callbackUrl.searchParams.get('code'));
    });

    test('cancelling at the provider returns to the app', async ({ server }) => {
        const callbackUrl = await authorizeAtProvider(server, { isCancelled: '' });

        expect((await readRedirect(callbackUrl)).href).toBe('cuelamp://single-sign-on?error=denied');
    });

    test('an issuer without a discovery document returns to the app', async ({ server: { context, url } }) => {
        const singleSignOn = createSingleSignOnClient({ ...context.settings.singleSignOn, OIDC_ISSUER: url });

        const redirectUrl = await startAuthorization(
            { ...context, services: { ...context.services, singleSignOn } },
            APP_REQUEST,
        );

        expect(redirectUrl).toBe('cuelamp://single-sign-on?error=provider_failed');
    });
});

test('one address can start 200 sign-ins at once, and no more', async ({ server }) => {
    const options = { redirect: 'manual', headers: { 'x-forwarded-for': '198.51.100.7' } };

    const responses = await Promise.all(Array.from({ length: 201 }, () => fetch(getStartUrl(server), options)));

    expect(responses.filter(({ status }) => status !== 302)).toMatchObject([{ status: 429 }]);
});
