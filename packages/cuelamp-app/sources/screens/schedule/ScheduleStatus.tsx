import { Callout } from '@/components/Callout';
import { ReadState } from '@/components/ReadState';
import { useConnectionState } from '@/sync/useSyncState';
import { scheduleText } from '@/text/schedule';
import { NoRoomsState } from '../rooms/NoRoomsState';
import type { ScheduleWeek } from './useScheduleWeek';

/** Shows that `week` is loading, failed, is only partly cached or has no rooms. Otherwise it renders nothing. */
export function ScheduleStatus({ week }: { week: ScheduleWeek }) {
    const isOffline = useConnectionState().status === 'offline';
    return (
        <ReadState reads={week.reads}>
            {isOffline && !week.isComplete && (
                <Callout tone="amber" icon="cloud-offline-outline" message={scheduleText.partialWeek} />
            )}
            {week.rooms.every(({ archived }) => archived) && week.sessions.length === 0 && <NoRoomsState />}
        </ReadState>
    );
}
