import { z } from 'zod';
import { defineEdit } from '../edits/edit';
import { idSchema } from '../fields';
import { updateConnections } from './connectionsUpdate';
import { canEditPatch } from './device';

/** Names the input, not the connection, so that it also wins over an earlier connect that this device has not seen. */
export const portDisconnectEdit = defineEdit({
    name: 'port.disconnect',
    title: 'Disconnect an input',
    method: 'POST',
    path: 'ports/:id/disconnect',
    input: z.object({ id: idSchema }),
    isAllowed: canEditPatch,
    decide: ({ id }, context) => updateConnections([{ fromPortId: null, toPortId: id }], context),
});
