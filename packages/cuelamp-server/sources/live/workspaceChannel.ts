import {
    buildVisibleCommit,
    createNonMemberRefusal,
    memberType,
    toActor,
    toErrorBody,
    workspaceProfileType,
    type Change,
    type LiveEvents,
    type Refusal,
} from '@cuelamp/core';
import type { DefaultEventsMap, Socket } from 'socket.io';
import type { Credential, WorkspaceAccess } from '../domains/auth/accessLoad';
import { listWrittenRecords } from '../edits/editEffect';

/** How long a revision waits for an earlier one that was published out of order. */
const REORDER_TIMEOUT_MS = 250;

export interface SocketData {
    credential: Credential;
    /** Kept current by `deliverRevision`. `revision` is the last one sent to the socket. */
    access: WorkspaceAccess;
}

export type LiveSocket = Socket<DefaultEventsMap, LiveEvents, DefaultEventsMap, SocketData>;

export function revokeSocket(socket: LiveSocket, reason: Refusal): void {
    socket.emit('revoked', toErrorBody(reason));
    socket.disconnect(true);
}

function deliverRevision(socket: LiveSocket, revision: number, changes: Change[], now: string): void {
    const { access } = socket.data;
    const { readContext } = access;
    const member = listWrittenRecords(memberType, changes).find(({ id }) => id === readContext.actor.memberId);
    const [profile] = listWrittenRecords(workspaceProfileType, changes);
    if (member && !member.active) return revokeSocket(socket, createNonMemberRefusal());

    access.revision = revision;
    readContext.now = now;
    if (member) readContext.actor = toActor(member);
    if (profile) Object.assign(readContext, { timezone: profile.timezone, weekStart: profile.weekStart });
    socket.emit('commit', buildVisibleCommit(revision, changes, readContext));
}

/**
 * The sockets of one workspace on this server. Each socket gets revisions strictly in order, because a skipped
 * revision may have changed what it may read. A socket that cannot catch up is passed to `resyncSocket`.
 */
export function createWorkspaceChannel(resyncSocket: (socket: LiveSocket) => void) {
    const sockets = new Set<LiveSocket>();
    const delayedRevisions = new Map<number, Change[]>();

    function listSocketsBehind(revision: number): LiveSocket[] {
        return [...sockets].filter((socket) => socket.data.access.revision < revision);
    }

    function deliverAvailableRevisions(socket: LiveSocket, now: string): void {
        while (socket.connected) {
            const revision = socket.data.access.revision + 1;
            const changes = delayedRevisions.get(revision);
            if (!changes) return;
            deliverRevision(socket, revision, changes, now);
        }
    }

    /** Resyncs the sockets that have not reached `revision` after the reorder timeout. */
    function expectRevision(revision: number): void {
        if (listSocketsBehind(revision).length === 0) {
            delayedRevisions.delete(revision);
            return;
        }
        setTimeout(() => {
            delayedRevisions.delete(revision);
            listSocketsBehind(revision).forEach(resyncSocket);
        }, REORDER_TIMEOUT_MS).unref();
    }

    function publishRevision(revision: number, changes: Change[], now: string): void {
        delayedRevisions.set(revision, changes);
        for (const socket of sockets) deliverAvailableRevisions(socket, now);
        expectRevision(revision);
    }

    return { sockets, publishRevision, expectRevision };
}

export type WorkspaceChannel = ReturnType<typeof createWorkspaceChannel>;
