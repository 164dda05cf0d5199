import type { Notifier, NotifierPermission } from '@/device/notifier';
import { createReminderList } from '@/device/reminderList';

/** A Notifier that keeps reminders in a list and delivers none by itself. */
export function createMemoryNotifier(initialPermission: NotifierPermission = 'granted') {
    let permission = initialPermission;
    const permissions: Pick<Notifier, 'getPermission' | 'requestPermission'> = {
        getPermission: async () => permission,
        async requestPermission() {
            if (permission === 'undetermined') permission = 'granted';
        },
    };
    return { ...createReminderList(), ...permissions };
}

export type MemoryNotifier = ReturnType<typeof createMemoryNotifier>;
