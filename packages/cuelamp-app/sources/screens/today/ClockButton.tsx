import { shiftClockInEdit, shiftClockOutEdit, type Shift } from '@cuelamp/core';
import { Platform, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '@/components/Button';
import { Dot } from '@/components/Dot';
import { createId } from '@/device/ids';
import { useAction } from '@/hooks/useAction';
import { useSubmitEdit } from '@/sync/useSubmitEdit';
import { todayText } from '@/text/today';

/** The button flips at once, so without this delay a double tap would clock in and straight out. */
const DOUBLE_TAP_GUARD_MS = 600;
const PUNCH_SOURCE = Platform.OS === 'web' ? 'web' : 'app';

export function ClockButton({ openShift }: { openShift: Shift | undefined }) {
    const submitEdit = useSubmitEdit();
    const [submitPunch, isPunching] = useAction(async () => {
        await submitEdit(openShift ? shiftClockOutEdit : shiftClockInEdit, {
            id: openShift?.id ?? createId(),
            source: PUNCH_SOURCE,
        });
        await new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_GUARD_MS));
    });
    return (
        <Button
            size="large"
            label={openShift ? todayText.clockOut : todayText.clockIn}
            leading={openShift ? <View style={styles.stopSymbol} /> : <Dot color="brand" size={14} />}
            isInert={isPunching}
            onPress={submitPunch}
        />
    );
}

const styles = StyleSheet.create((theme) => ({
    stopSymbol: { width: 13, height: 13, borderRadius: 3, backgroundColor: theme.colors.inverse },
}));
