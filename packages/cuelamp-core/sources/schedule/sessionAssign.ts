import { z } from 'zod';
import { defineEdit } from '../edits/edit';
import { idSchema } from '../fields';
import { updateRecordIfLatest } from '../records/changes';
import { describeSession, sessionType } from './session';
import { canEditSchedule, getEditableSession, getEligibleEngineer } from './sessionRules';

export const sessionAssignEdit = defineEdit({
    name: 'session.assign',
    title: 'Assign an engineer',
    method: 'POST',
    path: 'sessions/:id/assign',
    input: z.object({ id: idSchema, engineerId: idSchema.nullable() }),
    isAllowed: canEditSchedule,
    *decide({ id, engineerId }, { editedAt, timezone }) {
        const session = yield* getEditableSession(id);
        const engineer = engineerId ? yield* getEligibleEngineer(engineerId) : null;
        const description = describeSession(session, timezone);
        return {
            changes: [updateRecordIfLatest(sessionType, session, { engineerId }, editedAt)],
            summary: engineer
                ? `Assign ${engineer.displayName} to ${description}`
                : `Remove the engineer from ${description}`,
        };
    },
});
