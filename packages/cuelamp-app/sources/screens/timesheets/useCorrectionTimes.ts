import { shiftType, type Shift, type ShiftCorrection } from '@cuelamp/core';
import { useRecord } from '@/sync/useRecords';
import type { ShiftTimes } from './shiftTimesForm';

/** Returns the shift that a request is about, and the times that it would have. Both are undefined until the shift loads. */
export function useCorrectionTimes(correction: ShiftCorrection): { shift?: Shift; requestedTimes?: ShiftTimes } {
    const shift = useRecord(shiftType, correction.shiftId).record;
    const clockIn = correction.clockIn ?? shift?.clockIn;
    const clockOut = correction.clockOut ?? shift?.clockOut;
    return { shift, requestedTimes: clockIn && clockOut !== undefined ? { clockIn, clockOut } : undefined };
}
