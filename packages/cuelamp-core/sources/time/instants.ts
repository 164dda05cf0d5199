export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function toInstant(epochMs: number): string {
    return new Date(epochMs).toISOString();
}

export function addMilliseconds(instant: string, durationMs: number): string {
    return toInstant(Date.parse(instant) + durationMs);
}

export function addMinutes(instant: string, minutes: number): string {
    return addMilliseconds(instant, minutes * MINUTE_MS);
}

export function getDurationMs(start: string, end: string): number {
    return Date.parse(end) - Date.parse(start);
}

/** Accepts two instants or two dates. */
export function getEarlier(left: string, right: string): string {
    return left < right ? left : right;
}

/** Accepts two instants or two dates. */
export function getLater(left: string, right: string): string {
    return left > right ? left : right;
}
