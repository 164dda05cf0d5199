import { z } from 'zod';
import { defineEdit } from '../edits/edit';
import { idSchema } from '../fields';
import { createRecord } from '../records/changes';
import { findRecords } from '../records/reads';
import { Refusal } from '../refusal';
import { formatDateTime } from '../time/formatting';
import { getDurationMs, MINUTE_MS } from '../time/instants';
import { allowEveryMember } from '../team/permissions';
import { isShiftEmpty, shiftSourceSchema, shiftType } from './shift';

/** A clock-in this close before the previous clock-out is treated as clock skew between two devices. */
const CLOCK_SKEW_TOLERANCE_MS = MINUTE_MS;

export const shiftClockInEdit = defineEdit({
    name: 'shift.clockIn',
    title: 'Clock in',
    method: 'POST',
    path: 'shifts',
    input: z.object({ id: idSchema, source: shiftSourceSchema }),
    isAllowed: allowEveryMember,
    *decide({ id, source }, { actor, editedAt, now, timezone }) {
        const laterShifts = yield* findRecords(
            shiftType,
            { memberId: actor.memberId, or: [{ clockOut: null }, { clockOut: { gt: editedAt } }] },
            { orderBy: { field: 'clockIn', direction: 'desc' } },
        );
        const overlappingShift = laterShifts.find((shift) => !isShiftEmpty(shift));
        if (overlappingShift?.clockOut === null) {
            const since = formatDateTime(overlappingShift.clockIn, timezone);
            throw new Refusal('shift_already_open', `You’re already clocked in, since ${since}.`);
        }
        const clockIn = overlappingShift?.clockOut ?? editedAt;
        if (getDurationMs(editedAt, clockIn) > CLOCK_SKEW_TOLERANCE_MS) {
            throw new Refusal(
                'shift_overlap',
                `This overlaps your shift that ended ${formatDateTime(clockIn, timezone)}.`,
            );
        }
        return {
            changes: [
                createRecord(shiftType, {
                    id,
                    memberId: actor.memberId,
                    clockIn,
                    clockOut: null,
                    source,
                    clockInReceivedAt: now,
                    clockOutReceivedAt: null,
                }),
            ],
            summary: `Clock in, ${formatDateTime(clockIn, timezone)}`,
        };
    },
});
