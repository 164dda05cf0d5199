import { getSessionStatus, layOutTrack } from '@cuelamp/core';
import { View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { SESSION_STATUS_TONES } from '../SessionStatusBadge';
import { TimelineAxis } from './TimelineAxis';
import type { TimelineProps } from './TimelineTrack';

/** The mark for now spans the whole height and so stands out above and below the bars. */
const HEIGHT = 22;
const BAR_GEOMETRY = { y: 4, height: 14, rx: 6 };

/** A room's day as colored bars, at the top of the card that lists the same sessions. */
export function CompactTimeline({ timeline, sessions, now }: TimelineProps) {
    const { colors } = useUnistyles().theme;
    const { bars, nowPercent } = layOutTrack(timeline, sessions, now);
    return (
        <View aria-hidden style={styles.container}>
            <Svg width="100%" height={HEIGHT}>
                <Rect {...BAR_GEOMETRY} width="100%" fill={colors.fill} />
                {bars.map(({ session, leftPercent, widthPercent }, index) => (
                    <Rect
                        key={index}
                        {...BAR_GEOMETRY}
                        x={`${leftPercent}%`}
                        width={`${widthPercent}%`}
                        fill={colors[SESSION_STATUS_TONES[getSessionStatus(session, now)]]}
                        stroke={colors.card}
                    />
                ))}
                {nowPercent !== null && (
                    <Line
                        x1={`${nowPercent}%`}
                        x2={`${nowPercent}%`}
                        y1={0}
                        y2={HEIGHT}
                        stroke={colors.text}
                        strokeWidth={2}
                    />
                )}
            </Svg>
            <TimelineAxis timeline={timeline} />
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    container: {
        paddingTop: theme.space.md,
        paddingHorizontal: theme.space.lg,
        // Covers the divider of the first row.
        zIndex: 1,
        marginBottom: -1,
        backgroundColor: theme.colors.card,
    },
}));
