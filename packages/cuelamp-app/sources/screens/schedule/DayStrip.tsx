import { formatDate, isSessionActive, listDates, listSessionsOnDate } from '@cuelamp/core';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Dot } from '@/components/Dot';
import { Tappable } from '@/components/Tappable';
import { useToday } from '@/hooks/useNow';
import { useMembership } from '@/sync/WorkspaceProvider';
import { scheduleText } from '@/text/schedule';
import type { ScheduleWeek } from './useScheduleWeek';
import { DAYS_PER_WEEK } from './useWeekSessions';

const MAX_DOT_COUNT = 3;
const DOT_SIZE = 4;
/** Seven columns must fit a 320-point screen. */
const MAX_FONT_SCALE = 1.4;

interface DayStripProps {
    week: ScheduleWeek;
    selectedDate: string;
    onSelect(date: string): void;
}

export function DayStrip({ week, selectedDate, onSelect }: DayStripProps) {
    const { timezone } = useMembership();
    const today = useToday();
    const activeSessions = week.sessions.filter(isSessionActive);
    return (
        <View role="radiogroup" aria-label={scheduleText.days} style={styles.strip}>
            {listDates(week.firstDate, DAYS_PER_WEEK).map((date) => {
                const isSelected = date === selectedDate;
                const sessionCount = listSessionsOnDate(activeSessions, date, timezone).length;
                const idleNumberColor = date === today ? 'blue' : 'text';
                const detailColor = isSelected ? 'inverse' : 'secondary';
                return (
                    <Tappable
                        key={date}
                        role="radio"
                        aria-checked={isSelected}
                        aria-label={scheduleText.dayLabel(formatDate(date, 'long'), sessionCount)}
                        onPress={() => onSelect(date)}
                        style={styles.target}
                    >
                        <View style={[styles.day, isSelected && styles.selectedDay]}>
                            <AppText variant="caption" color={detailColor} maxFontSizeMultiplier={MAX_FONT_SCALE}>
                                {formatDate(date, 'weekday')}
                            </AppText>
                            <AppText
                                variant="strong"
                                color={isSelected ? 'inverse' : idleNumberColor}
                                maxFontSizeMultiplier={MAX_FONT_SCALE}
                            >
                                {Number(date.slice(8))}
                            </AppText>
                            <View style={styles.dots}>
                                {Array.from({ length: Math.min(sessionCount, MAX_DOT_COUNT) }, (_, index) => (
                                    <Dot key={index} color={detailColor} size={DOT_SIZE} />
                                ))}
                            </View>
                        </View>
                    </Tappable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    strip: { flexDirection: 'row' },
    target: { flex: 1, alignItems: 'center' },
    day: {
        width: '100%',
        maxWidth: 56,
        alignItems: 'center',
        paddingTop: 6,
        paddingBottom: theme.space.sm,
        borderRadius: theme.radius.card,
    },
    selectedDay: { backgroundColor: theme.colors.text },
    dots: { flexDirection: 'row', gap: 2, height: DOT_SIZE, marginTop: 2 },
}));
