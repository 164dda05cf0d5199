import { z } from 'zod';
import { defineEdit } from '../edits/edit';
import { idSchema } from '../fields';
import { updateRecordIfLatest } from '../records/changes';
import { getRecord } from '../records/reads';
import { isOwnerOrManager } from '../team/permissions';
import { isShiftEmpty, shiftType } from './shift';
import { shiftReasonSchema } from './shiftCorrection';
import { describeMemberShift, describeShiftPeriod } from './shiftDescribe';

/** Sets the length of a mistaken shift to zero. The record stays, so that its history remains readable. */
export const shiftVoidEdit = defineEdit({
    name: 'shift.void',
    title: 'Void a shift',
    method: 'POST',
    path: 'shifts/:id/void',
    input: z.object({ id: idSchema, reason: shiftReasonSchema }),
    isAllowed: isOwnerOrManager,
    *decide({ id, reason }, { editedAt, timezone }) {
        const shift = yield* getRecord(shiftType, id);
        const patch = { clockIn: shift.clockIn, clockOut: shift.clockIn, clockOutReceivedAt: null };
        const period = describeShiftPeriod(shift.clockIn, shift.clockOut, timezone);
        return {
            changes: isShiftEmpty(shift) ? [] : [updateRecordIfLatest(shiftType, shift, patch, editedAt)],
            summary: `Void ${yield* describeMemberShift(shift.memberId)} on ${period}: “${reason}”`,
        };
    },
});
