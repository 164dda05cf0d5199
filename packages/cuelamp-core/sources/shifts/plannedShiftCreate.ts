import { z } from 'zod';
import { defineEdit } from '../edits/edit';
import { idSchema, instantSchema } from '../fields';
import { formatCount } from '../plural';
import { createRecord } from '../records/changes';
import { getRecord } from '../records/reads';
import { Refusal } from '../refusal';
import { doIntervalsOverlap } from '../schedule/slot';
import { memberType } from '../team/member';
import { isOwnerOrManager } from '../team/permissions';
import { plannedShiftType } from './plannedShift';
import { validatePlannedShift } from './plannedShiftValidate';
import { describeShiftPeriod } from './shiftDescribe';

export const plannedShiftCreateEdit = defineEdit({
    name: 'plannedShift.create',
    title: 'Plan shifts',
    method: 'POST',
    path: 'planned-shifts',
    input: z.object({
        memberId: idSchema,
        shifts: z
            .array(z.object({ id: idSchema, start: instantSchema, end: instantSchema }))
            .min(1, 'Plan at least one shift.')
            .max(7, 'Plan at most 7 shifts at a time.'),
    }),
    isAllowed: isOwnerOrManager,
    *decide({ memberId, shifts }, { timezone }) {
        for (const shift of shifts) {
            yield* validatePlannedShift({ ...shift, memberId }, timezone);
            if (shifts.some((other) => other !== shift && doIntervalsOverlap(shift, other))) {
                throw new Refusal('planned_shift_overlap', 'These shifts overlap each other.');
            }
        }
        const member = yield* getRecord(memberType, memberId);
        const periods = shifts.map(({ start, end }) => describeShiftPeriod(start, end, timezone));
        return {
            changes: shifts.map((shift) => createRecord(plannedShiftType, { ...shift, memberId })),
            summary: `Plan ${formatCount(shifts.length, 'shift')} for ${member.displayName}: ${periods.join('; ')}`,
        };
    },
});
