import { defineEdit } from '../edits/edit';
import { clientInputSchema, createClientRecord } from './client';
import { canEditSchedule } from './sessionRules';

export const clientCreateEdit = defineEdit({
    name: 'client.create',
    title: 'Add a client',
    method: 'POST',
    path: 'clients',
    input: clientInputSchema,
    isAllowed: canEditSchedule,
    decide: (client) => ({ changes: [createClientRecord(client)], summary: `Add the client ${client.name}` }),
});
