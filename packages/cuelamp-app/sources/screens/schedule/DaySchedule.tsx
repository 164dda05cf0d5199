import {
    buildTimeline,
    canEditSchedule,
    formatDate,
    isSessionActive,
    listSessionsOnDate,
    type Room,
} from '@cuelamp/core';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '@/components/Button';
import { ContentColumn } from '@/components/ContentColumn';
import { EmptyState } from '@/components/EmptyState';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { useNow } from '@/hooks/useNow';
import { openScreen, setScreenParams } from '@/navigation/navigate';
import { useMembership } from '@/sync/WorkspaceProvider';
import { scheduleText } from '@/text/schedule';
import { formatBookedDuration, groupSessionsByRoom, type RoomSessions } from './roomSessions';
import { SessionRow } from './SessionRow';
import { CompactTimeline } from './timeline/CompactTimeline';
import type { ScheduleWeek } from './useScheduleWeek';
import { useSessionLabels } from './useSessionLabels';

export interface ScheduleViewProps {
    date: string;
    /** The week that contains `date`. */
    week: ScheduleWeek;
    /** Scrolls with the rooms, above them. */
    header: ReactNode;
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

function NoOwnSessionsState() {
    const clearFilter = () => setScreenParams<'Schedule'>({ filter: undefined });
    return (
        <EmptyState
            icon="headset-outline"
            {...scheduleText.noOwnSessions}
            action={{ label: scheduleText.showAllSessions, onPress: clearFilter }}
        />
    );
}

/** One day's sessions, grouped by room. Only the visible rooms are rendered. */
export function DaySchedule({ date, week, header, onSelectSession }: ScheduleViewProps) {
    const { timezone } = useMembership();
    const now = useNow();
    const { getEngineerName } = useSessionLabels();
    const daySessions = listSessionsOnDate(week.sessions, date, timezone);
    const timeline = buildTimeline(date, daySessions.filter(isSessionActive), now, timezone);
    const groups = groupSessionsByRoom(week.rooms, daySessions).filter(
        ({ sessions }) => !week.showsOwnOnly || sessions.length > 0,
    );

    const renderRoom = ({ item: { room, sessions } }: { item: RoomSessions }) => (
        <ContentColumn style={styles.block}>
            <Section title={room.name} accessory={formatBookedDuration(sessions, timeline)}>
                <CompactTimeline timeline={timeline} sessions={sessions} now={now} />
                {sessions.length === 0 && <FreeRoomRow room={room} date={date} />}
                {sessions.map((session, index) => (
                    <SessionRow
                        // Rows hold no state, and index keys let FlashList recycle them.
                        key={index}
                        session={session}
                        now={now}
                        listDate={date}
                        details={getEngineerName(session)}
                        isPending={week.isPending(session.id)}
                        onPress={() => onSelectSession(session.id)}
                    />
                ))}
            </Section>
        </ContentColumn>
    );
    return (
        <FlashList
            data={groups}
            renderItem={renderRoom}
            keyExtractor={({ room }) => room.id}
            maintainVisibleContentPosition={{ disabled: true }}
            ListHeaderComponent={
                <ContentColumn style={styles.block}>
                    {header}
                    {week.showsOwnOnly && week.rooms.length > 0 && groups.length === 0 && <NoOwnSessionsState />}
                </ContentColumn>
            }
            ListFooterComponent={<View style={styles.footer} />}
        />
    );
}

const styles = StyleSheet.create((theme) => ({
    block: { gap: theme.space.lg, paddingTop: theme.space.lg },
    footer: { height: theme.space.xxl },
}));
