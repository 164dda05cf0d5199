import { request } from 'node:http';
import { json } from 'node:stream/consumers';

/** The part of `fetch` that the app's API client uses. Under the Expo preset the global `fetch` needs a native module. */
export function fetchWithNode(url, { method, headers, body }) {
    return new Promise((resolve, reject) => {
        request(url, { method, headers, agent: false }, (response) => {
            resolve({
                status: response.statusCode,
                ok: response.statusCode < 300,
                headers: { get: (name) => response.headers[name] },
                json: () => json(response),
            });
        })
            .on('error', reject)
            .end(body);
    });
}
