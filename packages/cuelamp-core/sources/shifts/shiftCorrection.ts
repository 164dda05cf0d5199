import { z } from 'zod';
import { idSchema, instantSchema, noteSchema } from '../fields';
import { defineList } from '../records/list';
import { baseRecordSchema, defineRecordType } from '../records/recordType';
import { Refusal } from '../refusal';
import { isOwnerOrManager } from '../team/permissions';

export const shiftReasonSchema = noteSchema.min(1, 'Give a reason.');

/** A member's request to change one of their shifts or to add a missed one. */
const shiftCorrectionSchema = baseRecordSchema.extend({
    memberId: idSchema,
    /** Null for a missed shift. */
    shiftId: idSchema.nullable(),
    /** The requested times. Null leaves that time of the shift as it is. */
    clockIn: instantSchema.nullable(),
    clockOut: instantSchema.nullable(),
    reason: noteSchema,
    requestedAt: instantSchema,
    status: z.enum(['pending', 'approved', 'declined']),
    reviewedBy: idSchema.nullable(),
    reviewedAt: instantSchema.nullable(),
    reviewReason: noteSchema,
});
export type ShiftCorrection = z.infer<typeof shiftCorrectionSchema>;

export const shiftCorrectionType = defineRecordType({
    collection: 'shift-corrections',
    label: 'request',
    schema: shiftCorrectionSchema,
    getReadFilter: ({ actor }) => (isOwnerOrManager(actor) ? {} : { memberId: actor.memberId }),
});

export const shiftCorrectionList = defineList({
    recordType: shiftCorrectionType,
    params: z
        .object({ memberId: idSchema, status: shiftCorrectionSchema.shape.status, reviewedFrom: instantSchema })
        .partial(),
    buildQuery: ({ memberId, status, reviewedFrom }) => ({
        where: { memberId, status, reviewedAt: { gte: reviewedFrom } },
        orderBy: { field: 'requestedAt', direction: 'desc' },
    }),
});

export function assertCorrectionPending({ status }: ShiftCorrection): void {
    if (status !== 'pending') throw new Refusal('already_reviewed', `This request was already ${status}.`);
}
