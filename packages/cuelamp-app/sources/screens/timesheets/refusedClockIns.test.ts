import { expect, test } from 'vitest';
import { listRefusedClockIns, proposeCorrection } from './refusedClockIns';

const toInstant = (time) => `2027-06-07T${time}:00.000Z`;
const createTimes = (clockIn, clockOut) => ({ clockIn: toInstant(clockIn), clockOut: clockOut && toInstant(clockOut) });
const createNotice = (id, name, shiftId, time) => ({
    edit: { id, name, payload: { id: shiftId }, createdAt: toInstant(time) },
});
const NOW = toInstant('20:00');

test('a refused clock-in is paired with the clock-out of the same shift', () => {
    const notices = [
        createNotice('in', 'shift.clockIn', 'local', '09:05'),
        createNotice('unrelated', 'shift.clockOut', 'other', '12:00'),
        createNotice('out', 'shift.clockOut', 'local', '17:00'),
    ];

    expect(listRefusedClockIns(notices)).toEqual([{ ...createTimes('09:05', '17:00'), noticeIds: ['in', 'out'] }]);
});

test('times that overlap a shift extend that shift', () => {
    const shift = createTimes('09:00', null);

    expect(proposeCorrection(createTimes('08:00', '17:00'), [shift], NOW)).toEqual({
        shift,
        times: createTimes('08:00', '17:00'),
    });
});

test('a proposal never shortens the recorded shift', () => {
    const shift = createTimes('09:00', '18:00');

    expect(proposeCorrection(createTimes('09:05', '17:00'), [shift], NOW).times).toEqual(shift);
});

test('times that overlap no shift become a missed shift', () => {
    const times = createTimes('06:00', '08:00');

    expect(proposeCorrection(times, [createTimes('09:00', null)], NOW)).toEqual({ times });
});
