import {
    doIntervalsOverlap,
    getEarlier,
    getLater,
    isShiftEmpty,
    shiftClockInEdit,
    shiftClockOutEdit,
    type Shift,
} from '@cuelamp/core';
import type { Notice } from '@/sync/editQueue';
import { suggestClockOut, type ShiftTimes } from './shiftTimesForm';

export interface RefusedClockIn extends ShiftTimes {
    /** The edit ids of the notices that hold these times. */
    noticeIds: string[];
}

/** Pairs each refused clock-in with the refused clock-out of the same local shift, if there is one. */
export function listRefusedClockIns(notices: Notice[]): RefusedClockIn[] {
    const edits = notices.map(({ edit }) => edit);
    return edits
        .filter(({ name }) => name === shiftClockInEdit.name)
        .map((clockIn) => {
            const clockOuts = edits.filter(
                ({ name, payload }) => name === shiftClockOutEdit.name && payload.id === clockIn.payload.id,
            );
            return {
                clockIn: clockIn.createdAt,
                clockOut: clockOuts[0]?.createdAt ?? null,
                noticeIds: [clockIn, ...clockOuts].map(({ id }) => id),
            };
        });
}

/** Proposes extending the shift that the refused times overlap to cover them, or else a missed shift. */
export function proposeCorrection(
    refused: ShiftTimes,
    shifts: Shift[],
    now: string,
): { shift?: Shift; times: ShiftTimes } {
    const refusedPeriod = { start: refused.clockIn, end: refused.clockOut ?? suggestClockOut(refused.clockIn, now) };
    const shift = shifts.find(
        (candidate) =>
            !isShiftEmpty(candidate) &&
            doIntervalsOverlap({ start: candidate.clockIn, end: candidate.clockOut ?? now }, refusedPeriod),
    );
    if (!shift) return { times: { clockIn: refusedPeriod.start, clockOut: refusedPeriod.end } };

    const clockOut =
        shift.clockOut && refused.clockOut
            ? getLater(shift.clockOut, refused.clockOut)
            : (shift.clockOut ?? refused.clockOut);
    return { shift, times: { clockIn: getEarlier(shift.clockIn, refused.clockIn), clockOut } };
}
