import { addDays, getDayRange, sessionList } from '@cuelamp/core';
import { useToday } from '@/hooks/useNow';
import { useRecords } from '@/sync/useRecords';
import { useMembership } from '@/sync/WorkspaceProvider';

/** The sessions of yesterday and the next seven days. Yesterday's decide who is still expected after midnight. */
export function useTodaySessions() {
    const range = getDayRange(addDays(useToday(), -1), 8, useMembership().timezone);
    return { ...useRecords(sessionList, range), range };
}
