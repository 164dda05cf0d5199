import { getTimelinePercent, type Timeline } from '@cuelamp/core';
import { memo } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { useTimeFormat } from '@/hooks/useTimeFormat';

const LABEL_WIDTH = 48;

/** Memoized, because most labels stay the same from one day to the next. */
const TickLabel = memo(function TickLabel({ text, leftPercent }: { text: string; leftPercent: number }) {
    return (
        <AppText
            variant="monoCaption"
            color="secondary"
            align="center"
            allowFontScaling={false}
            style={styles.label(leftPercent)}
        >
            {text}
        </AppText>
    );
});

/** The hour labels under a track. Screen readers get the times from the sessions instead. */
export function TimelineAxis({ timeline }: { timeline: Timeline }) {
    const { formatTime, uses24HourClock } = useTimeFormat();
    const formatHour = (tick: string) => (uses24HourClock ? formatTime(tick) : formatTime(tick).replace(':00', ''));
    return (
        <View aria-hidden style={styles.axis}>
            {timeline.ticks.map((tick, index) => (
                <TickLabel key={index} text={formatHour(tick)} leftPercent={getTimelinePercent(timeline, tick)} />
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
