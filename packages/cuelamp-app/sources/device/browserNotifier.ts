import { MINUTE_MS, SECOND_MS } from '@cuelamp/core';
import { getBrowserSystemName } from './browserSystem';
import type { Notifier } from './notifier';
import { createReminderList } from './reminderList';

/** Polled, because a long timeout does not advance while the computer sleeps. */
const POLL_INTERVAL_MS = 15 * SECOND_MS;
/** A reminder that sleep delayed for longer than this no longer applies. */
const MAX_DELAY_MS = 30 * MINUTE_MS;

/** Shows reminders while a tab is open. Returns undefined in phone browsers, where a page cannot create a notification. */
export function createBrowserNotifier(): Notifier | undefined {
    if (!('Notification' in window) || ['Android', 'iPhone', 'iPad'].includes(getBrowserSystemName())) return undefined;
    const { schedule, cancel, takeDueReminders } = createReminderList();

    setInterval(() => {
        for (const { id, time, title, body } of takeDueReminders(new Date())) {
            if (Date.now() - time.getTime() > MAX_DELAY_MS) continue;
            // The tag merges the copies from several tabs.
            const notification = new Notification(title, { body, tag: `${id}/${body}` });
            notification.onclick = () => window.focus();
        }
    }, POLL_INTERVAL_MS);

    return {
        schedule,
        cancel,
        async getPermission() {
            const { state } = await navigator.permissions.query({ name: 'notifications' });
            return state === 'prompt' ? 'undetermined' : state;
        },
        async requestPermission() {
            await Notification.requestPermission();
        },
    };
}
