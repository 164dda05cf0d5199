import { addDays, countDaysBetween, formatDate } from '@cuelamp/core';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Inline } from '@/components/Stack';
import { Tappable } from '@/components/Tappable';
import { timesheetsText } from '@/text/timesheets';
import { useWeekStartDate } from './useTimesheets';

const text = timesheetsText.week;

export function WeekPicker({ startDate, onChange }: { startDate: string; onChange(startDate: string): void }) {
    const currentStartDate = useWeekStartDate();
    const endDate = addDays(startDate, 6);
    const relativeName = text.relativeNames[countDaysBetween(currentStartDate, startDate)];
    return (
        <Inline isSpread>
            <IconButton
                icon="chevron-back"
                size={20}
                label={text.previous}
                onPress={() => onChange(addDays(startDate, -7))}
            />
            <Tappable
                accessibilityHint={text.returnToCurrent}
                disabled={startDate === currentStartDate}
                onPress={() => onChange(currentStartDate)}
                style={styles.label}
            >
                <AppText variant="strong" align="center" maxFontSizeMultiplier={1.4}>
                    {formatDate(startDate, 'monthDay')} – {formatDate(endDate, relativeName ? 'monthDay' : 'withYear')}
                </AppText>
                <AppText
                    variant="caption"
                    color={relativeName ? 'secondary' : 'blue'}
                    align="center"
                    maxFontSizeMultiplier={1.4}
                >
                    {relativeName ?? text.returnToCurrent}
                </AppText>
            </Tappable>
            <IconButton
                icon="chevron-forward"
                size={20}
                label={text.next}
                onPress={() => onChange(addDays(startDate, 7))}
            />
        </Inline>
    );
}

const styles = StyleSheet.create({ label: { flexShrink: 1, justifyContent: 'center' } });
