import type { Server as HttpServer } from 'node:http';
import { idSchema, LIVE_SOCKET_PATH, parseInput, Refusal, toErrorBody, type LiveEvents } from '@cuelamp/core';
import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import { Server, type DefaultEventsMap } from 'socket.io';
import { z } from 'zod';
import { readCredential } from '../api/credentials';
import type { ServerContext } from '../context';
import { loadWorkspaceAccess } from '../domains/auth/accessLoad';
import { createLiveHub, type CommittedRevision } from './liveHub';
import type { LiveSocket, SocketData } from './workspaceChannel';

const RECONCILE_INTERVAL_MS = 10_000;
/** Clients send nothing but the handshake. */
const MAX_CLIENT_MESSAGE_BYTES = 4096;

/** Each method reaches the sockets of every server. Call them after the commit. */
export interface LivePublisher {
    publishRevision(committed: CommittedRevision): void;
    revokeTokens(tokenIds: string[]): void;
    revokeWorkspace(workspaceId: string): void;
}

interface LiveServer extends LivePublisher {
    countSockets(): number;
    close(): Promise<void>;
}

const handshakeSchema = z.object({
    workspaceId: idSchema,
    token: z.string().optional(),
    expectedUserId: z.string().optional(),
});

async function authenticateSocket(
    socket: LiveSocket,
    { database, services, settings }: Omit<ServerContext, 'live'>,
): Promise<void> {
    const { workspaceId, token, expectedUserId } = parseInput(handshakeSchema, socket.handshake.auth);
    const credential = {
        token: token ?? readCredential(socket.handshake.headers, settings.PUBLIC_URL).token,
        expectedUserId,
    };
    socket.data = {
        credential,
        access: await loadWorkspaceAccess(database, credential, workspaceId, services.clock.getNow()),
    };
}

/** Socket.IO sends the `message` and `data` of a middleware error to the client. */
function toHandshakeError(error: unknown): Error {
    return error instanceof Refusal
        ? Object.assign(new Error(error.message), { data: toErrorBody(error) })
        : new Error('Server unavailable');
}

/** The adapter does not release its LISTEN connection when that is lost, which would use up the pool after a few outages. */
function createAdapterPool(pool: pg.Pool): pg.Pool {
    async function acquireClient(): Promise<pg.PoolClient> {
        const client = await pool.connect();
        return client.once('end', () => client.release(true));
    }
    return { connect: acquireClient, query: pool.query.bind(pool) } as pg.Pool;
}

export function attachLiveServer(
    httpServer: HttpServer,
    pool: pg.Pool,
    context: Omit<ServerContext, 'live'>,
): LiveServer {
    const logFailure = (error: unknown) => context.logger.warn({ err: error }, 'Live update bookkeeping failed');
    const hub = createLiveHub(context);
    const io = new Server<DefaultEventsMap, LiveEvents, DefaultEventsMap, SocketData>(httpServer, {
        path: LIVE_SOCKET_PATH,
        // Without long polling, several servers need no sticky sessions.
        transports: ['websocket'],
        serveClient: false,
        maxHttpBufferSize: MAX_CLIENT_MESSAGE_BYTES,
        adapter: createAdapter(createAdapterPool(pool), { errorHandler: logFailure }),
    });
    io.use((socket, next) =>
        authenticateSocket(socket, context).then(
            () => next(),
            (error: unknown) => next(toHandshakeError(error)),
        ),
    );
    io.on('connection', hub.addSocket);
    const reconcileTimer = setInterval(() => hub.reconcileWithDatabase().catch(logFailure), RECONCILE_INTERVAL_MS);

    async function notifyOtherServers(eventName: string, payload: unknown): Promise<void> {
        if ((await io.sockets.adapter.serverCount()) > 1) io.serverSideEmit(eventName, payload);
    }

    function createBroadcast<Payload>(
        eventName: string,
        handle: (payload: Payload) => void,
    ): (payload: Payload) => void {
        io.on(eventName, handle);
        return (payload) => {
            handle(payload);
            notifyOtherServers(eventName, payload).catch(logFailure);
        };
    }

    return {
        publishRevision: createBroadcast('publishRevision', hub.publishRevision),
        revokeTokens: createBroadcast('revokeTokens', hub.revokeTokens),
        revokeWorkspace: createBroadcast('revokeWorkspace', hub.revokeWorkspace),
        countSockets: () => io.sockets.sockets.size,
        async close() {
            clearInterval(reconcileTimer);
            // io.close() would also close the HTTP server, which Fastify owns.
            io.engine.close();
            await io.sockets.adapter.close();
        },
    };
}
