import { useStore } from 'zustand';
import { useAuthState, useRuntime } from '@/runtime';
import { selectPreferences, type ReminderPreferences } from './reminderPreferences';

/** The signed-in user's preferences on this device. */
export function useReminderPreferences() {
    const { reminderPreferences } = useRuntime();
    const userId = useAuthState((state) => state.user?.id);
    const preferences = useStore(reminderPreferences.store, (state) => selectPreferences(state, userId));

    async function updatePreferences(patch: Partial<ReminderPreferences>): Promise<void> {
        if (userId) await reminderPreferences.updatePreferences(userId, patch);
    }

    return { preferences, updatePreferences };
}
