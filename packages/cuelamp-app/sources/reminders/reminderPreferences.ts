import { createStore } from 'zustand/vanilla';
import type { DeviceServices } from '@/device/deviceServices';
import { readStoredValue, writeStoredValue } from '@/sync/storage';

const PREFERENCES_KEY = 'cuelamp/reminder-preferences';

export interface ReminderPreferences {
    shiftReminders: boolean;
    clockReminders: boolean;
    hasSeenPermissionPrompt: boolean;
}

type PreferencesByUser = Record<string, ReminderPreferences>;

const DEFAULT_PREFERENCES: ReminderPreferences = {
    shiftReminders: true,
    clockReminders: true,
    hasSeenPermissionPrompt: false,
};

export function selectPreferences(
    preferencesByUser: PreferencesByUser,
    userId: string | undefined,
): ReminderPreferences {
    return (userId && preferencesByUser[userId]) || DEFAULT_PREFERENCES;
}

/** The preferences of each user of this device. They survive sign-out. */
export async function loadReminderPreferences({ storage, tabs }: DeviceServices) {
    const readState = async () => (await readStoredValue<PreferencesByUser>(storage, PREFERENCES_KEY)) ?? {};
    const initialState = await readState();
    const store = createStore<PreferencesByUser>(() => initialState);
    tabs?.watchStorage(PREFERENCES_KEY, async () => store.setState(await readState()));

    async function updatePreferences(userId: string, patch: Partial<ReminderPreferences>): Promise<void> {
        const state = { ...store.getState(), [userId]: { ...selectPreferences(store.getState(), userId), ...patch } };
        await writeStoredValue(storage, PREFERENCES_KEY, state);
        store.setState(state);
    }

    return { store, updatePreferences };
}

export type ReminderPreferencesStore = Awaited<ReturnType<typeof loadReminderPreferences>>;
