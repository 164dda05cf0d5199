import { Text, type TextProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { ColorName, TextVariant } from '@/theme';

interface AppTextProps extends TextProps {
    variant?: TextVariant;
    color?: ColorName;
    align?: 'left' | 'center' | 'right';
}

export function AppText({ variant = 'body', color = 'text', align, style, ...props }: AppTextProps) {
    return <Text maxFontSizeMultiplier={2} {...props} style={[styles.text(variant, color, align), style]} />;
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
