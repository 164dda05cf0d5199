import { Refusal } from '../refusal';
import type { BaseRecord, RecordFields, RecordType } from './recordType';

/** One write. `before` is null for an insert and `after` is null for a delete. */
export interface Change {
    collection: string;
    id: string;
    before: BaseRecord | null;
    after: BaseRecord | null;
}

export type RecordPatch<R extends BaseRecord> = Partial<Omit<R, keyof BaseRecord>>;

function listDefinedEntries(patch: object): [string, unknown][] {
    return Object.entries(patch).filter(([, value]) => value !== undefined);
}

export function createRecord<R extends BaseRecord>(
    recordType: RecordType<R>,
    fields: RecordFields<NoInfer<R>>,
): Change {
    // `stampChanges` sets revision and updatedAt.
    const after = { ...fields, revision: 0, updatedAt: '', fieldEditedAt: {} };
    return { collection: recordType.collection, id: fields.id, before: null, after };
}

/** Fields of `patch` whose value is undefined keep their current value. */
export function updateRecord<R extends BaseRecord>(
    recordType: RecordType<R>,
    before: R,
    patch: RecordPatch<NoInfer<R>>,
): Change {
    const after = { ...before, ...Object.fromEntries(listDefinedEntries(patch)) };
    return { collection: recordType.collection, id: before.id, before, after };
}

/** Last write wins per field: refuses when an edit made after `editedAt` set a patched field to another value. */
export function updateRecordIfLatest<R extends BaseRecord>(
    recordType: RecordType<R>,
    before: R,
    patch: RecordPatch<NoInfer<R>>,
    editedAt: string,
): Change {
    const fieldEditedAt = { ...before.fieldEditedAt };
    for (const [field, value] of listDefinedEntries(patch)) {
        const lastEditedAt = fieldEditedAt[field];
        if (lastEditedAt === undefined || lastEditedAt <= editedAt) {
            fieldEditedAt[field] = editedAt;
        } else if (JSON.stringify(before[field as keyof R]) !== JSON.stringify(value)) {
            throw new Refusal(
                'superseded',
                `Someone changed this ${recordType.label} after you did, so their change stands.`,
            );
        }
    }
    return { ...updateRecord(recordType, { ...before, fieldEditedAt }, patch), before };
}

export function deleteRecord<R extends BaseRecord>(recordType: RecordType<R>, before: R): Change {
    return { collection: recordType.collection, id: before.id, before, after: null };
}

export function createDuplicateIdRefusal(): Refusal {
    return new Refusal('duplicate_id', 'This has already been added.');
}

/** Sets `revision` and `updatedAt` on each written record. Refuses two changes to one record. */
export function stampChanges(changes: Change[], revision: number, editedAt: string): Change[] {
    const recordKeys = new Set(changes.map(({ collection, id }) => `${collection}/${id}`));
    if (recordKeys.size < changes.length) throw createDuplicateIdRefusal();
    return changes.map((change) => {
        if (!change.after) return change;
        const updatedAt = change.after.updatedAt > editedAt ? change.after.updatedAt : editedAt;
        return { ...change, after: { ...change.after, revision, updatedAt } };
    });
}
