import { z } from 'zod';
import { defineEdit } from '../edits/edit';
import { idSchema } from '../fields';
import { deleteRecord } from '../records/changes';
import { getRecord } from '../records/reads';
import { createForbiddenRefusal } from '../refusal';
import { allowEveryMember } from '../team/permissions';
import { shiftType } from './shift';
import { assertCorrectionPending, shiftCorrectionType } from './shiftCorrection';

export const shiftCorrectionWithdrawEdit = defineEdit({
    name: 'shiftCorrection.withdraw',
    title: 'Withdraw a correction request',
    method: 'DELETE',
    path: 'shift-corrections/:id',
    input: z.object({ id: idSchema }),
    isAllowed: allowEveryMember,
    *decide({ id }, { actor }) {
        const correction = yield* getRecord(shiftCorrectionType, id);
        if (correction.memberId !== actor.memberId) {
            throw createForbiddenRefusal('You can only withdraw your own requests.');
        }
        assertCorrectionPending(correction);
        return {
            changes: [deleteRecord(shiftCorrectionType, correction)],
            historySubjects: { recordType: shiftType, ids: correction.shiftId ? [correction.shiftId] : [] },
            summary: 'Withdraw a correction request',
        };
    },
});
