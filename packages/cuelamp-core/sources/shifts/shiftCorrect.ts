import { z } from 'zod';
import { defineEdit } from '../edits/edit';
import { idSchema, instantSchema } from '../fields';
import { getRecord } from '../records/reads';
import { isOwnerOrManager } from '../team/permissions';
import { shiftType } from './shift';
import { shiftReasonSchema } from './shiftCorrection';
import { describeMemberShift } from './shiftDescribe';
import { buildShiftUpdate, createNoTimeRefusal } from './shiftTimes';

export const shiftCorrectEdit = defineEdit({
    name: 'shift.correct',
    title: 'Correct a shift',
    method: 'PATCH',
    path: 'shifts/:id',
    input: z.object({
        id: idSchema,
        clockIn: instantSchema.optional(),
        clockOut: instantSchema.optional(),
        reason: shiftReasonSchema,
    }),
    isAllowed: isOwnerOrManager,
    *decide({ id, clockIn, clockOut, reason }, context) {
        if (!clockIn && !clockOut) throw createNoTimeRefusal();
        const shift = yield* getRecord(shiftType, id);
        const { change, period } = yield* buildShiftUpdate(shift, { clockIn, clockOut }, context);
        return {
            changes: [change],
            summary: `Change ${yield* describeMemberShift(shift.memberId)} to ${period}: “${reason}”`,
        };
    },
});
