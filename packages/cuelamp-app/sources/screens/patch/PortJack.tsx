import { isPortConnected, type Port, type PortSignal } from '@cuelamp/core';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Dot } from '@/components/Dot';
import type { Tone } from '@/theme';
import { usePatch } from './usePatch';

export const SIGNAL_TONES: Record<PortSignal, Tone> = {
    analog: 'blue',
    digital: 'violet',
    midi: 'green',
    other: 'secondary',
};

/** A socket, filled with the color of its signal while a cable is plugged in. */
export function PortJack({ port }: { port: Port }) {
    const isConnected = usePatch(({ graph }) => isPortConnected(graph, port));
    const tone = SIGNAL_TONES[port.signal];
    return (
        <View style={styles.ring(isConnected ? tone : 'secondary')}>
            {isConnected ? <Dot color={tone} size={12} /> : <Dot color="divider" size={7} />}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    ring: (tone: Tone) => ({
        width: 24,
        height: 24,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: 12,
        borderWidth: 2,
        borderColor: theme.colors[tone],
    }),
}));
