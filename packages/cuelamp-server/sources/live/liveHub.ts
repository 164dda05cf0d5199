import { createNonMemberRefusal, createSignInRefusal, Refusal, type Change } from '@cuelamp/core';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { getTokenExpiryCutoff, loadWorkspaceAccess } from '../domains/auth/accessLoad';
import { createWorkspaceChannel, revokeSocket, type LiveSocket, type WorkspaceChannel } from './workspaceChannel';

export interface CommittedRevision {
    workspaceId: string;
    revision: number;
    changes: Change[];
}

/** Tracks the authenticated sockets of this server. */
export function createLiveHub({ database, services, logger }: Omit<ServerContext, 'live'>) {
    const channels = new Map<string, WorkspaceChannel>();

    function listSockets(): LiveSocket[] {
        return [...channels.values()].flatMap((channel) => [...channel.sockets]);
    }

    async function resyncSocket(socket: LiveSocket): Promise<void> {
        const { credential, access } = socket.data;
        try {
            const latestAccess = await loadWorkspaceAccess(
                database,
                credential,
                access.readContext.workspaceId,
                services.clock.getNow(),
            );
            if (latestAccess.revision > socket.data.access.revision) socket.data.access = latestAccess;
            socket.emit('resync', { revision: socket.data.access.revision });
        } catch (error) {
            if (error instanceof Refusal) return revokeSocket(socket, error);
            logger.warn({ err: error }, 'Failed to resync a socket');
            socket.disconnect(true);
        }
    }

    function addSocket(socket: LiveSocket): void {
        const { workspaceId } = socket.data.access.readContext;
        const channel = channels.get(workspaceId) ?? createWorkspaceChannel(resyncSocket);
        channels.set(workspaceId, channel);
        channel.sockets.add(socket);
        socket.on('disconnect', () => {
            channel.sockets.delete(socket);
            if (channel.sockets.size === 0) channels.delete(workspaceId);
        });
        // Covers revisions and revocations between the handshake's access check and now.
        void resyncSocket(socket);
    }

    function publishRevision({ workspaceId, revision, changes }: CommittedRevision): void {
        channels.get(workspaceId)?.publishRevision(revision, changes, services.clock.getNow());
    }

    function revokeTokens(tokenIds: string[]): void {
        const revokedIds = new Set(tokenIds);
        for (const socket of listSockets()) {
            if (revokedIds.has(socket.data.access.tokenId)) revokeSocket(socket, createSignInRefusal());
        }
    }

    function revokeWorkspace(workspaceId: string): void {
        for (const socket of channels.get(workspaceId)?.sockets ?? []) revokeSocket(socket, createNonMemberRefusal());
    }

    /** Finds revisions and revocations whose message was lost, for example when a server crashed right after a commit. */
    async function reconcileWithDatabase(): Promise<void> {
        if (channels.size === 0) return;
        const tokenIds = listSockets().map((socket) => socket.data.access.tokenId);
        const cutoff = getTokenExpiryCutoff(services.clock.getNow());
        const invalidTokens = await sql<{ id: string }>`
            select id from unnest(${tokenIds}::uuid[]) as open_token(id)
            where not exists (select from auth_tokens where id = open_token.id and last_used_at > ${cutoff})`.execute(
            database,
        );
        revokeTokens(invalidTokens.rows.map(({ id }) => id));

        const workspaces = await sql<{ id: string; revision: number | null }>`
            select id, revision from unnest(${[...channels.keys()]}::uuid[]) as open_workspace(id) left join workspaces using (id)`.execute(
            database,
        );
        for (const { id, revision } of workspaces.rows) {
            if (revision === null) revokeWorkspace(id);
            else channels.get(id)?.expectRevision(revision);
        }
    }

    return { addSocket, publishRevision, revokeTokens, revokeWorkspace, reconcileWithDatabase };
}
