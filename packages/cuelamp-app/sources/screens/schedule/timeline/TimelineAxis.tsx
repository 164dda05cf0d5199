import { getTimelinePercent, type Timeline } from '@cuelamp/core';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { useTimeFormat } from '@/hooks/useTimeFormat';

const LABEL_WIDTH = 48;

/** The hour labels under a track. Screen readers get the times from the sessions instead. */
export function TimelineAxis({ timeline }: { timeline: Timeline }) {
    const { formatTime, uses24HourClock } = useTimeFormat();
    return (
        <View aria-hidden style={styles.axis}>
            {timeline.ticks.map((tick, index) => (
                <AppText
                    key={index}
                    variant="monoCaption"
                    color="secondary"
                    align="center"
                    allowFontScaling={false}
                    style={styles.label(getTimelinePercent(timeline, tick))}
                >
                    {uses24HourClock ? formatTime(tick) : formatTime(tick).replace(':00', '')}
                </AppText>
            ))}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    axis: { height: theme.typography.monoCaption.lineHeight },
    label: (leftPercent: number) => ({
        position: 'absolute',
        left: `${leftPercent}%`,
        width: LABEL_WIDTH,
        marginLeft: -LABEL_WIDTH / 2,
    }),
}));
