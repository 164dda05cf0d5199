import { getTimelinePercent, isSessionActive, type Session, type Timeline } from '@cuelamp/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

export interface TimelineProps {
    timeline: Timeline;
    /** The sessions of one room that overlap `timeline`. */
    sessions: Session[];
    now: string;
}

interface TimelineTrackProps extends TimelineProps {
    height: number;
    renderSession(session: Session, widthPercent: number): ReactNode;
}

/** Positions a room's sessions, and a mark for the current time, along a timeline. */
export function TimelineTrack({ timeline, sessions, now, height, renderSession }: TimelineTrackProps) {
    return (
        <View style={styles.track(height)}>
            {sessions.filter(isSessionActive).map((session, index) => {
                const leftPercent = getTimelinePercent(timeline, session.start);
                const widthPercent = getTimelinePercent(timeline, session.end) - leftPercent;
                return (
                    <View
                        key={index}
                        style={{ position: 'absolute', height, left: `${leftPercent}%`, width: `${widthPercent}%` }}
                    >
                        {renderSession(session, widthPercent)}
                    </View>
                );
            })}
            {now >= timeline.start && now < timeline.end && (
                <View style={styles.nowMark(getTimelinePercent(timeline, now))} />
            )}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    track: (height: number) => ({ height, borderRadius: 7, backgroundColor: theme.colors.fill }),
    nowMark: (leftPercent: number) => ({
        position: 'absolute',
        top: -4,
        bottom: -4,
        left: `${Math.round(leftPercent * 10) / 10}%`,
        width: 2,
        marginLeft: -1,
        borderRadius: 1,
        backgroundColor: theme.colors.text,
        pointerEvents: 'none',
    }),
}));
