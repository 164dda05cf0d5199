import { formatDate, formatDuration, type Timesheet } from '@cuelamp/core';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { BarChart, type BarGroup } from '@/components/BarChart';
import { Dot } from '@/components/Dot';
import { Section } from '@/components/Section';
import { Inline } from '@/components/Stack';
import { timesheetsText } from '@/text/timesheets';

const text = timesheetsText.hours;
const SERIES = [
    { field: 'workedMs', label: text.worked, barColor: 'blue', textColor: 'text' },
    { field: 'plannedMs', label: text.planned, barColor: 'divider', textColor: 'secondary' },
] as const;

export function WeekSummary({ timesheet }: { timesheet: Timesheet }) {
    const series = SERIES.filter(({ field }) => field === 'workedMs' || timesheet.plannedMs > 0);
    const groups = timesheet.days.map((day): BarGroup => ({
        key: day.date,
        label: formatDate(day.date, 'weekday'),
        description: text.describeDay(
            formatDate(day.date, 'longWeekday'),
            formatDuration(day.workedMs),
            formatDuration(day.plannedMs),
        ),
        bars: series.map(({ field, barColor }) => ({ value: day[field], color: barColor })),
    }));
    return (
        <Section isPadded>
            <Inline>
                {series.map(({ field, label, barColor, textColor }) => (
                    <View key={field} accessible style={styles.total}>
                        <Inline gap="xs">
                            <Dot color={barColor} size={9} />
                            <AppText variant="detail" color="secondary">
                                {label}
                            </AppText>
                        </Inline>
                        <AppText variant="figure" color={textColor}>
                            {formatDuration(timesheet[field])}
                        </AppText>
                    </View>
                ))}
            </Inline>
            <BarChart label={text.chartLabel} groups={groups} />
        </Section>
    );
}

const styles = StyleSheet.create({ total: { flex: 1 } });
