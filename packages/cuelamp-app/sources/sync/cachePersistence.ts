import type { Membership } from '@cuelamp/core';
import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';
import { listStoredKeys, readStoredEntries, removeStoredKeys, writeStoredValue, type KeyValueStorage } from './storage';

const CACHE_PREFIX = 'cuelamp/cache/';
const WRITE_DELAY_MS = 250;
const MAX_STORED_READ_COUNT = 150;
/** Android's AsyncStorage cannot read a value above 2 MB. */
const MAX_STORED_READ_LENGTH = 1_500_000;

interface StoredRead {
    queryKey: QueryKey;
    data: unknown;
    updatedAtMs: number;
    accessSignature: string;
}

/** Differs between two memberships whenever they may read different data. */
export function getAccessSignature({ memberId, role, permissions }: Membership): string {
    return [memberId, role, ...[...permissions].sort()].join();
}

export async function clearCachedReads(storage: KeyValueStorage, retainedWorkspaceIds: string[] = []): Promise<void> {
    const keys = await listStoredKeys(storage, CACHE_PREFIX);
    await removeStoredKeys(
        storage,
        keys.filter((key) => !retainedWorkspaceIds.some((id) => key.startsWith(`${CACHE_PREFIX}${id}/`))),
    );
}

/** Restores the most recent reads of a workspace as stale data, then stores each read under its own key as it changes. */
export async function persistCachedReads(
    queryClient: QueryClient,
    storage: KeyValueStorage,
    getMembership: () => Membership,
) {
    const keyPrefix = `${CACHE_PREFIX}${getMembership().id}/`;
    const changedQueries = new Set<Query>();
    let writeTimer: ReturnType<typeof setTimeout> | undefined;

    async function restoreReads(): Promise<void> {
        const keys = await listStoredKeys(storage, keyPrefix);
        const entries = (await readStoredEntries<StoredRead>(storage, keys))
            .filter(({ value }) => value.accessSignature === getAccessSignature(getMembership()))
            .sort((left, right) => right.value.updatedAtMs - left.value.updatedAtMs)
            .slice(0, MAX_STORED_READ_COUNT);
        for (const { value } of entries)
            queryClient.setQueryData(value.queryKey, value.data, { updatedAt: value.updatedAtMs });
        await queryClient.invalidateQueries();
        await removeStoredKeys(
            storage,
            keys.filter((key) => !entries.some((entry) => entry.key === key)),
        );
    }

    async function writeRead({ queryKey, queryHash, state }: Query): Promise<void> {
        if (state.data === undefined || JSON.stringify(state.data).length > MAX_STORED_READ_LENGTH)
            return storage.multiRemove([keyPrefix + queryHash]);
        const storedRead: StoredRead = {
            queryKey,
            data: state.data,
            updatedAtMs: state.dataUpdatedAt,
            accessSignature: getAccessSignature(getMembership()),
        };
        return writeStoredValue(storage, keyPrefix + queryHash, storedRead);
    }

    // The server holds everything that is cached, so a storage failure is logged and the app goes on.
    async function flushWrites(): Promise<void> {
        clearTimeout(writeTimer);
        writeTimer = undefined;
        const writes = [...changedQueries].map(writeRead);
        changedQueries.clear();
        await Promise.all(writes).catch(console.warn);
    }

    async function clearReads(): Promise<void> {
        changedQueries.clear();
        await removeStoredKeys(storage, await listStoredKeys(storage, keyPrefix));
    }

    await restoreReads().catch(console.warn);
    const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
        if (event.type !== 'updated' || event.action.type !== 'success' || event.query.meta?.isTransient) return;
        changedQueries.add(event.query);
        writeTimer ??= setTimeout(flushWrites, WRITE_DELAY_MS);
    });

    function stopPersisting(): void {
        unsubscribe();
        changedQueries.clear();
        clearTimeout(writeTimer);
    }

    return { flushWrites, clearReads, stopPersisting };
}
