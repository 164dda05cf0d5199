import { addMilliseconds, SECOND_MS } from '@cuelamp/core';
import { createStore } from 'zustand/vanilla';
import type { AuthSession } from '@/auth/authSession';
import { REMINDER_KINDS, type Notifier, type NotifierPermission, type ReminderKind } from '@/device/notifier';
import { getClockOffsetMs } from '@/lockScreen/clockOffset';
import type { ServerClock } from '@/sync/serverClock';
import type { Reminder } from './reminderPlan';
import { selectPreferences, type ReminderPreferencesStore } from './reminderPreferences';

/** iOS keeps only an app's nearest 64 notifications. */
const MAX_REMINDERS_PER_KIND = 14;
/** iOS rejects a time that has passed when it receives the request. */
const MIN_LEAD_MS = 2 * SECOND_MS;

interface ReminderState {
    permission?: NotifierPermission;
    /** The time of the open workspace's next reminder. */
    nextReminderTime?: string;
}

interface ReminderControllerOptions {
    notifier: Notifier;
    auth: AuthSession;
    clock: ServerClock;
    reminderPreferences: ReminderPreferencesStore;
}

export function createReminderController({ notifier, auth, clock, reminderPreferences }: ReminderControllerOptions) {
    const store = createStore<ReminderState>(() => ({}));
    /** What each kind was last set to. An unchanged kind is left alone, so a due reminder that the system delivers late is not cancelled. */
    const appliedSignatures = new Map<ReminderKind, string>();
    const listMemberIds = () => auth.store.getState().memberships.map(({ memberId }) => memberId);
    let knownMemberIds = listMemberIds();

    function isKindEnabled(kind: ReminderKind): boolean {
        const { user } = auth.store.getState();
        if (!user) return false;
        const { shiftReminders, clockReminders } = selectPreferences(reminderPreferences.store.getState(), user.id);
        return kind === 'shiftStart' ? shiftReminders : clockReminders;
    }

    async function applyIfChanged(
        kind: ReminderKind,
        signature: string,
        applyChange: () => Promise<void>,
    ): Promise<void> {
        if (appliedSignatures.get(kind) === signature) return;
        appliedSignatures.delete(kind);
        await applyChange();
        appliedSignatures.set(kind, signature);
    }

    /** Cancels, in every workspace, the kinds that are switched off and the reminders of ended memberships. */
    async function cancelObsoleteReminders(): Promise<void> {
        const memberIds = listMemberIds();
        const endedMemberIds = knownMemberIds.filter((memberId) => !memberIds.includes(memberId));
        for (const kind of REMINDER_KINDS) {
            for (const memberId of endedMemberIds) await notifier.cancel(kind, memberId);
            if (!isKindEnabled(kind)) await applyIfChanged(kind, 'disabled', () => notifier.cancel(kind));
        }
        if (endedMemberIds.length > 0) appliedSignatures.clear();
        knownMemberIds = memberIds;
    }

    function isUpcoming({ time }: Reminder): boolean {
        return time > addMilliseconds(clock.getNow(), MIN_LEAD_MS);
    }

    async function replaceReminders(kind: ReminderKind, memberId: string, reminders: Reminder[]): Promise<void> {
        await notifier.cancel(kind, memberId);
        for (const { id, time, title, body } of reminders.filter(isUpcoming).slice(0, MAX_REMINDERS_PER_KIND)) {
            const deviceTime = new Date(Date.parse(time) - getClockOffsetMs(clock));
            await notifier.schedule(kind, deviceTime, { id, memberId, title, body });
        }
    }

    /** Makes the membership's scheduled reminders match `plan`, which is ordered by time. */
    async function scheduleReminders(memberId: string, plan: Reminder[]): Promise<void> {
        const permission = await notifier.getPermission();
        const reminders = permission === 'granted' ? plan.filter(({ kind }) => isKindEnabled(kind)) : [];
        for (const kind of REMINDER_KINDS.filter(isKindEnabled)) {
            const remindersOfKind = reminders.filter((reminder) => reminder.kind === kind);
            const signature = JSON.stringify([memberId, getClockOffsetMs(clock), remindersOfKind]);
            await applyIfChanged(kind, signature, () => replaceReminders(kind, memberId, remindersOfKind));
        }
        store.setState({ permission, nextReminderTime: reminders.find(isUpcoming)?.time });
    }

    return { store, cancelObsoleteReminders, scheduleReminders };
}

export type ReminderController = ReturnType<typeof createReminderController>;
