import {
    buildVisibleCommit,
    createNonMemberRefusal,
    memberType,
    toActor,
    toErrorBody,
    workspaceProfileType,
    type Change,
    type Commit,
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

function haveSameChanges(left: Commit, right: Commit): boolean {
    return (
        left.changes.length === right.changes.length &&
        left.changes.every(
            ({ id, record }, index) => id === right.changes[index]?.id && record === right.changes[index].record,
        )
    );
}

/** Applies a revision's changes of access to each socket, then sends it what it may read. */
function deliverRevision(sockets: LiveSocket[], revision: number, changes: Change[], now: string): void {
    const members = listWrittenRecords(memberType, changes);
    const [profile] = listWrittenRecords(workspaceProfileType, changes);
    // Sockets that see the same commit share one encoded message.
    const messages: { commit: Commit; socketIds: string[] }[] = [];

    for (const socket of sockets) {
        const { access } = socket.data;
        const { readContext } = access;
        const member = members.find(({ id }) => id === readContext.actor.memberId);
        if (member && !member.active) {
            revokeSocket(socket, createNonMemberRefusal());
            continue;
        }
        access.revision = revision;
        readContext.now = now;
        if (member) readContext.actor = toActor(member);
        if (profile) Object.assign(readContext, { timezone: profile.timezone, weekStart: profile.weekStart });

        const commit = buildVisibleCommit(revision, changes, readContext);
        const message = messages.find((candidate) => haveSameChanges(candidate.commit, commit));
        if (message) message.socketIds.push(socket.id);
        else messages.push({ commit, socketIds: [socket.id] });
    }
    for (const { commit, socketIds } of messages) sockets[0]?.nsp.local.to(socketIds).emit('commit', commit);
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

    /** Delivers `revision`, and then the delayed revisions that were waiting for it. */
    function deliverAvailableRevisions(revision: number, now: string): void {
        const changes = delayedRevisions.get(revision);
        if (!changes) return;
        deliverRevision(
            [...sockets].filter((socket) => socket.data.access.revision === revision - 1),
            revision,
            changes,
            now,
        );
        deliverAvailableRevisions(revision + 1, now);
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
        deliverAvailableRevisions(revision, now);
        expectRevision(revision);
    }

    return { sockets, publishRevision, expectRevision };
}

export type WorkspaceChannel = ReturnType<typeof createWorkspaceChannel>;
