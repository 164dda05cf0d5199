import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { singleSignOnCallbackRoute } from '@cuelamp/core';
import type { StandInOptions } from './options';

const CLIENT_ID = 'cuelamp';
const CLIENT_SECRET = 'development-only-client-secret';

/** An OpenID provider on loopback. oidc-provider is slow to import, so it loads with the first request. */
export async function startSingleSignOnProvider({ port, publicUrl }: StandInOptions) {
    const httpServer = createServer().listen(port, '127.0.0.1');
    await once(httpServer, 'listening');
    const issuer = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;

    async function loadProvider(): Promise<RequestListener> {
        const { createOpenIdProvider } = await import('./openIdProvider');
        return createOpenIdProvider(issuer, {
            client_id: CLIENT_ID,
            client_secret: CLIENT_SECRET,
            token_endpoint_auth_method: 'client_secret_post',
            redirect_uris: [`${publicUrl}/v1/${singleSignOnCallbackRoute.path}`],
        }).callback();
    }

    let loadedProvider: Promise<RequestListener> | undefined;
    httpServer.on('request', async (request, response) => {
        loadedProvider ??= loadProvider();
        const handleRequest = await loadedProvider;
        handleRequest(request, response);
    });

    async function stop(): Promise<void> {
        httpServer.close().closeAllConnections();
        await once(httpServer, 'close');
    }
    return { environment: { OIDC_ISSUER: issuer, OIDC_CLIENT_ID: CLIENT_ID, OIDC_CLIENT_SECRET: CLIENT_SECRET }, stop };
}
