import { z } from 'zod';
import { defineEdit, type EditContext } from '../edits/edit';
import { idSchema, noteSchema } from '../fields';
import { updateRecord, type Change } from '../records/changes';
import { getRecord } from '../records/reads';
import { isOwnerOrManager } from '../team/permissions';
import { shiftType } from './shift';
import {
    assertCorrectionPending,
    shiftCorrectionType,
    shiftReasonSchema,
    type ShiftCorrection,
} from './shiftCorrection';
import { describeMemberShift } from './shiftDescribe';
import { buildCorrectionWrite } from './shiftTimes';

function buildReviewChange(
    correction: ShiftCorrection,
    review: Pick<ShiftCorrection, 'status' | 'reviewReason'>,
    { actor, editedAt }: EditContext,
): Change {
    return updateRecord(shiftCorrectionType, correction, {
        ...review,
        reviewedBy: actor.memberId,
        reviewedAt: editedAt,
    });
}

/** An empty `reason` adopts the reason of the request. */
export const shiftCorrectionApproveEdit = defineEdit({
    name: 'shiftCorrection.approve',
    title: 'Approve a correction',
    method: 'POST',
    path: 'shift-corrections/:id/approve',
    input: z.object({ id: idSchema, reason: noteSchema.default('') }),
    isAllowed: isOwnerOrManager,
    *decide({ id, reason }, context) {
        const correction = yield* getRecord(shiftCorrectionType, id);
        assertCorrectionPending(correction);
        const { change, period } = yield* buildCorrectionWrite(correction, context);
        const subject = yield* describeMemberShift(correction.memberId);
        return {
            changes: [change, buildReviewChange(correction, { status: 'approved', reviewReason: reason }, context)],
            summary: `Approve ${subject} as ${period}: “${reason || correction.reason}”`,
        };
    },
});

export const shiftCorrectionDeclineEdit = defineEdit({
    name: 'shiftCorrection.decline',
    title: 'Decline a correction',
    method: 'POST',
    path: 'shift-corrections/:id/decline',
    input: z.object({ id: idSchema, reason: shiftReasonSchema }),
    isAllowed: isOwnerOrManager,
    *decide({ id, reason }, context) {
        const correction = yield* getRecord(shiftCorrectionType, id);
        assertCorrectionPending(correction);
        return {
            changes: [buildReviewChange(correction, { status: 'declined', reviewReason: reason }, context)],
            historySubjects: { recordType: shiftType, ids: correction.shiftId ? [correction.shiftId] : [] },
            summary: `Decline the request about ${yield* describeMemberShift(correction.memberId)}: “${reason}”`,
        };
    },
});
