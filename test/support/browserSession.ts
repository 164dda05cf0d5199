import { fileURLToPath } from 'node:url';
import { TOKEN_COOKIE } from '@cuelamp/server/api/credentials';
import { listMemberships } from '@cuelamp/server/domains/team/membershipList';
import type { BrowserContextOptions } from '@playwright/test';
import type { StudioMember } from '../../dev/sample/studioBuilder';
import type { TestServer } from './testServer';

export const WEB_APP_DIRECTORY = fileURLToPath(new URL('../../packages/cuelamp-app/dist/web', import.meta.url));
export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const WIDE_VIEWPORT = { width: 1280, height: 900 };

/** Returns the storage entries of an app in which `member` is signed in. */
export async function buildStoredAuthState(
    server: Pick<TestServer, 'context'>,
    member: StudioMember,
): Promise<Record<string, string>> {
    const authState = {
        customServerUrl: null,
        expiredEmail: null,
        user: { id: member.userId, email: member.email, name: member.name },
        memberships: await listMemberships(server.context.database, member.userId),
        workspaceIdsByUser: { [member.userId]: member.workspaceId },
    };
    return { 'cuelamp/auth': JSON.stringify({ version: 1, value: authState }) };
}

async function buildSignedInState(
    server: Pick<TestServer, 'url' | 'context'>,
    member: StudioMember,
): Promise<BrowserContextOptions['storageState']> {
    const storedEntries = Object.entries(await buildStoredAuthState(server, member));
    return {
        cookies: [
            {
                name: TOKEN_COOKIE,
                value: member.token,
                domain: '127.0.0.1',
                path: '/v1',
                httpOnly: true,
                secure: false,
                sameSite: 'Strict',
                expires: -1,
            },
        ],
        origins: [
            {
                origin: server.url,
                localStorage: storedEntries.map(([name, value]) => ({ name, value })),
            },
        ],
    };
}

/** A phone-sized browser in the studio's time zone with a 24-hour clock, signed in as `member` unless it is null. */
export async function buildContextOptions(
    server: Pick<TestServer, 'url' | 'context'>,
    member: StudioMember | null,
): Promise<BrowserContextOptions> {
    return {
        baseURL: server.url,
        viewport: PHONE_VIEWPORT,
        locale: 'en-GB',
        timezoneId: 'America/New_York',
        storageState: member ? await buildSignedInState(server, member) : undefined,
    };
}
