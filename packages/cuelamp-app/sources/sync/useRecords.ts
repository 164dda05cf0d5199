import { matchesFilter, type BaseRecord, type ListDefinition, type RecordType } from '@cuelamp/core';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { z } from 'zod';
import { useStore } from 'zustand';
import { mergeOverlay } from './overlay';
import { TRANSIENT_READ_OPTIONS } from './queryClient';
import { createListSource, createSingleRecordSource, PAGE_SIZE, type RecordSource } from './recordSource';
import { useMembership, useWorkspaceSync } from './WorkspaceProvider';

export interface ReadStatus {
    /** There is nothing to show yet. */
    isLoading: boolean;
    /** Set when the read failed and there is nothing to show. */
    error: Error | null;
    refetch(): unknown;
}

export interface RecordsResult<R> extends ReadStatus {
    /** Until this exact read has been fetched once, the matching records that other reads have cached. */
    items: R[];
    /** This exact read has been fetched, now or earlier. */
    isComplete: boolean;
    /** Device time of the last server data, or 0. */
    updatedAtMs: number;
    hasNextPage: boolean;
    fetchNextPage(): Promise<void>;
    /** Whether a queued edit changes the record. */
    isPending(id: string): boolean;
}

interface ReadOptions {
    /** When false, nothing is fetched and the result is empty. The same holds for a type that the member may not read. */
    isEnabled?: boolean;
}

interface ListOptions extends ReadOptions {
    /** Loads one page and more on request. Use it for every list that grows with the studio's history. */
    isPaged?: boolean;
}

function useRecordSource<R extends BaseRecord>(
    source: RecordSource,
    isRequested: boolean,
    isTransient = false,
): RecordsResult<R> {
    const { cache, view, getReadContext } = useWorkspaceSync();
    const actor = useMembership();
    const { recordType, queryKey } = source;
    const isEnabled = isRequested && recordType.getReadFilter({ ...getReadContext(), actor }) !== null;
    const overlay = useStore(view.store, (state) => state.overlay.get(recordType.collection));

    // A record that a queued edit writes may not exist on the server yet.
    const isAwaitingQueue = typeof source.query.where.id === 'string' && overlay?.has(source.query.where.id);
    const { data, error, dataUpdatedAt, refetch } = useQuery({
        queryKey,
        queryFn: () => cache.fetchSource(source),
        enabled: isEnabled && !isAwaitingQueue,
        ...(isTransient && TRANSIENT_READ_OPTIONS),
    });
    const fallbackVersion = useStore(view.store, (state) =>
        data ? undefined : state.collectionVersions[recordType.collection],
    );

    const items = useMemo(() => {
        if (!isEnabled) return [];
        const listFallbackRecords = () =>
            cache
                .listKnownRecords(source.recordType.collection)
                .filter((record) => matchesFilter(record, source.query.where));
        return mergeOverlay(
            source,
            data ?? { items: listFallbackRecords(), nextCursor: null },
            overlay,
            getReadContext(),
        ) as R[];
        // eslint-disable-next-line react-hooks/exhaustive-deps -- fallbackVersion stands for the contents of the cache
    }, [isEnabled, source, data, overlay, fallbackVersion, cache, getReadContext]);

    const hasNothingToShow = isEnabled && !isAwaitingQueue && !data && items.length === 0;
    return {
        items,
        isLoading: hasNothingToShow && !error,
        error: hasNothingToShow ? error : null,
        isComplete: data !== undefined,
        updatedAtMs: dataUpdatedAt,
        hasNextPage: Boolean(data?.nextCursor),
        refetch,
        fetchNextPage: () => cache.fetchNextPage(source),
        isPending: (id) => overlay?.has(id) ?? false,
    };
}

/** A live list of records with queued edits applied. */
export function useRecords<R extends BaseRecord, Params extends z.ZodObject>(
    list: ListDefinition<R, Params>,
    params: z.input<Params>,
    { isEnabled = true, isPaged = false }: ListOptions = {},
): RecordsResult<R> {
    const { getReadContext } = useWorkspaceSync();
    const serializedParams = JSON.stringify(params);
    const source = useMemo(
        () => createListSource(list, JSON.parse(serializedParams), getReadContext(), isPaged ? PAGE_SIZE : Infinity),
        [list, serializedParams, getReadContext, isPaged],
    );
    return useRecordSource(source, isEnabled, Boolean(params.search));
}

/** One live record with queued edits applied. `record` is undefined while loading and when it does not exist. */
export function useRecord<R extends BaseRecord>(
    recordType: RecordType<R>,
    id: string | null | undefined,
): ReadStatus & { record: R | undefined; isPending: boolean } {
    const workspaceId = useMembership().id;
    const source = useMemo(
        () => createSingleRecordSource(recordType, id ?? '', workspaceId),
        [recordType, id, workspaceId],
    );
    const { items, isLoading, error, refetch, isPending } = useRecordSource<R>(source, Boolean(id));
    return { record: items[0], isLoading, error, refetch, isPending: isPending(id ?? '') };
}

/** A whole list as a map, for looking up names of members or rooms. */
export function useRecordsById<R extends BaseRecord>(list: ListDefinition<R>): Map<string, R> {
    const { items } = useRecords(list, {});
    return useMemo(() => new Map(items.map((record) => [record.id, record])), [items]);
}
