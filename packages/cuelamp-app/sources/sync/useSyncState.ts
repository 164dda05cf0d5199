import { useStore } from 'zustand';
import { useRuntime } from '@/runtime';
import { countStoredEdits, type QueueState } from './editQueue';
import type { ConnectionState } from './liveConnection';
import { useWorkspaceSync } from './WorkspaceProvider';

export function useConnectionState(): ConnectionState {
    return useStore(useWorkspaceSync().live.store);
}

export function useQueueState<Selected>(select: (state: QueueState) => Selected): Selected {
    return useStore(useWorkspaceSync().queue.store, select);
}

/** Returns a function that counts the signed-in user's queued edits in all of their workspaces. */
export function useCountQueuedEdits(): () => Promise<number> {
    const { auth, device } = useRuntime();
    return async () => {
        const { serverUrl, userId } = auth.createApi();
        if (!userId) return 0;
        const scopes = auth.store.getState().memberships.map(({ id }) => ({ serverUrl, userId, workspaceId: id }));
        return countStoredEdits(device.storage, scopes);
    };
}
