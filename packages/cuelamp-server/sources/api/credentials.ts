import type { IncomingHttpHeaders } from 'node:http';
import { createSignInRefusal, HEADERS, Refusal, type SignInResult, type TokenRequest, type User } from '@cuelamp/core';
import { fastifyCookie } from '@fastify/cookie';
import type { FastifyReply } from 'fastify';
import type { ServerContext } from '../context';
import type { Credential } from '../domains/auth/accessLoad';
import { issueToken } from '../domains/auth/tokenIssue';
import type { Transaction } from '../edits/transaction';
import { hashSecret } from '../security/secrets';

export const TOKEN_COOKIE = 'cuelamp_token';
const TOKEN_COOKIE_PATH = '/v1';
/** The longest lifetime that browsers accept. The token's own expiry is enforced in the database. */
const TOKEN_COOKIE_SECONDS = 400 * 24 * 60 * 60;

/** SameSite treats other ports and subdomains as the same site, so the origin is checked as well. */
function assertSameOrigin(headers: IncomingHttpHeaders, publicUrl: string): void {
    const { origin = publicUrl, 'sec-fetch-site': fetchSite = 'none' } = headers;
    if (origin === publicUrl && (fetchSite === 'same-origin' || fetchSite === 'none')) return;
    throw new Refusal('foreign_origin', `Open Cuelamp at ${publicUrl}.`, { status: 403 });
}

function readCookieToken(headers: IncomingHttpHeaders): string | undefined {
    return fastifyCookie.parse(headers.cookie ?? '')[TOKEN_COOKIE];
}

export function readCredential(headers: IncomingHttpHeaders, publicUrl: string): Credential {
    const expectedUserId = headers[HEADERS.expectedUser]?.toString();
    const bearerToken = /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];
    if (bearerToken) return { token: bearerToken, expectedUserId };

    const cookieToken = readCookieToken(headers);
    if (!cookieToken) throw createSignInRefusal();
    assertSameOrigin(headers, publicUrl);
    return { token: cookieToken, expectedUserId };
}

/** Issues a token in the transaction that authenticated the user, and delivers it by the requested transport. */
export async function respondWithToken(
    { services, settings }: ServerContext,
    { database }: Transaction,
    reply: FastifyReply,
    { id, email, name }: User,
    { transport, deviceName }: TokenRequest,
): Promise<SignInResult> {
    if (transport === 'cookie') assertSameOrigin(reply.request.headers, settings.PUBLIC_URL);
    const user = { id, email, name };
    const token = await issueToken(database, user.id, deviceName, services.clock.getNow());
    if (transport === 'bearer') return { token, user };

    const replacedToken = readCookieToken(reply.request.headers);
    if (replacedToken)
        await database.deleteFrom('authTokens').where('tokenHash', '=', hashSecret(replacedToken)).execute();
    reply.setCookie(TOKEN_COOKIE, token, {
        httpOnly: true,
        sameSite: 'strict',
        secure: settings.PUBLIC_URL.startsWith('https:'),
        path: TOKEN_COOKIE_PATH,
        maxAge: TOKEN_COOKIE_SECONDS,
    });
    return { user };
}

export function clearTokenCookie(reply: FastifyReply): void {
    reply.clearCookie(TOKEN_COOKIE, { path: TOKEN_COOKIE_PATH });
}
