import { z } from 'zod';
import { defineEdit } from '../edits/edit';
import { idSchema } from '../fields';
import { deleteRecord } from '../records/changes';
import { getRecord } from '../records/reads';
import { isOwnerOrManager } from '../team/permissions';
import { plannedShiftType } from './plannedShift';
import { describeMemberShift, describeShiftPeriod } from './shiftDescribe';

export const plannedShiftDeleteEdit = defineEdit({
    name: 'plannedShift.delete',
    title: 'Remove a planned shift',
    method: 'DELETE',
    path: 'planned-shifts/:id',
    input: z.object({ id: idSchema }),
    isAllowed: isOwnerOrManager,
    *decide({ id }, { timezone }) {
        const plannedShift = yield* getRecord(plannedShiftType, id);
        const period = describeShiftPeriod(plannedShift.start, plannedShift.end, timezone);
        return {
            changes: [deleteRecord(plannedShiftType, plannedShift)],
            summary: `Remove ${yield* describeMemberShift(plannedShift.memberId)} from the plan: ${period}`,
        };
    },
});
