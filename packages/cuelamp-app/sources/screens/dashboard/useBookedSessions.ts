import {
    getDayRange,
    getDurationMs,
    getEarlier,
    getLater,
    getWeekStartDate,
    HOUR_MS,
    sessionList,
} from '@cuelamp/core';
import { useToday } from '@/hooks/useNow';
import { useRecords } from '@/sync/useRecords';
import { useMembership } from '@/sync/WorkspaceProvider';

export const BOOKING_PERIODS = ['today', 'week'] as const;
export type BookingPeriod = (typeof BOOKING_PERIODS)[number];

/** The sessions that overlap the period and are not cancelled, with the hours that fall inside it. */
export function useBookedSessions(period: BookingPeriod) {
    const today = useToday();
    const { timezone, weekStart } = useMembership();
    const { from, to } =
        period === 'today'
            ? getDayRange(today, 1, timezone)
            : getDayRange(getWeekStartDate(today, weekStart), 7, timezone);
    const read = useRecords(sessionList, { from, to });

    const sessions = read.items.filter(({ status }) => status !== 'cancelled');
    const durationMs = sessions.reduce(
        (sum, { start, end }) => sum + getDurationMs(getLater(start, from), getEarlier(end, to)),
        0,
    );
    return { read, sessions, roomHours: Number((durationMs / HOUR_MS).toFixed(1)) };
}
