import type { BaseRecord, Commit } from '@cuelamp/core';
import type { QueryClient } from '@tanstack/react-query';
import type { ApiClient } from './apiClient';
import {
    createWindowPredicate,
    fetchRecords,
    PAGE_SIZE,
    RECORDS_KEY,
    type CachedRecords,
    type RecordSource,
} from './recordSource';

/** Changes are remembered for this many revisions, far more than can pass while one request is in flight. */
const RETAINED_REVISION_COUNT = 1000;

interface RecordVersion {
    revision: number;
    /** Null marks a removal. */
    record: BaseRecord | null;
}

/** Keeps react-query's reads of records consistent with commits, which can arrive late, twice or out of order. */
export function createRecordCache(queryClient: QueryClient, api: ApiClient) {
    const recentVersions = new Map<string, Map<string, RecordVersion>>();

    function getRecentVersions(collection: string): Map<string, RecordVersion> {
        const versions = recentVersions.get(collection) ?? new Map<string, RecordVersion>();
        recentVersions.set(collection, versions);
        return versions;
    }

    /** Returns `read` itself when no version affects it. */
    function mergeVersions(read: CachedRecords, versions: Iterable<[string, RecordVersion]>): CachedRecords {
        const recordsById = new Map(read.items.map((record) => [record.id, record]));
        const isInWindow = createWindowPredicate(read);
        let hasChanged = false;
        for (const [id, { revision, record }] of versions) {
            if (revision <= Math.max(read.revision, recordsById.get(id)?.revision ?? 0)) continue;
            if (record && isInWindow(record)) {
                recordsById.set(id, record);
                hasChanged = true;
            } else if (recordsById.delete(id)) {
                hasChanged = true;
            }
        }
        return hasChanged ? { ...read, items: [...recordsById.values()] } : read;
    }

    function updateCachedReads(collection: string, versions: [string, RecordVersion][]): void {
        for (const query of queryClient.getQueryCache().findAll({ queryKey: [RECORDS_KEY, collection] })) {
            const read = query.state.data as CachedRecords | undefined;
            const merged = read && mergeVersions(read, versions);
            if (merged === read) continue;
            // setQueryData clears the flag, but a read that missed commits must still be refetched.
            const wasInvalidated = query.state.isInvalidated;
            queryClient.setQueryData(query.queryKey, merged);
            if (wasInvalidated) query.invalidate();
        }
    }

    function applyCommit({ revision, changes }: Commit): void {
        for (const collection of new Set(changes.map((change) => change.collection))) {
            const versions = getRecentVersions(collection);
            const newVersions = changes
                .filter(
                    (change) => change.collection === collection && revision > (versions.get(change.id)?.revision ?? 0),
                )
                .map(({ id, record }): [string, RecordVersion] => [id, { revision, record }]);
            for (const [id, version] of newVersions) versions.set(id, version);
            for (const [id, version] of versions) {
                if (version.revision < revision - RETAINED_REVISION_COUNT) versions.delete(id);
            }
            updateCachedReads(collection, newVersions);
        }
    }

    /** Fetches as many records as are cached for `source`, then applies the commits that arrived meanwhile. */
    async function fetchSource(source: RecordSource): Promise<CachedRecords> {
        const cachedCount = queryClient.getQueryData<CachedRecords>(source.queryKey)?.items.length ?? 0;
        const read = await fetchRecords(api, source, Math.max(source.initialCount, cachedCount));
        return mergeVersions(read, getRecentVersions(read.collection));
    }

    async function fetchNextPage(source: RecordSource): Promise<void> {
        const previous = queryClient.getQueryData<CachedRecords>(source.queryKey);
        if (!previous?.nextCursor) return;
        const read = await fetchRecords(api, source, previous.items.length + PAGE_SIZE, previous);
        // A refetch that finished meanwhile is newer than `previous` and stays.
        if (queryClient.getQueryData<CachedRecords>(source.queryKey)?.revision !== previous.revision) return;
        queryClient.setQueryData(source.queryKey, mergeVersions(read, getRecentVersions(read.collection)));
    }

    /** Returns the newest known version of each record, without those that a newer read shows to be gone. */
    function listKnownRecords(collection: string): BaseRecord[] {
        const reads = queryClient
            .getQueriesData<CachedRecords>({ queryKey: [RECORDS_KEY, collection] })
            .flatMap(([, read]) => read ?? []);
        const versions = new Map(getRecentVersions(collection));
        for (const read of reads) {
            for (const record of read.items) {
                const revision = Math.max(read.revision, record.revision);
                if (revision >= (versions.get(record.id)?.revision ?? 0)) versions.set(record.id, { revision, record });
            }
        }
        const windows = reads.map((read) => ({ revision: read.revision, contains: createWindowPredicate(read) }));
        return [...versions.values()].flatMap(({ revision, record }) =>
            record && !windows.some((window) => window.revision > revision && window.contains(record)) ? [record] : [],
        );
    }

    /** Forgets what is newer than the server's `revision`, which happens when the server is restored from a backup. */
    function discardRevisionsAfter(revision: number): void {
        recentVersions.clear();
        queryClient.removeQueries({
            queryKey: [RECORDS_KEY],
            predicate: (query) =>
                query.getObserversCount() === 0 &&
                ((query.state.data as CachedRecords | undefined)?.revision ?? 0) > revision,
        });
    }

    return {
        applyCommit,
        discardRevisionsAfter,
        fetchSource,
        fetchNextPage,
        listKnownRecords,
        clearRecentVersions: () => recentVersions.clear(),
    };
}

export type RecordCache = ReturnType<typeof createRecordCache>;
