import type { MemoryRequest, MemoryServer } from './memoryServer';

export const MEMORY_SERVER_URL = 'http://localhost';

/** Returns a `fetch` that `server` answers without any network. */
export function createMemoryFetch(server: MemoryServer): typeof fetch {
    return async (url, { method = 'GET', headers, body } = {}) => {
        const response = await server.handleRequest({
            method,
            url: String(url),
            headers: headers as MemoryRequest['headers'],
            body: body ? JSON.parse(String(body)) : undefined,
        });
        return new Response(JSON.stringify(response.body), { status: response.status, headers: response.headers });
    };
}
