import type { KeyValueStorage } from '@/sync/storage';

export function createMemoryStorage(
    initialEntries: Record<string, string> = {},
): KeyValueStorage & { entries: Map<string, string> } {
    const entries = new Map(Object.entries(initialEntries));
    return {
        entries,
        getAllKeys: async () => [...entries.keys()],
        multiGet: async (keys) => keys.map((key) => [key, entries.get(key) ?? null]),
        setItem: async (key, value) => void entries.set(key, value),
        multiRemove: async (keys) => keys.forEach((key) => entries.delete(key)),
    };
}
