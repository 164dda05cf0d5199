import { formatDate } from '@cuelamp/core';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Tappable } from '@/components/Tappable';

/** Seven columns must fit a card on a 320-point screen. */
const MAX_FONT_SCALE = 1.2;

interface WeekdayPickerProps {
    label: string;
    dates: string[];
    selectedDates: string[];
    allowsMultiple: boolean;
    onChange(selectedDates: string[]): void;
}

export function WeekdayPicker({ label, dates, selectedDates, allowsMultiple, onChange }: WeekdayPickerProps) {
    function selectDate(date: string): void {
        if (!allowsMultiple) onChange([date]);
        else if (selectedDates.includes(date)) onChange(selectedDates.filter((selected) => selected !== date));
        else onChange([...selectedDates, date].sort());
    }

    return (
        <View role={allowsMultiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.days}>
            {dates.map((date) => {
                const isSelected = selectedDates.includes(date);
                const color = isSelected ? 'inverse' : 'text';
                return (
                    <Tappable
                        key={date}
                        role={allowsMultiple ? 'checkbox' : 'radio'}
                        aria-checked={isSelected}
                        aria-label={formatDate(date, 'long')}
                        onPress={() => selectDate(date)}
                        style={styles.target}
                    >
                        <View style={styles.day(isSelected)}>
                            <AppText variant="caption" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
                                {formatDate(date, 'weekday')}
                            </AppText>
                            <AppText variant="strong" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
                                {Number(date.slice(8))}
                            </AppText>
                        </View>
                    </Tappable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    days: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -2 },
    target: { width: '14.28%', padding: 2 },
    day: (isSelected: boolean) => ({
        alignItems: 'center',
        paddingVertical: 6,
        borderRadius: theme.radius.field,
        backgroundColor: isSelected ? theme.colors.text : theme.colors.divider,
    }),
}));
