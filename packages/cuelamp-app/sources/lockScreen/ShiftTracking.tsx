import { formatDuration, getDurationMs, MINUTE_MS, shiftList } from '@cuelamp/core';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useNow } from '@/hooks/useNow';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { windowTitleStore } from '@/navigation/windowTitle';
import { usePermissionPrompt } from '@/reminders/usePermissionPrompt';
import { useRuntime } from '@/runtime';
import { useRecords } from '@/sync/useRecords';
import { useMembership, useWorkspaceSync } from '@/sync/WorkspaceProvider';

function WindowTitleTimer({ clockIn }: { clockIn: string }) {
    const prefix = formatDuration(getDurationMs(clockIn, useNow(MINUTE_MS, Date.parse(clockIn))));
    useEffect(() => {
        windowTitleStore.setState({ prefix });
        return () => windowTitleStore.setState({ prefix: undefined });
    }, [prefix]);
    return null;
}

/** Connects the open workspace to everything outside the app's window: the Lock Screen, reminders and the tab's title. */
export function ShiftTracking() {
    const { shiftTracker } = useRuntime();
    const sync = useWorkspaceSync();
    const formatter = useTimeFormat();
    const { memberId } = useMembership();
    const openShift = useRecords(shiftList, { open: true }).items.find((shift) => shift.memberId === memberId);
    usePermissionPrompt(Boolean(openShift));

    useEffect(() => {
        const { userId } = sync.api;
        if (!userId) return;
        const isForeground = () => AppState.currentState === 'active';
        const stopTracking = shiftTracker.trackWorkspace({ sync, userId, formatter, isForeground });
        const subscription = AppState.addEventListener(
            'change',
            (state) => state === 'active' && shiftTracker.refresh(),
        );
        return () => {
            subscription.remove();
            stopTracking();
        };
    }, [shiftTracker, sync, formatter]);

    return openShift ? <WindowTitleTimer clockIn={openShift.clockIn} /> : null;
}
