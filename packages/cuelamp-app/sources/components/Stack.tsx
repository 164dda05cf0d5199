import { View, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

type Gap = 'xs' | 'sm' | 'md' | 'lg' | 'xl' | 'xxl';

/** Lays children out vertically. */
export function Stack({ gap = 'md', style, ...props }: ViewProps & { gap?: Gap }) {
    return <View {...props} style={[styles.stack(gap), style]} />;
}

/** Lays children out horizontally. `isSpread` pushes them to the edges. */
export function Inline({
    gap = 'sm',
    isSpread = false,
    style,
    ...props
}: ViewProps & { gap?: Gap; isSpread?: boolean }) {
    return <View {...props} style={[styles.inline(gap, isSpread), style]} />;
}

const styles = StyleSheet.create((theme) => ({
    stack: (gap: Gap) => ({ gap: theme.space[gap] }),
    inline: (gap: Gap, isSpread: boolean) => ({
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: isSpread ? 'space-between' : 'flex-start',
        gap: theme.space[gap],
    }),
}));
