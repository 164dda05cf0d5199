import { z } from 'zod';
import type { Change } from './changes';
import { matchesFilter } from './query';
import { baseRecordSchema, type BaseRecord, type ReadContext, type RecordType } from './recordType';

/** A change as one member may see it. `record` is null when it was deleted or is no longer readable. */
export interface VisibleChange {
    collection: string;
    id: string;
    record: BaseRecord | null;
}

/** The response to an edit and the payload of a live event. */
export interface Commit {
    revision: number;
    changes: VisibleChange[];
    /** Only in the response to an edit that was partly applied. */
    warning?: string;
}

export const commitSchema: z.ZodType<Commit> = z.object({
    revision: z.int(),
    warning: z.string().optional(),
    changes: z.array(z.object({ collection: z.string(), id: z.string(), record: baseRecordSchema.loose().nullable() })),
});

export function getVisibleRecord<R extends BaseRecord>(
    recordType: RecordType<R>,
    record: R | null,
    context: ReadContext,
): R | null {
    const filter = recordType.getReadFilter(context);
    if (!record || !filter || !matchesFilter(record, filter)) return null;
    return recordType.presentRecord?.(record, context) ?? record;
}

/** Returns null when the actor could read the record neither before nor after the change. */
export function getVisibleChange(recordType: RecordType, change: Change, context: ReadContext): VisibleChange | null {
    const record = getVisibleRecord(recordType, change.after, context);
    if (!record && !getVisibleRecord(recordType, change.before, context)) return null;
    return { collection: change.collection, id: change.id, record };
}
