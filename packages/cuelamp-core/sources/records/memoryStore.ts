import { createDuplicateIdRefusal, type Change } from './changes';
import { runQuery } from './query';
import type { ReadRequest } from './reads';
import type { BaseRecord } from './recordType';

export interface MemoryStore {
    readRecords(request: ReadRequest): BaseRecord[];
    /** Applies all changes, or none when an inserted id already exists. */
    applyChanges(changes: Change[]): void;
}

/** A record store over maps. `loadCollection` supplies the initial records of a collection on first use. */
export function createMemoryStore(loadCollection: (collection: string) => BaseRecord[] = () => []): MemoryStore {
    const tables = new Map<string, Map<string, BaseRecord>>();

    function getTable(collection: string): Map<string, BaseRecord> {
        const table =
            tables.get(collection) ?? new Map(loadCollection(collection).map((record) => [record.id, record]));
        tables.set(collection, table);
        return table;
    }

    return {
        readRecords({ recordType, query }) {
            const table = getTable(recordType.collection);
            if (typeof query.where.id !== 'string') return runQuery(table.values(), query);
            const record = table.get(query.where.id);
            return runQuery(record ? [record] : [], query);
        },
        applyChanges(changes) {
            if (changes.some(({ collection, id, before }) => !before && getTable(collection).has(id))) {
                throw createDuplicateIdRefusal();
            }
            for (const { collection, id, after } of changes) {
                if (after) getTable(collection).set(id, after);
                else getTable(collection).delete(id);
            }
        },
    };
}
