import { setImmediate } from 'node:timers/promises';
import pg from 'pg';
import { runPrepared, type Database } from './database';

const MAX_BATCH_SIZE = 100;

interface BatchEntry {
    request: object;
    resolve(rows: object[]): void;
    reject(error: unknown): void;
}

/** The entries that wait for the running execution of a statement, by database and SQL text. */
const waitingEntries = new WeakMap<Database, Map<string, BatchEntry[]>>();

/** Returns the FROM items that give a batched statement one row per request: `batchIndex` and the typed `request`. */
export function buildRequestSource(columnDefinitions: string): string {
    return `list_json_elements($1) with ordinality as batch(request_json, "batchIndex"), json_to_record(request_json) as request(${columnDefinitions})`;
}

async function executeBatch(database: Database, text: string, entries: BatchEntry[]): Promise<void> {
    try {
        const rows = await runPrepared<{ batchIndex: number }>(database, text, [
            JSON.stringify(entries.map(({ request }) => request)),
        ]);
        const rowsByEntry = entries.map((): object[] => []);
        for (const { batchIndex, ...row } of rows) rowsByEntry[batchIndex - 1]?.push(row);
        rowsByEntry.forEach((entryRows, index) => entries[index]?.resolve(entryRows));
    } catch (error) {
        if (entries.length > 1 && error instanceof pg.DatabaseError) {
            // Running the requests separately confines the error to the one that caused it.
            await Promise.all(entries.map((entry) => executeBatch(database, text, [entry])));
        } else {
            for (const { reject } of entries) reject(error);
        }
    }
}

/**
 * Runs `text` for one request and returns that request's rows. Requests that arrive together, or while
 * the statement runs, share one execution, and so one round trip and one commit.
 * `text` must select from `buildRequestSource` and return `batchIndex`.
 */
export function runBatched<Row extends object>(database: Database, text: string, request: object): Promise<Row[]> {
    const entriesByText = waitingEntries.get(database) ?? new Map<string, BatchEntry[]>();
    waitingEntries.set(database, entriesByText);

    async function executeUntilEmpty(entries: BatchEntry[]): Promise<void> {
        entriesByText.set(text, entries);
        while (entries.length > 0) {
            // Lets the other requests of this event loop iteration join the batch.
            await setImmediate();
            await executeBatch(database, text, entries.splice(0, MAX_BATCH_SIZE));
        }
        entriesByText.delete(text);
    }

    return new Promise<Row[]>((resolve, reject) => {
        const entry = { request, resolve: (rows: object[]) => resolve(rows as Row[]), reject };
        const entries = entriesByText.get(text);
        if (entries) entries.push(entry);
        else void executeUntilEmpty([entry]);
    });
}
