import {
    buildTimeline,
    canEditSchedule,
    formatDate,
    isSessionActive,
    listSessionsOnDate,
    type Room,
    type Session,
} from '@cuelamp/core';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { useNow } from '@/hooks/useNow';
import { openScreen, setScreenParams } from '@/navigation/navigate';
import { useMembership } from '@/sync/WorkspaceProvider';
import { scheduleText } from '@/text/schedule';
import { formatBookedDuration, groupSessionsByRoom } from './roomSessions';
import { SessionRow } from './SessionRow';
import { CompactTimeline } from './timeline/CompactTimeline';
import { useSessionLabels } from './useSessionLabels';

export interface ScheduleViewProps {
    date: string;
    rooms: Room[];
    /** The sessions of the week that contains `date`. */
    sessions: Session[];
    isPending(sessionId: string): boolean;
    onSelectSession(sessionId: string): void;
}

function FreeRoomRow({ room, date }: { room: Room; date: string }) {
    const canBook = canEditSchedule(useMembership());
    return (
        <Row
            title={scheduleText.freeAllDay}
            titleColor="secondary"
            action={
                canBook && (
                    <Button
                        variant="secondary"
                        size="small"
                        label={scheduleText.book}
                        accessibilityLabel={scheduleText.bookRoom(room.name, formatDate(date, 'long'))}
                        onPress={() => openScreen('NewBooking', { date, roomId: room.id })}
                    />
                )
            }
        />
    );
}

/** One day's sessions, grouped by room. */
export function DaySchedule({
    date,
    rooms,
    sessions,
    showsOwnOnly,
    isPending,
    onSelectSession,
}: ScheduleViewProps & { showsOwnOnly: boolean }) {
    const { timezone } = useMembership();
    const now = useNow();
    const { getEngineerName } = useSessionLabels();
    const daySessions = listSessionsOnDate(sessions, date, timezone);
    const timeline = buildTimeline(date, daySessions.filter(isSessionActive), now, timezone);
    const groups = groupSessionsByRoom(rooms, daySessions).filter(
        (group) => !showsOwnOnly || group.sessions.length > 0,
    );

    if (showsOwnOnly && groups.length === 0) {
        const clearFilter = () => setScreenParams<'Schedule'>({ filter: undefined });
        return (
            <EmptyState
                icon="headset-outline"
                {...scheduleText.noOwnSessions}
                action={{ label: scheduleText.showAllSessions, onPress: clearFilter }}
            />
        );
    }
    return groups.map(({ room, sessions: roomSessions }) => (
        <Section key={room.id} title={room.name} accessory={formatBookedDuration(roomSessions, timeline)}>
            <CompactTimeline timeline={timeline} sessions={roomSessions} now={now} />
            {roomSessions.length === 0 && <FreeRoomRow room={room} date={date} />}
            {roomSessions.map((session, index) => (
                <SessionRow
                    // Rows hold no state. Index keys let a change of day update them instead of remounting.
                    key={index}
                    session={session}
                    now={now}
                    listDate={date}
                    details={getEngineerName(session)}
                    isPending={isPending(session.id)}
                    onPress={() => onSelectSession(session.id)}
                />
            ))}
        </Section>
    ));
}
