import { z } from 'zod';
import { defineEdit } from '../edits/edit';
import { idSchema } from '../fields';
import { updateRecord } from '../records/changes';
import { getRecord } from '../records/reads';
import { describeSession, isSessionActive, sessionType } from './session';
import { canEditSchedule } from './sessionRules';

export const sessionCancelEdit = defineEdit({
    name: 'session.cancel',
    title: 'Cancel a session',
    method: 'POST',
    path: 'sessions/:id/cancel',
    input: z.object({ id: idSchema }),
    isAllowed: canEditSchedule,
    *decide({ id }, { timezone }) {
        const session = yield* getRecord(sessionType, id);
        return {
            changes: isSessionActive(session) ? [updateRecord(sessionType, session, { status: 'cancelled' })] : [],
            summary: `Cancel ${describeSession(session, timezone)}`,
        };
    },
});
