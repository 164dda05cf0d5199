import { HEADERS } from '@cuelamp/core';
import { ConnectionError, readRefusal } from '@/sync/apiClient';
import type { FileDownload } from './deviceServices';

/** Returns a successful response of this API. Throws a `Refusal` for a 4xx response and a `ConnectionError` otherwise. */
export async function fetchDownload({ url, headers, fileName }: FileDownload): Promise<Response> {
    const response = await fetch(url, { headers }).catch((cause: unknown) => {
        throw new ConnectionError(`Download of ${fileName} failed`, { cause });
    });
    // A captive portal or a proxy's error page lacks the header.
    if (!response.headers.get(HEADERS.serverTime))
        throw new ConnectionError(`Download of ${fileName} has no ${HEADERS.serverTime} header`);
    if (!response.ok) throw readRefusal(response.status, await response.json());
    return response;
}
