import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { ColorName } from '@/theme';

export function Dot({ color, size = 7 }: { color: ColorName; size?: number }) {
    return <View style={styles.dot(color, size)} />;
}

const styles = StyleSheet.create((theme) => ({
    dot: (color: ColorName, size: number) => ({
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor: theme.colors[color],
    }),
}));
