import { addMinutes, resolveLocalTime, toLocalTime } from '@cuelamp/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { planReminders } from './reminderPlan';

const TIMEZONE = 'America/New_York';
const MEMBER_ID = 'member';
const formatTime = (instant) => toLocalTime(instant, TIMEZONE);
const getInstant = (time) => resolveLocalTime('2027-06-07', time, TIMEZONE);

/** Builds records from ranges such as "09:00-17:00". A range without an end is an open shift. */
function buildPeriods(ranges = []) {
    return ranges.map((range) => {
        const [start, end] = range.split('-').map((time) => (time ? getInstant(time) : null));
        return { id: range, memberId: MEMBER_ID, engineerId: MEMBER_ID, start, end, clockIn: start, clockOut: end };
    });
}

function buildAgenda({ now, planned, sessions, worked }) {
    const recentShifts = buildPeriods(worked);
    return {
        membership: { memberId: MEMBER_ID, name: 'Harbor Lane Studios', timezone: TIMEZONE },
        now: getInstant(now),
        openShift: recentShifts.find(({ clockOut }) => clockOut === null),
        recentShifts,
        plannedShifts: buildPeriods(planned),
        sessions: buildPeriods(sessions),
    };
}

test.each([
    ['nothing is planned', { now: '08:00' }, []],
    [
        'a plan takes precedence over sessions',
        { now: '08:00', planned: ['12:00-20:00'], sessions: ['10:00-11:00'] },
        ['shiftStart 11:30', 'clockIn 12:10'],
    ],
    [
        'only the first session of a day counts',
        { now: '08:00', sessions: ['10:00-11:00', '14:00-16:00'] },
        ['shiftStart 09:30', 'clockIn 10:10'],
    ],
    [
        "a session's end is not a planned end",
        { now: '10:00', sessions: ['10:00-11:00'], worked: ['09:55-'] },
        ['clockOut 19:55'],
    ],
    [
        'touching planned shifts end once',
        { now: '09:00', planned: ['09:00-13:00', '13:00-17:00'], worked: ['09:00-'] },
        ['shiftStart 12:30', 'clockOut 17:10'],
    ],
    [
        'the second half of a split shift keeps its reminders',
        { now: '12:55', planned: ['09:00-13:00', '14:00-18:00'], worked: ['09:00-'] },
        ['clockOut 13:10', 'shiftStart 13:30', 'clockIn 14:10'],
    ],
    [
        'working through a break moves on to the next planned end',
        { now: '13:20', planned: ['09:00-13:00', '14:00-18:00'], worked: ['09:00-'] },
        ['clockOut 18:10'],
    ],
    [
        'a shift that has been worked needs no clock-in',
        { now: '14:06', planned: ['14:00-22:00'], worked: ['13:50-14:05'] },
        [],
    ],
    [
        'an earlier shift does not count for a later start',
        { now: '12:00', planned: ['14:00-22:00'], worked: ['08:00-11:00'] },
        ['shiftStart 13:30', 'clockIn 14:10'],
    ],
    [
        'a plan that ended before the clock-in does not apply',
        { now: '12:00', planned: ['06:00-10:00'], worked: ['12:00-'] },
        ['clockOut 22:00'],
    ],
    [
        'staying past the planned end gives no second reminder',
        { now: '17:30', planned: ['09:00-17:00'], worked: ['09:00-'] },
        [],
    ],
])('%s', (_name, day, expected) => {
    const agenda = buildAgenda(day);

    const upcoming = planReminders(agenda, { formatTime }).filter(({ time }) => time > agenda.now);

    expect(upcoming.map(({ kind, time }) => `${kind} ${formatTime(time)}`)).toEqual(expected);
});

const formatHour = (hour) => formatTime(addMinutes(getInstant('00:00'), hour * 60));
const hourArbitrary = fc.integer({ min: 0, max: 22 });
const rangesArbitrary = fc
    .uniqueArray(hourArbitrary, { maxLength: 6 })
    .map((hours) =>
        hours.sort((left, right) => left - right).map((hour) => `${formatHour(hour)}-${formatHour(hour + 1)}`),
    );
const onShiftAgendaArbitrary = fc
    .record({ planned: rangesArbitrary, sessions: rangesArbitrary, hours: fc.tuple(hourArbitrary, hourArbitrary) })
    .map(({ hours, ...day }) =>
        buildAgenda({ ...day, now: formatHour(Math.max(...hours)), worked: [`${formatHour(Math.min(...hours))}-`] }),
    );

test('an open shift has exactly one reminder to clock out, after its clock-in', () => {
    fc.assert(
        fc.property(onShiftAgendaArbitrary, (agenda) => {
            const reminders = planReminders(agenda, { formatTime }).filter(({ kind }) => kind === 'clockOut');
            expect(reminders.map(({ time }) => time > agenda.openShift.clockIn)).toEqual([true]);
        }),
    );
});

test('a member on shift is never reminded to clock in before being reminded to clock out', () => {
    fc.assert(
        fc.property(onShiftAgendaArbitrary, (agenda) => {
            const firstClockReminder = planReminders(agenda, { formatTime }).find(({ kind }) => kind !== 'shiftStart');
            expect(firstClockReminder.kind).toBe('clockOut');
        }),
    );
});
