import { randomUUID } from 'node:crypto';
import {
    buildRequest,
    HEADERS,
    LIVE_SOCKET_PATH,
    MAX_PAGE_SIZE,
    toRefusal,
    type BaseRecord,
    type Commit,
    type EditDefinition,
    type Endpoint,
    type ErrorBody,
    type ListDefinition,
    type LiveEvents,
    type Page,
    type RecordType,
    type RequestParts,
    type WorkspaceRoute,
} from '@cuelamp/core';
import { io, type Socket } from 'socket.io-client';
import type { z } from 'zod';

interface EditOptions {
    idempotencyKey?: string;
    editedAt?: string;
}

async function readBody<Body>(response: Response): Promise<Body> {
    const body = await response.json();
    if (!response.ok) throw toRefusal(response.status, body);
    return body;
}

/** A typed HTTP client for one member. Methods that return a parsed body reject with a `Refusal` on an error status. */
export function createTestClient(serverUrl: string, workspaceId: string, token?: string, sendHttpRequest = fetch) {
    function sendRequest(
        { method, path, body }: RequestParts,
        headers: Record<string, string> = {},
    ): Promise<Response> {
        return sendHttpRequest(serverUrl + path, {
            method,
            headers: {
                ...(token && { authorization: `Bearer ${token}` }),
                ...(body && { 'content-type': 'application/json' }),
                ...headers,
            },
            body: body && JSON.stringify(body),
            redirect: 'manual',
        });
    }

    return {
        sendRequest,

        async sendEdit<Input extends z.ZodObject>(
            edit: EditDefinition<Input>,
            input: z.input<Input>,
            { idempotencyKey = randomUUID(), editedAt }: EditOptions = {},
        ): Promise<Commit> {
            const headers = {
                [HEADERS.idempotencyKey]: idempotencyKey,
                ...(editedAt && { [HEADERS.editedAt]: editedAt }),
            };
            return readBody(await sendRequest(buildRequest(edit, input, workspaceId), headers));
        },

        async listRecords<R extends BaseRecord, Params extends z.ZodObject>(
            list: ListDefinition<R, Params>,
            params?: z.input<Params>,
        ): Promise<R[]> {
            const route = { method: 'GET', path: list.recordType.collection } as const;
            const records: R[] = [];
            let cursor: string | undefined;
            do {
                const page = await readBody<Page<R>>(
                    await sendRequest(buildRequest(route, { ...params, cursor, limit: MAX_PAGE_SIZE }, workspaceId)),
                );
                records.push(...page.items);
                cursor = page.nextCursor ?? undefined;
            } while (cursor);
            return records;
        },

        async getRecord<R extends BaseRecord>(recordType: RecordType<R>, id: string): Promise<R> {
            return readBody(
                await sendRequest(
                    buildRequest({ method: 'GET', path: `${recordType.collection}/:id` }, { id }, workspaceId),
                ),
            );
        },

        async callEndpoint<Input extends z.ZodObject, Output extends z.ZodType>(
            endpoint: Endpoint<Input, Output>,
            input: z.input<Input>,
        ): Promise<z.output<Output>> {
            return readBody(
                await sendRequest(buildRequest(endpoint, input, 'isAllowed' in endpoint ? workspaceId : undefined)),
            );
        },

        download<Input extends z.ZodObject>(route: WorkspaceRoute<Input>, input: z.input<Input>): Promise<Response> {
            return sendRequest(buildRequest(route, input, workspaceId));
        },

        /** Opens a live socket and collects its events. The socket closes with the server. */
        async openSocket() {
            const socket: Socket<LiveEvents> = io(serverUrl, {
                path: LIVE_SOCKET_PATH,
                transports: ['websocket'],
                auth: { workspaceId, token },
                forceNew: true,
                reconnection: false,
            });
            const commits: Commit[] = [];
            const revocations: ErrorBody[] = [];
            socket.on('commit', (commit) => commits.push(commit)).on('revoked', (reason) => revocations.push(reason));
            await new Promise((resolve, reject) => socket.once('resync', resolve).once('connect_error', reject));
            return { socket, commits, revocations };
        },
    };
}

export type TestClient = ReturnType<typeof createTestClient>;
