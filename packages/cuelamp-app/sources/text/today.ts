import { formatCount } from '@cuelamp/core';

const MAX_NAME_LENGTH = 32;

/** Keeps a long name from pushing the end of its sentence out of view. */
function truncateName(name: string): string {
    const characters = [...name];
    return characters.length > MAX_NAME_LENGTH ? `${characters.slice(0, MAX_NAME_LENGTH).join('').trimEnd()}…` : name;
}

export const todayText = {
    clockIn: 'Clock in',
    clockOut: 'Clock out',
    onShift: 'On shift',
    offShift: 'Off shift',
    ready: 'Ready to roll',
    since: (time: string) => `Since ${time}`,
    sinceInline: (time: string) => `since ${time}`,
    weekTotal: (duration: string) => `This week ${duration}`,
    timerLabel: (duration: string) => `On shift for ${duration}`,
    nobodyOnShift: 'Nobody is clocked in',
    upNext: 'Up next',
    nothingBooked: 'No upcoming sessions',
    forgotClockOut: 'Forgot to clock out?',
    correctShift: 'Correct it',
    yourShift: 'Your shift',
    lastShift: (duration: string, time: string) => `Clocked out ${time} after ${duration}`,
    nextShift: (time: string) => `Next shift ${time}`,
    dueSince: (time: string) => `Due since ${time}`,
    dayUntil: (day: string, time: string) => `${day} until ${time}`,
    startsIn: (duration: string) => `starts in ${duration}`,
    asOf: (time: string, age: string) => `Offline. This list is from ${time}, ${age} ago.`,
    underOneMinute: 'under a minute',
    dueLater: 'Due later',
    dueIn: (duration: string) => `in ${duration}`,
    dueNow: 'now',
    sessionAt: (time: string) => `session at ${time}`,
    rooms: 'Rooms',

    attention: {
        title: 'Needs attention',
        showAll: (count: number) => `Show ${formatCount(count, 'more item')}`,
        review: 'Review',
        assign: 'Assign',
        resolve: 'Resolve',
        openChecklist: 'Open',
        longShift: (name: string, duration: string) => `${truncateName(name)} has been on for ${duration}`,
        clockedIn: (time: string) => `Clocked in ${time}`,
        absent: (name: string) => `${truncateName(name)} hasn’t clocked in`,
        dueAt: (time: string, duration: string) => `Due ${time} · ${duration} late`,
        correction: (name: string) => `${truncateName(name)} asks for a correction`,
        missedShift: (name: string) => `${truncateName(name)} reports a missed shift`,
        requestedAt: (time: string) => `Asked ${time}`,
        unassigned: (clientName: string) => `${truncateName(clientName)} has no engineer`,
        unprepared: (clientName: string) => `Prep for ${truncateName(clientName)} isn’t done`,
        roomAt: (roomName: string, time: string) => `${truncateName(roomName)} at ${time}`,
    },

    absence: {
        clockIn: 'Clock them in',
        clockInHint: 'They’re here and forgot',
        clockInReason: 'Forgot to clock in',
        changePlan: 'Change the plan',
        changePlanHint: 'Move the shift, hand it over or remove it',
        reassign: 'Assign another engineer',
        reassignHint: 'They’re due for a session',
    },

    firstSteps: {
        title: 'Set up your studio',
        progress: (doneCount: number, stepCount: number) => `${doneCount} of ${stepCount} done`,
        room: { title: 'Add a room', subtitle: 'Sessions and the patch belong to rooms' },
        team: { title: 'Invite your team', subtitle: 'Skip this if you work alone' },
        booking: { title: 'Book a session', subtitle: 'It shows here and on the schedule' },
    },
};
