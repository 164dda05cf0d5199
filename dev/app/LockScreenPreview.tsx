import { useState, type ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useStore } from 'zustand';
import { ActivityCard, CompactIsland, PALETTE, useDeviceTimeMs } from './ActivityViews';
import type { MemoryLockScreen } from './memoryLockScreen';
import type { MemoryNotifier } from './memoryNotifier';

const LISTED_REMINDER_COUNT = 2;
const TIME_FORMAT = { hour: 'numeric', minute: '2-digit' } as const;

function Wallpaper() {
    return (
        <Svg style={StyleSheet.absoluteFill} width="100%" height="100%" aria-hidden>
            <Defs>
                <LinearGradient id="wallpaper" x1="0" y1="0" x2="0.2" y2="1">
                    <Stop offset="0" stopColor="#3C4161" />
                    <Stop offset="0.5" stopColor="#583948" />
                    <Stop offset="1" stopColor="#24212C" />
                </LinearGradient>
            </Defs>
            <Rect width="100%" height="100%" fill="url(#wallpaper)" />
        </Svg>
    );
}

function ClockAndReminders({ notifier }: { notifier: MemoryNotifier }) {
    const now = new Date(useDeviceTimeMs());
    return (
        <View style={styles.upperPart}>
            <Text style={styles.date}>
                {now.toLocaleDateString('en-US', { weekday: 'long', month: 'long', day: 'numeric' })}
            </Text>
            <Text style={styles.clock}>{now.toLocaleTimeString(undefined, TIME_FORMAT).replace(/\s[AP]M$/, '')}</Text>
            {notifier
                .listReminders()
                .slice(0, LISTED_REMINDER_COUNT)
                .map(({ id, time, title, body }) => (
                    <View key={id} style={styles.reminder}>
                        <Text style={styles.text}>
                            Scheduled for {time.toLocaleString(undefined, { weekday: 'short', ...TIME_FORMAT })}
                        </Text>
                        <Text style={styles.strongText}>{title}</Text>
                        <Text style={styles.text}>{body}</Text>
                    </View>
                ))}
        </View>
    );
}

function TextButton({ label, onPress }: { label: string; onPress(): void }) {
    return (
        <Pressable role="button" onPress={onPress} style={styles.textButton}>
            <Text style={styles.strongText}>{label}</Text>
        </Pressable>
    );
}

interface LockScreenPreviewProps {
    lockScreen: MemoryLockScreen;
    notifier: MemoryNotifier;
    children: ReactNode;
}

/** While a shift is displayed, adds a bar below the app that opens a drawing of a phone's Lock Screen. */
export function LockScreenPreview({ lockScreen, notifier, children }: LockScreenPreviewProps) {
    const [isOpen, setIsOpen] = useState(false);
    const displays = useStore(lockScreen.store).displays.filter(({ state }) => state !== 'dismissed');
    const [firstDisplay] = displays;
    return (
        <View style={styles.fill}>
            <View style={styles.fill}>{children}</View>
            {firstDisplay && (
                <Pressable
                    role="button"
                    aria-label="Preview Lock Screen"
                    onPress={() => setIsOpen(true)}
                    style={styles.bar}
                >
                    <CompactIsland stored={firstDisplay} />
                    <Text style={styles.text}>Preview Lock Screen</Text>
                </Pressable>
            )}
            <Modal visible={isOpen} onRequestClose={() => setIsOpen(false)} aria-label="Lock Screen preview">
                <Wallpaper />
                <ScrollView contentContainerStyle={styles.content}>
                    <View style={styles.islandSlot}>{firstDisplay && <CompactIsland stored={firstDisplay} />}</View>
                    <ClockAndReminders notifier={notifier} />
                    {displays.map((stored) => (
                        <ActivityCard
                            key={stored.shiftId}
                            stored={stored}
                            onEnd={() => lockScreen.tapEnd(stored.shiftId)}
                        />
                    ))}
                    <View style={styles.buttons}>
                        {firstDisplay?.state === 'visible' && (
                            <TextButton
                                label="Swipe away"
                                onPress={() => lockScreen.setDisplayState(firstDisplay.shiftId, 'dismissed')}
                            />
                        )}
                        <TextButton label="Unlock" onPress={() => setIsOpen(false)} />
                    </View>
                </ScrollView>
            </Modal>
        </View>
    );
}

const TRANSLUCENT_FILL = 'rgba(255, 255, 255, 0.12)';

const styles = StyleSheet.create({
    fill: { flex: 1 },
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 12,
        height: 44,
        backgroundColor: '#3C4161',
    },
    content: { flexGrow: 1, alignSelf: 'center', width: '100%', maxWidth: 400, gap: 12, padding: 12 },
    islandSlot: { alignItems: 'center', height: 64 },
    upperPart: { flexGrow: 1, gap: 8 },
    date: { textAlign: 'center', fontFamily: 'PlexSansSemiBold', fontSize: 20, color: '#E6E6EA' },
    clock: {
        textAlign: 'center',
        fontFamily: 'PlexSansSemiBold',
        fontSize: 92,
        lineHeight: 96,
        marginBottom: 24,
        color: '#E6E6EA',
    },
    reminder: { gap: 2, padding: 16, borderRadius: 24, backgroundColor: TRANSLUCENT_FILL },
    text: { fontFamily: 'PlexSans', fontSize: 14, color: '#E6E6EA' },
    strongText: { fontFamily: 'PlexSansSemiBold', fontSize: 15, color: PALETTE.text },
    buttons: { flexDirection: 'row', justifyContent: 'center', gap: 12, paddingVertical: 24 },
    textButton: {
        justifyContent: 'center',
        height: 44,
        paddingHorizontal: 24,
        borderRadius: 22,
        backgroundColor: TRANSLUCENT_FILL,
    },
});
