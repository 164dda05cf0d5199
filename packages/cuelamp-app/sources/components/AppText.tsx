import { Text, type TextProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { ColorName, TextVariant } from '@/theme';

interface AppTextProps extends TextProps {
    variant?: TextVariant;
    color?: ColorName;
    align?: 'left' | 'center' | 'right';
}

const DEFAULT_MAX_FONT_SCALE = 2;
/** Display sizes grow less than body text, as they do in the system's own type scale. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
    title: 1.8,
    figure: 1.4,
    hero: 1.2,
    timer: 1.1,
    wordmark: 1.2,
};

export function AppText({ variant = 'body', color = 'text', align, style, ...props }: AppTextProps) {
    return (
        <Text
            maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
            {...props}
            style={[styles.text(variant, color, align), style]}
        />
    );
}

const styles = StyleSheet.create((theme) => ({
    text: (variant: TextVariant, color: ColorName, textAlign: AppTextProps['align']) => ({
        ...theme.typography[variant],
        color: theme.colors[color],
        textAlign: textAlign ?? 'left',
        flexShrink: 1,
        minWidth: 0,
    }),
}));
