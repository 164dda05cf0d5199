import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { ColorName } from '@/theme';

export function ProgressBar({
    value,
    total,
    label,
    color = 'green',
}: {
    value: number;
    total: number;
    label: string;
    color?: ColorName;
}) {
    const percent = total > 0 ? Math.max(0, Math.min(100, Math.round((value / total) * 100))) : 0;
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.track}
        >
            <View style={styles.bar(percent, color)} />
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    track: { height: 6, borderRadius: 3, backgroundColor: theme.colors.fill, overflow: 'hidden' },
    bar: (percent: number, color: ColorName) => ({
        width: `${percent}%`,
        height: 6,
        borderRadius: 3,
        backgroundColor: theme.colors[color],
    }),
}));
