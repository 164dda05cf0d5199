import { expect, test } from 'vitest';
import { resolveShiftTimes, toShiftTimesValues } from './shiftTimesForm';

const TIMEZONE = 'America/New_York';
const NOW = '2027-12-01T00:00:00.000Z';

test('untouched pickers keep their seconds and the second 01:30 of a repeated hour', () => {
    const times = { clockIn: '2027-11-06T22:00:37.000Z', clockOut: '2027-11-07T06:30:00.000Z' };

    expect(resolveShiftTimes(toShiftTimesValues(times, NOW, TIMEZONE), times, TIMEZONE)).toEqual(times);
});

test('a time that the clocks skip is refused under its field', () => {
    const times = { clockIn: '2027-03-14T03:00:00.000Z', clockOut: '2027-03-14T10:00:00.000Z' };
    const values = { ...toShiftTimesValues(times, NOW, TIMEZONE), clockOut: '02:30' };

    expect(() => resolveShiftTimes(values, times, TIMEZONE)).toThrow(
        expect.objectContaining({ code: 'nonexistent_time', field: 'clockOut' }),
    );
});
