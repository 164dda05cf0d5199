import { defineEdit } from '../edits/edit';
import { updateRecord, updateRecordIfLatest } from '../records/changes';
import { findRecords, getRecord } from '../records/reads';
import { clientInputSchema, clientType, normalizeName } from './client';
import { sessionType } from './session';
import { canEditSchedule } from './sessionRules';

export const clientUpdateEdit = defineEdit({
    name: 'client.update',
    title: 'Edit a client',
    method: 'PATCH',
    path: 'clients/:id',
    input: clientInputSchema.partial({ name: true }),
    isAllowed: canEditSchedule,
    *decide({ id, name, email, phone }, { editedAt }) {
        const client = yield* getRecord(clientType, id);
        const normalizedName = name && normalizeName(name);
        // Sessions hold a copy of the name, because members without schedule.edit cannot read clients.
        const staleSessions = name ? yield* findRecords(sessionType, { clientId: id, clientName: { not: name } }) : [];
        return {
            changes: [
                updateRecordIfLatest(clientType, client, { name, normalizedName, email, phone }, editedAt),
                ...staleSessions.map((session) => updateRecord(sessionType, session, { clientName: name })),
            ],
            summary: `Edit the client ${name ?? client.name}`,
        };
    },
});
