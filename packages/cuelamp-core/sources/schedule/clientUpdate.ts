import { defineEdit } from '../edits/edit';
import { normalizeName } from '../names';
import { savedPatchType } from '../patch/savedPatch';
import { updateRecord, updateRecordIfLatest, type Change } from '../records/changes';
import { findRecords, getRecord, type Reading } from '../records/reads';
import { clientInputSchema, clientType } from './client';
import { sessionType } from './session';
import { canEditSchedule } from './sessionRules';

/** Sessions and their saved patches hold a copy of the name, because members without schedule.edit cannot read clients. */
function* listNameCopyUpdates(clientId: string, name: string): Reading<Change[]> {
    const sessions = yield* findRecords(sessionType, { clientId, clientName: { not: name } });
    const savedPatches = yield* findRecords(savedPatchType, { sessionId: { in: sessions.map(({ id }) => id) } });
    return [
        ...sessions.map((session) => updateRecord(sessionType, session, { clientName: name })),
        ...savedPatches.map((savedPatch) => updateRecord(savedPatchType, savedPatch, { name })),
    ];
}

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
        return {
            changes: [
                updateRecordIfLatest(clientType, client, { name, normalizedName, email, phone }, editedAt),
                ...(name ? yield* listNameCopyUpdates(id, name) : []),
            ],
            summary: `Edit the client ${name ?? client.name}`,
        };
    },
});
