import { DAY_MS, formatDuration, getDurationMs, getWorkedMs, toLocalDate, truncateToMinute } from '@cuelamp/core';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { useNow } from '@/hooks/useNow';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { useMembership } from '@/sync/WorkspaceProvider';
import { joinDetails } from '@/text/joinDetails';
import { todayText } from '@/text/today';
import { useArrivals, useRecentShifts } from './useArrivals';
import { useTodaySessions } from './useTodaySessions';

function Headline({ title, detail, isLate }: { title: string; detail?: string; isLate?: boolean }) {
    return (
        <View style={styles.headline}>
            <AppText variant="figure" color={isLate ? 'amber' : 'text'}>
                {title}
            </AppText>
            {detail ? (
                <AppText variant="detail" color="secondary">
                    {detail}
                </AppText>
            ) : null}
        </View>
    );
}

/** What the clock card shows in place of the timer. */
export function NextShift() {
    const { memberId, timezone } = useMembership();
    const now = useNow();
    const { formatDay, formatDayAndTime, formatTime } = useTimeFormat();
    const nextShift = useArrivals().find((arrival) => arrival.memberId === memberId);
    const session = useTodaySessions().items.find(({ id }) => id === nextShift?.id);
    const lastShift = useRecentShifts()
        .items.filter((shift) => shift.memberId === memberId)
        .at(-1);

    if (!nextShift) {
        const detail = lastShift?.clockOut
            ? todayText.lastShift(formatDuration(getWorkedMs(lastShift, now)), formatDayAndTime(lastShift.clockOut))
            : undefined;
        return <Headline title={todayText.ready} detail={detail} />;
    }

    const startsInMs = getDurationMs(truncateToMinute(now), nextShift.start);
    const day = formatDay(toLocalDate(nextShift.start, timezone));
    const startTime = formatTime(nextShift.start);
    return (
        <Headline
            title={startsInMs > 0 ? todayText.nextShift(startTime) : todayText.dueSince(startTime)}
            detail={joinDetails(
                session ? joinDetails(day, session.clientName) : todayText.dayUntil(day, formatTime(nextShift.end)),
                startsInMs > 0 && startsInMs < DAY_MS && todayText.startsIn(formatDuration(startsInMs)),
            )}
            isLate={startsInMs <= 0}
        />
    );
}

const styles = StyleSheet.create((theme) => ({
    // As tall as the timer, so that the clock button stays under the thumb.
    headline: { minHeight: theme.typography.timer.lineHeight, justifyContent: 'center' },
}));
