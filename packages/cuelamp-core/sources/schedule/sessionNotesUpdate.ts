import { z } from 'zod';
import { defineEdit } from '../edits/edit';
import { idSchema, noteSchema } from '../fields';
import { updateRecordIfLatest } from '../records/changes';
import { describeSession, sessionType } from './session';
import { canEditSchedule, getEditableSession } from './sessionRules';

export const sessionNotesUpdateEdit = defineEdit({
    name: 'session.updateNotes',
    title: 'Edit a session’s notes',
    method: 'PATCH',
    path: 'sessions/:id',
    input: z.object({ id: idSchema, notes: noteSchema }),
    isAllowed: canEditSchedule,
    *decide({ id, notes }, { editedAt, timezone }) {
        const session = yield* getEditableSession(id);
        return {
            changes: [updateRecordIfLatest(sessionType, session, { notes }, editedAt)],
            summary: `Edit the notes of ${describeSession(session, timezone)}`,
        };
    },
});
