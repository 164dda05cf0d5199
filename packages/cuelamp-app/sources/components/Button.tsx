import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Tappable } from './Tappable';

const VARIANTS = {
    primary: { background: 'text', color: 'inverse' },
    secondary: { background: 'divider', color: 'text' },
    destructive: { background: 'red', color: 'inverse' },
    link: { background: undefined, color: 'blue' },
} as const;

const SIZES = {
    small: { minHeight: 36, textVariant: 'detailStrong', iconSize: 16 },
    regular: { minHeight: 52, textVariant: 'strong', iconSize: 20 },
    large: { minHeight: 64, textVariant: 'title', iconSize: 22 },
} as const;

interface ButtonProps {
    label: string;
    onPress(): void;
    variant?: keyof typeof VARIANTS;
    size?: keyof typeof SIZES;
    icon?: IconName;
    leading?: ReactNode;
    /** For screen readers, when `label` alone is ambiguous. */
    accessibilityLabel?: string;
    /** Shows a spinner and ignores taps. */
    isBusy?: boolean;
    isDisabled?: boolean;
    /** Ignores taps without changing the appearance. */
    isInert?: boolean;
}

export function Button({
    label,
    onPress,
    variant = 'primary',
    size = 'regular',
    icon,
    leading,
    accessibilityLabel,
    isBusy,
    isDisabled,
    isInert,
}: ButtonProps) {
    const { color } = VARIANTS[variant];
    const { textVariant, iconSize } = SIZES[size];
    return (
        <Tappable
            onPress={onPress}
            disabled={isDisabled || isBusy || isInert}
            aria-label={accessibilityLabel ?? label}
            aria-busy={isBusy}
            style={styles.target}
        >
            <View style={[styles.pill(variant, size), isDisabled && styles.disabled]}>
                {isBusy ? (
                    <Spinner color={color} />
                ) : (
                    (leading ?? (icon && <Icon name={icon} size={iconSize} color={color} />))
                )}
                <AppText variant={variant === 'link' ? 'detail' : textVariant} color={color} align="center">
                    {label}
                </AppText>
            </View>
        </Tappable>
    );
}

const styles = StyleSheet.create((theme) => ({
    target: { justifyContent: 'center', borderRadius: theme.radius.pill, _web: { outlineOffset: 2 } },
    pill: (variant: keyof typeof VARIANTS, size: keyof typeof SIZES) => {
        const { background } = VARIANTS[variant];
        return {
            flexDirection: 'row',
            alignItems: 'center',
            justifyContent: 'center',
            gap: theme.space.sm,
            minHeight: background ? SIZES[size].minHeight : 0,
            paddingVertical: theme.space.xs,
            paddingHorizontal: background ? theme.space.lg : 0,
            borderRadius: theme.radius.pill,
            backgroundColor: background ? theme.colors[background] : 'transparent',
        };
    },
    disabled: { opacity: 0.4 },
}));
