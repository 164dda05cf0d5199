import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

// Fractions of the mark's size.
const RING_DIAMETER = 0.93;
const RING_WIDTH = 0.13;
const DOT_DIAMETER = 0.34;
/** From the center to each end of the ring, along both axes. */
const RING_END_OFFSET = ((RING_DIAMETER - RING_WIDTH) / 2) * Math.SQRT1_2;

/** An open C around a red dot. Drawn with views, which keeps react-native-svg out of the first browser load. */
export function BrandMark({ size }: { size: number }) {
    return (
        <View aria-hidden style={styles.mark(size)}>
            <View style={styles.ring(size)} />
            <View style={styles.ringEnd(size, -1)} />
            <View style={styles.ringEnd(size, 1)} />
            <View style={styles.dot(size)} />
        </View>
    );
}

function buildCircleStyle(diameter: number) {
    return { position: 'absolute', width: diameter, height: diameter, borderRadius: diameter / 2 } as const;
}

const styles = StyleSheet.create((theme) => ({
    mark: (size: number) => ({ width: size, height: size, alignItems: 'center', justifyContent: 'center' }),
    ring: (size: number) => ({
        ...buildCircleStyle(size * RING_DIAMETER),
        borderWidth: Math.round(size * RING_WIDTH),
        borderColor: theme.colors.text,
        borderRightColor: 'transparent',
    }),
    ringEnd: (size: number, verticalSign: number) => ({
        ...buildCircleStyle(Math.round(size * RING_WIDTH)),
        backgroundColor: theme.colors.text,
        transform: [{ translateX: size * RING_END_OFFSET }, { translateY: verticalSign * size * RING_END_OFFSET }],
    }),
    dot: (size: number) => ({ ...buildCircleStyle(size * DOT_DIAMETER), backgroundColor: theme.colors.brand }),
}));
