import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getMonthEndDate, getWeekStartDate } from './dates';
import { formatDate, formatDuration, formatLocalTime, formatTimer } from './formatting';
import { getDurationMs, HOUR_MS, MINUTE_MS, toInstant } from './instants';
import { getDayRange, getDayStart, resolveLocalTime, timezoneSchema, toLocalDate, toLocalTime } from './zones';

const NEW_YORK = 'America/New_York';
const timezoneArbitrary = fc.constantFrom(
    NEW_YORK,
    'UTC',
    'Europe/London',
    'Asia/Kathmandu',
    'America/St_Johns',
    'America/Havana',
    'Australia/Lord_Howe',
    'Pacific/Kiritimati',
);
const wholeMinuteArbitrary = fc
    .integer({ min: 0, max: 3 * 365 * 24 * 60 })
    .map((minutes) => toInstant(Date.UTC(2026, 0) + minutes * MINUTE_MS));

test('an instant lies within the range of its local date', () => {
    fc.assert(
        fc.property(wholeMinuteArbitrary, timezoneArbitrary, (instant, timezone) => {
            const { from, to } = getDayRange(toLocalDate(instant, timezone), 1, timezone);
            expect(from <= instant && instant < to).toBe(true);
        }),
    );
});

test('a wall-clock time resolves to its instant, or to the first of a repeated hour', () => {
    fc.assert(
        fc.property(wholeMinuteArbitrary, timezoneArbitrary, (instant, timezone) => {
            const resolved = resolveLocalTime(toLocalDate(instant, timezone), toLocalTime(instant, timezone), timezone);
            expect(toLocalTime(resolved, timezone)).toBe(toLocalTime(instant, timezone));
            expect([0, HOUR_MS / 2, HOUR_MS]).toContain(getDurationMs(resolved, instant));
        }),
    );
});

test.for([
    [NEW_YORK, '00:30'],
    ['Asia/Kathmandu', '10:15'],
    ['America/St_Johns', '02:00'],
    ['UTC', '04:30'],
])('04:30Z on 11 June in %s is %s', ([timezone, expected]) => {
    expect(toLocalTime('2027-06-11T04:30:00.000Z', timezone)).toBe(expected);
});

test('a skipped local time is refused', () => {
    expect(() => resolveLocalTime('2027-03-14', '02:30', NEW_YORK)).toThrow('the clocks go forward');
});

test('a repeated local time means the first', () => {
    expect(resolveLocalTime('2027-11-07', '01:30', NEW_YORK)).toBe('2027-11-07T05:30:00.000Z');
});

test('a day whose midnight is skipped starts at the clock change', () => {
    expect(getDayStart('2027-03-14', 'America/Havana')).toBe('2027-03-14T05:00:00.000Z');
});

test('a zone name is accepted in any case and with spaces', () => {
    expect(timezoneSchema.parse(' america/new york ')).toBe(NEW_YORK);
});

test('an unknown zone name is refused', () => {
    expect(timezoneSchema.safeParse('Mars/Olympus').success).toBe(false);
});

test.for([
    [1, '2027-05-31'],
    [0, '2027-06-06'],
])('with weekStart %i, the week of Sunday 6 June starts on %s', ([weekStart, expected]) => {
    expect(getWeekStartDate('2027-06-06', weekStart)).toBe(expected);
});

test('February of a leap year ends on the 29th', () => {
    expect(getMonthEndDate('2028-02-10')).toBe('2028-02-29');
});

test('a date is formatted without a zone shift', () => {
    expect(formatDate('2027-01-07', 'weekdayMonthDay')).toBe('Thu, Jan 7');
});

test.for([
    ['00:05', '12:05\u00a0AM'],
    ['12:00', '12:00\u00a0PM'],
    ['23:59', '11:59\u00a0PM'],
])('%s on a 12-hour clock is %s', ([time, expected]) => {
    expect(formatLocalTime(time, false)).toBe(expected);
});

test('a duration is rounded down to the minute', () => {
    expect(formatDuration(4 * HOUR_MS + 12.9 * MINUTE_MS)).toBe('4h 12m');
});

test('a timer keeps counting hours past a day', () => {
    expect(formatTimer(25 * HOUR_MS + 61_000)).toBe('25:01:01');
});
