import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { loadAuthSession, type AuthSession, type AuthState } from '@/auth/authSession';
import type { DeviceServices } from '@/device/deviceServices';
import { startShiftTracker, type ShiftTracker } from '@/lockScreen/shiftTracker';
import { loadReminderPreferences, type ReminderPreferencesStore } from '@/reminders/reminderPreferences';
import { loadServerClock, type ServerClock } from '@/sync/serverClock';

/** The state that lives as long as the app does. */
export interface Runtime {
    device: DeviceServices;
    clock: ServerClock;
    auth: AuthSession;
    reminderPreferences: ReminderPreferencesStore;
    shiftTracker: ShiftTracker;
}

export const RuntimeContext = createContext<Runtime | null>(null);

export async function loadRuntime(device: DeviceServices): Promise<Runtime> {
    const clock = await loadServerClock(device.storage);
    const [auth, reminderPreferences] = await Promise.all([
        loadAuthSession(device, clock),
        loadReminderPreferences(device),
    ]);
    const dependencies = { device, clock, auth, reminderPreferences };
    return { ...dependencies, shiftTracker: await startShiftTracker(dependencies) };
}

export function useRuntime(): Runtime {
    const runtime = use(RuntimeContext);
    if (!runtime) throw new Error('useRuntime was called outside RuntimeContext');
    return runtime;
}

export function useAuthState<Selected>(select: (state: AuthState) => Selected): Selected {
    return useStore(useRuntime().auth.store, select);
}
