import { toDeviceKind, type DeviceKind } from '@cuelamp/core';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon, type IconName } from '@/components/Icon';
import type { Tone } from '@/theme';

const DEVICE_ICONS: Record<DeviceKind, { name: IconName; tone: Tone }> = {
    microphone: { name: 'mic-outline', tone: 'amber' },
    instrument: { name: 'musical-notes-outline', tone: 'amber' },
    panel: { name: 'keypad-outline', tone: 'secondary' },
    preamp: { name: 'speedometer-outline', tone: 'blue' },
    compressor: { name: 'pulse-outline', tone: 'blue' },
    equalizer: { name: 'stats-chart-outline', tone: 'blue' },
    effects: { name: 'sparkles-outline', tone: 'blue' },
    console: { name: 'options-outline', tone: 'violet' },
    interface: { name: 'hardware-chip-outline', tone: 'violet' },
    recorder: { name: 'recording-outline', tone: 'violet' },
    monitors: { name: 'volume-high-outline', tone: 'green' },
    headphones: { name: 'headset-outline', tone: 'green' },
    patchbay: { name: 'apps-outline', tone: 'secondary' },
    other: { name: 'cube-outline', tone: 'secondary' },
};

export function DeviceIcon({ kind }: { kind: string }) {
    const { name, tone } = DEVICE_ICONS[toDeviceKind(kind)];
    return (
        <View style={styles.tile(tone)}>
            <Icon name={name} size={21} color={tone} />
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    tile: (tone: Tone) => ({
        width: 36,
        height: 36,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: theme.radius.field,
        backgroundColor: theme.tints[tone],
    }),
}));
