import { formatDate } from '@cuelamp/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ContentColumn } from '@/components/ContentColumn';
import { ScrollContainer } from '@/components/ScrollContainer';
import { Section } from '@/components/Section';
import { BookedDurationCaption } from './BookedDurationCaption';
import type { ScheduleViewProps } from './DaySchedule';
import { groupSessionsByRoom } from './roomSessions';
import { RoomTimelines } from './timeline/RoomTimelines';
import { WeekGrid } from './WeekGrid';

/** The week as rooms by days, above the timelines of the selected date. `dayStrip` labels the seven columns. */
export function WeekSchedule({
    date,
    week,
    header,
    dayStrip,
    onSelectSession,
}: ScheduleViewProps & { dayStrip: ReactNode }) {
    const { firstDate, showsOwnOnly, rooms, sessions } = week;
    return (
        <ScrollContainer>
            <ContentColumn isFullWidth style={styles.content}>
                {header}
                {groupSessionsByRoom(rooms, sessions).length > 0 && (
                    <>
                        <Section>
                            <View style={styles.columnLabels}>{dayStrip}</View>
                            <WeekGrid
                                firstDate={firstDate}
                                showsOwnOnly={showsOwnOnly}
                                onSelectSession={onSelectSession}
                            />
                        </Section>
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
                    </>
                )}
            </ContentColumn>
        </ScrollContainer>
    );
}

const styles = StyleSheet.create((theme) => ({
    content: { gap: theme.space.lg, paddingTop: theme.space.lg, paddingBottom: 40 },
    columnLabels: { paddingVertical: theme.space.sm },
}));
