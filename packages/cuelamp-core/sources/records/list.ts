import { z } from 'zod';
import { createForbiddenRefusal, createNotFoundRefusal } from '../refusal';
import { buildCursorFilter, encodeCursor } from './cursor';
import type { Query } from './query';
import { findRecord, findRecords, type Reading } from './reads';
import type { BaseRecord, ReadContext, RecordType } from './recordType';
import { getVisibleRecord } from './visibility';

export const MAX_PAGE_SIZE = 2000;

export const pageParamsSchema = z.object({
    cursor: z.string().max(2000).optional(),
    limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(200),
});
type PageParams = z.infer<typeof pageParamsSchema>;

export interface Page<Element> {
    items: Element[];
    nextCursor: string | null;
}

export function createPageSchema<Element extends z.ZodType>(elementSchema: Element) {
    return z.object({ items: z.array(elementSchema), nextCursor: z.string().nullable() });
}

/** The `GET <collection>` route of a record type. */
export interface ListDefinition<R extends BaseRecord = BaseRecord, Params extends z.ZodObject = z.ZodObject> {
    recordType: RecordType<R>;
    /** Query string parameters. Name a free-text parameter `search`: the app does not persist those reads. */
    params: Params;
    buildQuery(params: z.output<Params>, context: ReadContext): Omit<Query<NoInfer<R>>, 'limit'>;
}

export function defineList<R extends BaseRecord, Params extends z.ZodObject>(
    list: ListDefinition<R, Params>,
): ListDefinition<R, Params> {
    return list;
}

export function* readPage(list: ListDefinition, params: PageParams, context: ReadContext): Reading<Page<BaseRecord>> {
    const { recordType } = list;
    const readFilter = recordType.getReadFilter(context);
    if (!readFilter) throw createForbiddenRefusal();

    const { where, orderBy } = list.buildQuery(params, context);
    const cursorFilter = params.cursor ? buildCursorFilter(recordType, params.cursor, orderBy) : {};
    const rows = yield* findRecords(
        recordType,
        { and: [readFilter, where, cursorFilter] },
        { orderBy, limit: params.limit + 1 },
    );
    const records = rows.slice(0, params.limit);
    const lastRecord = records.at(-1);
    return {
        items: records.map((record) => recordType.presentRecord?.(record, context) ?? record),
        nextCursor: lastRecord && rows.length > params.limit ? encodeCursor(lastRecord, orderBy) : null,
    };
}

/** Reads one record as the actor may see it: 403 for an unreadable collection, 404 for an unreadable record. */
export function* readVisibleRecord<R extends BaseRecord>(
    recordType: RecordType<R>,
    id: string,
    context: ReadContext,
): Reading<R> {
    if (!recordType.getReadFilter(context)) throw createForbiddenRefusal();
    const record = getVisibleRecord(recordType, (yield* findRecord(recordType, id)) ?? null, context);
    if (!record) throw createNotFoundRefusal(recordType.label);
    return record;
}
