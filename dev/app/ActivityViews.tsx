import { formatTimer, SECOND_MS } from '@cuelamp/core';
import { useEffect, useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import type { StoredDisplay } from './memoryLockScreen';

/** The colors of targets/ShiftActivity/Palette.swift. */
export const PALETTE = {
    background: '#111114',
    text: '#FFFFFF',
    secondary: '#A2A2AA',
    brand: '#F0392B',
    running: '#FF6B5E',
    destructive: '#CE2418',
    waiting: '#FFB340',
};

/** Returns the device time, which stops advancing while `isPaused`. */
export function useDeviceTimeMs(isPaused = false): number {
    const [timeMs, setTimeMs] = useState(Date.now);
    useEffect(() => {
        if (isPaused) return;
        const timer = setInterval(() => setTimeMs(Date.now()), SECOND_MS / 4);
        return () => clearInterval(timer);
    }, [isPaused]);
    return timeMs;
}

function ActivityMark() {
    return (
        <View style={styles.markRing}>
            <View style={styles.markDot} />
        </View>
    );
}

function ActivityTimer({
    stored,
    fontSize,
    runningColor,
}: {
    stored: StoredDisplay;
    fontSize: number;
    runningColor: string;
}) {
    const isClockedOut = stored.state === 'clockedOut';
    const elapsedMs = useDeviceTimeMs(isClockedOut) - stored.display.content.clockInMs;
    const color = isClockedOut ? PALETTE.secondary : runningColor;
    return <Text style={[styles.timer, { fontSize, color }]}>{formatTimer(elapsedMs)}</Text>;
}

export function CompactIsland({ stored }: { stored: StoredDisplay }) {
    return (
        <View style={styles.island}>
            <ActivityMark />
            <ActivityTimer stored={stored} fontSize={14} runningColor={PALETTE.running} />
        </View>
    );
}

export function ActivityCard({ stored, onEnd }: { stored: StoredDisplay; onEnd(): void }) {
    const { studioName, sinceText, nextText, statusText, savedText, endLabel } = stored.display.content;
    const isClockedOut = stored.state === 'clockedOut';
    return (
        <View style={styles.card}>
            <View style={styles.line}>
                <ActivityMark />
                <Text numberOfLines={1} style={styles.studioName}>
                    {studioName}
                </Text>
                <Text style={styles.detail}>{sinceText}</Text>
            </View>
            <View style={styles.line}>
                <ActivityTimer stored={stored} fontSize={38} runningColor={PALETTE.text} />
                {!isClockedOut && (
                    <Pressable
                        role="button"
                        onPress={onEnd}
                        style={({ pressed }) => [styles.endButton, pressed && styles.pressed]}
                    >
                        <View style={styles.stopSymbol} />
                        <Text style={styles.endLabel}>{endLabel}</Text>
                    </Pressable>
                )}
            </View>
            <Text numberOfLines={1} style={[styles.detail, isClockedOut && styles.saved]}>
                {isClockedOut ? savedText : (nextText ?? statusText)}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    markRing: {
        width: 18,
        height: 18,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: 9,
        borderWidth: 2.5,
        borderColor: PALETTE.text,
        borderRightColor: 'transparent',
    },
    markDot: { width: 6, height: 6, borderRadius: 3, backgroundColor: PALETTE.brand },
    timer: { fontFamily: 'PlexMonoSemiBold' },
    island: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        width: 160,
        height: 32,
        paddingHorizontal: 12,
        borderRadius: 16,
        backgroundColor: '#000000',
    },
    card: { gap: 8, padding: 16, borderRadius: 24, backgroundColor: PALETTE.background },
    line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 8 },
    studioName: { flex: 1, fontFamily: 'PlexSansSemiBold', fontSize: 14, color: PALETTE.text },
    detail: { fontFamily: 'PlexSans', fontSize: 14, color: PALETTE.secondary },
    saved: { color: PALETTE.waiting },
    endButton: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        height: 48,
        paddingHorizontal: 22,
        borderRadius: 24,
        backgroundColor: PALETTE.destructive,
    },
    pressed: { opacity: 0.6 },
    stopSymbol: { width: 11, height: 11, borderRadius: 2, backgroundColor: PALETTE.text },
    endLabel: { fontFamily: 'PlexSansSemiBold', fontSize: 17, color: PALETTE.text },
});
