import { expect, test } from 'vitest';
import { getRoomState } from './roomState';

const getInstant = (time) => `2027-06-07T${time}:00.000Z`;
const createSession = (start, end, status) => ({ start: getInstant(start), end: getInstant(end), status });
const sessions = [
    createSession('20:00', '22:00', 'tentative'),
    createSession('16:00', '18:00', 'cancelled'),
    createSession('14:00', '16:00', 'confirmed'),
];

test.for([
    ['13:59', 'free', '14:00'],
    ['14:00', 'in_progress', '16:00'],
    ['16:00', 'free', '20:00'],
    ['21:00', 'held', '22:00'],
    ['22:00', 'free', null],
])('at %s the room is %s until %s', ([time, kind, until]) => {
    expect(getRoomState(sessions, getInstant(time))).toMatchObject({ kind, until: until && getInstant(until) });
});
