// The only module that does time zone arithmetic. On Hermes it depends on the app's FormatJS polyfills.
import { tzOffset } from '@date-fns/tz/tzOffset';
import { z } from 'zod';
import { Refusal } from '../refusal';
import { addDays } from './dates';
import { DAY_MS, MINUTE_MS, toInstant } from './instants';

function isTimeZone(name: string): boolean {
    try {
        new Intl.DateTimeFormat('en-US', { timeZone: name });
        return true;
    } catch {
        return false;
    }
}

export const timezoneSchema = z
    .string()
    .trim()
    .overwrite((name) => name.replaceAll(' ', '_'))
    .refine(isTimeZone, { error: 'Use a time zone name like America/New_York.', abort: true })
    .overwrite((name) => new Intl.DateTimeFormat('en-US', { timeZone: name }).resolvedOptions().timeZone);

function computeZoneOffsetMs(epochMs: number, timezone: string): number {
    const offsetMinutes = tzOffset(timezone, new Date(epochMs));
    if (Number.isNaN(offsetMinutes)) throw new Error(`No UTC offset for timezone "${timezone}" at epochMs ${epochMs}`);
    return offsetMinutes * MINUTE_MS;
}

/** The offset at each UTC midnight, by zone. The polyfilled Intl takes about a millisecond per lookup. */
const midnightOffsetsMs = new Map<string, number>();

function getMidnightOffsetMs(dayIndex: number, timezone: string): number {
    const key = `${timezone} ${dayIndex}`;
    const offsetMs = midnightOffsetsMs.get(key) ?? computeZoneOffsetMs(dayIndex * DAY_MS, timezone);
    midnightOffsetsMs.set(key, offsetMs);
    return offsetMs;
}

export function getZoneOffsetMs(epochMs: number, timezone: string): number {
    const dayIndex = Math.floor(epochMs / DAY_MS);
    const offsetMs = getMidnightOffsetMs(dayIndex, timezone);
    const hasClockChange = offsetMs !== getMidnightOffsetMs(dayIndex + 1, timezone);
    return hasClockChange ? computeZoneOffsetMs(epochMs, timezone) : offsetMs;
}

function toWallClockText(instant: string, timezone: string): string {
    const epochMs = Date.parse(instant);
    return toInstant(epochMs + getZoneOffsetMs(epochMs, timezone));
}

/** Returns YYYY-MM-DD. */
export function toLocalDate(instant: string, timezone: string): string {
    return toWallClockText(instant, timezone).slice(0, 10);
}

/** Returns HH:mm. */
export function toLocalTime(instant: string, timezone: string): string {
    return toWallClockText(instant, timezone).slice(11, 16);
}

/** Returns the first instant with this wall-clock time, or undefined when a clock change skips it. */
export function findLocalInstant(date: string, time: string, timezone: string): string | undefined {
    const wallClockMs = Date.parse(`${date}T${time}:00Z`);
    const epochMs = [wallClockMs - DAY_MS, wallClockMs + DAY_MS]
        .map((nearbyMs) => wallClockMs - getZoneOffsetMs(nearbyMs, timezone))
        .find((candidateMs) => candidateMs + getZoneOffsetMs(candidateMs, timezone) === wallClockMs);
    return epochMs === undefined ? undefined : toInstant(epochMs);
}

/** Like `findLocalInstant`, but refuses a skipped time. `field` names the form field for the message. */
export function resolveLocalTime(date: string, time: string, timezone: string, field?: string): string {
    const instant = findLocalInstant(date, time, timezone);
    if (instant) return instant;
    throw new Refusal('nonexistent_time', `${time} doesn’t exist that day, because the clocks go forward.`, { field });
}

export function getDayStart(date: string, timezone: string): string {
    // Where a clock change skips midnight, the day starts at the change.
    const midnightMs = Date.parse(date);
    return (
        findLocalInstant(date, '00:00', timezone) ??
        toInstant(midnightMs - getZoneOffsetMs(midnightMs - DAY_MS, timezone))
    );
}

/** Returns the half-open range of instants that covers `dayCount` local days from `startDate`. */
export function getDayRange(startDate: string, dayCount: number, timezone: string): { from: string; to: string } {
    return { from: getDayStart(startDate, timezone), to: getDayStart(addDays(startDate, dayCount), timezone) };
}
