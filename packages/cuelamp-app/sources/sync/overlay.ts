import {
    createMemoryStore,
    decideEdit,
    getEdit,
    getVisibleRecord,
    parseInput,
    Refusal,
    runQuery,
    runReading,
    type BaseRecord,
    type Decision,
    type MemoryStore,
    type ReadContext,
} from '@cuelamp/core';
import type { PendingEdit } from './editQueue';
import { createWindowPredicate, type RecordSource } from './recordSource';

/** The records that queued edits write, by id. Null marks a deletion. */
export type CollectionOverlay = Map<string, BaseRecord | null>;
export type Overlay = Map<string, CollectionOverlay>;

/** Runs an edit's rule over `store` and writes the result to it. Throws the rule's `Refusal`. */
export function applyLocally(
    store: MemoryStore,
    pendingEdit: Pick<PendingEdit, 'id' | 'name' | 'payload' | 'createdAt'>,
    context: ReadContext,
): Decision {
    const edit = getEdit(pendingEdit.name);
    const editContext = { ...context, editId: pendingEdit.id, editedAt: pendingEdit.createdAt };
    const decision = runReading(
        decideEdit(edit, parseInput(edit.input, pendingEdit.payload), editContext, 0),
        store.readRecords,
    );
    store.applyChanges(decision.changes);
    return decision;
}

/** Replays the queue over the known records. An edit that is refused locally shows nothing and awaits the server's response. */
export function replayQueue(
    edits: PendingEdit[],
    listKnownRecords: (collection: string) => BaseRecord[],
    context: ReadContext,
): { store: MemoryStore; overlay: Overlay } {
    const store = createMemoryStore(listKnownRecords);
    const overlay: Overlay = new Map();
    for (const edit of edits) {
        try {
            for (const { collection, id, after } of applyLocally(store, edit, context).changes) {
                overlay.set(collection, (overlay.get(collection) ?? new Map()).set(id, after));
            }
        } catch (error) {
            if (!(error instanceof Refusal)) throw error;
        }
    }
    return { store, overlay };
}

/** Returns what a screen shows for `source`: the server's records with the overlay applied, in list order. */
export function mergeOverlay(
    source: RecordSource,
    page: { items: BaseRecord[]; nextCursor: string | null },
    overlay: CollectionOverlay | undefined,
    context: ReadContext,
): BaseRecord[] {
    const { recordType, query } = source;
    const isInWindow = createWindowPredicate({ collection: recordType.collection, query, nextCursor: page.nextCursor });
    const pendingRecords = [...(overlay?.values() ?? [])].flatMap(
        (record) => (record && isInWindow(record) && getVisibleRecord(recordType, record, context)) || [],
    );
    return runQuery([...page.items.filter(({ id }) => !overlay?.has(id)), ...pendingRecords], {
        where: {},
        orderBy: query.orderBy,
    });
}
