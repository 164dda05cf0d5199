export const privacyText = {
    title: 'Privacy',
    summary: 'Your studio holds your data',
    intro: 'Cuelamp talks to your studio’s own server. It has no ads or analytics, and it never uses your location or microphone.',
    manageAccount: 'Manage your account',
    sections: [
        {
            title: 'On your studio’s server',
            topics: [
                {
                    icon: 'person-outline',
                    title: 'Your account',
                    detail: 'Your name, email and role, a hash of your password, and the devices you’re signed in on. Network addresses are used to limit sign-in attempts and can appear in the server’s logs.',
                },
                {
                    icon: 'time-outline',
                    title: 'Your hours',
                    detail: 'When you clocked in and out, and any corrections. Colleagues see that you’re on shift and since when. Only you, managers and owners see your timesheet.',
                },
                {
                    icon: 'albums-outline',
                    title: 'Studio records',
                    detail: 'Clients, sessions, patching, checklists, invoices, expenses, receipts and bank transactions, with who changed what. Each person’s role decides what they see.',
                },
            ],
        },
        {
            title: 'On this device',
            topics: [
                {
                    icon: 'phone-portrait-outline',
                    title: 'Offline copies',
                    detail: 'Your sign-in and recent studio records, until you sign out. Edits that haven’t synced wait for your next sign-in.',
                },
                {
                    icon: 'notifications-outline',
                    title: 'Reminders and the Lock Screen',
                    detail: 'Both are made on the device, with no push service. While you’re on shift, a phone’s Lock Screen shows the studio and the next client’s name.',
                },
                {
                    icon: 'camera-outline',
                    title: 'Camera and photos',
                    detail: 'Used only for the receipts that you capture or choose.',
                },
            ],
        },
        {
            title: 'What leaves the server',
            topics: [
                {
                    icon: 'mail-outline',
                    title: 'Email',
                    detail: 'Invitations, password resets, invoices and invoice reminders go through your studio’s mail provider.',
                },
                {
                    icon: 'scan-outline',
                    title: 'Receipt reading',
                    detail: 'A receipt goes to an outside AI reader only after you agree. You can take that back in Settings.',
                },
                {
                    icon: 'business-outline',
                    title: 'Bank connection',
                    detail: 'If your studio connects a bank, the server asks SimpleFIN for balances and transactions. Cuelamp never stores the bank password.',
                },
                {
                    icon: 'key-outline',
                    title: 'Single sign-on',
                    detail: 'If you use it, your sign-in provider learns that you signed in to Cuelamp.',
                },
            ],
        },
        {
            title: 'Leaving',
            topics: [
                {
                    icon: 'trash-outline',
                    title: 'Deleting your account',
                    detail: 'Delete account, under Account, removes your sign-in, email and memberships. The studio keeps its records, including your hours, under your display name.',
                },
            ],
        },
    ],
} as const;
