import { clientList, memberList, roomList } from '@cuelamp/core';
import { useToday } from '@/hooks/useNow';
import { useRecords } from '@/sync/useRecords';
import { useWeekSessions } from './useWeekSessions';

/** Keeps the coming week cached, so that the schedule works offline without having been opened. */
export function SchedulePrefetch(): null {
    useWeekSessions(useToday());
    useRecords(roomList, {});
    useRecords(memberList, {});
    useRecords(clientList, {}, { isPaged: true });
    return null;
}
