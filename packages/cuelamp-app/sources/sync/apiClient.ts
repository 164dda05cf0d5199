import {
    buildRequest,
    errorBodySchema,
    HEADERS,
    Refusal,
    type Endpoint,
    type ErrorBody,
    type RequestParts,
} from '@cuelamp/core';
import type { z } from 'zod';
import type { ServerClock } from './serverClock';

const REQUEST_TIMEOUT_MS = 15_000;

/** The request got no usable response. It may or may not have been applied. */
export class ConnectionError extends Error {}

/** The server was reached and answered 5xx. */
export class ServerError extends ConnectionError {
    /** The server's own explanation of a 503. */
    readonly userMessage: string | undefined;

    constructor(message: string, userMessage?: string) {
        super(message);
        this.userMessage = userMessage;
    }
}

/** A refusal from the server, with the workspace revision at which it was made. */
export class ResponseRefusal extends Refusal {
    readonly revision: number;

    constructor(status: number, { code, message, field }: ErrorBody, revision: number) {
        super(code, message, { status, field });
        this.revision = revision;
    }
}

interface ApiClientOptions {
    serverUrl: string;
    clock: ServerClock;
    /** The signed-in user. Requests fail with 401 when the credential belongs to anyone else. */
    userId?: string;
    /** Absent in a browser, which sends its cookie. */
    readToken?(): Promise<string | null>;
    onSignInRequired?(): void;
    fetch?: typeof fetch;
}

/** Returns the error for a response of this API with a status of 400 or more. */
export function readRefusal(status: number, body: unknown, revision = 0): Error {
    const errorBody = errorBodySchema.safeParse(body).data;
    if (errorBody && status < 500) return new ResponseRefusal(status, errorBody, revision);
    return new ServerError(`Response status ${status}`, status === 503 ? errorBody?.message : undefined);
}

export function createApiClient({
    serverUrl,
    clock,
    userId,
    readToken,
    onSignInRequired,
    fetch: sendHttpRequest = fetch,
}: ApiClientOptions) {
    async function getAuthHeaders(): Promise<Record<string, string>> {
        const token = await readToken?.();
        return {
            ...(token && { authorization: `Bearer ${token}` }),
            ...(userId && { [HEADERS.expectedUser]: userId }),
        };
    }

    async function fetchJson(
        { method, path, body }: RequestParts,
        extraHeaders: Record<string, string>,
    ): Promise<{ response: Response; json: unknown }> {
        const abortController = new AbortController();
        const timeout = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
        try {
            const headers = {
                ...(await getAuthHeaders()),
                ...(body && { 'content-type': 'application/json' }),
                ...extraHeaders,
            };
            const sentAtMs = clock.getDeviceTimeMs();
            const response = await sendHttpRequest(serverUrl + path, {
                method,
                headers,
                body: body && JSON.stringify(body),
                signal: abortController.signal,
            });
            const serverTime = response.headers.get(HEADERS.serverTime);
            // A captive portal or a proxy's error page lacks the header.
            if (!serverTime)
                throw new Error(`Response with status ${response.status} has no ${HEADERS.serverTime} header`);
            clock.recordServerTime(serverTime, sentAtMs);
            return { response, json: await response.json() };
        } catch (cause) {
            throw new ConnectionError(`${method} ${path} got no usable response`, { cause });
        } finally {
            clearTimeout(timeout);
        }
    }

    /** Throws a `Refusal` for a 4xx response and a `ConnectionError` for any other failure. */
    async function sendRequest<Body>(
        request: RequestParts,
        headers: Record<string, string> = {},
    ): Promise<{ body: Body; revision: number }> {
        const { response, json } = await fetchJson(request, headers);
        const revision = Number(response.headers.get(HEADERS.workspaceRevision));
        if (response.ok) return { body: json as Body, revision };
        if (errorBodySchema.safeParse(json).data?.code === 'sign_in_required') onSignInRequired?.();
        throw readRefusal(response.status, json, revision);
    }

    async function callEndpoint<Input extends z.ZodObject, Output extends z.ZodType>(
        endpoint: Endpoint<Input, Output>,
        input: z.input<Input>,
        workspaceId?: string,
    ): Promise<z.output<Output>> {
        return (await sendRequest<z.output<Output>>(buildRequest(endpoint, input, workspaceId))).body;
    }

    return { serverUrl, userId, readToken, getAuthHeaders, sendRequest, callEndpoint };
}

export type ApiClient = ReturnType<typeof createApiClient>;
