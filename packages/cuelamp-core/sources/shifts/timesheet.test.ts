import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '../time/instants';
import { getDayRange } from '../time/zones';
import { buildTimesheet, describeClockChange, getLateArrival, getWorkedMs, isShiftFlagged, sumDurations } from '.';

const timezone = 'America/New_York';
const now = '2027-12-01T00:00:00.000Z';

function createShift(clockIn, clockOut) {
    return { clockIn: new Date(clockIn).toISOString(), clockOut: clockOut && new Date(clockOut).toISOString() };
}

const springShift = createShift('2027-03-13T22:00-05:00', '2027-03-14T06:00-04:00');
const autumnShift = createShift('2027-11-06T22:00-04:00', '2027-11-07T06:00-05:00');

test('22:00–06:00 is 7 hours when the clocks go forward and 9 when they go back', () => {
    expect([springShift, autumnShift].map((shift) => getWorkedMs(shift, now) / HOUR_MS)).toEqual([7, 9]);
});

test('a shift across a clock change mentions it', () => {
    expect([springShift, autumnShift].map((shift) => describeClockChange(shift, timezone))).toEqual([
        'Clocks went forward 1h',
        'Clocks went back 1h',
    ]);
});

test('Sunday 20:00 to Monday 04:00 counts once, under Sunday', () => {
    const shifts = [createShift('2027-06-06T20:00-04:00', '2027-06-07T04:00-04:00')];

    const days = ['2027-05-31', '2027-06-07'].flatMap(
        (monday) => buildTimesheet(monday, shifts, [], { timezone, now }).days,
    );

    expect(days.filter((day) => day.workedMs > 0)).toMatchObject([{ date: '2027-06-06', workedMs: 8 * HOUR_MS }]);
});

test('a shift open since 6 November 18:00 is flagged from 7 November 09:00', () => {
    const shift = createShift('2027-11-06T18:00-04:00', null);

    expect(isShiftFlagged(shift, '2027-11-07T08:59:59-05:00')).toBe(false);
    expect(isShiftFlagged(shift, '2027-11-07T09:00:00-05:00')).toBe(true);
});

test('hours follow the minutes that the punches show', () => {
    expect(getWorkedMs(createShift('2027-06-07T09:00:50Z', '2027-06-07T17:00:10Z'), now)).toBe(8 * HOUR_MS);
});

test('a punch is late only when it arrives over five minutes after the tap', () => {
    expect(getLateArrival('2027-06-07T09:00:00Z', '2027-06-07T09:05:00Z')).toBeNull();
    expect(getLateArrival('2027-06-07T09:00:00Z', '2027-06-07T09:05:01Z')).toBe('2027-06-07T09:05:01Z');
});

test('the displayed minutes of the days add up to the shifts that began in the week', () => {
    const periodArbitrary = fc.tuple(fc.integer({ min: -2 * DAY_MS, max: 9 * DAY_MS }), fc.nat(20 * HOUR_MS));
    fc.assert(
        fc.property(
            fc.constantFrom('2027-03-08', '2027-03-29', '2027-06-07', '2027-11-01'),
            fc.constantFrom(timezone, 'Australia/Lord_Howe', 'America/Santiago'),
            fc.array(periodArbitrary, { minLength: 5, maxLength: 30 }),
            (startDate, zone, periods) => {
                const { from, to } = getDayRange(startDate, 7, zone);
                const shifts = periods.map(([offsetMs, lengthMs]) =>
                    createShift(addMilliseconds(from, offsetMs), addMilliseconds(from, offsetMs + lengthMs)),
                );
                const weekShifts = shifts.filter(({ clockIn }) => clockIn >= from && clockIn < to);
                const expectedMs = sumDurations(weekShifts.map((shift) => getWorkedMs(shift, now)));

                const { days, workedMs } = buildTimesheet(startDate, shifts, [], { timezone: zone, now });

                expect(workedMs).toBe(expectedMs);
                expect(sumDurations(days.map((day) => Math.floor(day.workedMs / MINUTE_MS) * MINUTE_MS))).toBe(
                    expectedMs,
                );
            },
        ),
    );
});
