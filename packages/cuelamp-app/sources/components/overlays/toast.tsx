import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { create } from 'zustand';
import { useAction } from '@/hooks/useAction';
import { commonText } from '@/text/common';
import { AppText } from '../AppText';
import { Tappable } from '../Tappable';

const TOAST_DURATION_MS = 3000;
const UNDO_TOAST_DURATION_MS = 8000;

const useToast = create<{ toast?: { message: string; undo?(): Promise<unknown> } }>(() => ({}));

/** Briefly confirms an action. With `undo`, it offers an Undo button. */
export function showToast(message: string, undo?: () => Promise<unknown>): void {
    useToast.setState({ toast: { message, undo } });
    AccessibilityInfo.announceForAccessibility(message);
}

function hideToast(): void {
    useToast.setState({ toast: undefined });
}

export function ToastHost() {
    const { toast } = useToast();
    const [runUndo] = useAction(async () => {
        hideToast();
        await toast?.undo?.();
    });
    useEffect(() => {
        if (!toast) return;
        const timer = setTimeout(hideToast, toast.undo ? UNDO_TOAST_DURATION_MS : TOAST_DURATION_MS);
        return () => clearTimeout(timer);
    }, [toast]);
    // A toast must not outlive its workspace.
    useEffect(() => hideToast, []);

    if (!toast) return null;
    return (
        <View role="status" style={styles.toast}>
            <AppText variant="detail" color="inverse" style={styles.message}>
                {toast.message}
            </AppText>
            {toast.undo && (
                <Tappable onPress={runUndo} style={styles.undo}>
                    <AppText variant="detailStrong" color="inverse" align="right">
                        {commonText.undo}
                    </AppText>
                </Tappable>
            )}
        </View>
    );
}

const styles = StyleSheet.create((theme, runtime) => ({
    toast: {
        position: 'absolute',
        bottom: runtime.insets.bottom + 68,
        alignSelf: 'center',
        maxWidth: '92%',
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.space.md,
        paddingHorizontal: theme.space.lg,
        borderRadius: theme.radius.card,
        backgroundColor: theme.colors.text,
    },
    message: { paddingVertical: 13 },
    undo: { justifyContent: 'center' },
}));
