import { listDates } from '../time/dates';
import { formatDuration } from '../time/formatting';
import { getDurationMs, MINUTE_MS } from '../time/instants';
import { getZoneOffsetMs, toLocalDate } from '../time/zones';
import type { PlannedShift } from './plannedShift';
import { truncateToMinute, type Shift } from './shift';

const LATE_PUNCH_THRESHOLD_MS = 5 * MINUTE_MS;

export interface TimesheetDay {
    date: string;
    shifts: Shift[];
    plannedShifts: PlannedShift[];
    workedMs: number;
    plannedMs: number;
}

export interface Timesheet {
    days: TimesheetDay[];
    workedMs: number;
    plannedMs: number;
}

export function sumDurations(durationsMs: number[]): number {
    return durationsMs.reduce((totalMs, durationMs) => totalMs + durationMs, 0);
}

/** Counts between the minutes that the punches show, so that displayed shifts add up to displayed totals. */
export function getWorkedMs({ clockIn, clockOut }: Pick<Shift, 'clockIn' | 'clockOut'>, now: string): number {
    return Math.max(0, getDurationMs(truncateToMinute(clockIn), truncateToMinute(clockOut ?? now)));
}

/** "Clocks went back 1h" for a closed shift that spans a clock change, otherwise null. */
export function describeClockChange(
    { clockIn, clockOut }: Pick<Shift, 'clockIn' | 'clockOut'>,
    timezone: string,
): string | null {
    if (clockOut === null) return null;
    const changeMs = getZoneOffsetMs(Date.parse(clockOut), timezone) - getZoneOffsetMs(Date.parse(clockIn), timezone);
    if (changeMs === 0) return null;
    return `Clocks went ${changeMs > 0 ? 'forward' : 'back'} ${formatDuration(Math.abs(changeMs))}`;
}

/** Returns `receivedAt` when a punch reached the server over five minutes after the tap, otherwise null. */
export function getLateArrival(punchedAt: string | null, receivedAt: string | null): string | null {
    return punchedAt && receivedAt && getDurationMs(punchedAt, receivedAt) > LATE_PUNCH_THRESHOLD_MS
        ? receivedAt
        : null;
}

/** Totals the seven days from `startDate`. Each shift counts once, on the day it began; an open one counts up to `now`. */
export function buildTimesheet(
    startDate: string,
    shifts: Shift[],
    plannedShifts: PlannedShift[],
    { timezone, now }: { timezone: string; now: string },
): Timesheet {
    const days = listDates(startDate, 7).map((date): TimesheetDay => ({
        date,
        shifts: [],
        plannedShifts: [],
        workedMs: 0,
        plannedMs: 0,
    }));
    const daysByDate = new Map(days.map((day) => [day.date, day]));
    for (const shift of shifts) {
        const day = daysByDate.get(toLocalDate(shift.clockIn, timezone));
        if (!day) continue;
        day.shifts.push(shift);
        day.workedMs += getWorkedMs(shift, now);
    }
    for (const plannedShift of plannedShifts) {
        const day = daysByDate.get(toLocalDate(plannedShift.start, timezone));
        if (!day) continue;
        day.plannedShifts.push(plannedShift);
        day.plannedMs += getDurationMs(plannedShift.start, plannedShift.end);
    }
    return {
        days,
        workedMs: sumDurations(days.map((day) => day.workedMs)),
        plannedMs: sumDurations(days.map((day) => day.plannedMs)),
    };
}
