import { memberList, roomList, toLocalDate, type Session, type Slot } from '@cuelamp/core';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { useRecordsById } from '@/sync/useRecords';
import { useMembership } from '@/sync/WorkspaceProvider';
import { joinDetails } from '@/text/joinDetails';
import { preventOrphan } from '@/text/preventOrphan';
import { scheduleText } from '@/text/schedule';

/** Names a session's room and engineer. It subscribes to two lists, so call it once per screen rather than per row. */
export function useSessionLabels() {
    const rooms = useRecordsById(roomList);
    const members = useRecordsById(memberList);
    const { timezone } = useMembership();
    const { formatDay, formatTimeRange } = useTimeFormat();

    function getRoomName({ roomId }: Pick<Slot, 'roomId'>): string | undefined {
        const room = rooms.get(roomId);
        return room && preventOrphan(room.name);
    }

    function getEngineerName({ engineerId }: Pick<Session, 'engineerId'>): string | undefined {
        return engineerId ? members.get(engineerId)?.displayName : scheduleText.noEngineer;
    }

    /** "Room A · Thu, Jan 7 · 16:00–18:00". */
    function formatSlot(slot: Slot): string {
        const day = formatDay(toLocalDate(slot.start, timezone));
        return joinDetails(getRoomName(slot), day, formatTimeRange(slot.start, slot.end));
    }

    return { getRoomName, getEngineerName, formatSlot };
}
