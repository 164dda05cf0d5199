// Calendar arithmetic on YYYY-MM-DD strings. Such strings parse as UTC, so no time zone is involved.
import { DAY_MS, toInstant } from './instants';

export function addDays(date: string, dayCount: number): string {
    return toInstant(Date.parse(date) + dayCount * DAY_MS).slice(0, 10);
}

export function countDaysBetween(startDate: string, endDate: string): number {
    return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** `weekStart` is the first day of the week: 0 is Sunday. */
export function getWeekStartDate(date: string, weekStart: number): string {
    return addDays(date, -((new Date(date).getUTCDay() - weekStart + 7) % 7));
}

/** Returns the first day of the month that is `monthOffset` months after the month of `date`. */
export function getMonthStartDate(date: string, monthOffset = 0): string {
    const parsed = new Date(date);
    return toInstant(Date.UTC(parsed.getUTCFullYear(), parsed.getUTCMonth() + monthOffset, 1)).slice(0, 10);
}

export function getMonthEndDate(date: string): string {
    return addDays(getMonthStartDate(date, 1), -1);
}

export function listDates(startDate: string, dayCount: number): string[] {
    return Array.from({ length: dayCount }, (_, index) => addDays(startDate, index));
}
