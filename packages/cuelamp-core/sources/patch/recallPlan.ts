import { listConnectedPorts, listRoomCables, type Cable, type PatchGraph } from './patchGraph';
import { arePortsCompatible } from './port';
import type { SavedCable, SavedPatch } from './savedPatch';

/** The difference between a room's current patch and a saved one. */
export interface RecallPlan {
    cablesToPull: Cable[];
    cablesToAdd: Cable[];
    unchangedCables: Cable[];
    /** Saved cables with an end that was deleted or that now carries another signal. */
    skippedCables: SavedCable[];
    /** There is nothing to pull or to add. */
    isCurrent: boolean;
}

export function planRecall(graph: PatchGraph, savedPatch: Pick<SavedPatch, 'roomId' | 'cables'>): RecallPlan {
    const cablesToAdd: Cable[] = [];
    const unchangedCables: Cable[] = [];
    const skippedCables: SavedCable[] = [];
    const cablesToPull = new Map(listRoomCables(graph, savedPatch.roomId).map((cable) => [cable.input.id, cable]));

    for (const savedCable of savedPatch.cables) {
        const [output, input] = [graph.ports.get(savedCable.fromPortId), graph.ports.get(savedCable.toPortId)];
        if (output?.direction !== 'output' || !input || !arePortsCompatible(output, input)) {
            skippedCables.push(savedCable);
            continue;
        }
        const [currentSource] = listConnectedPorts(graph, input);
        if (currentSource?.id === output.id) {
            unchangedCables.push({ output, input });
            cablesToPull.delete(input.id);
            continue;
        }
        cablesToAdd.push({ output, input });
        // The far input of a tie line may be fed by a cable that has no end in this room.
        if (currentSource) cablesToPull.set(input.id, { output: currentSource, input });
    }
    const isCurrent = cablesToPull.size === 0 && cablesToAdd.length === 0;
    return { cablesToPull: [...cablesToPull.values()], cablesToAdd, unchangedCables, skippedCables, isCurrent };
}
