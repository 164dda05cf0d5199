import { roomList } from '@cuelamp/core';
import { useRecords } from '@/sync/useRecords';
import { useMembership } from '@/sync/WorkspaceProvider';
import { useWeekSessions } from './useWeekSessions';

export interface WeekSelection {
    firstDate: string;
    showsOwnOnly: boolean;
}

/** The rooms and the filtered sessions of one page of the schedule. */
export function useScheduleWeek({ firstDate, showsOwnOnly }: WeekSelection) {
    const { memberId } = useMembership();
    const roomsRead = useRecords(roomList, {});
    const sessionsRead = useWeekSessions(firstDate);
    const hasSessionData = !sessionsRead.isLoading && !sessionsRead.error;
    return {
        firstDate,
        showsOwnOnly,
        /** Empty until the sessions have loaded, so that no room is shown as free by mistake. */
        rooms: hasSessionData ? roomsRead.items : [],
        sessions: sessionsRead.items.filter(({ engineerId }) => !showsOwnOnly || engineerId === memberId),
        reads: [roomsRead, sessionsRead],
        isComplete: sessionsRead.isComplete,
        isPending: sessionsRead.isPending,
    };
}

export type ScheduleWeek = ReturnType<typeof useScheduleWeek>;
