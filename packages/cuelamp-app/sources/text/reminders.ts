export const remindersText = {
    channelName: 'Shift and clock reminders',
    shiftStart: {
        title: (isPlanned: boolean, time: string) => `Your ${isPlanned ? 'shift' : 'first session'} starts at ${time}`,
        body: (studioName: string) => `Clock in when you get to ${studioName}.`,
    },
    clockIn: {
        title: 'Forgot to clock in?',
        body: (studioName: string, time: string) => `You were due at ${studioName} at ${time}.`,
    },
    clockOut: {
        title: 'Forgot to clock out?',
        plannedBody: (studioName: string, time: string) => `Your shift at ${studioName} was due to end at ${time}.`,
        unplannedBody: (studioName: string, time: string) => `You’ve been on shift at ${studioName} since ${time}.`,
    },
    displayExpiry: {
        title: 'Still on shift?',
        body: 'Open Cuelamp to keep your timer on the Lock Screen, or to clock out.',
    },
    permissionPrompt: {
        title: 'Want a reminder to clock out?',
        message:
            'Allow notifications and Cuelamp will remind you before a shift, and if you forget to clock in or out.',
        androidMessage:
            'Allow notifications to see your timer and end your shift from the lock screen, and to get shift and clock reminders.',
        confirm: 'Continue',
        cancel: 'Not now',
    },
};
