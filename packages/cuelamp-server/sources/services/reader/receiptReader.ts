import { SECOND_MS, type ExtractedDetails } from '@cuelamp/core';
import type { Settings } from '../../settings';
import { ReaderError } from './readerError';
import { parseReaderReply } from './readerReply';
import { buildReaderRequest } from './readerRequest';

const READ_TIMEOUT_MS = 90 * SECOND_MS;
const MAX_RESPONSE_BYTES = 1024 * 1024;
const RETRYABLE_CLIENT_STATUSES = [408, 409, 429];

export interface ReceiptReader {
    /** Makes one request. Rejects with a `ReaderError`; retrying is up to the caller. */
    readReceipt(jpegPages: Buffer[]): Promise<ExtractedDetails>;
}

/** The header holds either seconds or an HTTP date. */
function parseRetryAfterMs(header: string | null): number | undefined {
    if (!header) return undefined;
    const delayMs = /^[\d.]+$/.test(header) ? Number(header) * SECOND_MS : Date.parse(header) - Date.now();
    return Number.isNaN(delayMs) ? undefined : Math.max(0, delayMs);
}

function createStatusError({ status, headers }: Response): ReaderError {
    const message = `Response status ${status}`;
    if (status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status)) return new ReaderError('rejected', message);
    return new ReaderError('unavailable', message, { retryAfterMs: parseRetryAfterMs(headers.get('retry-after')) });
}

async function readBody(response: Response): Promise<string> {
    const chunks: Uint8Array[] = [];
    let byteCount = 0;
    for await (const chunk of response.body ?? []) {
        byteCount += chunk.length;
        if (byteCount > MAX_RESPONSE_BYTES) {
            throw new ReaderError('invalid_reply', `The response body exceeds ${MAX_RESPONSE_BYTES} bytes`);
        }
        chunks.push(chunk);
    }
    return Buffer.concat(chunks).toString();
}

/** Reads receipts through an OpenAI-compatible chat completions API. */
export function createReceiptReader(
    { READER_URL, READER_KEY, READER_MODEL }: NonNullable<Settings['reader']>,
    timeoutMs = READ_TIMEOUT_MS,
): ReceiptReader {
    const url = new URL(READER_URL);
    url.pathname = url.pathname.replace(/\/*$/, '/chat/completions');

    async function requestCompletion(jpegPages: Buffer[], signal: AbortSignal): Promise<string> {
        const response = await fetch(url, {
            method: 'POST',
            headers: {
                'content-type': 'application/json',
                ...(READER_KEY && { authorization: `Bearer ${READER_KEY}` }),
            },
            body: JSON.stringify(buildReaderRequest(READER_MODEL, jpegPages)),
            // Following a redirect would send the document to a recipient that the user has not consented to.
            redirect: 'manual',
            signal,
        });
        if (response.ok) return readBody(response);
        await response.body?.cancel();
        throw createStatusError(response);
    }

    return {
        async readReceipt(jpegPages) {
            const signal = AbortSignal.timeout(timeoutMs);
            const body = await requestCompletion(jpegPages, signal).catch((cause: unknown) => {
                if (cause instanceof ReaderError) throw cause;
                if (signal.aborted) throw new ReaderError('timeout', `No complete response within ${timeoutMs} ms`);
                throw new ReaderError('unavailable', 'The connection failed', { cause });
            });
            return parseReaderReply(body);
        },
    };
}
