import { layOutTrack, type Session, type Timeline } from '@cuelamp/core';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { SessionBlock } from '../SessionBlock';

const NARROW_BLOCK_PERCENT = 8;

export interface TimelineProps {
    timeline: Timeline;
    /** The sessions of one room that overlap `timeline`. */
    sessions: Session[];
    now: string;
}

interface TimelineTrackProps extends TimelineProps {
    formatSlot(session: Session): string;
    onSelectSession(sessionId: string): void;
}

/** A room's day as labeled blocks, with a mark for now. */
export function TimelineTrack({ timeline, sessions, now, formatSlot, onSelectSession }: TimelineTrackProps) {
    const { bars, nowPercent } = layOutTrack(timeline, sessions, now);
    return (
        <View style={styles.track}>
            {bars.map(({ session, leftPercent, widthPercent }, index) => (
                <SessionBlock
                    key={index}
                    session={session}
                    now={now}
                    slotLabel={formatSlot(session)}
                    style={[
                        styles.bar(leftPercent, widthPercent),
                        widthPercent < NARROW_BLOCK_PERCENT && styles.narrowBar,
                    ]}
                    onPress={() => onSelectSession(session.id)}
                />
            ))}
            {nowPercent !== null && <View style={styles.nowMark(nowPercent)} />}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    track: { height: theme.size.touchTarget, borderRadius: 7, backgroundColor: theme.colors.fill },
    bar: (leftPercent: number, widthPercent: number) => ({
        position: 'absolute',
        left: `${leftPercent}%`,
        width: `${widthPercent}%`,
    }),
    // Extends the tap target beyond a block that is drawn narrower than the minimum.
    narrowBar: {
        boxSizing: 'content-box',
        minWidth: theme.size.touchTarget - 2 * theme.space.lg,
        marginLeft: -theme.space.lg,
        paddingHorizontal: theme.space.lg,
    },
    nowMark: (leftPercent: number) => ({
        position: 'absolute',
        top: -4,
        bottom: -4,
        left: `${leftPercent}%`,
        width: 2,
        marginLeft: -1,
        backgroundColor: theme.colors.text,
        pointerEvents: 'none',
    }),
}));
