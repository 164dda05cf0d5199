import { expect, test } from 'vitest';
import { findNextExpectedShift, isArrivalOverdue, listExpectedShifts } from '.';

const memberId = 'mara';

/** `dayAndTime` is "DDTHH:mm" in June 2027, New York time. */
function toJuneInstant(dayAndTime) {
    return new Date(`2027-06-${dayAndTime}-04:00`).toISOString();
}

function createPlannedShift(start, end) {
    return { id: 'plan', memberId, start: toJuneInstant(start), end: toJuneInstant(end) };
}

function createSession(id, start, end, fields = {}) {
    return {
        id,
        engineerId: memberId,
        status: 'confirmed',
        start: toJuneInstant(start),
        end: toJuneInstant(end),
        ...fields,
    };
}

function listExpectedIds(plannedShifts, sessions) {
    return listExpectedShifts(memberId, plannedShifts, sessions, 'America/New_York').map(({ id }) => id);
}

test('a planned shift replaces the sessions on its day', () => {
    const sessions = [
        createSession('monday', '07T09:00', '07T10:00'),
        createSession('tuesday', '08T09:00', '08T10:00'),
    ];

    expect(listExpectedIds([createPlannedShift('07T14:00', '07T22:00')], sessions)).toEqual(['plan', 'tuesday']);
});

test('a day without a plan uses the first assigned session', () => {
    const sessions = [
        createSession('second', '07T15:00', '07T16:00'),
        createSession('first', '07T12:00', '07T13:00'),
        createSession('cancelled', '07T10:00', '07T11:00', { status: 'cancelled' }),
        createSession('other engineer', '07T09:00', '07T10:00', { engineerId: 'theo' }),
    ];

    expect(listExpectedIds([], sessions)).toEqual(['first']);
});

test('a session after midnight inside an overnight plan is not another shift', () => {
    const sessions = [createSession('late', '08T01:00', '08T03:00')];

    expect(listExpectedIds([createPlannedShift('07T20:00', '08T04:00')], sessions)).toEqual(['plan']);
});

test('a member who left early is not expected again for the same shift', () => {
    const shifts = [{ memberId, clockIn: toJuneInstant('07T09:55'), clockOut: toJuneInstant('07T15:00') }];

    expect(
        findNextExpectedShift([createPlannedShift('07T10:00', '07T18:00')], shifts, toJuneInstant('07T16:00')),
    ).toBeUndefined();
});

test('a morning shift does not cover an evening plan', () => {
    const eveningPlan = createPlannedShift('07T18:00', '07T22:00');
    const shifts = [{ memberId, clockIn: toJuneInstant('07T08:00'), clockOut: toJuneInstant('07T12:00') }];

    expect(findNextExpectedShift([eveningPlan], shifts, toJuneInstant('07T18:30'))).toBe(eveningPlan);
});

test('an arrival is overdue ten minutes after its start', () => {
    const plan = createPlannedShift('07T10:00', '07T18:00');

    expect(['07T10:09', '07T10:10'].map((time) => isArrivalOverdue(plan, toJuneInstant(time)))).toEqual([false, true]);
});
