import { z } from 'zod';
import { defineEdit } from '../edits/edit';
import { idSchema, instantSchema } from '../fields';
import { Refusal } from '../refusal';
import { formatDateTime } from '../time/formatting';
import { canEditSchedule, getEditableSession, moveSession } from './sessionRules';
import { assertValidSessionInterval } from './slot';

export const sessionExtendEdit = defineEdit({
    name: 'session.extend',
    title: 'Extend a session',
    method: 'POST',
    path: 'sessions/:id/extend',
    input: z.object({
        id: idSchema,
        end: instantSchema,
        /** The start that the sender saw. Without it, a queued `end` could stretch a session that has since moved. */
        expectedStart: instantSchema.optional(),
    }),
    isAllowed: canEditSchedule,
    *decide({ id, end, expectedStart }, context) {
        const { timezone } = context;
        const session = yield* getEditableSession(id);
        if (expectedStart && expectedStart !== session.start) {
            throw new Refusal(
                'session_moved',
                `This session has since moved to ${formatDateTime(session.start, timezone)}.`,
            );
        }
        assertValidSessionInterval({ start: session.start, end });
        if (end < session.end) {
            throw new Refusal(
                'end_not_later',
                `This session already runs until ${formatDateTime(session.end, timezone)}. Reschedule it to end earlier.`,
                { field: 'end' },
            );
        }
        return {
            changes: end === session.end ? [] : yield* moveSession(session, { end }, context),
            summary: `Extend ${session.clientName} to ${formatDateTime(end, timezone)}`,
        };
    },
});
