import { MINUTE_MS, toLocalDate } from '@cuelamp/core';
import { useEffect, useReducer } from 'react';
import { AppState } from 'react-native';
import { useRuntime } from '@/runtime';
import { useMembership } from '@/sync/WorkspaceProvider';

/** Returns the current instant on the server's clock, and renders again at each multiple of `intervalMs` after `originMs`. */
export function useNow(intervalMs = MINUTE_MS, originMs = 0): string {
    const { clock } = useRuntime();
    const [tickCount, incrementTickCount] = useReducer((count: number) => count + 1, 0);

    useEffect(() => {
        const timer = setTimeout(
            incrementTickCount,
            intervalMs - ((Date.parse(clock.getNow()) - originMs) % intervalMs),
        );
        return () => clearTimeout(timer);
    }, [clock, intervalMs, originMs, tickCount]);

    useEffect(() => clock.watchOffset(incrementTickCount), [clock]);

    // Timers pause in the background.
    useEffect(() => {
        const subscription = AppState.addEventListener('change', incrementTickCount);
        return () => subscription.remove();
    }, []);

    return clock.getNow();
}

/** Returns the current date in the studio's time zone. */
export function useToday(): string {
    return toLocalDate(useNow(), useMembership().timezone);
}
