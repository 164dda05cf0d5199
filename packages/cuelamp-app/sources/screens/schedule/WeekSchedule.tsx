import { formatDate } from '@cuelamp/core';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ContentColumn } from '@/components/ContentColumn';
import { Section } from '@/components/Section';
import { BookedDurationCaption } from './BookedDurationCaption';
import type { ScheduleViewProps } from './DaySchedule';
import { groupSessionsByRoom } from './roomSessions';
import { RoomTimelines } from './timeline/RoomTimelines';
import { WeekGrid } from './WeekGrid';

const DAY_STRIP_INDEX = 1;

/** The week as rooms by days, above the timelines of the selected date. `dayStrip` labels the seven columns and stays in view. */
export function WeekSchedule({
    date,
    week,
    header,
    dayStrip,
    onSelectSession,
}: ScheduleViewProps & { dayStrip: ReactNode }) {
    const { firstDate, showsOwnOnly, rooms, sessions } = week;
    const hasRooms = groupSessionsByRoom(rooms, sessions).length > 0;
    return (
        <ScrollView stickyHeaderIndices={hasRooms ? [DAY_STRIP_INDEX] : undefined}>
            <ContentColumn isFullWidth style={styles.header}>
                {header}
            </ContentColumn>
            {hasRooms && (
                <View>
                    <ContentColumn isFullWidth style={styles.stickyBackground}>
                        <View style={styles.columnLabels}>{dayStrip}</View>
                    </ContentColumn>
                </View>
            )}
            {hasRooms && (
                <ContentColumn isFullWidth style={styles.content}>
                    <View style={styles.grid}>
                        <WeekGrid firstDate={firstDate} showsOwnOnly={showsOwnOnly} onSelectSession={onSelectSession} />
                    </View>
                    <Section title={formatDate(date, 'long')} isPadded>
                        <RoomTimelines
                            date={date}
                            rooms={rooms}
                            sessions={sessions}
                            renderCaption={(roomSessions, timeline) => (
                                <BookedDurationCaption sessions={roomSessions} bounds={timeline} />
                            )}
                            onSelectSession={onSelectSession}
                        />
                    </Section>
                </ContentColumn>
            )}
        </ScrollView>
    );
}

const styles = StyleSheet.create((theme) => ({
    header: { gap: theme.space.lg, paddingTop: theme.space.lg, paddingBottom: theme.space.sm },
    stickyBackground: { paddingTop: theme.space.sm, backgroundColor: theme.colors.page },
    columnLabels: {
        paddingVertical: theme.space.sm,
        borderTopLeftRadius: theme.radius.card,
        borderTopRightRadius: theme.radius.card,
        borderBottomWidth: 1,
        borderColor: theme.colors.divider,
        backgroundColor: theme.colors.card,
    },
    content: { gap: theme.space.lg, paddingBottom: 40 },
    grid: {
        // Hides the first room's top border under the border of `columnLabels`.
        marginTop: -1,
        overflow: 'hidden',
        borderBottomLeftRadius: theme.radius.card,
        borderBottomRightRadius: theme.radius.card,
        backgroundColor: theme.colors.card,
    },
}));
