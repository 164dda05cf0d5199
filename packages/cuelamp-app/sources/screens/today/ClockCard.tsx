import { formatDuration } from '@cuelamp/core';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Dot } from '@/components/Dot';
import { Icon } from '@/components/Icon';
import { Section } from '@/components/Section';
import { Inline } from '@/components/Stack';
import { Tappable } from '@/components/Tappable';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { openScreen } from '@/navigation/navigate';
import { useMembership } from '@/sync/WorkspaceProvider';
import { todayText } from '@/text/today';
import { useTimesheet, useWeekStartDate } from '../timesheets/useTimesheets';
import { ClockButton } from './ClockButton';
import { NextShift } from './NextShift';
import { ShiftTimer } from './ShiftTimer';
import { useOpenShifts } from './useOpenShifts';

export function ClockCard({ title }: { title?: string }) {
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
        </Section>
    );
}

const styles = StyleSheet.create((theme) => ({
    // The negative margin keeps the 44-point target from making the line taller.
    hoursLink: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 2, marginVertical: -theme.space.md },
}));
