import { useEffect, useEffectEvent } from 'react';
import { AppState, Platform } from 'react-native';
import { requestConfirmation } from '@/components/overlays/dialogs';
import { useRuntime } from '@/runtime';
import { remindersText } from '@/text/reminders';
import { useReminderPreferences } from './useReminderPreferences';

/** On a phone, offers notifications once, during the user's first shift. A browser asks only from Settings. */
export function usePermissionPrompt(isOnShift: boolean): void {
    const { device, shiftTracker } = useRuntime();
    const { preferences, updatePreferences } = useReminderPreferences();

    const offerNotifications = useEffectEvent(async () => {
        if (preferences.hasSeenPermissionPrompt || AppState.currentState !== 'active') return;
        if ((await device.notifier?.getPermission()) !== 'undetermined') return;
        await updatePreferences({ hasSeenPermissionPrompt: true });
        const { title, message, androidMessage, confirm, cancel } = remindersText.permissionPrompt;
        const isConfirmed = await requestConfirmation({
            title,
            message: Platform.OS === 'android' ? androidMessage : message,
            confirmLabel: confirm,
            cancelLabel: cancel,
        });
        if (isConfirmed) await shiftTracker.requestNotificationPermission();
    });

    useEffect(() => {
        if (isOnShift && Platform.OS !== 'web') offerNotifications().catch(console.warn);
    }, [isOnShift]);
}
