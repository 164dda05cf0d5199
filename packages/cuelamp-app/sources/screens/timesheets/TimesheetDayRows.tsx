import {
    describeClockChange,
    formatDate,
    formatDuration,
    getLateArrival,
    getWorkedMs,
    isShiftEdited,
    isShiftEmpty,
    isShiftFlagged,
    type Shift,
    type TimesheetDay,
} from '@cuelamp/core';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { useNow } from '@/hooks/useNow';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { useMembership } from '@/sync/WorkspaceProvider';
import { joinDetails } from '@/text/joinDetails';
import { timesheetsText } from '@/text/timesheets';
import type { ColorName } from '@/theme';
import { useShiftFormat } from './useShiftFormat';

const text = timesheetsText.hours;

function getShiftStatus(shift: Shift, now: string): { label?: string; color: ColorName } {
    if (isShiftFlagged(shift, now)) return { label: text.flagged, color: 'amber' };
    if (shift.clockOut === null) return { label: text.onShift, color: 'red' };
    if (!isShiftEdited(shift)) return { color: 'text' };
    return isShiftEmpty(shift) ? { label: text.voided, color: 'secondary' } : { label: text.edited, color: 'text' };
}

function DateLabel({ date }: { date: string }) {
    return (
        <View style={styles.date}>
            <AppText variant="caption" color="secondary" maxFontSizeMultiplier={1.2}>
                {formatDate(date, 'weekday')}
            </AppText>
            <AppText variant="strong" maxFontSizeMultiplier={1.2}>
                {Number(date.slice(8))}
            </AppText>
        </View>
    );
}

interface TimesheetDayRowsProps {
    day: TimesheetDay;
    isPending(shiftId: string): boolean;
    onOpenShift(shiftId: string): void;
}

/** A day's shifts beside its plan. Renders nothing for a day with neither. */
export function TimesheetDayRows({ day, isPending, onOpenShift }: TimesheetDayRowsProps) {
    const { timezone } = useMembership();
    const now = useNow();
    const { formatTimeRange, formatDayAndTime } = useTimeFormat();
    const { formatShiftTimes } = useShiftFormat();
    const plannedTimes = day.plannedShifts.map(({ start, end }) => formatTimeRange(start, end)).join(', ');

    function formatNotes(shift: Shift): string {
        const clockInArrival = getLateArrival(shift.clockIn, shift.clockInReceivedAt);
        const clockOutArrival = getLateArrival(shift.clockOut, shift.clockOutReceivedAt);
        return joinDetails(
            getShiftStatus(shift, now).label,
            shift === day.shifts[0] && plannedTimes && text.plannedTimes(plannedTimes),
            describeClockChange(shift, timezone),
            clockInArrival && text.lateClockIn(formatDayAndTime(clockInArrival)),
            clockOutArrival && text.lateClockOut(formatDayAndTime(clockOutArrival)),
        );
    }

    if (day.shifts.length === 0) {
        if (!plannedTimes) return null;
        return (
            <Row
                leading={<DateLabel date={day.date} />}
                title={text.plannedTimes(plannedTimes)}
                titleColor="secondary"
                subtitle={day.plannedShifts.every(({ end }) => end < now) ? text.notClockedIn : undefined}
            />
        );
    }
    return (
        <>
            {day.shifts.map((shift, index) => (
                <Row
                    key={shift.id}
                    leading={index === 0 ? <DateLabel date={day.date} /> : <View style={styles.date} />}
                    title={formatShiftTimes(shift)}
                    subtitle={formatNotes(shift)}
                    figure={formatDuration(getWorkedMs(shift, now))}
                    figureColor={getShiftStatus(shift, now).color}
                    isPending={isPending(shift.id)}
                    onPress={() => onOpenShift(shift.id)}
                    hasChevron={false}
                />
            ))}
            {day.shifts.length > 1 && (
                <Row
                    leading={<View style={styles.date} />}
                    title={text.dayTotal}
                    titleColor="secondary"
                    figure={formatDuration(day.workedMs)}
                    figureColor="secondary"
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({ date: { width: 36, alignItems: 'center' } });
