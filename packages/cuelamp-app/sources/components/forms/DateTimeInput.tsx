import { formatDate, formatLocalTime } from '@cuelamp/core';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';

export interface DateTimeInputProps {
    mode: 'date' | 'time';
    label: string;
    /** YYYY-MM-DD or HH:mm, as on the studio's wall clock. Only a browser can produce an empty value. */
    value: string;
    onChange(value: string): void;
}

/** The platform's picker. It runs in UTC, so the device's zone and its clock changes cannot shift a value. */
export function DateTimeInput({ mode, label, value, onChange }: DateTimeInputProps) {
    const { uses24HourClock } = useTimeFormat();
    const isDate = mode === 'date';
    const pickerProps = {
        mode,
        timeZoneName: 'UTC',
        value: new Date(isDate ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`),
        onValueChange: (_event: unknown, picked: Date) =>
            onChange(isDate ? picked.toISOString().slice(0, 10) : picked.toISOString().slice(11, 16)),
    };

    if (Platform.OS === 'ios') {
        return (
            <View style={styles.iosPicker}>
                <DateTimePicker {...pickerProps} display="compact" accessibilityLabel={label} />
            </View>
        );
    }
    const valueText = isDate ? formatDate(value, 'withYear') : formatLocalTime(value, uses24HourClock);
    return (
        <Tappable
            aria-label={`${label}, ${valueText}`}
            onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: uses24HourClock })}
            style={styles.androidButton}
        >
            <AppText>{valueText}</AppText>
            <Icon name={isDate ? 'calendar-outline' : 'time-outline'} size={20} color="secondary" />
        </Tappable>
    );
}

const styles = StyleSheet.create((theme) => ({
    iosPicker: { minHeight: theme.size.touchTarget, alignItems: 'flex-start', justifyContent: 'center' },
    androidButton: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        minHeight: theme.size.control,
        paddingHorizontal: theme.space.md,
        borderRadius: theme.radius.field,
        backgroundColor: theme.colors.fill,
    },
}));
