import { isSessionUnprepared, type ChecklistProgress, type Session } from '@cuelamp/core';
import { useNow, useToday } from '@/hooks/useNow';
import { useWeekSessions } from '../schedule/useWeekSessions';
import { useChecklists } from './useChecklists';

export type UnpreparedSession = Session & { arrivalProgress: ChecklistProgress };

/** The sessions that start within the hour with their arrival list unfinished, soonest first. */
export function useUnpreparedSessions(): UnpreparedSession[] {
    const now = useNow();
    const { getProgress } = useChecklists();
    return useWeekSessions(useToday())
        .items.map((session) => ({ ...session, arrivalProgress: getProgress(session.id, 'arrival') }))
        .filter((session) => isSessionUnprepared(session, session.arrivalProgress, now));
}
