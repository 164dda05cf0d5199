import type { IncomingHttpHeaders } from 'node:http';
import { createSignInRefusal, HEADERS, Refusal, type SignInResult, type TokenRequest, type User } from '@cuelamp/core';
import { fastifyCookie } from '@fastify/cookie';
import type { FastifyReply } from 'fastify';
import type { ServerContext } from '../context';
import type { Credential } from '../domains/auth/accessLoad';
import { issueToken } from '../domains/auth/tokenIssue';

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

export function readCredential(headers: IncomingHttpHeaders, publicUrl: string): Credential {
    const expectedUserId = headers[HEADERS.expectedUser]?.toString();
    const bearerToken = /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];
    if (bearerToken) return { token: bearerToken, expectedUserId };

    const cookieToken = fastifyCookie.parse(headers.cookie ?? '')[TOKEN_COOKIE];
    if (!cookieToken) throw createSignInRefusal();
    assertSameOrigin(headers, publicUrl);
    return { token: cookieToken, expectedUserId };
}

/** Issues a token for `user` and delivers it by the requested transport. */
export async function respondWithToken(
    { database, services, settings }: ServerContext,
    reply: FastifyReply,
    user: User,
    { transport, deviceName }: TokenRequest,
): Promise<SignInResult> {
    if (transport === 'cookie') assertSameOrigin(reply.request.headers, settings.PUBLIC_URL);
    const token = await issueToken(database, user.id, deviceName, services.clock.getNow());
    if (transport === 'bearer') return { token, user };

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
