import { z } from 'zod';

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
    getAllKeys(): Promise<readonly string[]>;
    multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
    setItem(key: string, value: string): Promise<void>;
    multiRemove(keys: readonly string[]): Promise<void>;
}

/** Coordinates browser tabs that share one storage. */
export interface TabCoordinator {
    runExclusively(lockName: string, task: () => Promise<void>): Promise<void>;
    /** Calls `listener` when another tab writes a key with this prefix. Returns the unsubscribe function. */
    watchStorage(keyPrefix: string, listener: () => void): () => void;
}

/** To change a stored shape, increment this and convert older versions in `parseStoredValue`. */
const STORAGE_FORMAT_VERSION = 1;
const envelopeSchema = z.object({ version: z.literal(STORAGE_FORMAT_VERSION), value: z.unknown() });

/** Returns no value for text that this release cannot read. The text stays in storage. */
function parseStoredValue<Value>(key: string, text: string | null): Value[] {
    try {
        return text === null ? [] : [envelopeSchema.parse(JSON.parse(text)).value as Value];
    } catch (error) {
        console.warn(`Skipped unreadable stored value at key "${key}"`, error);
        return [];
    }
}

export function writeStoredValue(storage: KeyValueStorage, key: string, value: unknown): Promise<void> {
    return storage.setItem(key, JSON.stringify({ version: STORAGE_FORMAT_VERSION, value }));
}

export async function readStoredEntries<Value>(
    storage: KeyValueStorage,
    keys: readonly string[],
): Promise<{ key: string; value: Value }[]> {
    if (keys.length === 0) return [];
    const pairs = await storage.multiGet(keys);
    return pairs.flatMap(([key, text]) => parseStoredValue<Value>(key, text).map((value) => ({ key, value })));
}

export async function readStoredValue<Value>(storage: KeyValueStorage, key: string): Promise<Value | undefined> {
    const [entry] = await readStoredEntries<Value>(storage, [key]);
    return entry?.value;
}

export async function listStoredKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function removeStoredKeys(storage: KeyValueStorage, keys: readonly string[]): Promise<void> {
    if (keys.length > 0) await storage.multiRemove(keys);
}
