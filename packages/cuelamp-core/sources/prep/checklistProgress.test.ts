import { expect, test } from 'vitest';
import { getChecklistProgress, getCurrentChecklistKind, isSessionUnprepared } from './checklistProgress';

const getInstant = (time) => `2027-06-07T${time}:00.000Z`;
const createSession = (status) => ({ status, start: getInstant('14:00'), end: getInstant('16:00') });
const PROGRESS = {
    empty: getChecklistProgress([]),
    unfinished: getChecklistProgress([{ done: true }, { done: false }]),
    finished: getChecklistProgress([{ done: true }]),
};

test('a list without items is not finished', () => {
    expect(PROGRESS.empty.isFinished).toBe(false);
});

test.for([
    ['confirmed', 'finished', '13:00', 'arrival'],
    ['confirmed', 'unfinished', '15:00', 'arrival'],
    ['confirmed', 'finished', '15:00', 'closeout'],
    ['confirmed', 'unfinished', '16:00', 'closeout'],
    ['tentative', 'finished', '15:00', 'arrival'],
    ['tentative', 'unfinished', '16:00', null],
    ['cancelled', 'unfinished', '13:00', null],
])('the current list of a %s 14:00–16:00 session with arrival %s at %s is %s', ([status, arrival, time, expected]) => {
    expect(getCurrentChecklistKind(createSession(status), PROGRESS[arrival], getInstant(time))).toBe(expected);
});

test.for([
    ['confirmed', 'unfinished', '12:59', false],
    ['confirmed', 'unfinished', '13:00', true],
    ['confirmed', 'unfinished', '14:00', false],
    ['confirmed', 'finished', '13:30', false],
    ['confirmed', 'empty', '13:30', false],
    ['cancelled', 'unfinished', '13:30', false],
])('a %s 14:00 session with arrival %s at %s is unprepared: %s', ([status, arrival, time, expected]) => {
    expect(isSessionUnprepared(createSession(status), PROGRESS[arrival], getInstant(time))).toBe(expected);
});
