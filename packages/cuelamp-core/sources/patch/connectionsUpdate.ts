import { z } from 'zod';
import { defineEdit } from '../edits/edit';
import { idSchema } from '../fields';
import { formatCount } from '../plural';
import { createCablesSchema } from './connection';
import { canEditPatch } from './device';
import { getPort, getPortDevice, type PatchGraph } from './patchGraph';
import { loadCableGraph } from './patchGraphLoad';
import type { Port } from './port';
import { assignSources, type SourceAssignment } from './sourceAssignment';

/** "Console · Direct 1 – Direct 8", or "3 devices" for ports of several. */
function describePorts(graph: PatchGraph, ports: Port[]): string {
    const deviceCount = new Set(ports.map(({ deviceId }) => deviceId)).size;
    const [firstPort, lastPort] = [ports[0], ports.at(-1)];
    if (!firstPort || !lastPort || deviceCount > 1) return formatCount(deviceCount, 'device');
    const labels = firstPort === lastPort ? firstPort.label : `${firstPort.label} – ${lastPort.label}`;
    return `${getPortDevice(graph, firstPort).name} · ${labels}`;
}

function summarizeAssignments(graph: PatchGraph, assignments: SourceAssignment[]): string {
    const inputs = assignments.map(({ input }) => input);
    const outputs = assignments.flatMap(({ output }) => output ?? []);
    return outputs.length === inputs.length
        ? `Connect ${formatCount(inputs.length, 'cable')} from ${describePorts(graph, outputs)} to ${describePorts(graph, inputs)}`
        : `${outputs.length === 0 ? 'Disconnect' : 'Repatch'} ${formatCount(inputs.length, 'input')} on ${describePorts(graph, inputs)}`;
}

/** Sets the sources of several inputs at once, such as a run or the undo of one. A null `fromPortId` disconnects. */
export const connectionsUpdateEdit = defineEdit({
    name: 'connections.update',
    title: 'Repatch several inputs',
    method: 'PATCH',
    path: 'connections',
    input: z.object({ cables: createCablesSchema(idSchema.nullable()).min(1, 'Choose at least one input.') }),
    isAllowed: canEditPatch,
    *decide({ cables }, context) {
        const graph = yield* loadCableGraph(cables);
        const assignments = cables.map(({ fromPortId, toPortId }) => ({
            input: getPort(graph, toPortId),
            output: fromPortId ? getPort(graph, fromPortId) : null,
        }));
        return assignSources(graph, assignments, summarizeAssignments(graph, assignments), context);
    },
});
