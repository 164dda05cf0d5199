import { getDurationMs, getEarlier, getLater } from '../time/instants';
import { findLocalInstant, getDayRange } from '../time/zones';
import { isSessionActive, type Session } from './session';
import { doIntervalsOverlap, type Interval } from './slot';

const DEFAULT_FIRST_HOUR = 9;
const DEFAULT_LAST_HOUR = 23;
const TICK_ORIGIN_HOUR = 10;
/** A timeline longer than this has a tick every four hours instead of every three. */
const MAX_DENSE_TICK_SPAN_HOURS = 16;

/** The drawn part of one day. `ticks` are the instants of its hour labels. */
export interface Timeline extends Interval {
    ticks: string[];
}

export function getDayInterval(date: string, timezone: string): Interval {
    const { from, to } = getDayRange(date, 1, timezone);
    return { start: from, end: to };
}

/** An overnight session is on both of its dates. */
export function listSessionsOnDate<S extends Interval>(sessions: S[], date: string, timezone: string): S[] {
    const day = getDayInterval(date, timezone);
    return sessions.filter((session) => doIntervalsOverlap(session, day));
}

/** Sums the parts of `intervals` that lie within `bounds`. */
export function sumOverlapMs(intervals: Interval[], bounds: Interval): number {
    return intervals
        .map(({ start, end }) => getDurationMs(getLater(start, bounds.start), getEarlier(end, bounds.end)))
        .reduce((totalMs, overlapMs) => totalMs + Math.max(0, overlapMs), 0);
}

/** Omits an hour that a clock change skips. */
function listHourMarks(date: string, timezone: string): { hour: number; instant: string }[] {
    return Array.from({ length: 24 }, (_, hour) => hour).flatMap((hour) => {
        const instant = findLocalInstant(date, `${String(hour).padStart(2, '0')}:00`, timezone);
        return instant ? [{ hour, instant }] : [];
    });
}

/** Covers 09:00–23:00 of `date`, widened by whole hours within the day to include `sessions` and `now`. */
export function buildTimeline(date: string, sessions: Interval[], now: string, timezone: string): Timeline {
    const day = getDayInterval(date, timezone);
    const intervals = [...sessions, { start: now, end: now }].filter((interval) => doIntervalsOverlap(interval, day));
    const marks = listHourMarks(date, timezone);

    const firstMark = marks
        .filter(({ hour, instant }) => hour <= DEFAULT_FIRST_HOUR && intervals.every(({ start }) => instant <= start))
        .at(-1) ?? { hour: 0, instant: day.start };
    const lastMark = marks.find(
        ({ hour, instant }) => hour >= DEFAULT_LAST_HOUR && intervals.every(({ end }) => instant >= end),
    ) ?? { hour: 24, instant: day.end };

    const tickStepHours = lastMark.hour - firstMark.hour > MAX_DENSE_TICK_SPAN_HOURS ? 4 : 3;
    const ticks = marks
        .filter(({ hour }) => hour > firstMark.hour && hour < lastMark.hour)
        .filter(({ hour }) => (hour - TICK_ORIGIN_HOUR) % tickStepHours === 0)
        .map(({ instant }) => instant);
    return { start: firstMark.instant, end: lastMark.instant, ticks };
}

/** Returns the position of `instant` along `timeline`, rounded to a tenth and clamped to 0–100. */
export function getTimelinePercent(timeline: Interval, instant: string): number {
    const fraction = getDurationMs(timeline.start, instant) / getDurationMs(timeline.start, timeline.end);
    return Math.max(0, Math.min(100, Math.round(fraction * 1000) / 10));
}

/** Positions a room's non-cancelled sessions along `timeline`. `nowPercent` is null when `now` is outside it. */
export function layOutTrack(timeline: Interval, sessions: Session[], now: string) {
    const bars = sessions.filter(isSessionActive).map((session) => {
        const leftPercent = getTimelinePercent(timeline, session.start);
        return { session, leftPercent, widthPercent: getTimelinePercent(timeline, session.end) - leftPercent };
    });
    const includesNow = now >= timeline.start && now < timeline.end;
    return { bars, nowPercent: includesNow ? getTimelinePercent(timeline, now) : null };
}
