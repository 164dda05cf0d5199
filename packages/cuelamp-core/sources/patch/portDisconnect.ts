import { z } from 'zod';
import { defineEdit } from '../edits/edit';
import { idSchema } from '../fields';
import { canEditPatch } from './device';
import { formatPortName, getPort, listConnectedPorts } from './patchGraph';
import { loadCableGraph } from './patchGraphLoad';
import { assignSources } from './sourceAssignment';

/** Names the input, not the connection, so that it also wins over an earlier connect that this device has not seen. */
export const portDisconnectEdit = defineEdit({
    name: 'port.disconnect',
    title: 'Disconnect an input',
    method: 'POST',
    path: 'ports/:id/disconnect',
    input: z.object({ id: idSchema }),
    isAllowed: canEditPatch,
    *decide({ id }, context) {
        const graph = yield* loadCableGraph([{ fromPortId: null, toPortId: id }]);
        const input = getPort(graph, id);
        const [source] = listConnectedPorts(graph, input);
        const origin = source ? `${formatPortName(graph, source)} from ` : '';
        const summary = `Disconnect ${origin}${formatPortName(graph, input)}`;
        return assignSources(graph, [{ input, output: null }], summary, context);
    },
});
