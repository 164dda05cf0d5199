import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

/** Two fields side by side, stacked where they do not fit. */
export function FieldPair({ children: [first, second] }: { children: [ReactNode, ReactNode] }) {
    return (
        <View style={styles.pair}>
            <View style={styles.field}>{first}</View>
            <View style={styles.field}>{second}</View>
        </View>
    );
}

const styles = StyleSheet.create((theme, runtime) => ({
    pair: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space.md },
    field: { flexGrow: 1, flexShrink: 1, flexBasis: 150 * runtime.fontScale },
}));
