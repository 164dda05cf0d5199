import { getDayRange, sessionList } from '@cuelamp/core';
import { useRecords } from '@/sync/useRecords';
import { useMembership } from '@/sync/WorkspaceProvider';

export const DAYS_PER_WEEK = 7;

/** The sessions that overlap the seven days from `firstDate`, in start order. */
export function useWeekSessions(firstDate: string) {
    return useRecords(sessionList, getDayRange(firstDate, DAYS_PER_WEEK, useMembership().timezone));
}
