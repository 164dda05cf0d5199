import { formatDate, formatDuration, type Member, type Timesheet, type TimesheetDay } from '@cuelamp/core';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Initials } from '@/components/Initials';
import { Section } from '@/components/Section';
import { Tappable } from '@/components/Tappable';
import { useToday } from '@/hooks/useNow';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { openScreen } from '@/navigation/navigate';
import { timesheetsText } from '@/text/timesheets';
import type { MemberWeek } from './useTimesheets';

/** The window width at which seven day columns fit beside the sidebar. */
const GRID_MIN_WIDTH = 1100;

export function useIsGridLayout(): boolean {
    return useWindowDimensions().width >= GRID_MIN_WIDTH;
}

interface WeekGridProps {
    teamTimesheet: Timesheet;
    memberWeeks: MemberWeek[];
    /** The duration that the last row totals. */
    totalField: 'workedMs' | 'plannedMs';
    formatSummary(timesheet: Timesheet): string;
    renderCell(day: TimesheetDay, member: Member): ReactNode;
}

/** A row per member and a column per day. */
export function WeekGrid({ teamTimesheet, memberWeeks, totalField, formatSummary, renderCell }: WeekGridProps) {
    const today = useToday();
    const { zoneNote } = useTimeFormat();
    const week = teamTimesheet.days[0]?.date;
    return (
        <Section footer={zoneNote}>
            <View style={styles.row}>
                <View style={styles.nameColumn} />
                {teamTimesheet.days.map(({ date }) => (
                    <View key={date} style={styles.cell}>
                        <AppText
                            variant={date === today ? 'detailStrong' : 'detail'}
                            color={date === today ? 'text' : 'secondary'}
                            align="center"
                        >
                            {formatDate(date, 'weekday')} {Number(date.slice(8))}
                        </AppText>
                    </View>
                ))}
            </View>
            {memberWeeks.map(({ member, timesheet }) => (
                <View key={member.id} style={styles.row}>
                    <Tappable
                        aria-label={timesheetsText.hours.openTimesheet(member.displayName, formatSummary(timesheet))}
                        onPress={() => openScreen('MemberTimesheet', { memberId: member.id, week })}
                        style={styles.nameColumn}
                    >
                        <Initials id={member.id} name={member.displayName} />
                        <RowLabel name={member.displayName} summary={formatSummary(timesheet)} />
                    </Tappable>
                    {timesheet.days.map((day) => (
                        <View key={day.date} style={styles.cell}>
                            {renderCell(day, member)}
                        </View>
                    ))}
                </View>
            ))}
            <View style={styles.row}>
                <View style={styles.nameColumn}>
                    <RowLabel name={timesheetsText.hours.everyone} summary={formatSummary(teamTimesheet)} />
                </View>
                {teamTimesheet.days.map((day) => (
                    <View key={day.date} style={styles.cell}>
                        {day[totalField] > 0 && (
                            <AppText variant="detail" color="secondary" align="center">
                                {formatDuration(day[totalField])}
                            </AppText>
                        )}
                    </View>
                ))}
            </View>
        </Section>
    );
}

function RowLabel({ name, summary }: { name: string; summary: string }) {
    return (
        <View style={styles.label}>
            <AppText variant="detailStrong" numberOfLines={2}>
                {name}
            </AppText>
            <AppText variant="caption" color="secondary">
                {summary}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    row: {
        flexDirection: 'row',
        minHeight: theme.size.touchTarget,
        borderTopWidth: 1,
        borderColor: theme.colors.divider,
    },
    nameColumn: {
        width: 184,
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.space.sm,
        padding: theme.space.md,
    },
    label: { flex: 1 },
    cell: {
        flex: 1,
        justifyContent: 'center',
        gap: 2,
        padding: theme.space.xs,
        borderLeftWidth: 1,
        borderColor: theme.colors.divider,
    },
}));
