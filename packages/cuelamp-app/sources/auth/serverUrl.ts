import { mailedCodeSchema, serverInfoEndpoint } from '@cuelamp/core';
import { z } from 'zod';
import type { Runtime } from '@/runtime';
import { createApiClient } from '@/sync/apiClient';
import { authText } from '@/text/auth';

const PRIVATE_HOSTNAME_PATTERNS = [
    /^localhost$/,
    /\.local$/,
    /^(127|10)(\.\d+){3}$/,
    /^172\.(1[6-9]|2\d|3[01])(\.\d+){2}$/,
    /^192\.168(\.\d+){2}$/,
    /^\[(::1|f[cd][\da-f]{2}:[\da-f:]*)\]$/,
];

function isSecureOrPrivate(url: string): boolean {
    const { protocol, hostname } = new URL(url);
    return protocol === 'https:' || PRIVATE_HOSTNAME_PATTERNS.some((pattern) => pattern.test(hostname));
}

/** Parses a typed address or a pasted link into an origin. Plain HTTP is accepted only for loopback and private addresses. */
export const serverUrlSchema = z
    .string()
    .trim()
    .transform((text) => (/^\w+:\/\//.test(text) ? text : `https://${text}`))
    .pipe(
        z
            .url({ protocol: /^https?$/, error: authText.server.invalid, abort: true })
            .refine(isSecureOrPrivate, authText.server.insecure),
    )
    .transform((url) => new URL(url).origin);

/** Splits a pasted invitation into its code and, for a whole link, its server. */
export function parseInvitationLink(text: string): { code: string; server?: string } {
    const code = mailedCodeSchema.parse(text);
    return { code, server: code === text.trim() ? undefined : serverUrlSchema.safeParse(text).data };
}

/** Makes `serverUrl` the app's server. Throws a `ConnectionError` unless a Cuelamp server answers there. */
export async function connectToServer({ auth, clock }: Runtime, serverUrl: string): Promise<void> {
    await createApiClient({ serverUrl, clock }).callEndpoint(serverInfoEndpoint, {});
    await auth.setServerUrl(serverUrl);
}
