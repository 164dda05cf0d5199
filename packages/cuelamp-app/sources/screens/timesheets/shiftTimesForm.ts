import {
    addMinutes,
    dateSchema,
    getEarlier,
    localTimeSchema,
    resolveLocalTime,
    shiftReasonSchema,
    toLocalDate,
    toLocalTime,
    type Shift,
} from '@cuelamp/core';
import { z } from 'zod';

const SUGGESTED_SHIFT_MINUTES = 8 * 60;

export type ShiftTimes = Pick<Shift, 'clockIn' | 'clockOut'>;

/** The time fields have the names of the edits' inputs, so that a refusal shows under the right one. */
export const shiftTimesFormSchema = z.object({
    clockInDate: dateSchema,
    clockIn: localTimeSchema,
    isOpen: z.boolean(),
    clockOutDate: dateSchema,
    clockOut: localTimeSchema,
    reason: shiftReasonSchema,
});
type ShiftTimesValues = z.infer<typeof shiftTimesFormSchema>;

export function suggestClockOut(clockIn: string, now: string): string {
    return getEarlier(addMinutes(clockIn, SUGGESTED_SHIFT_MINUTES), now);
}

export function toShiftTimesValues(times: ShiftTimes, now: string, timezone: string): ShiftTimesValues {
    const clockOut = times.clockOut ?? suggestClockOut(times.clockIn, now);
    return {
        clockInDate: toLocalDate(times.clockIn, timezone),
        clockIn: toLocalTime(times.clockIn, timezone),
        isOpen: times.clockOut === null,
        clockOutDate: toLocalDate(clockOut, timezone),
        clockOut: toLocalTime(clockOut, timezone),
        reason: '',
    };
}

/** An untouched picker keeps its initial instant, including its seconds and its side of a repeated hour. */
export function resolveShiftTimes(values: ShiftTimesValues, initialTimes: ShiftTimes, timezone: string): ShiftTimes {
    function resolveField(field: keyof ShiftTimes): string {
        const [date, time, initial] = [values[`${field}Date`], values[field], initialTimes[field]];
        if (initial && toLocalDate(initial, timezone) === date && toLocalTime(initial, timezone) === time)
            return initial;
        return resolveLocalTime(date, time, timezone, field);
    }
    return { clockIn: resolveField('clockIn'), clockOut: values.isOpen ? null : resolveField('clockOut') };
}
