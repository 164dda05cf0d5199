import { z } from 'zod';
import { flagSchema, idSchema, instantSchema } from '../fields';
import { defineList } from '../records/list';
import { baseRecordSchema, defineRecordType } from '../records/recordType';
import { isOwnerOrManager } from '../team/permissions';
import { getDurationMs, HOUR_MS } from '../time/instants';

const SHIFT_FLAG_THRESHOLD_MS = 16 * HOUR_MS;

export const shiftSourceSchema = z.enum(['app', 'lockscreen', 'web']);

const shiftSchema = baseRecordSchema.extend({
    memberId: idSchema,
    clockIn: instantSchema,
    clockOut: instantSchema.nullable(),
    /** Where the latest punch came from. */
    source: shiftSourceSchema,
    /** When each punch reached the server. Null for a time that was not punched. */
    clockInReceivedAt: instantSchema.nullable(),
    clockOutReceivedAt: instantSchema.nullable(),
});
export type Shift = z.infer<typeof shiftSchema>;

export const shiftType = defineRecordType({
    collection: 'shifts',
    label: 'shift',
    schema: shiftSchema,
    getReadFilter: ({ actor }) =>
        isOwnerOrManager(actor) ? {} : { or: [{ memberId: actor.memberId }, { clockOut: null }] },
    canReadHistory: (shift, { actor }) => isOwnerOrManager(actor) || shift.memberId === actor.memberId,
});

/** `from` and `to` bound the clock-in time, because a shift counts on the day it began. */
export const shiftList = defineList({
    recordType: shiftType,
    params: z.object({ open: flagSchema, memberId: idSchema, from: instantSchema, to: instantSchema }).partial(),
    buildQuery: ({ open, memberId, from, to }) => ({
        where: {
            memberId,
            clockIn: { gte: from, lt: to },
            ...(open !== undefined && { clockOut: open ? null : { not: null } }),
        },
        orderBy: { field: 'clockIn', direction: 'asc' },
    }),
});

export function getShiftDurationMs(shift: Pick<Shift, 'clockIn' | 'clockOut'>, now: string): number {
    return Math.max(0, getDurationMs(shift.clockIn, shift.clockOut ?? now));
}

export function isShiftFlagged(shift: Pick<Shift, 'clockIn' | 'clockOut'>, now: string): boolean {
    return shift.clockOut === null && getShiftDurationMs(shift, now) >= SHIFT_FLAG_THRESHOLD_MS;
}

/** A shift of zero length, such as a voided one, overlaps nothing. */
export function isShiftEmpty(shift: Pick<Shift, 'clockIn' | 'clockOut'>): boolean {
    return shift.clockOut === shift.clockIn;
}

export function truncateToMinute(instant: string): string {
    return `${instant.slice(0, 16)}:00.000Z`;
}

/** True when one of the shift's times was entered instead of punched. */
export function isShiftEdited(shift: Shift): boolean {
    return shift.clockInReceivedAt === null || (shift.clockOut !== null && shift.clockOutReceivedAt === null);
}
