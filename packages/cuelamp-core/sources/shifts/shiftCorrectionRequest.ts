import { z } from 'zod';
import { defineEdit } from '../edits/edit';
import { idSchema, instantSchema } from '../fields';
import { createRecord } from '../records/changes';
import { findRecords } from '../records/reads';
import { Refusal } from '../refusal';
import { allowEveryMember } from '../team/permissions';
import { shiftType } from './shift';
import { shiftCorrectionType, shiftReasonSchema } from './shiftCorrection';
import { buildCorrectionWrite, createNoTimeRefusal } from './shiftTimes';

const MAX_PENDING_REQUESTS = 50;

export const shiftCorrectionRequestEdit = defineEdit({
    name: 'shiftCorrection.request',
    title: 'Ask for a correction',
    method: 'POST',
    path: 'shift-corrections',
    input: z.object({
        id: idSchema,
        shiftId: idSchema.nullable().default(null),
        clockIn: instantSchema.nullable().default(null),
        clockOut: instantSchema.nullable().default(null),
        reason: shiftReasonSchema,
    }),
    isAllowed: allowEveryMember,
    *decide(input, context) {
        if (!input.clockIn && !input.clockOut) throw createNoTimeRefusal();
        const { memberId } = context.actor;
        const pendingRequests = yield* findRecords(shiftCorrectionType, { memberId, status: 'pending' });
        if (input.shiftId && pendingRequests.some(({ shiftId }) => shiftId === input.shiftId)) {
            throw new Refusal('already_requested', 'A request for this shift is already waiting. Withdraw it first.');
        }
        if (pendingRequests.length >= MAX_PENDING_REQUESTS) {
            throw new Refusal('too_many_requests', `You can have at most ${MAX_PENDING_REQUESTS} requests waiting.`);
        }
        // The write is only validated here. Approval builds it again and applies it.
        const { change, period } = yield* buildCorrectionWrite({ ...input, memberId }, context);
        return {
            changes: [
                createRecord(shiftCorrectionType, {
                    ...input,
                    memberId,
                    requestedAt: context.editedAt,
                    status: 'pending',
                    reviewedBy: null,
                    reviewedAt: null,
                    reviewReason: '',
                }),
            ],
            historySubjects: { recordType: shiftType, ids: [change.id] },
            summary: `Ask for ${input.shiftId ? 'a correction to' : 'a missed shift on'} ${period}: “${input.reason}”`,
        };
    },
});
