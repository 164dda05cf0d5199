export const REMINDER_KINDS = ['shiftStart', 'clockIn', 'clockOut'] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

/** With "denied" the system no longer shows a prompt, and only its own settings can allow notifications. */
export type NotifierPermission = 'granted' | 'undetermined' | 'denied';

export interface ReminderMessage {
    id: string;
    memberId: string;
    title: string;
    body: string;
}

/** Local reminders. No push service is involved. */
export interface Notifier {
    /** `time` is on the device's clock and must be in the future. */
    schedule(kind: ReminderKind, time: Date, message: ReminderMessage): Promise<void>;
    /** Cancels the scheduled reminders of `kind`: those of one membership or, without `memberId`, all. */
    cancel(kind: ReminderKind, memberId?: string): Promise<void>;
    getPermission(): Promise<NotifierPermission>;
    requestPermission(): Promise<void>;
}
