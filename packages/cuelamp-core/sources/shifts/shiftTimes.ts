// The rules for shift times that are entered in a form instead of punched.
import type { EditContext } from '../edits/edit';
import { deriveId } from '../ids';
import { createRecord, updateRecordIfLatest, type Change } from '../records/changes';
import { findRecords, getRecord, type Reading } from '../records/reads';
import { createForbiddenRefusal, createInvalidInputRefusal, Refusal } from '../refusal';
import { getDurationMs, HOUR_MS } from '../time/instants';
import { isShiftEmpty, shiftType, truncateToMinute, type Shift } from './shift';
import type { ShiftCorrection } from './shiftCorrection';
import { describeShiftPeriod } from './shiftDescribe';

/** Catches a mistyped date before it reaches payroll. */
const MAX_ENTERED_SHIFT_HOURS = 72;

type ShiftTimes = Pick<Shift, 'id' | 'memberId' | 'clockIn' | 'clockOut'>;

interface ShiftWrite {
    change: Change;
    /** The resulting times, formatted for a summary. */
    period: string;
}

function validateTimeRange({ clockIn, clockOut }: ShiftTimes, now: string): void {
    if (clockIn > now) throw new Refusal('time_in_future', 'Clock-in can’t be in the future.', { field: 'clockIn' });
    if (clockOut === null) return;
    const options = { field: 'clockOut' };
    if (clockOut <= clockIn) throw new Refusal('end_before_start', 'Clock-out must come after clock-in.', options);
    if (clockOut > now) throw new Refusal('time_in_future', 'Clock-out can’t be in the future.', options);
    if (getDurationMs(clockIn, clockOut) > MAX_ENTERED_SHIFT_HOURS * HOUR_MS) {
        const message = `A shift can be at most ${MAX_ENTERED_SHIFT_HOURS} hours. Check the dates.`;
        throw new Refusal('shift_too_long', message, options);
    }
}

/**
 * Validates the times and returns the clock-in to store. Pickers give whole minutes, so a clock-in of 15:00 after
 * a shift that ended at 15:00:37 moves to 15:00:37 instead of being refused.
 */
function* resolveClockIn(times: ShiftTimes, { now, timezone }: EditContext): Reading<string> {
    validateTimeRange(times, now);
    const overlaps = yield* findRecords(shiftType, {
        id: { not: times.id },
        memberId: times.memberId,
        clockIn: { lt: times.clockOut ?? undefined },
        or: [{ clockOut: null }, { clockOut: { gt: times.clockIn } }],
    });
    let { clockIn } = times;
    for (const overlap of overlaps.filter((shift) => !isShiftEmpty(shift))) {
        if (overlap.clockOut === null || truncateToMinute(overlap.clockOut) !== times.clockIn) {
            const period = describeShiftPeriod(overlap.clockIn, overlap.clockOut, timezone);
            throw new Refusal('shift_overlap', `This overlaps the shift on ${period}.`);
        }
        if (overlap.clockOut > clockIn) clockIn = overlap.clockOut;
    }
    validateTimeRange({ ...times, clockIn }, now);
    return clockIn;
}

export function* buildShiftInsert(times: ShiftTimes, context: EditContext): Reading<ShiftWrite> {
    const clockIn = yield* resolveClockIn(times, context);
    return {
        change: createRecord(shiftType, {
            ...times,
            clockIn,
            source: 'web',
            clockInReceivedAt: null,
            clockOutReceivedAt: null,
        }),
        period: describeShiftPeriod(clockIn, times.clockOut, context.timezone),
    };
}

/** A time that is null or undefined in `entered` keeps its value. */
export function* buildShiftUpdate(
    shift: Shift,
    entered: { clockIn?: string | null; clockOut?: string | null },
    context: EditContext,
): Reading<ShiftWrite> {
    const clockOut = entered.clockOut ?? shift.clockOut;
    const clockIn = yield* resolveClockIn({ ...shift, clockIn: entered.clockIn ?? shift.clockIn, clockOut }, context);
    const patch = {
        ...(clockIn !== shift.clockIn && { clockIn, clockInReceivedAt: null }),
        ...(clockOut !== shift.clockOut && { clockOut, clockOutReceivedAt: null }),
    };
    return {
        change: updateRecordIfLatest(shiftType, shift, patch, context.editedAt),
        period: describeShiftPeriod(clockIn, clockOut, context.timezone),
    };
}

/** Returns the write that approving `correction` makes. */
export function* buildCorrectionWrite(
    {
        id,
        memberId,
        shiftId,
        clockIn,
        clockOut,
    }: Pick<ShiftCorrection, 'id' | 'memberId' | 'shiftId' | 'clockIn' | 'clockOut'>,
    context: EditContext,
): Reading<ShiftWrite> {
    if (shiftId !== null) {
        const shift = yield* getRecord(shiftType, shiftId);
        if (shift.memberId !== memberId) throw createForbiddenRefusal('You can only ask about your own shifts.');
        return yield* buildShiftUpdate(shift, { clockIn, clockOut }, context);
    }
    if (clockIn === null || clockOut === null) {
        throw createInvalidInputRefusal('A missed shift needs a clock-in and a clock-out.');
    }
    return yield* buildShiftInsert({ id: deriveId('missedShift', id), memberId, clockIn, clockOut }, context);
}

export function createNoTimeRefusal(): Refusal {
    return createInvalidInputRefusal('Change the clock-in or the clock-out.');
}
