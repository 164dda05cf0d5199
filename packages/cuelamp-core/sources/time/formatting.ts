import { HOUR_MS, MINUTE_MS, SECOND_MS } from './instants';
import { toLocalDate, toLocalTime } from './zones';

const DATE_STYLES = {
    /** Thu */
    weekday: { weekday: 'short' },
    /** Thursday */
    longWeekday: { weekday: 'long' },
    /** Jan 7 */
    monthDay: { month: 'short', day: 'numeric' },
    /** Thu, Jan 7 */
    weekdayMonthDay: { weekday: 'short', month: 'short', day: 'numeric' },
    /** Thursday, January 7 */
    long: { weekday: 'long', month: 'long', day: 'numeric' },
    /** Jan 7, 2027 */
    withYear: { month: 'short', day: 'numeric', year: 'numeric' },
    /** Jan */
    shortMonth: { month: 'short' },
    /** January */
    month: { month: 'long' },
    /** January 2027 */
    monthYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
type DateStyle = keyof typeof DATE_STYLES;

const dateFormatters: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};

/** Formats a YYYY-MM-DD date. */
export function formatDate(date: string, style: DateStyle): string {
    dateFormatters[style] ??= new Intl.DateTimeFormat('en-US', { ...DATE_STYLES[style], timeZone: 'UTC' });
    return dateFormatters[style].format(new Date(date));
}

/** Formats an HH:mm time as "14:05" or "2:05 PM". */
export function formatLocalTime(time: string, uses24HourClock: boolean): string {
    if (uses24HourClock) return time;
    const hour = Number(time.slice(0, 2));
    return `${hour % 12 || 12}${time.slice(2)}\u00a0${hour < 12 ? 'AM' : 'PM'}`;
}

/** "Thu, Jan 7 at 14:05". For summaries and refusals, which are shared between devices. */
export function formatDateTime(instant: string, timezone: string): string {
    return `${formatDate(toLocalDate(instant, timezone), 'weekdayMonthDay')} at ${toLocalTime(instant, timezone)}`;
}

/** "14:00–16:00". For summaries and refusals, which are shared between devices. */
export function format24HourRange(start: string, end: string, timezone: string): string {
    return `${toLocalTime(start, timezone)}–${toLocalTime(end, timezone)}`;
}

/** "4h 12m", "4h" or "12m", rounded down to the minute. */
export function formatDuration(durationMs: number): string {
    const totalMinutes = Math.max(0, Math.floor(durationMs / MINUTE_MS));
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) return `${minutes}m`;
    return minutes === 0 ? `${hours}h` : `${hours}h ${minutes}m`;
}

/** "3:38:17". */
export function formatTimer(durationMs: number): string {
    const elapsedMs = Math.max(0, durationMs);
    const formatUnit = (unitMs: number) => String(Math.floor(elapsedMs / unitMs) % 60).padStart(2, '0');
    return `${Math.floor(elapsedMs / HOUR_MS)}:${formatUnit(MINUTE_MS)}:${formatUnit(SECOND_MS)}`;
}
