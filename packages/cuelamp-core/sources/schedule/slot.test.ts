import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addMinutes } from '../time/instants';
import { findNearestFreeSlot, findSlotConflict } from './slot';

const getHourInstant = (hour) => addMinutes('2027-06-07T00:00:00Z', hour * 60);
const createSlot = (startHour, endHour, roomId = 'A') => ({
    roomId,
    start: getHourInstant(startHour),
    end: getHourInstant(endHour),
});
const DAY = createSlot(0, 24);

test('slots that only touch do not conflict', () => {
    expect(findSlotConflict(createSlot(14, 16), [createSlot(12, 14), createSlot(16, 18)])).toBeUndefined();
});

test('a slot in another room does not conflict', () => {
    expect(findSlotConflict(createSlot(14, 16), [createSlot(14, 16, 'B')])).toBeUndefined();
});

test('the later of two equally near free slots is suggested', () => {
    expect(findNearestFreeSlot(createSlot(14, 16), [createSlot(14, 16)], DAY)).toEqual(createSlot(16, 18));
});

test('the nearest free slot matches an exhaustive search', () => {
    const hoursArbitrary = fc.tuple(fc.integer({ min: 0, max: 20 }), fc.integer({ min: 1, max: 4 }));
    fc.assert(
        fc.property(
            hoursArbitrary,
            fc.array(hoursArbitrary, { maxLength: 12 }),
            ([startHour, hourCount], bookedHours) => {
                const bookedSlots = bookedHours.map(([hour, count]) => createSlot(hour, hour + count));
                const expected = Array.from({ length: 25 - hourCount }, (_, hour) => hour)
                    .sort((left, right) => Math.abs(left - startHour) - Math.abs(right - startHour) || right - left)
                    .map((hour) => createSlot(hour, hour + hourCount))
                    .find((candidate) => !findSlotConflict(candidate, bookedSlots));

                expect(findNearestFreeSlot(createSlot(startHour, startHour + hourCount), bookedSlots, DAY)).toEqual(
                    expected,
                );
            },
        ),
    );
});
