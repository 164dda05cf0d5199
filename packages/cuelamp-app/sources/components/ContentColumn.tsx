import { View, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';

/** Insets content from the screen's edges and centers it, at a readable width unless `isFullWidth`. */
export function ContentColumn({ isFullWidth = false, style, ...props }: ViewProps & { isFullWidth?: boolean }) {
    return <View {...props} style={[styles.column(isFullWidth, useIsWideLayout() ? 32 : 16), style]} />;
}

const styles = StyleSheet.create((theme, runtime) => ({
    column: (isFullWidth: boolean, inset: number) => ({
        alignSelf: 'center',
        width: '100%',
        maxWidth: isFullWidth ? '100%' : theme.size.contentWidth + 2 * inset,
        paddingHorizontal: Math.max(inset, runtime.insets.left, runtime.insets.right),
    }),
}));
