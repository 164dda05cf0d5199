import type { Membership } from '@cuelamp/core';
import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, useEffectEvent, useMemo, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { createId } from '@/device/ids';
import { useRuntime, type Runtime } from '@/runtime';
import { openBackgroundSyncs } from './backgroundSyncs';
import { openWorkspaceSync, type WorkspaceSync } from './workspaceSync';

const WorkspaceContext = createContext<{ sync: WorkspaceSync; membership: Membership } | null>(null);

async function startWorkspaceSync({ auth, clock, device }: Runtime, userId: string, membership: Membership) {
    const { storage, cacheStorage, tabs } = device;
    const options = {
        api: auth.createApi(),
        clock,
        userId,
        membership,
        storage,
        cacheStorage,
        tabs,
        createId,
        onMembershipStale: auth.refreshMembershipsInBackground,
    };
    const [sync, backgroundSyncs] = await Promise.all([
        openWorkspaceSync(options),
        openBackgroundSyncs(options, auth.store.getState().memberships),
    ]);

    function resumeSyncs(): void {
        sync.resume();
        for (const backgroundSync of backgroundSyncs) void backgroundSync.drainQueue();
    }

    function closeSyncs(): void {
        for (const openSync of [sync, ...backgroundSyncs]) void openSync.close();
    }

    const appStateSubscription = AppState.addEventListener('change', (state) => state === 'active' && resumeSyncs());
    const stopWatchingNetwork = device.watchNetwork((isConnected) =>
        isConnected ? resumeSyncs() : sync.live.markOffline(),
    );
    // Closes before React unmounts, so that no read is written back after sign-out has cleared the cache.
    const stopWatchingUser = auth.store.subscribe(({ user }) => user?.id !== userId && closeSyncs());

    function stop(): void {
        appStateSubscription.remove();
        stopWatchingNetwork();
        stopWatchingUser();
        closeSyncs();
    }

    resumeSyncs();
    return { sync, stop };
}

interface WorkspaceProviderProps {
    userId: string;
    membership: Membership;
    children: ReactNode;
}

/** Opens one workspace for its lifetime. Give it a `key` per member. */
export function WorkspaceProvider({ userId, membership, children }: WorkspaceProviderProps) {
    const runtime = useRuntime();
    const [sync, setSync] = useState<WorkspaceSync>();
    const [startError, setStartError] = useState<unknown>();
    const startSync = useEffectEvent(() => startWorkspaceSync(runtime, userId, membership));

    useEffect(() => {
        const started = startSync();
        started.then((running) => setSync(running.sync), setStartError);
        return () => void started.then((running) => running.stop(), console.warn);
    }, []);
    useEffect(() => sync?.updateMembership(membership), [sync, membership]);

    const value = useMemo(() => (sync ? { sync, membership } : null), [sync, membership]);
    if (startError) throw startError;
    if (!value) return null;
    return (
        <WorkspaceContext value={value}>
            <QueryClientProvider client={value.sync.queryClient}>{children}</QueryClientProvider>
        </WorkspaceContext>
    );
}

function useWorkspaceContext() {
    const value = use(WorkspaceContext);
    if (!value) throw new Error('A workspace hook was called outside WorkspaceProvider');
    return value;
}

export function useWorkspaceSync(): WorkspaceSync {
    return useWorkspaceContext().sync;
}

/** The signed-in member in the open workspace. It is an `Actor`, so `edit.isAllowed(membership)` works. */
export function useMembership(): Membership {
    return useWorkspaceContext().membership;
}
