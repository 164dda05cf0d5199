import { z } from 'zod';
import { defineEdit, type Decision, type EditContext } from '../edits/edit';
import { idSchema } from '../fields';
import { formatCount } from '../plural';
import type { Reading } from '../records/reads';
import { createCablesSchema } from './connection';
import { canEditPatch } from './device';
import { formatPortName, getPort, getPortDevice, listConnectedPorts, type PatchGraph } from './patchGraph';
import { loadCableGraph, type CableEnds } from './patchGraphLoad';
import type { Port } from './port';
import { assignSources, type SourceAssignment } from './sourceAssignment';

/** "Console", "Console and Interface" or "3 devices". */
function describeDevices(graph: PatchGraph, ports: Port[]): string {
    const deviceNames = new Set(ports.map((port) => getPortDevice(graph, port).name));
    return deviceNames.size > 2 ? formatCount(deviceNames.size, 'device') : [...deviceNames].join(' and ');
}

function summarizeAssignment(graph: PatchGraph, { input, output }: SourceAssignment): string {
    const inputName = formatPortName(graph, input);
    const previousSource = listConnectedPorts(graph, input).find(({ id }) => id !== output?.id);
    const previousName = previousSource && formatPortName(graph, previousSource);
    if (!output) return previousName ? `Disconnect ${previousName} from ${inputName}` : `Disconnect ${inputName}`;
    return `Connect ${formatPortName(graph, output)} to ${inputName}${previousName ? `, replacing ${previousName}` : ''}`;
}

function summarizeAssignments(graph: PatchGraph, assignments: SourceAssignment[]): string {
    if (assignments[0] && assignments.length === 1) return summarizeAssignment(graph, assignments[0]);
    const inputs = assignments.map(({ input }) => input);
    const outputs = assignments.flatMap(({ output }) => output ?? []);
    const destination = describeDevices(graph, inputs);
    if (outputs.length === inputs.length)
        return `Connect ${formatCount(inputs.length, 'cable')} from ${describeDevices(graph, outputs)} to ${destination}`;
    return `${outputs.length === 0 ? 'Disconnect' : 'Repatch'} ${formatCount(inputs.length, 'input')} on ${destination}`;
}

/** The rule of every edit that names cables by their ports. A null `fromPortId` disconnects the input. */
export function* updateConnections(cables: (CableEnds & { id?: string })[], context: EditContext): Reading<Decision> {
    const graph = yield* loadCableGraph(cables);
    const assignments = cables.map(({ id, fromPortId, toPortId }) => ({
        input: getPort(graph, toPortId),
        output: fromPortId ? getPort(graph, fromPortId) : null,
        connectionId: id,
    }));
    return assignSources(graph, assignments, summarizeAssignments(graph, assignments), context);
}

/** Sets the sources of several inputs at once, such as a run or an undo. */
export const connectionsUpdateEdit = defineEdit({
    name: 'connections.update',
    title: 'Repatch inputs',
    method: 'PATCH',
    path: 'connections',
    input: z.object({ cables: createCablesSchema(idSchema.nullable()).min(1, 'Choose at least one input.') }),
    isAllowed: canEditPatch,
    decide: ({ cables }, context) => updateConnections(cables, context),
});
