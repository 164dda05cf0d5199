import { LIVE_SOCKET_PATH, type Commit, type LiveEvents } from '@cuelamp/core';
import { io, type Socket } from 'socket.io-client';
import { createStore } from 'zustand/vanilla';
import type { ApiClient } from './apiClient';
import type { ServerClock } from './serverClock';

const RECONNECT_DELAY_MS = 3000;

export interface ConnectionState {
    status: 'connecting' | 'live' | 'offline';
    /** When the connection was lost. Undefined while live and before the first connection. */
    disconnectedAt?: string;
}

interface LiveConnectionOptions {
    api: ApiClient;
    clock: ServerClock;
    workspaceId: string;
    onCommit(commit: Commit): void;
    /** Commits up to `revision` may have been missed. */
    onResync(revision: number): void;
    /** The server refused the token or the membership. */
    onAccessDenied(): void;
}

export function createLiveConnection({
    api,
    clock,
    workspaceId,
    onCommit,
    onResync,
    onAccessDenied,
}: LiveConnectionOptions) {
    const store = createStore<ConnectionState>(() => ({ status: 'connecting' }));
    let lastRevision = 0;
    let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

    async function sendHandshake(send: (handshake: object) => void): Promise<void> {
        // After a keychain error the handshake is refused and retried. Only an HTTP 401 signs the user out.
        const token = await api.readToken?.().catch(() => null);
        send({ workspaceId, token: token ?? undefined, expectedUserId: api.userId });
    }

    const socket: Socket<LiveEvents> = io(api.serverUrl, {
        path: LIVE_SOCKET_PATH,
        transports: ['websocket'],
        auth: sendHandshake,
        autoConnect: false,
        forceNew: true,
    });

    /** Connects now, without waiting for the backoff. */
    function connect(): void {
        clearTimeout(reconnectTimer);
        if (!socket.connected) socket.disconnect().connect();
    }

    function handleDisconnect(): void {
        const { status, disconnectedAt } = store.getState();
        store.setState({ status: 'offline', disconnectedAt: status === 'live' ? clock.getNow() : disconnectedAt });
        // Socket.IO reconnects by itself only after a transport failure.
        clearTimeout(reconnectTimer);
        reconnectTimer = setTimeout(() => socket.active || connect(), RECONNECT_DELAY_MS);
    }

    function handleResync(revision: number): void {
        lastRevision = revision;
        store.setState({ status: 'live', disconnectedAt: undefined });
        onResync(revision);
    }

    socket.on('resync', ({ revision }) => handleResync(revision));
    socket.on('commit', (commit) => {
        onCommit(commit);
        if (commit.revision !== lastRevision + 1) handleResync(commit.revision);
        lastRevision = commit.revision;
    });
    socket.on('revoked', onAccessDenied);
    socket.on('disconnect', handleDisconnect);
    socket.on('connect_error', (error) => {
        handleDisconnect();
        if ('data' in error && error.data) onAccessDenied();
    });

    /** Drops the socket when the device reports no network, instead of waiting for the heartbeat timeout. */
    function markOffline(): void {
        socket.disconnect();
        handleDisconnect();
    }

    function close(): void {
        socket.off().disconnect();
        clearTimeout(reconnectTimer);
    }

    return { store, connect, markOffline, close };
}
