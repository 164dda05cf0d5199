import { addDays, getDayRange, sessionList } from '@cuelamp/core';
import { useToday } from '@/hooks/useNow';
import { useRecords } from '@/sync/useRecords';
import { useMembership } from '@/sync/WorkspaceProvider';
import { useWeekSessions } from '../schedule/useWeekSessions';

/** Long enough that Friday's unfinished close-out is still listed on Monday. */
const CLOSEOUT_LOOKBACK_DAYS = 3;

/** The days before today whose sessions Prep still lists for close-out. */
export function useLookbackRange(): { from: string; to: string } {
    return getDayRange(addDays(useToday(), -CLOSEOUT_LOOKBACK_DAYS), CLOSEOUT_LOOKBACK_DAYS, useMembership().timezone);
}

/** The sessions of the lookback range and the coming week. The latter is the read that the schedule caches. */
export function usePrepSessions() {
    const lookbackRange = useLookbackRange();
    const lookbackRead = useRecords(sessionList, lookbackRange);
    const weekRead = useWeekSessions(useToday());
    return {
        sessions: [...lookbackRead.items.filter(({ end }) => end <= lookbackRange.to), ...weekRead.items],
        reads: [lookbackRead, weekRead],
    };
}
