import { shiftClockOutEdit, toInstant, type Membership } from '@cuelamp/core';
import { createStore } from 'zustand/vanilla';
import { selectMembership, type AuthSession } from '@/auth/authSession';
import type { LockScreen } from '@/device/lockScreen';
import { loadEditQueue, type EditQueue, type QueueScope } from '@/sync/editQueue';
import type { ServerClock } from '@/sync/serverClock';
import type { KeyValueStorage } from '@/sync/storage';
import type { WorkspaceSync } from '@/sync/workspaceSync';
import type { Agenda, TimeFormatter } from './agenda';
import { getClockOffsetMs } from './clockOffset';
import { createDisplayReconciler } from './displayReconciler';
import { importOutboxEntry } from './outboxImport';
import { buildShiftDisplay } from './shiftDisplayBuild';

export interface OpenWorkspace {
    sync: WorkspaceSync;
    userId: string;
    formatter: TimeFormatter;
    isForeground(): boolean;
}

interface LockScreenState {
    status: 'enabled' | 'disabled' | 'dismissed';
}

interface LockScreenControllerOptions {
    lockScreen: LockScreen;
    storage: KeyValueStorage;
    auth: AuthSession;
    clock: ServerClock;
}

export function createLockScreenController({ lockScreen, storage, auth, clock }: LockScreenControllerOptions) {
    const store = createStore<LockScreenState>(() => ({ status: 'enabled' }));
    const { reconcileDisplay, removeDisplays } = createDisplayReconciler(lockScreen, clock.getDeviceTimeMs);

    function findMembership({ userId, workspaceId }: QueueScope): Membership | undefined {
        const { user, memberships } = auth.store.getState();
        return user?.id === userId ? memberships.find(({ id }) => id === workspaceId) : undefined;
    }

    /** Imports the signed-in user's entries for `workspaceId`. Native code keeps sending those of their other workspaces. */
    async function importOutbox(workspaceId: string | undefined, openQueue?: EditQueue): Promise<boolean> {
        const entries = (await lockScreen.listOutbox()).filter(
            ({ scope }) => scope.workspaceId === workspaceId && findMembership(scope),
        );
        for (const entry of entries) {
            const queue = openQueue ?? (await loadEditQueue(storage, entry.scope));
            await importOutboxEntry(lockScreen, entry, queue, findMembership(entry.scope)?.timezone);
        }
        return entries.length > 0;
    }

    /** Call before the selected workspace loads its queue. */
    async function importOutboxAtLaunch(): Promise<void> {
        await importOutbox(selectMembership(auth.store.getState())?.id);
    }

    async function importOutboxInto({ queue, drainQueue, getReadContext }: WorkspaceSync): Promise<void> {
        if (await importOutbox(getReadContext().workspaceId, queue)) void drainQueue();
    }

    /** Takes everything of a signed-out user or an ended membership from native code, which would send it with the next user's token. */
    async function releaseEndedMemberships(): Promise<void> {
        await removeDisplays(({ scope }) => !findMembership(scope));
        for (const entry of await lockScreen.listOutbox()) {
            if (findMembership(entry.scope)) continue;
            await importOutboxEntry(lockScreen, entry, await loadEditQueue(storage, entry.scope), undefined);
        }
    }

    /** Resolves to the instant at which the system will end the display, or undefined when it will not. */
    async function showAgenda(
        agenda: Agenda,
        { sync, userId, formatter, isForeground }: OpenWorkspace,
    ): Promise<string | undefined> {
        if (!(await lockScreen.isEnabled())) {
            // Otherwise a display that was switched off would count as dismissed once it is switched on again.
            await removeDisplays(() => true);
            store.setState({ status: 'disabled' });
            return undefined;
        }

        const { workspaceId } = sync.getReadContext();
        const scope = { serverUrl: sync.api.serverUrl, userId, workspaceId };
        const clockOffsetMs = getClockOffsetMs(clock);
        const queuedClockOuts = sync.queue.store.getState().edits.filter(({ name }) => name === shiftClockOutEdit.name);
        const status = await reconcileDisplay({
            workspaceId,
            display: buildShiftDisplay(agenda, { scope, clockOffsetMs, formatter }),
            isOpenShiftKnown: agenda.isOpenShiftKnown,
            closingShiftIds: queuedClockOuts.map(({ payload }) => payload.id),
            isForeground: isForeground(),
        });
        store.setState({ status: status?.state === 'dismissed' ? 'dismissed' : 'enabled' });
        if (status?.state !== 'visible' || lockScreen.displayLifetimeMs === undefined) return undefined;
        return toInstant(status.startedAtMs + lockScreen.displayLifetimeMs + clockOffsetMs);
    }

    /** Lets the next `showAgenda` start a display that the user dismissed. */
    function clearDismissals(): Promise<void> {
        return removeDisplays(({ state }) => state === 'dismissed');
    }

    return { store, importOutboxAtLaunch, importOutboxInto, releaseEndedMemberships, showAgenda, clearDismissals };
}

export type LockScreenController = ReturnType<typeof createLockScreenController>;
