import { z } from 'zod';
import { defineEdit } from '../edits/edit';
import { idSchema } from '../fields';
import { updateConnections } from './connectionsUpdate';
import { canEditPatch } from './device';

export const connectionCreateEdit = defineEdit({
    name: 'connection.create',
    title: 'Connect two ports',
    method: 'POST',
    path: 'connections',
    input: z.object({ id: idSchema, fromPortId: idSchema, toPortId: idSchema }),
    isAllowed: canEditPatch,
    decide: (connection, context) => updateConnections([connection], context),
});
