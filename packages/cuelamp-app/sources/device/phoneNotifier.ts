import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { remindersText } from '@/text/reminders';
import type { Notifier } from './notifier';

const CHANNEL_ID = 'reminders';

async function createAndroidChannel(): Promise<void> {
    if (Platform.OS !== 'android') return;
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: remindersText.channelName,
        importance: Notifications.AndroidImportance.HIGH,
    });
}

export function createPhoneNotifier(): Notifier {
    // Without a handler, a reminder is dropped while the app is in the foreground.
    Notifications.setNotificationHandler({
        handleNotification: async () => ({
            shouldShowBanner: true,
            shouldShowList: true,
            shouldPlaySound: true,
            shouldSetBadge: false,
        }),
    });

    return {
        async schedule(kind, time, { id, memberId, title, body }) {
            await createAndroidChannel();
            await Notifications.scheduleNotificationAsync({
                identifier: id,
                content: { title, body, sound: true, data: { kind, memberId } },
                trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: time, channelId: CHANNEL_ID },
            });
        },

        async cancel(kind, memberId) {
            for (const { identifier, content } of await Notifications.getAllScheduledNotificationsAsync()) {
                const isMatch = content.data?.kind === kind && (!memberId || content.data.memberId === memberId);
                if (isMatch) await Notifications.cancelScheduledNotificationAsync(identifier);
            }
        },

        async getPermission() {
            // Android reports the status "denied" before the first prompt, so canAskAgain decides.
            const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
            if (granted) return 'granted';
            return canAskAgain ? 'undetermined' : 'denied';
        },

        async requestPermission() {
            // Android 13 shows no prompt until the app has a channel.
            await createAndroidChannel();
            await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
        },
    };
}
