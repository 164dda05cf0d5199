import {
    buildCursorFilter,
    buildRequest,
    matchesFilter,
    MAX_PAGE_SIZE,
    getRecordType,
    type BaseRecord,
    type ListDefinition,
    type Page,
    type Query,
    type ReadContext,
    type RecordType,
} from '@cuelamp/core';
import { ResponseRefusal, type ApiClient } from './apiClient';

export const RECORDS_KEY = 'records';
export const PAGE_SIZE = 50;

/** A cached read of records. It carries its query, so that later changes can be applied to it. */
export interface CachedRecords extends Page<BaseRecord> {
    collection: string;
    query: Query<BaseRecord>;
    /** The workspace revision when the fetch started. */
    revision: number;
}

export interface RecordSource {
    queryKey: readonly [typeof RECORDS_KEY, string, ...unknown[]];
    recordType: RecordType;
    query: Query<BaseRecord>;
    /** How many records a first fetch loads. */
    initialCount: number;
    fetchPage(api: ApiClient, limit: number, cursor?: string): Promise<{ body: Page<BaseRecord>; revision: number }>;
}

export function createListSource(
    list: ListDefinition,
    params: object,
    context: ReadContext,
    initialCount = Infinity,
): RecordSource {
    const { recordType } = list;
    const route = { method: 'GET', path: recordType.collection } as const;
    const parsedParams = list.params.safeParse(params);
    return {
        queryKey: [RECORDS_KEY, recordType.collection, params, String(initialCount)],
        recordType,
        // Invalid params, such as a mistyped address, match nothing here. The server's refusal becomes the read's error.
        query: parsedParams.success ? list.buildQuery(parsedParams.data, context) : { where: { or: [] } },
        initialCount,
        fetchPage: (api, limit, cursor) =>
            api.sendRequest(buildRequest(route, { ...params, limit, cursor }, context.workspaceId)),
    };
}

export function createSingleRecordSource(recordType: RecordType, id: string, workspaceId: string): RecordSource {
    const request = buildRequest({ method: 'GET', path: `${recordType.collection}/:id` }, { id }, workspaceId);
    return {
        queryKey: [RECORDS_KEY, recordType.collection, id],
        recordType,
        query: { where: { id } },
        initialCount: 1,
        async fetchPage(api) {
            try {
                const { body, revision } = await api.sendRequest<BaseRecord>(request);
                return { body: { items: [body], nextCursor: null }, revision };
            } catch (error) {
                if (!(error instanceof ResponseRefusal && [400, 404].includes(error.status))) throw error;
                return { body: { items: [], nextCursor: null }, revision: error.revision };
            }
        },
    };
}

/** Fetches pages until `count` records are loaded or the list ends. With `previous`, continues after its last page. */
export async function fetchRecords(
    api: ApiClient,
    source: RecordSource,
    count: number,
    previous?: CachedRecords,
): Promise<CachedRecords> {
    // Keyed by id, because a record that moves between two requests appears on both pages.
    const recordsById = new Map(previous?.items.map((record) => [record.id, record]));
    let nextCursor = previous?.nextCursor ?? null;
    let firstRevision = previous?.revision;
    do {
        const { body, revision } = await source.fetchPage(
            api,
            Math.min(count - recordsById.size, MAX_PAGE_SIZE),
            nextCursor ?? undefined,
        );
        for (const record of body.items) recordsById.set(record.id, record);
        nextCursor = body.nextCursor;
        firstRevision ??= revision;
    } while (nextCursor && recordsById.size < count);
    return {
        collection: source.recordType.collection,
        query: source.query,
        revision: firstRevision,
        items: [...recordsById.values()],
        nextCursor,
    };
}

/** Returns a test for whether a record belongs to the part of the list that `read` has loaded. */
export function createWindowPredicate({
    collection,
    query,
    nextCursor,
}: Pick<CachedRecords, 'collection' | 'query' | 'nextCursor'>): (record: BaseRecord) => boolean {
    const laterPages = nextCursor
        ? buildCursorFilter(getRecordType(collection), nextCursor, query.orderBy)
        : { or: [] };
    return (record) => matchesFilter(record, query.where) && !matchesFilter(record, laterPages);
}
