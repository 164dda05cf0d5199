import { MINUTE_MS } from '@cuelamp/core';
import type { AuthSession } from '@/auth/authSession';
import type { DeviceServices } from '@/device/deviceServices';
import { createReminderController } from '@/reminders/reminderController';
import { planReminders } from '@/reminders/reminderPlan';
import type { ReminderPreferencesStore } from '@/reminders/reminderPreferences';
import { createMutex } from '@/sync/mutex';
import type { ServerClock } from '@/sync/serverClock';
import { watchAgenda } from './agenda';
import { createLockScreenController, type OpenWorkspace } from './lockScreenController';

interface ShiftTrackerOptions {
    device: DeviceServices;
    clock: ServerClock;
    auth: AuthSession;
    reminderPreferences: ReminderPreferencesStore;
}

/** Keeps the Lock Screen and the reminders consistent with the user's shifts. A failure of either is logged and never affects clocking. */
export async function startShiftTracker({ device, clock, auth, reminderPreferences }: ShiftTrackerOptions) {
    const { storage, notifier } = device;
    const lockScreen =
        device.lockScreen && createLockScreenController({ lockScreen: device.lockScreen, storage, auth, clock });
    const reminders = notifier && createReminderController({ notifier, auth, clock, reminderPreferences });
    const runExclusively = createMutex();
    let openWorkspace: (OpenWorkspace & Pick<ReturnType<typeof watchAgenda>, 'readAgenda'>) | undefined;
    let waitingRefresh: Promise<void> | undefined;

    async function reconcileOpenWorkspace(): Promise<void> {
        // Read synchronously, because the workspace can close during any await.
        const workspace = openWorkspace;
        const memberId = workspace?.sync.getReadContext().actor.memberId;
        const membership = auth.store.getState().memberships.find((candidate) => candidate.memberId === memberId);
        if (!workspace || !membership) return;
        const agenda = workspace.readAgenda(membership);

        const displayExpiresAt = await lockScreen?.showAgenda(agenda, workspace).catch(logFailure);
        if (agenda.isOpenShiftKnown || agenda.openShift) {
            await reminders?.scheduleReminders(
                membership.memberId,
                planReminders(agenda, workspace.formatter, displayExpiresAt),
            );
        }
    }

    async function reconcile(): Promise<void> {
        waitingRefresh = undefined;
        await lockScreen?.releaseEndedMemberships().catch(logFailure);
        await reminders?.cancelObsoleteReminders().catch(logFailure);
        if (openWorkspace) await lockScreen?.importOutboxInto(openWorkspace.sync).catch(logFailure);
        await reconcileOpenWorkspace().catch(logFailure);
    }

    /** Call on return to the foreground. Calls made before a run starts share that run. Never rejects. */
    function refresh(): Promise<void> {
        waitingRefresh ??= runExclusively(reconcile);
        return waitingRefresh;
    }

    /** Returns the function that stops tracking. The workspace's display and reminders then stay as they are. */
    function trackWorkspace(workspace: OpenWorkspace): () => void {
        const { readAgenda, close: stopWatchingAgenda } = watchAgenda(workspace.sync, refresh);
        const stopWatchingQueue = workspace.sync.queue.store.subscribe(({ edits }) => edits.length === 0 && refresh());
        const refreshTimer = setInterval(refresh, MINUTE_MS);
        openWorkspace = { ...workspace, readAgenda };
        void refresh();
        return () => {
            openWorkspace = undefined;
            clearInterval(refreshTimer);
            stopWatchingQueue();
            stopWatchingAgenda();
        };
    }

    async function restoreDisplay(): Promise<void> {
        await lockScreen?.clearDismissals();
        await refresh();
    }

    async function requestNotificationPermission(): Promise<void> {
        await notifier?.requestPermission();
        await refresh();
    }

    await lockScreen?.importOutboxAtLaunch().catch(logFailure);
    auth.store.subscribe(refresh);
    reminderPreferences.store.subscribe(refresh);
    device.lockScreen?.watchOutbox(refresh);
    void refresh();

    return { lockScreen, reminders, refresh, trackWorkspace, restoreDisplay, requestNotificationPermission };
}

export type ShiftTracker = Awaited<ReturnType<typeof startShiftTracker>>;

function logFailure(error: unknown): undefined {
    console.warn('Failed to update the Lock Screen or the reminders', error);
}
