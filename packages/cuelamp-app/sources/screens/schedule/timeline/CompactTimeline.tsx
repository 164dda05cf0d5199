import { getSessionStatus } from '@cuelamp/core';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { Tone } from '@/theme';
import { SESSION_STATUS_TONES } from '../SessionStatusBadge';
import { TimelineAxis } from './TimelineAxis';
import { TimelineTrack, type TimelineProps } from './TimelineTrack';

/** A room's day as colored bars, at the top of the card that lists the same sessions. */
export function CompactTimeline(props: TimelineProps) {
    return (
        <View aria-hidden style={styles.container}>
            <TimelineTrack
                {...props}
                height={14}
                renderSession={(session) => (
                    <View style={styles.bar(SESSION_STATUS_TONES[getSessionStatus(session, props.now)])} />
                )}
            />
            <TimelineAxis timeline={props.timeline} />
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    container: {
        gap: theme.space.xs,
        paddingTop: theme.space.lg,
        paddingHorizontal: theme.space.lg,
        // Covers the divider of the first row.
        zIndex: 1,
        marginBottom: -1,
        backgroundColor: theme.colors.card,
    },
    bar: (tone: Tone) => ({
        flex: 1,
        minWidth: 3,
        marginHorizontal: 0.5,
        borderRadius: 5,
        backgroundColor: theme.colors[tone],
    }),
}));
