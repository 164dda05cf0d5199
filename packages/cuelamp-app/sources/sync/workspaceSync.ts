import type { Commit, Membership, ReadContext } from '@cuelamp/core';
import type { ApiClient } from './apiClient';
import { getAccessSignature, persistCachedReads } from './cachePersistence';
import { loadEditQueue } from './editQueue';
import { createEditSender } from './editSender';
import { createEditSubmitter } from './editSubmitter';
import { createLiveConnection } from './liveConnection';
import { createLocalView } from './localView';
import { createQueryClient, ENDPOINT_KEY, refetchReads } from './queryClient';
import { createRecordCache } from './recordCache';
import type { ServerClock } from './serverClock';
import type { KeyValueStorage, TabCoordinator } from './storage';

const ENDPOINT_REFETCH_DELAY_MS = 100;

export interface WorkspaceSyncOptions {
    api: ApiClient;
    clock: ServerClock;
    userId: string;
    membership: Membership;
    storage: KeyValueStorage;
    cacheStorage: KeyValueStorage;
    tabs?: TabCoordinator;
    createId(): string;
    /** The membership or the token may have changed. The caller reloads it and calls `updateMembership`. */
    onMembershipStale(): void;
}

/** Wires together the cache, the queue and the live connection of one workspace. It makes no request until `resume`. */
export async function openWorkspaceSync(options: WorkspaceSyncOptions) {
    const { api, clock, userId, storage, cacheStorage, tabs, createId, onMembershipStale } = options;
    let { membership } = options;
    const workspaceId = membership.id;
    const staleEndpointCollections = new Set<unknown>();
    let endpointRefetchTimer: ReturnType<typeof setTimeout> | undefined;

    function getReadContext(): ReadContext {
        const { memberId, role, permissions, timezone, weekStart } = membership;
        return { actor: { memberId, role, permissions }, workspaceId, timezone, weekStart, now: clock.getNow() };
    }

    const queryClient = createQueryClient();
    const cache = createRecordCache(queryClient, api);
    const [queue, persistence] = await Promise.all([
        loadEditQueue(storage, { serverUrl: api.serverUrl, userId, workspaceId }),
        persistCachedReads(queryClient, cacheStorage, () => membership),
    ]);
    const view = createLocalView(queryClient, cache, queue, getReadContext);

    function refetchStaleEndpoints(): void {
        const collections = [...staleEndpointCollections];
        staleEndpointCollections.clear();
        endpointRefetchTimer = undefined;
        void refetchReads(queryClient, {
            queryKey: [ENDPOINT_KEY],
            predicate: ({ queryKey }) => queryKey.some((part) => collections.includes(part)),
        });
    }

    function applyCommit(commit: Commit): void {
        cache.applyCommit(commit);
        for (const { collection } of commit.changes) {
            view.markCollectionChanged(collection);
            staleEndpointCollections.add(collection);
        }
        endpointRefetchTimer ??= setTimeout(refetchStaleEndpoints, ENDPOINT_REFETCH_DELAY_MS);
        if (commit.changes.some(({ id }) => id === membership.memberId || id === workspaceId)) onMembershipStale();
    }

    async function handleAcceptedEdit(commit: Commit): Promise<void> {
        applyCommit(commit);
        // Once the queue is empty, the stored cache is the only copy of the result that a restart without network finds.
        if (queue.store.getState().edits.length === 1) await persistence.flushWrites();
    }

    const { drainQueue, stopSending } = createEditSender({
        api,
        workspaceId,
        queue,
        tabs,
        onAccepted: handleAcceptedEdit,
    });
    const submitEdit = createEditSubmitter({ api, queue, view, createId, getReadContext, drainQueue, applyCommit });
    const stopWatchingTabs = tabs?.watchStorage(queue.keyPrefix, () => void queue.reloadFromStorage());

    function resynchronize(): void {
        onMembershipStale();
        void drainQueue();
        void refetchReads(queryClient);
    }

    const live = createLiveConnection({
        api,
        clock,
        workspaceId,
        onCommit: applyCommit,
        onResync(revision) {
            cache.discardRevisionsAfter(revision);
            resynchronize();
        },
        onAccessDenied: onMembershipStale,
    });

    /** Call at start, on return to the foreground and when the network comes back. */
    function resume(): void {
        live.connect();
        if (live.store.getState().status === 'connecting') void drainQueue();
        else resynchronize();
    }

    function updateMembership(latest: Membership): void {
        const hasAccessChanged = getAccessSignature(latest) !== getAccessSignature(membership);
        const hasCalendarChanged = latest.timezone !== membership.timezone || latest.weekStart !== membership.weekStart;
        membership = latest;
        if (hasAccessChanged) {
            cache.clearRecentVersions();
            persistence.clearReads().catch(console.warn);
            void queryClient.resetQueries();
        } else if (hasCalendarChanged) {
            void refetchReads(queryClient);
        }
    }

    function close(): Promise<void> {
        clearTimeout(endpointRefetchTimer);
        stopWatchingTabs?.();
        live.close();
        view.close();
        persistence.stopPersisting();
        queryClient.clear();
        return stopSending();
    }

    return {
        api,
        queryClient,
        cache,
        queue,
        view,
        live,
        getReadContext,
        submitEdit,
        drainQueue,
        applyCommit,
        resume,
        updateMembership,
        close,
    };
}

export type WorkspaceSync = Awaited<ReturnType<typeof openWorkspaceSync>>;
