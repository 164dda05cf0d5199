import { z } from 'zod';
import { idSchema } from '../fields';
import { createInvalidInputRefusal } from '../refusal';
import { DEFAULT_ORDERING, getFieldValue, type Filter, type Ordering } from './query';
import type { BaseRecord, RecordType } from './recordType';

export function encodeCursor(record: BaseRecord, ordering: Ordering = DEFAULT_ORDERING): string {
    return JSON.stringify([getFieldValue(record, ordering.field), record.id]);
}

function decodeCursor(recordType: RecordType, cursor: string, field: string): [unknown, string] {
    const fieldSchema = recordType.schema.shape[field];
    if (!fieldSchema) throw new Error(`Collection "${recordType.collection}" has no field "${field}" to order by`);
    try {
        return z.tuple([fieldSchema, idSchema]).parse(JSON.parse(cursor));
    } catch {
        throw createInvalidInputRefusal('Expected the nextCursor of the previous page.', 'cursor');
    }
}

/** Selects the records that sort after `cursor`. */
export function buildCursorFilter(
    recordType: RecordType,
    cursor: string,
    ordering: Ordering = DEFAULT_ORDERING,
): Filter<BaseRecord> {
    const [value, id] = decodeCursor(recordType, cursor, ordering.field);
    const [exclusive, inclusive] = ordering.direction === 'asc' ? (['gt', 'gte'] as const) : (['lt', 'lte'] as const);
    // The inclusive bound lets PostgreSQL start its index scan at the cursor.
    return {
        [ordering.field]: { [inclusive]: value },
        or: [{ [ordering.field]: { [exclusive]: value } }, { id: { [exclusive]: id } }],
    };
}
