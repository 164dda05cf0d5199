import { buildRequest, signInEndpoint, toRefusal } from '@cuelamp/core';
import { TEST_PASSWORD } from '../../dev/sample/studioBuilder';
import { createTestClient } from './testClient';

interface SignInOptions {
    password?: string;
    /** Sent as X-Forwarded-For, which the server trusts from loopback. */
    ipAddress?: string;
    deviceName?: string;
}

/** Signs in over HTTP and returns a client with the new token. Rejects with a `Refusal` on an error status. */
export async function signIn(
    server: { url: string },
    { email, workspaceId = '' }: { email: string; workspaceId?: string },
    { password = TEST_PASSWORD, ipAddress = '192.0.2.1', deviceName }: SignInOptions = {},
) {
    const request = buildRequest(signInEndpoint, { email, password, deviceName });
    const response = await createTestClient(server.url, workspaceId).sendRequest(request, {
        'x-forwarded-for': ipAddress,
    });
    const body = await response.json();
    if (!response.ok) throw toRefusal(response.status, body);
    const token: string = body.token;
    return { token, ...createTestClient(server.url, workspaceId, token) };
}
