import { useStore } from 'zustand';
import type { QueueState } from './editQueue';
import type { ConnectionState } from './liveConnection';
import { useWorkspaceSync } from './WorkspaceProvider';

export function useConnectionState(): ConnectionState {
    return useStore(useWorkspaceSync().live.store);
}

export function useQueueState<Selected>(select: (state: QueueState) => Selected): Selected {
    return useStore(useWorkspaceSync().queue.store, select);
}
