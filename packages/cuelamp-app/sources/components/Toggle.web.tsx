import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Tappable } from './Tappable';
import type { ToggleProps } from './Toggle';

/** react-native-web's Switch is 20 points high, below the minimum tap target. */
export function Toggle({ label, isOn, isDisabled = false, onChange }: ToggleProps) {
    return (
        <Tappable
            role="switch"
            aria-label={label}
            aria-checked={isOn}
            disabled={isDisabled}
            onPress={() => onChange(!isOn)}
            style={styles.target}
        >
            <View style={styles.track(isOn, isDisabled)}>
                <View style={styles.thumb} />
            </View>
        </Tappable>
    );
}

const styles = StyleSheet.create((theme) => ({
    target: { justifyContent: 'center' },
    track: (isOn: boolean, isDisabled: boolean) => ({
        width: 50,
        padding: 3,
        alignItems: isOn ? 'flex-end' : 'flex-start',
        borderRadius: theme.radius.pill,
        backgroundColor: isOn ? theme.colors.green : theme.colors.secondary,
        opacity: isDisabled ? 0.4 : 1,
    }),
    thumb: { width: 24, height: 24, borderRadius: theme.radius.pill, backgroundColor: theme.colors.card },
}));
