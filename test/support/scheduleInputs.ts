import { randomUUID } from 'node:crypto';
import { resolveLocalTime, type Interval, type Slot } from '@cuelamp/core';

export const SCHEDULE_DATE = '2027-06-07';

/** Resolves an HH:mm time in the test studio's zone. */
export function getStudioInstant(time: string, date = SCHEDULE_DATE): string {
    return resolveLocalTime(date, time, 'America/New_York');
}

export function createInterval(startTime: string, endTime: string, date = SCHEDULE_DATE): Interval {
    return { start: getStudioInstant(startTime, date), end: getStudioInstant(endTime, date) };
}

export function createBookingInput(slots: Slot[], client = { id: randomUUID(), name: 'Ines Varga' }) {
    return { id: randomUUID(), client, sessions: slots.map((slot) => ({ id: randomUUID(), ...slot })) };
}
