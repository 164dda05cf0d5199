export const settingsText = {
    title: 'Settings',
    openSystemSettings: 'Open phone settings',
    reminders: {
        title: 'Reminders',
        shift: { title: 'Shift reminders', subtitle: '30 minutes before you start' },
        clock: { title: 'Clock reminders', subtitle: 'If you forget to clock in or out' },
        next: 'Next reminder',
        noneScheduled: 'None yet',
        allow: { title: 'Allow notifications', subtitle: 'Reminders can’t arrive until you do' },
        blocked: 'Notifications are off',
        phoneBlockedHelp: 'In your phone’s settings, choose Notifications and allow them for Cuelamp.',
        browserBlockedHelp: 'To get reminders, allow notifications in this site’s settings, next to the address bar.',
        phoneFooter: 'Reminders follow your planned shifts or, on a day without one, your first session.',
        browserFooter:
            'In a browser, reminders arrive while Cuelamp is open in a tab. Each device has its own switches.',
        unsupportedFooter: 'This browser can’t show reminders. Use the Cuelamp app on your phone.',
    },
    lockScreen: {
        title: 'Lock Screen',
        timer: 'Shift timer',
        status: { enabled: 'On', disabled: 'Off', dismissed: 'Hidden' },
        restore: 'Show it again',
        footer: 'While you’re clocked in, your timer stays on the Lock Screen. Tap End there to clock out without opening the app.',
        iosHelp:
            'To switch it on, open your phone’s settings for Cuelamp and allow Live Activities. Clocking works either way.',
        androidHelp:
            'To switch it on, open your phone’s settings for Cuelamp, choose Notifications and allow “Running shift”. Clocking works either way.',
    },
    about: { title: 'About', version: 'Version' },
};
