import type { Device } from './device';
import { getPortDevice, listConnectedPorts, type PatchGraph } from './patchGraph';
import type { Port } from './port';

/** One pass through a device: a pair of ports, or a single unpaired port at an end of the path. */
export interface SignalStage {
    /** Unique within a path. */
    id: string;
    device: Device;
    /** The input, then the output. */
    ports: [Port] | [Port, Port];
    /** The stage already appears in the path, so the trace stops here. */
    isLoop: boolean;
}

interface SignalBranch {
    /** The output at which the branch leaves an earlier one. Undefined for the main branch. */
    splitOutput?: Port;
    stages: SignalStage[];
}

/** Returns the stage that contains `port` and records it in `visitedIds`. */
function visitStage(graph: PatchGraph, port: Port, visitedIds: Set<string>): SignalStage {
    const pairedPort = graph.pairedPortsByPortId.get(port.id);
    const ports: SignalStage['ports'] = pairedPort ? [port, pairedPort] : [port];
    if (port.direction === 'output') ports.reverse();

    const isLoop = visitedIds.has(ports[0].id);
    visitedIds.add(ports[0].id);
    return { id: isLoop ? `loop/${port.id}` : ports[0].id, device: getPortDevice(graph, port), ports, isLoop };
}

/** Lists the ports that are connected to the stage's input or output. */
function listNeighbors(graph: PatchGraph, stage: SignalStage, direction: Port['direction']): Port[] {
    const port = stage.ports.find((candidate) => candidate.direction === direction);
    return port && !stage.isLoop ? listConnectedPorts(graph, port) : [];
}

/**
 * Traces the signal at `port` to its origin and to all its destinations, through paired ports only.
 * The first branch runs through `port`. Each further destination of an output starts another branch.
 */
export function traceSignalPath(graph: PatchGraph, port: Port): [SignalBranch, ...SignalBranch[]] {
    const visitedIds = new Set<string>();
    const branchInputs: Port[] = [];

    function followSignal(start: SignalStage, direction: Port['direction']): SignalStage[] {
        const stages: SignalStage[] = [];
        let neighbors = listNeighbors(graph, start, direction);
        while (neighbors[0]) {
            const stage = visitStage(graph, neighbors[0], visitedIds);
            stages.push(stage);
            branchInputs.push(...neighbors.slice(1));
            neighbors = listNeighbors(graph, stage, direction);
        }
        return stages;
    }

    const startStage = visitStage(graph, port, visitedIds);
    const downstreamStages = followSignal(startStage, 'output');
    const branches: SignalBranch[] = [];
    // `followSignal` appends to `branchInputs`, and the loop also visits those elements.
    for (const input of branchInputs) {
        const firstStage = visitStage(graph, input, visitedIds);
        const [splitOutput] = listConnectedPorts(graph, input);
        branches.push({ splitOutput, stages: [firstStage, ...followSignal(firstStage, 'output')] });
    }
    // Upstream is traced last, so that the stages of a loop through `port` are listed downstream, with their branches.
    const upstreamStages = followSignal(startStage, 'input').reverse();
    return [{ stages: [...upstreamStages, startStage, ...downstreamStages] }, ...branches];
}
