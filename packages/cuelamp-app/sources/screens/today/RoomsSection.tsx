import { getRoomState, roomList, type RoomState } from '@cuelamp/core';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { useNow } from '@/hooks/useNow';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { useRecords } from '@/sync/useRecords';
import { joinDetails } from '@/text/joinDetails';
import { scheduleText } from '@/text/schedule';
import { todayText } from '@/text/today';
import { groupSessionsByRoom } from '../schedule/roomSessions';
import type { TodaySectionProps } from './TodaySheet';
import { useLookaheadEnd } from './useArrivals';
import { useTodaySessions } from './useTodaySessions';

const STATE_ICONS = {
    in_progress: { icon: 'radio-button-on', iconColor: 'red' },
    held: { icon: 'time-outline', iconColor: 'amber' },
    free: { icon: 'mic-outline', iconColor: 'secondary' },
} as const satisfies Record<RoomState['kind'], object>;

/** Each room's current state, for layouts too narrow for the room board. */
export function RoomsSection({ onOpenSheet }: TodaySectionProps) {
    const now = useNow();
    const lookaheadEnd = useLookaheadEnd();
    const { formatDayAndTime } = useTimeFormat();
    const remainingSessions = useTodaySessions().items.filter(({ start, end }) => end > now && start < lookaheadEnd);
    const roomGroups = groupSessionsByRoom(useRecords(roomList, {}).items, remainingSessions);
    if (roomGroups.length === 0) return null;
    return (
        <Section title={todayText.rooms}>
            {roomGroups.map(({ room, sessions }) => {
                const state = getRoomState(sessions, now);
                const session = state.kind === 'free' ? undefined : state.session;
                const stateText = state.until
                    ? scheduleText.roomState[state.kind](formatDayAndTime(state.until))
                    : scheduleText.freeRestOfDay;
                return (
                    <Row
                        key={room.id}
                        {...STATE_ICONS[state.kind]}
                        title={room.name}
                        subtitle={joinDetails(stateText, session?.clientName)}
                        onPress={session && (() => onOpenSheet({ kind: 'session', sessionId: session.id }))}
                    />
                );
            })}
        </Section>
    );
}
