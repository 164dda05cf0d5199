export const invoiceMailText = {
    heading: 'Reminders',
    send: { invoice: 'Send invoice', reminder: 'Send reminder' },
    sending: { invoice: 'Sending the invoice', reminder: 'Sending the reminder' },
    explanation: {
        invoice: (balance: string) =>
            `The client gets an email asking for ${balance}, with the invoice attached. A sent invoice can’t be edited.`,
        reminder: (balance: string) =>
            `The client gets an email asking for ${balance}, with the invoice attached. Replies go to the studio.`,
    },
    email: 'Client’s email',
    emailHint: 'A new address is saved with the client.',
    submit: 'Send email',
    markSent: 'Mark as sent without email',
    markedSent: 'Marked as sent',

    reminderAvailable: (balance: string) => `Emails the invoice and asks for ${balance}`,
    availableAfterDue: (date: string) => `Available if still unpaid after ${date}`,
    availableAgain: (dayAndTime: string) => `One every 24 hours. Next from ${dayAndTime}`,
    notEmailedYet: 'No email has reached the client yet',

    statuses: {
        invoice: {
            sending: 'Invoice on its way',
            sent: 'Invoice sent',
            failed: 'Invoice not delivered',
            cancelled: 'Invoice not sent',
        },
        reminder: {
            sending: 'Reminder on its way',
            sent: 'Reminder sent',
            failed: 'Reminder not delivered',
            cancelled: 'Reminder no longer needed',
        },
    },
    recipient: (email: string) => `To ${email}`,
    failureHint: 'The last email couldn’t be delivered. Check the client’s address and send it again.',
};
