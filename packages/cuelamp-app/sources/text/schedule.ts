import { formatCount } from '@cuelamp/core';

export const scheduleText = {
    status: {
        tentative: 'Tentative',
        confirmed: 'Confirmed',
        in_progress: 'In progress',
        completed: 'Completed',
        cancelled: 'Cancelled',
    },
    days: 'Days',
    dayLabel: (day: string, sessionCount: number) => `${day}, ${formatCount(sessionCount, 'session')}`,
    previousWeek: 'Previous week',
    nextWeek: 'Next week',
    backToToday: 'Back to today',
    goToDate: 'Go to date',
    date: 'Date',
    showDate: 'Show this day',
    filter: { label: 'Sessions shown', all: 'All', mine: 'My sessions' },
    bookedDuration: (duration: string) => `${duration} booked`,
    partialWeek:
        'This week isn’t fully saved on this device, so some sessions may be missing until you’re back online.',
    freeAllDay: 'Free all day',
    book: 'Book',
    bookRoom: (roomName: string, day: string) => `Book ${roomName}, ${day}`,
    noEngineer: 'No engineer',
    noOwnSessions: { title: 'No sessions for you', message: 'Days with a dot have sessions assigned to you.' },
    showAllSessions: 'Show all sessions',
    roomState: {
        in_progress: (time: string) => `In progress to ${time}`,
        held: (time: string) => `On hold to ${time}`,
        free: (time: string) => `Free until ${time}`,
    },
    freeRestOfDay: 'Free for the day',
};
