import { formatCount } from '@cuelamp/core';

export const bookingText = {
    title: 'New booking',
    client: {
        title: 'Client',
        name: 'Client name',
        placeholder: 'Search, or type a new name',
        newClient: 'New client',
        contact: 'Contact details',
        change: 'Change',
        changeLabel: 'Change client',
    },
    sessionsTitle: (sessionCount: number) => (sessionCount === 1 ? 'Session' : `${sessionCount} sessions`),
    sessionNumber: (sessionNumber: number) => `Session ${sessionNumber}`,
    removeSession: (sessionNumber: number) => `Remove session ${sessionNumber}`,
    addDay: 'Add another day',
    invalidSession: 'Nothing is booked yet. Change the room or time marked in red above.',
    repeat: {
        title: 'Repeat weekly',
        weekCount: 'Number of weeks',
        hint: 'Counting the first. You can change or remove any week afterwards.',
        invalidWeekCount: (maxWeekCount: number) => `Enter a whole number from 2 to ${maxWeekCount}.`,
        submit: 'Add weeks',
    },
    confirmed: 'Confirm now',
    confirmedHint: 'Otherwise it’s tentative',
    submit: (sessionCount: number) => (sessionCount === 1 ? 'Book session' : `Book ${sessionCount} sessions`),
    booked: (clientName: string, sessionCount: number) =>
        `${formatCount(sessionCount, 'session')} booked for ${clientName}`,
};
