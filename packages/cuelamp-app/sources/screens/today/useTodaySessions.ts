import { useToday } from '@/hooks/useNow';
import { useWeekSessions } from '../schedule/useWeekSessions';

/** The sessions of the seven days from today. */
export function useTodaySessions() {
    return useWeekSessions(useToday());
}
