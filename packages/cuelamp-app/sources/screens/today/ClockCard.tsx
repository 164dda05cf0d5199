import { formatDuration, isShiftFlagged } from '@cuelamp/core';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Dot } from '@/components/Dot';
import { Icon } from '@/components/Icon';
import { Section } from '@/components/Section';
import { Inline } from '@/components/Stack';
import { Tappable } from '@/components/Tappable';
import { useNow } from '@/hooks/useNow';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { openScreen } from '@/navigation/navigate';
import { useMembership } from '@/sync/WorkspaceProvider';
import { todayText } from '@/text/today';
import { useTimesheet, useWeekStartDate } from '../timesheets/useTimesheets';
import { ClockButton } from './ClockButton';
import { NextShift } from './NextShift';
import { ShiftTimer } from './ShiftTimer';
import type { TodaySectionProps } from './TodaySheet';
import { useOpenShifts } from './useOpenShifts';

export function ClockCard({ title, onOpenSheet }: TodaySectionProps & { title?: string }) {
    const now = useNow();
    const { ownShift } = useOpenShifts();
    const { timesheet } = useTimesheet(useWeekStartDate(), useMembership().memberId);
    const { formatDayAndTime } = useTimeFormat();
    const statusColor = ownShift ? 'red' : 'secondary';
    return (
        <Section title={title} isPadded>
            <Inline isSpread>
                <Inline>
                    <Dot color={statusColor} />
                    <AppText variant={ownShift ? 'detailStrong' : 'detail'} color={statusColor}>
                        {ownShift ? todayText.onShift : todayText.offShift}
                    </AppText>
                </Inline>
                <Tappable
                    role="link"
                    onPress={() => openScreen('Timesheets', { view: 'mine' })}
                    style={styles.hoursLink}
                >
                    <AppText variant="detail" color="secondary">
                        {ownShift
                            ? todayText.since(formatDayAndTime(ownShift.clockIn))
                            : todayText.weekTotal(formatDuration(timesheet.workedMs))}
                    </AppText>
                    <Icon name="chevron-forward-outline" size={14} color="secondary" />
                </Tappable>
            </Inline>
            {ownShift ? <ShiftTimer clockIn={ownShift.clockIn} /> : <NextShift />}
            <ClockButton openShift={ownShift} />
            {ownShift && isShiftFlagged(ownShift, now) && (
                <Callout
                    tone="amber"
                    message={todayText.forgotClockOut}
                    action={
                        <Button
                            size="small"
                            variant="secondary"
                            label={todayText.correctShift}
                            onPress={() => onOpenSheet({ kind: 'shift', shiftId: ownShift.id })}
                        />
                    }
                />
            )}
        </Section>
    );
}

const styles = StyleSheet.create((theme) => ({
    // The negative margin keeps the 44-point target from making the line taller.
    hoursLink: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 2, marginVertical: -theme.space.md },
}));
