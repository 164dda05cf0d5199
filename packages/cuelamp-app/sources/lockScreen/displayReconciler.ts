import { HOUR_MS } from '@cuelamp/core';
import type { DisplayStatus, LockScreen, ShiftDisplay } from '@/device/lockScreen';

/** A display with a limited lifetime is replaced from this age, which restarts the limit. */
const RENEWAL_AGE_MS = HOUR_MS;

/** What one workspace should show. */
export interface DisplayTarget {
    workspaceId: string;
    display: ShiftDisplay | undefined;
    isOpenShiftKnown: boolean;
    /** Ids of the shifts whose clock-out is in the edit queue. */
    closingShiftIds: unknown[];
    isForeground: boolean;
}

export function createDisplayReconciler(lockScreen: LockScreen, getDeviceTimeMs: () => number) {
    let lastDisplayJson: string | undefined;

    function needsStart(status: DisplayStatus | undefined): boolean {
        if (!status || status.state === 'missing' || status.state === 'clockedOut') return true;
        if (lockScreen.displayLifetimeMs === undefined) return false;
        // After the lifetime, iOS reports its own removal of an activity in the same way as the user's.
        const maxAgeMs = status.state === 'dismissed' ? lockScreen.displayLifetimeMs : RENEWAL_AGE_MS;
        return getDeviceTimeMs() - status.startedAtMs >= maxAgeMs;
    }

    function isObsolete({ shiftId, state, scope }: DisplayStatus, target: DisplayTarget): boolean {
        if (scope.workspaceId !== target.workspaceId || shiftId === target.display?.shiftId) return false;
        // After End, the display says that the clock-out is saved until it has synced.
        if (target.closingShiftIds.includes(shiftId)) return state !== 'clockedOut';
        return target.isOpenShiftKnown;
    }

    async function findStatus(shiftId: string): Promise<DisplayStatus | undefined> {
        return (await lockScreen.listDisplays()).find((status) => status.shiftId === shiftId);
    }

    async function removeDisplays(shouldRemove: (status: DisplayStatus) => boolean): Promise<void> {
        for (const status of await lockScreen.listDisplays()) {
            if (shouldRemove(status)) await lockScreen.removeDisplay(status.shiftId);
        }
    }

    /** Leaves the displays of other workspaces alone. Resolves to the status of the open shift's display. */
    async function reconcileDisplay(target: DisplayTarget): Promise<DisplayStatus | undefined> {
        await removeDisplays((status) => isObsolete(status, target));
        const { display, isForeground } = target;
        if (!display) return undefined;

        const status = await findStatus(display.shiftId);
        const displayJson = JSON.stringify(display);
        if (isForeground && needsStart(status)) await lockScreen.startDisplay(display);
        else if (status?.state === 'visible' && displayJson !== lastDisplayJson)
            await lockScreen.updateDisplay(display);
        lastDisplayJson = displayJson;
        return findStatus(display.shiftId);
    }

    return { reconcileDisplay, removeDisplays };
}
