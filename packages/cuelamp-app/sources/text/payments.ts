export const paymentsText = {
    title: 'Payments',
    methods: { card: 'Card', cash: 'Cash', transfer: 'Transfer', check: 'Check', other: 'Other' },
    received: 'Received',
    reversed: 'Reversed',
    reversedBecause: (reason: string) => `Reversed: ${reason}`,
    empty: 'No payments in this period',
    emptyHint: 'Payments recorded on invoices appear here.',

    record: {
        title: 'Record payment',
        amount: 'Amount',
        balance: (amount: string) => `${amount} left to pay`,
        method: 'Method',
        date: 'Date',
        note: 'Note',
        notePlaceholder: 'Optional',
        submit: 'Save payment',
        done: (amount: string) => `${amount} recorded`,
        futureTitle: 'This date is in the future',
        futureMessage: (date: string) => `The payment will count as received on ${date}.`,
        futureConfirm: 'Record anyway',
    },

    reverse: {
        title: 'Reverse payment',
        reason: 'Reason',
        reasonPlaceholder: 'Entered twice',
        hint: 'The payment stays on record, and its amount is owed again. No money is moved.',
        done: 'Payment reversed',
    },
};
