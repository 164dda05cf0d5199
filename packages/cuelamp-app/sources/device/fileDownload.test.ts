import { afterEach, expect, test, vi } from 'vitest';
import { ConnectionError } from '@/sync/apiClient';
import { fetchDownload } from './fileDownload';

const DOWNLOAD = { url: 'https://studio.test/invoice.pdf', headers: {}, fileName: 'invoice.pdf' };

function respondWithError(status, message) {
    const headers = { 'server-time': '2027-06-07T13:00:00.000Z' };
    vi.stubGlobal('fetch', async () => Response.json({ code: 'any_code', message }, { status, headers }));
}

afterEach(() => vi.unstubAllGlobals());

test("a captive portal's page is not taken for the file", async () => {
    vi.stubGlobal('fetch', async () => new Response('<h1>Sign in to Wi-Fi</h1>'));

    await expect(fetchDownload(DOWNLOAD)).rejects.toThrow(ConnectionError);
});

test("a 403 keeps the server's message", async () => {
    respondWithError(403, 'Not allowed.');

    await expect(fetchDownload(DOWNLOAD)).rejects.toMatchObject({ status: 403, message: 'Not allowed.' });
});

test("a 503 keeps the server's message", async () => {
    respondWithError(503, 'File storage is down.');

    await expect(fetchDownload(DOWNLOAD)).rejects.toMatchObject({ userMessage: 'File storage is down.' });
});
