import { toInstant } from '@cuelamp/core';
import { readStoredValue, writeStoredValue, type KeyValueStorage } from './storage';

const OFFSET_KEY = 'cuelamp/clock-offset';

export interface ServerClock {
    /** Returns the device time corrected by the last known offset from the server's clock. */
    getNow(): string;
    getDeviceTimeMs(): number;
    /** Updates the offset from a response that just arrived. `sentAtMs` is the device time of its request. */
    recordServerTime(serverTime: string, sentAtMs: number): void;
    /** Calls `listener` when the offset changes. Returns the unsubscribe function. */
    watchOffset(listener: () => void): () => void;
}

export async function loadServerClock(
    storage: KeyValueStorage,
    getDeviceTimeMs = () => Date.now(),
): Promise<ServerClock> {
    let offsetMs = (await readStoredValue<number>(storage, OFFSET_KEY)) ?? 0;
    const listeners = new Set<() => void>();
    return {
        getDeviceTimeMs,
        getNow: () => toInstant(getDeviceTimeMs() + offsetMs),
        recordServerTime(serverTime, sentAtMs) {
            // The server read its clock between sending and receiving, which bounds the true offset.
            // An estimate within the bounds is kept, so a slow response cannot make it worse.
            const minimumOffsetMs = Date.parse(serverTime) - getDeviceTimeMs();
            const maximumOffsetMs = Date.parse(serverTime) - sentAtMs;
            if (offsetMs >= minimumOffsetMs && offsetMs <= maximumOffsetMs) return;
            offsetMs = minimumOffsetMs;
            writeStoredValue(storage, OFFSET_KEY, offsetMs).catch(console.warn);
            for (const listener of listeners) listener();
        },
        watchOffset(listener) {
            listeners.add(listener);
            return () => void listeners.delete(listener);
        },
    };
}
