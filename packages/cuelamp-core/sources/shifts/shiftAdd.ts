import { z } from 'zod';
import { defineEdit } from '../edits/edit';
import { idSchema, instantSchema } from '../fields';
import { getRecord } from '../records/reads';
import { Refusal } from '../refusal';
import { memberType } from '../team/member';
import { isOwnerOrManager } from '../team/permissions';
import { shiftReasonSchema } from './shiftCorrection';
import { buildShiftInsert } from './shiftTimes';

/** Without `clockOut`, it clocks the member in. */
export const shiftAddEdit = defineEdit({
    name: 'shift.add',
    title: 'Add a missed shift',
    method: 'POST',
    path: 'members/:memberId/shifts',
    input: z.object({
        id: idSchema,
        memberId: idSchema,
        clockIn: instantSchema,
        clockOut: instantSchema.nullable().default(null),
        reason: shiftReasonSchema,
    }),
    isAllowed: isOwnerOrManager,
    *decide({ reason, ...times }, context) {
        const member = yield* getRecord(memberType, times.memberId);
        if (!member.active && times.clockOut === null) {
            throw new Refusal('member_inactive', `${member.displayName} is no longer on the team.`);
        }
        const { change, period } = yield* buildShiftInsert(times, context);
        return { changes: [change], summary: `Add a shift for ${member.displayName} on ${period}: “${reason}”` };
    },
});
