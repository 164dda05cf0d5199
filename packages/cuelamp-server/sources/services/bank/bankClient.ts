import { Refusal, SECOND_MS, type BankFailure } from '@cuelamp/core';
import type { Settings } from '../../settings';
import { parseAccountSet, type AccountSet } from './accountSet';
import { BankError } from './bankError';

/** A claim runs inside a request from the app, so `claimMs` is shorter than the app's request timeout. */
const DEFAULT_TIMEOUTS = { claimMs: 12_000, accountsMs: 30_000 };

const FAILURES_BY_STATUS: Record<number, BankFailure> = {
    401: 'revoked',
    402: 'unpaid',
    403: 'revoked',
    429: 'rate_limited',
};

/** `from` is inclusive and `to` is exclusive. */
export interface InstantRange {
    from: string;
    to: string;
}

/** A SimpleFIN client. Requests that fail throw a `BankError`. */
export interface BankClient {
    /** The page on which the user signs in and gets a setup token. */
    setupUrl: string;
    /** Exchanges a single-use token for an access URL. Throws a `Refusal`, without a request, unless it encodes a URL at an allowed origin. */
    claimAccessUrl(setupToken: string): Promise<string>;
    fetchAccountSet(accessUrl: string, range: InstantRange): Promise<AccountSet>;
}

function appendPathSegment(rootUrl: string, segment: string): URL {
    const url = new URL(rootUrl);
    url.pathname = `${url.pathname.replace(/\/$/, '')}/${segment}`;
    return url;
}

function formatEpochSeconds(instant: string): string {
    return String(Math.floor(Date.parse(instant) / SECOND_MS));
}

function buildAuthorizationHeaders({ username, password }: URL): Record<string, string> {
    if (!username) return {};
    const credentials = Buffer.from(decodeURIComponent(`${username}:${password}`));
    return { authorization: `Basic ${credentials.toString('base64')}` };
}

/** Follows no redirect. Credentials move from `url` to a header, because `fetch` rejects a URL that has them. */
async function fetchText(method: 'GET' | 'POST', url: URL, timeoutMs: number): Promise<string> {
    let response: Response;
    let body: string;
    try {
        response = await fetch(url.origin + url.pathname + url.search, {
            method,
            headers: buildAuthorizationHeaders(url),
            redirect: 'manual',
            signal: AbortSignal.timeout(timeoutMs),
        });
        body = await response.text();
    } catch (error) {
        throw new BankError('unavailable', `${method} got no complete response (${String(error)})`);
    }
    if (response.ok) return body;
    const failure = FAILURES_BY_STATUS[response.status] ?? 'unavailable';
    throw new BankError(failure, `${method} got status ${response.status}`);
}

function createTokenRefusal(code: string, message: string): Refusal {
    return new Refusal(code, message, { status: 400, field: 'setupToken' });
}

export function createBankClient(settings: NonNullable<Settings['bank']>, timeouts = DEFAULT_TIMEOUTS): BankClient {
    const allowedOrigins = [new URL(settings.BANK_URL).origin, ...settings.BANK_ORIGINS];

    function hasAllowedOrigin(url: URL): boolean {
        // Not `url.origin`, which for a blob: URL is that of the URL inside it.
        return allowedOrigins.includes(`${url.protocol}//${url.host}`);
    }

    function decodeSetupToken(setupToken: string): URL {
        const claimUrl = URL.parse(Buffer.from(setupToken, 'base64').toString('utf8'));
        if (!claimUrl) {
            throw createTokenRefusal('invalid_setup_token', 'That isn’t a setup token. Copy the whole token again.');
        }
        if (!hasAllowedOrigin(claimUrl)) {
            throw createTokenRefusal(
                'origin_not_allowed',
                'That token is from a service that your studio’s server isn’t set up to use.',
            );
        }
        return claimUrl;
    }

    return {
        setupUrl: appendPathSegment(settings.BANK_URL, 'create').href,

        async claimAccessUrl(setupToken) {
            const accessUrl = URL.parse(await fetchText('POST', decodeSetupToken(setupToken), timeouts.claimMs));
            if (!accessUrl || !hasAllowedOrigin(accessUrl)) {
                throw new BankError('invalid_response', 'The claim response is not a URL at BANK_URL or BANK_ORIGINS');
            }
            return accessUrl.href;
        },

        async fetchAccountSet(accessUrl, { from, to }) {
            const url = appendPathSegment(accessUrl, 'accounts');
            if (!hasAllowedOrigin(url)) {
                throw new BankError('revoked', 'The stored access URL is no longer at BANK_URL or BANK_ORIGINS');
            }
            // Without `version`, the provider chooses the response format.
            url.searchParams.set('version', '1');
            url.searchParams.set('start-date', formatEpochSeconds(from));
            url.searchParams.set('end-date', formatEpochSeconds(to));
            return parseAccountSet(await fetchText('GET', url, timeouts.accountsMs));
        },
    };
}
