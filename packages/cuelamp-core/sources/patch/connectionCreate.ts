import { z } from 'zod';
import { defineEdit } from '../edits/edit';
import { idSchema } from '../fields';
import { canEditPatch } from './device';
import { formatPortName, getPort, listConnectedPorts } from './patchGraph';
import { loadCableGraph } from './patchGraphLoad';
import { assignSources } from './sourceAssignment';

export const connectionCreateEdit = defineEdit({
    name: 'connection.create',
    title: 'Connect two ports',
    method: 'POST',
    path: 'connections',
    input: z.object({ id: idSchema, fromPortId: idSchema, toPortId: idSchema }),
    isAllowed: canEditPatch,
    *decide({ id, fromPortId, toPortId }, context) {
        const graph = yield* loadCableGraph([{ fromPortId, toPortId }]);
        const [output, input] = [getPort(graph, fromPortId), getPort(graph, toPortId)];
        const replacedSource = listConnectedPorts(graph, input).find((source) => source.id !== output.id);
        const replacement = replacedSource ? `, replacing ${formatPortName(graph, replacedSource)}` : '';
        const summary = `Connect ${formatPortName(graph, output)} to ${formatPortName(graph, input)}${replacement}`;
        return assignSources(graph, [{ input, output, connectionId: id }], summary, context);
    },
});
