import { z } from 'zod';
import { defineEdit } from '../edits/edit';
import { idSchema, instantSchema } from '../fields';
import { updateRecordIfLatest } from '../records/changes';
import { getRecord } from '../records/reads';
import { isOwnerOrManager } from '../team/permissions';
import { plannedShiftType } from './plannedShift';
import { validatePlannedShift } from './plannedShiftValidate';
import { describeMemberShift, describeShiftPeriod } from './shiftDescribe';

export const plannedShiftUpdateEdit = defineEdit({
    name: 'plannedShift.update',
    title: 'Change a planned shift',
    method: 'PATCH',
    path: 'planned-shifts/:id',
    input: z.object({ id: idSchema, memberId: idSchema, start: instantSchema, end: instantSchema }),
    isAllowed: isOwnerOrManager,
    *decide({ id, memberId, start, end }, { editedAt, timezone }) {
        const plannedShift = yield* getRecord(plannedShiftType, id);
        yield* validatePlannedShift({ id, memberId, start, end }, timezone);
        return {
            changes: [updateRecordIfLatest(plannedShiftType, plannedShift, { memberId, start, end }, editedAt)],
            summary: `Plan ${yield* describeMemberShift(memberId)} for ${describeShiftPeriod(start, end, timezone)}`,
        };
    },
});
