import type { Notifier, ReminderKind, ReminderMessage } from './notifier';

export interface ScheduledReminder extends ReminderMessage {
    kind: ReminderKind;
    time: Date;
}

interface ReminderList extends Pick<Notifier, 'schedule' | 'cancel'> {
    /** Ordered by time. */
    listReminders(): ScheduledReminder[];
    /** Removes and returns the reminders whose time is not after `now`. */
    takeDueReminders(now: Date): ScheduledReminder[];
}

/** Holds scheduled reminders for a platform that has no scheduler of its own. */
export function createReminderList(): ReminderList {
    let reminders: ScheduledReminder[] = [];
    return {
        async schedule(kind, time, message) {
            reminders = [...reminders.filter(({ id }) => id !== message.id), { ...message, kind, time }];
            reminders.sort((left, right) => left.time.getTime() - right.time.getTime());
        },
        async cancel(kind, memberId) {
            const isMatch = (reminder: ScheduledReminder) =>
                reminder.kind === kind && (!memberId || reminder.memberId === memberId);
            reminders = reminders.filter((reminder) => !isMatch(reminder));
        },
        listReminders: () => reminders,
        takeDueReminders(now) {
            const dueReminders = reminders.filter(({ time }) => time <= now);
            reminders = reminders.filter(({ time }) => time > now);
            return dueReminders;
        },
    };
}
