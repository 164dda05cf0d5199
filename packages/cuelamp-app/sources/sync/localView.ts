import type { ReadContext } from '@cuelamp/core';
import type { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import type { EditQueue } from './editQueue';
import { replayQueue, type Overlay } from './overlay';
import type { RecordCache } from './recordCache';
import { RECORDS_KEY } from './recordSource';

/** While a queue longer than this drains, it is replayed at an interval instead of after every response. */
const LONG_QUEUE_LENGTH = 20;
const LONG_QUEUE_REPLAY_INTERVAL_MS = 250;

interface LocalViewState {
    overlay: Overlay;
    /** Incremented for a collection whenever its known records may have changed. */
    collectionVersions: Record<string, number>;
}

/** Keeps the overlay in step with the queue and the cache. */
export function createLocalView(
    queryClient: QueryClient,
    cache: RecordCache,
    queue: EditQueue,
    getReadContext: () => ReadContext,
) {
    const replayEdits = () => replayQueue(queue.store.getState().edits, cache.listKnownRecords, getReadContext());
    const store = createStore<LocalViewState>(() => ({ overlay: replayEdits().overlay, collectionVersions: {} }));
    const changedCollections = new Set<string>();
    let updateTimer: ReturnType<typeof setTimeout> | undefined;

    function updateView(): void {
        clearTimeout(updateTimer);
        updateTimer = undefined;
        const collectionVersions = { ...store.getState().collectionVersions };
        for (const collection of changedCollections)
            collectionVersions[collection] = (collectionVersions[collection] ?? 0) + 1;
        changedCollections.clear();
        store.setState({ overlay: replayEdits().overlay, collectionVersions });
    }

    function scheduleUpdate(): void {
        const isLongQueue = queue.store.getState().edits.length > LONG_QUEUE_LENGTH;
        updateTimer ??= setTimeout(updateView, isLongQueue ? LONG_QUEUE_REPLAY_INTERVAL_MS : 0);
    }

    function markCollectionChanged(collection: string): void {
        changedCollections.add(collection);
        scheduleUpdate();
    }

    const unsubscribeFromQueue = queue.store.subscribe(({ edits }, previous) => {
        const isDrainingLongQueue = edits.length > LONG_QUEUE_LENGTH && edits.length <= previous.edits.length;
        if (isDrainingLongQueue) scheduleUpdate();
        else updateView();
    });
    const unsubscribeFromCache = queryClient.getQueryCache().subscribe((event) => {
        const [keyType, collection] = event.query.queryKey;
        const hasNewData =
            event.type === 'updated' && (event.action.type === 'success' || event.action.type === 'setState');
        if (hasNewData && keyType === RECORDS_KEY) markCollectionChanged(collection);
    });

    function close(): void {
        unsubscribeFromQueue();
        unsubscribeFromCache();
        clearTimeout(updateTimer);
    }

    return { store, replayEdits, markCollectionChanged, close };
}

export type LocalView = ReturnType<typeof createLocalView>;
