import { formatDuration, formatTimer, getDurationMs, SECOND_MS } from '@cuelamp/core';
import { AppText } from '@/components/AppText';
import { useNow } from '@/hooks/useNow';
import { todayText } from '@/text/today';

/** The only component that renders every second. */
export function ShiftTimer({ clockIn }: { clockIn: string }) {
    const elapsedMs = getDurationMs(clockIn, useNow(SECOND_MS, Date.parse(clockIn)));
    const timerText = formatTimer(elapsedMs);
    return (
        <AppText
            variant="timer"
            align="center"
            role="timer"
            aria-label={todayText.timerLabel(formatDuration(elapsedMs))}
            numberOfLines={1}
            adjustsFontSizeToFit
        >
            {timerText.slice(0, -3)}
            <AppText variant="timer" color="secondary">
                {timerText.slice(-3)}
            </AppText>
        </AppText>
    );
}
