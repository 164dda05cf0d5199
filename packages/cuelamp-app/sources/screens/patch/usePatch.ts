import { buildPatchGraph, type PatchGraph, type Room } from '@cuelamp/core';
import { create } from 'zustand';
import type { ReadStatus } from '@/sync/useRecords';

export interface PatchState {
    /** The whole studio, because tie lines cross rooms. Empty until `isLoaded`. */
    graph: PatchGraph;
    /** Every read has data. */
    isLoaded: boolean;
    /** In display order, without archived rooms. */
    activeRooms: Room[];
    roomsById: Map<string, Room>;
    reads: ReadStatus[];
    /** Whether a queued edit changes the device or port. */
    isPending(id: string): boolean;
}

/** `PatchBackground` writes this store, so that the graph is built once per change and not once per open screen. */
export const usePatch = create<PatchState>(() => ({
    graph: buildPatchGraph([], [], []),
    isLoaded: false,
    activeRooms: [],
    roomsById: new Map(),
    reads: [{ isLoading: true, error: null, refetch: () => undefined }],
    isPending: () => false,
}));
