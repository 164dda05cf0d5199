import { doIntervalsOverlap } from '../schedule/slot';
import { addMinutes } from '../time/instants';
import type { ExpectedShift } from './expectedShift';
import { isShiftEmpty, type Shift } from './shift';

const ARRIVAL_GRACE_MINUTES = 10;

type WorkedShift = Pick<Shift, 'memberId' | 'clockIn' | 'clockOut'>;

function coversExpectedShift(shift: WorkedShift, expected: ExpectedShift, now: string): boolean {
    if (shift.memberId !== expected.memberId || isShiftEmpty(shift)) return false;
    return doIntervalsOverlap({ start: shift.clockIn, end: shift.clockOut ?? now }, expected);
}

/** Returns the first expected shift that has not ended and that none of `shifts` overlaps. */
export function findNextExpectedShift(
    expectedShifts: ExpectedShift[],
    shifts: WorkedShift[],
    now: string,
): ExpectedShift | undefined {
    return expectedShifts.find(
        (expected) => expected.end > now && !shifts.some((shift) => coversExpectedShift(shift, expected, now)),
    );
}

export function isArrivalOverdue({ start }: ExpectedShift, now: string): boolean {
    return now >= addMinutes(start, ARRIVAL_GRACE_MINUTES);
}
