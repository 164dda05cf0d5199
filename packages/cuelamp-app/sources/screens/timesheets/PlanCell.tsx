import { formatDate, type Member, type TimesheetDay } from '@cuelamp/core';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { commonText } from '@/text/common';
import { timesheetsText } from '@/text/timesheets';
import type { PlanTarget } from './PlannedShiftSheet';

interface PlanCellProps {
    day: TimesheetDay;
    member: Member;
    isPending(plannedShiftId: string): boolean;
    onSelect(target: PlanTarget): void;
}

/** One member's planned shifts on one day, or a button that plans the first. */
export function PlanCell({ day, member, isPending, onSelect }: PlanCellProps) {
    const { formatTime, formatTimeRange } = useTimeFormat();
    const dayName = formatDate(day.date, 'longWeekday');
    if (day.plannedShifts.length === 0 && member.active) {
        return (
            <Tappable
                aria-label={timesheetsText.plan.addFor(member.displayName, dayName)}
                onPress={() => onSelect({ date: day.date, memberId: member.id })}
                style={[styles.target, styles.emptyTarget]}
            >
                <Icon name="add" size={18} color="secondary" />
            </Tappable>
        );
    }
    return day.plannedShifts.map((plannedShift) => {
        const times = formatTimeRange(plannedShift.start, plannedShift.end);
        return (
            <Tappable
                key={plannedShift.id}
                aria-label={timesheetsText.plan.changeFor(member.displayName, dayName, times)}
                onPress={() => onSelect({ date: day.date, plannedShift })}
                style={[styles.target, styles.plannedTarget]}
            >
                <AppText variant="detailStrong" color="blue" align="center">
                    {formatTime(plannedShift.start)}
                </AppText>
                <AppText variant="caption" color="blue" align="center">
                    {timesheetsText.plan.until(formatTime(plannedShift.end))}
                </AppText>
                {isPending(plannedShift.id) && (
                    <Icon name="cloud-upload-outline" size={14} color="amber" label={commonText.waitingToSync} />
                )}
            </Tappable>
        );
    });
}

const styles = StyleSheet.create((theme) => ({
    target: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: 8 },
    emptyTarget: { opacity: 0.7, _web: { _hover: { backgroundColor: theme.colors.fill } } },
    plannedTarget: { backgroundColor: theme.tints.blue },
}));
