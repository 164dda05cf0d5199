import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
    style?: StyleProp<ViewStyle>;
    onPress?(): void;
}

/** The base of every control: a button with a 44-point target and a pressed state. */
export function Tappable({ style, onPress, role = 'button', ...props }: TappableProps) {
    return (
        <Pressable
            {...props}
            role={role}
            onPress={() => onPress?.()}
            style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
        />
    );
}

const styles = StyleSheet.create((theme) => ({
    target: { minHeight: theme.size.touchTarget, minWidth: theme.size.touchTarget, _web: { outlineOffset: -2 } },
    pressed: { opacity: 0.6 },
}));
