import {
    addDays,
    getDayStart,
    getEarlier,
    getLater,
    isSessionActive,
    sessionList,
    toLocalDate,
    type Interval,
    type Session,
} from '@cuelamp/core';
import { useToday } from '@/hooks/useNow';
import { useRecords } from '@/sync/useRecords';
import { useMembership } from '@/sync/WorkspaceProvider';

/** Keeps a mistyped year from loading the studio's whole history. The server checks every session regardless. */
const MAX_RANGE_DAYS = 400;

export interface Availability {
    /** The non-cancelled sessions of all rooms that overlap `bounds`, in start order. */
    sessions: Session[];
    bounds: Interval;
}

/** Reads what is booked from the first date of `intervals` through the day after their last. */
export function useAvailability(intervals: Interval[], excludedSessionId?: string): Availability {
    const { timezone } = useMembership();
    const today = useToday();
    const intervalDates = intervals.flatMap(({ start, end }) => [
        toLocalDate(start, timezone),
        toLocalDate(end, timezone),
    ]);
    const dates = intervalDates.length > 0 ? intervalDates : [today];
    const lastDate = dates.reduce(getLater);
    const firstDate = getLater(dates.reduce(getEarlier), addDays(lastDate, -MAX_RANGE_DAYS));
    const bounds = { start: getDayStart(firstDate, timezone), end: getDayStart(addDays(lastDate, 2), timezone) };

    const { items } = useRecords(sessionList, { from: bounds.start, to: bounds.end });
    return {
        bounds,
        sessions: items.filter((session) => isSessionActive(session) && session.id !== excludedSessionId),
    };
}
