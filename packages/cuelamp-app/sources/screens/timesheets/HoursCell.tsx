import { formatDate, formatDuration, isShiftFlagged, type Member, type TimesheetDay } from '@cuelamp/core';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Tappable } from '@/components/Tappable';
import { openScreen } from '@/navigation/navigate';
import { timesheetsText } from '@/text/timesheets';

const text = timesheetsText.hours;

interface HoursCellProps {
    day: TimesheetDay;
    member: Member;
    now: string;
    onOpenShift(shiftId: string): void;
}

/** One member's worked and planned hours on one day. It opens the day's only shift, or else the member's timesheet. */
export function HoursCell({ day, member, now, onOpenShift }: HoursCellProps) {
    const [firstShift] = day.shifts;
    const [worked, planned] = [formatDuration(day.workedMs), formatDuration(day.plannedMs)];
    const plannedCaption = day.plannedMs > 0 && (
        <AppText variant="caption" color="secondary" align="center">
            {firstShift ? text.ofPlanned(planned) : text.plannedDuration(planned)}
        </AppText>
    );
    if (!firstShift) return plannedCaption;

    const openShift = day.shifts.find(({ clockOut }) => clockOut === null);
    return (
        <Tappable
            aria-label={text.openDay(
                member.displayName,
                text.describeDay(formatDate(day.date, 'longWeekday'), worked, planned),
            )}
            onPress={() =>
                day.shifts.length === 1
                    ? onOpenShift(firstShift.id)
                    : openScreen('MemberTimesheet', { memberId: member.id, week: day.date })
            }
            style={styles.target}
        >
            <AppText variant="mono" align="center">
                {worked}
            </AppText>
            {plannedCaption}
            {openShift && (
                <AppText
                    variant="captionStrong"
                    color={isShiftFlagged(openShift, now) ? 'amber' : 'red'}
                    align="center"
                >
                    {text.onShift}
                </AppText>
            )}
        </Tappable>
    );
}

const styles = StyleSheet.create((theme) => ({
    target: {
        flexGrow: 1,
        justifyContent: 'center',
        borderRadius: 8,
        _web: { _hover: { backgroundColor: theme.colors.fill } },
    },
}));
