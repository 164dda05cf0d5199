import { z } from 'zod';
import { defineEdit } from '../edits/edit';
import { idSchema } from '../fields';
import { updateRecord } from '../records/changes';
import { describeSession, sessionType } from './session';
import { canEditSchedule, getEditableSession } from './sessionRules';

export const sessionConfirmEdit = defineEdit({
    name: 'session.confirm',
    title: 'Confirm a session',
    method: 'POST',
    path: 'sessions/:id/confirm',
    input: z.object({ id: idSchema }),
    isAllowed: canEditSchedule,
    *decide({ id }, { timezone }) {
        const session = yield* getEditableSession(id);
        return {
            changes:
                session.status === 'tentative' ? [updateRecord(sessionType, session, { status: 'confirmed' })] : [],
            summary: `Confirm ${describeSession(session, timezone)}`,
        };
    },
});
