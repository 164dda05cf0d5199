import { z } from 'zod';
import { defineEdit } from '../edits/edit';
import { idSchema, instantSchema } from '../fields';
import { formatDateTime } from '../time/formatting';
import { canEditSchedule, getEditableSession, moveSession } from './sessionRules';

export const sessionRescheduleEdit = defineEdit({
    name: 'session.reschedule',
    title: 'Reschedule a session',
    method: 'POST',
    path: 'sessions/:id/reschedule',
    input: z.object({ id: idSchema, start: instantSchema, end: instantSchema, roomId: idSchema.optional() }),
    isAllowed: canEditSchedule,
    *decide({ id, start, end, roomId }, context) {
        const session = yield* getEditableSession(id);
        return {
            changes: yield* moveSession(session, { start, end, roomId }, context),
            summary: `Move ${session.clientName} to ${formatDateTime(start, context.timezone)}`,
        };
    },
});
