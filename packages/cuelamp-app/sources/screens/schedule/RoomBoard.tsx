import { getRoomState, roomList, type RoomState } from '@cuelamp/core';
import { AppText } from '@/components/AppText';
import { Dot } from '@/components/Dot';
import { ReadState } from '@/components/ReadState';
import { Section } from '@/components/Section';
import { Inline } from '@/components/Stack';
import { useNow, useToday } from '@/hooks/useNow';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { useRecords } from '@/sync/useRecords';
import { roomsText } from '@/text/rooms';
import { scheduleText } from '@/text/schedule';
import { NoRoomsState } from '../rooms/NoRoomsState';
import { RoomTimelines } from './timeline/RoomTimelines';
import { useWeekSessions } from './useWeekSessions';

const STATE_COLORS = { in_progress: 'red', held: 'amber', free: 'secondary' } as const;

function RoomStateCaption({ state: { kind, until } }: { state: RoomState }) {
    const { formatDayAndTime } = useTimeFormat();
    return (
        <Inline gap="xs">
            {kind === 'in_progress' && <Dot color="red" />}
            <AppText variant="caption" color={STATE_COLORS[kind]}>
                {until ? scheduleText.roomState[kind](formatDayAndTime(until)) : scheduleText.freeRestOfDay}
            </AppText>
        </Inline>
    );
}

/** A section for wide layouts with each room's current state and today's timeline. It reads its own data. */
export function RoomBoard({ onSelectSession }: { onSelectSession(sessionId: string): void }) {
    const now = useNow();
    const today = useToday();
    const rooms = useRecords(roomList, {});
    const sessions = useWeekSessions(today);
    return (
        <Section title={roomsText.title} isPadded>
            <ReadState reads={[rooms, sessions]}>
                {rooms.items.every(({ archived }) => archived) ? (
                    <NoRoomsState />
                ) : (
                    <RoomTimelines
                        date={today}
                        rooms={rooms.items}
                        sessions={sessions.items}
                        renderCaption={(roomSessions) => <RoomStateCaption state={getRoomState(roomSessions, now)} />}
                        onSelectSession={onSelectSession}
                    />
                )}
            </ReadState>
        </Section>
    );
}
