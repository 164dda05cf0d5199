import {
    countDaysBetween,
    formatDate,
    formatLocalTime,
    getZoneOffsetMs,
    MINUTE_MS,
    toLocalDate,
    toLocalTime,
} from '@cuelamp/core';
import { useMemo } from 'react';
import { useIs24HourClock } from '@/device/useIs24HourClock';
import { useRuntime } from '@/runtime';
import type { ServerClock } from '@/sync/serverClock';
import { useMembership } from '@/sync/WorkspaceProvider';
import { commonText } from '@/text/common';

const RELATIVE_DAY_NAMES: Record<number, string> = {
    [-1]: commonText.yesterday,
    0: commonText.today,
    1: commonText.tomorrow,
};

function createTimeFormat(timezone: string, uses24HourClock: boolean, clock: ServerClock) {
    const getToday = () => toLocalDate(clock.getNow(), timezone);

    /** "14:00" or "2:00 PM". */
    function formatTime(instant: string): string {
        return formatLocalTime(toLocalTime(instant, timezone), uses24HourClock);
    }

    /** Returns "" for the same date, a weekday within six days, and the month and day beyond. */
    function formatOtherDay(instant: string, referenceDate: string): string {
        const date = toLocalDate(instant, timezone);
        const dayCount = Math.abs(countDaysBetween(referenceDate, date));
        return dayCount === 0 ? '' : formatDate(date, dayCount < 7 ? 'weekday' : 'monthDay');
    }

    /** "14:00–16:00", "2:00–4:00 PM", or "20:00–02:00 Fri" when it ends on another day. */
    function formatTimeRange(start: string, end: string): string {
        const [startText, endText] = [formatTime(start), formatTime(end)];
        const endDay = formatOtherDay(end, toLocalDate(start, timezone));
        if (endDay) return `${startText}–${endText} ${endDay}`;
        const sharesDayPeriod = !uses24HourClock && startText.slice(-2) === endText.slice(-2);
        return `${sharesDayPeriod ? startText.replace(/\s[AP]M$/, '') : startText}–${endText}`;
    }

    /** "14:00" today, otherwise "Wed 14:00" or "Jan 7 14:00". */
    function formatDayAndTime(instant: string): string {
        return `${formatOtherDay(instant, getToday())} ${formatTime(instant)}`.trim();
    }

    /** Formats a YYYY-MM-DD date as "Today", "Thu, Jan 7" or, in another year, "Jan 7, 2026". */
    function formatDay(date: string): string {
        const today = getToday();
        return (
            RELATIVE_DAY_NAMES[countDaysBetween(today, date)] ??
            formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'weekdayMonthDay' : 'withYear')
        );
    }

    const now = new Date(clock.getNow());
    const isDeviceInStudioZone = getZoneOffsetMs(now.getTime(), timezone) === -now.getTimezoneOffset() * MINUTE_MS;
    /** Names the studio's zone when the device is in another. */
    const zoneNote = isDeviceInStudioZone
        ? undefined
        : commonText.zoneNote(timezone.replace(/^.*\//, '').replaceAll('_', ' '));

    return { formatTime, formatTimeRange, formatDayAndTime, formatDay, zoneNote, uses24HourClock };
}

export type TimeFormat = ReturnType<typeof createTimeFormat>;

/** Formats instants in the studio's time zone, with the device's 12 or 24 hour setting. */
export function useTimeFormat(): TimeFormat {
    const { clock } = useRuntime();
    const { timezone } = useMembership();
    const uses24HourClock = useIs24HourClock();
    return useMemo(() => createTimeFormat(timezone, uses24HourClock, clock), [timezone, uses24HourClock, clock]);
}
