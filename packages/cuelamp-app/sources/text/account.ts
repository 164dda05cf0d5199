import { DELETE_CONFIRMATION, formatCount } from '@cuelamp/core';

export const accountText = {
    title: 'Account',
    nameLabel: 'Your name in all of your studios',
    studios: {
        title: 'Your studios',
        join: 'Join another studio',
    },
    password: {
        section: 'Sign-in',
        change: 'Change password',
        current: 'Current password',
        footer: 'Your other devices will be signed out.',
        changed: 'Password changed',
        set: 'Set a password',
        setHint: 'You use single sign-on. We’ll email you a link.',
    },
    devices: {
        title: 'Signed-in devices',
        footer: 'A device is signed out after 90 days without use.',
        current: 'This device',
        inUse: 'In use now',
        lastUsed: (time: string) => `Last used ${time}`,
        signOutLabel: (deviceName: string) => `Sign out ${deviceName}`,
        signOutTitle: (deviceName: string) => `Sign out ${deviceName}?`,
        signOutMessage: 'It loses access at once.',
    },
    signOut: {
        action: 'Sign out',
        title: 'Sign out?',
        waitingEdits: (editCount: number) =>
            `You have ${formatCount(editCount, 'edit')} waiting to sync. Nothing is sent until you sign in again on this device.`,
        runningShift: 'You’re still clocked in. Signing out doesn’t end your shift.',
        needsInternet: 'You’ll need internet to sign in again.',
    },
    deletion: {
        title: 'Delete account',
        confirmLabel: `Type ${DELETE_CONFIRMATION} to confirm`,
        effectsTitle: 'What happens',
        removed: { title: 'Your sign-in is deleted', subtitle: 'With your email, in every studio' },
        ended: {
            title: 'Your work is handed back',
            subtitle: 'A running shift ends, and future sessions are unassigned',
        },
        retained: { title: 'Studios keep their records', subtitle: 'Past shifts and edits still show your name' },
        irreversible: 'This can’t be undone.',
        summary:
            'Your sign-in and email are deleted. Studios you worked at keep their records, with your name. This can’t be undone.',
        soleOwnerTitle: 'You’re the only owner',
        soleOwnerMessage:
            'A studio always needs an owner. Transfer ownership or delete the studio, then delete your account.',
        openStudio: 'Switch to this studio',
        openStudioHint: 'To transfer or delete it',
    },
};
