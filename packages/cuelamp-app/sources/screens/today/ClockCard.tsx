import {
    formatDuration,
    getDayRange,
    getShiftDurationMs,
    getWeekStartDate,
    shiftList,
    toLocalDate,
} from '@cuelamp/core';
import { AppText } from '@/components/AppText';
import { Dot } from '@/components/Dot';
import { Section } from '@/components/Section';
import { Inline } from '@/components/Stack';
import { useNow } from '@/hooks/useNow';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { useRecords } from '@/sync/useRecords';
import { useMembership } from '@/sync/WorkspaceProvider';
import { todayText } from '@/text/today';
import { ClockButton } from './ClockButton';
import { ShiftTimer } from './ShiftTimer';
import { useOpenShifts } from './useOpenShifts';

function useWeekTotalMs(): number {
    const { memberId, timezone, weekStart } = useMembership();
    const now = useNow();
    const week = getDayRange(getWeekStartDate(toLocalDate(now, timezone), weekStart), 7, timezone);
    return useRecords(shiftList, { memberId, ...week }).items.reduce(
        (totalMs, shift) => totalMs + getShiftDurationMs(shift, now),
        0,
    );
}

export function ClockCard() {
    const { ownShift } = useOpenShifts();
    const weekTotalMs = useWeekTotalMs();
    const { formatDayAndTime } = useTimeFormat();
    const statusColor = ownShift ? 'red' : 'secondary';
    return (
        <Section isPadded>
            <Inline isSpread>
                <Inline>
                    <Dot color={statusColor} />
                    <AppText variant={ownShift ? 'detailStrong' : 'detail'} color={statusColor}>
                        {ownShift ? todayText.onShift : todayText.offShift}
                    </AppText>
                </Inline>
                <AppText variant="detail" color="secondary">
                    {ownShift
                        ? todayText.since(formatDayAndTime(ownShift.clockIn))
                        : todayText.weekTotal(formatDuration(weekTotalMs))}
                </AppText>
            </Inline>
            {ownShift ? (
                <ShiftTimer clockIn={ownShift.clockIn} />
            ) : (
                <AppText variant="figure">{todayText.ready}</AppText>
            )}
            <ClockButton openShift={ownShift} />
        </Section>
    );
}
