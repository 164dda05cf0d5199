import { formatAmount, formatCount, type MatchCandidate } from '@cuelamp/core';

export const reconcileText = {
    suggested: 'Suggested',
    unmatched: 'No expense yet',
    match: 'Match',
    matchLabel: ({ transaction, expense }: MatchCandidate) => `Match ${transaction.description} to ${expense.vendor}`,
    reason: ({ daysApart }: MatchCandidate) =>
        daysApart === 0 ? 'Same amount, same day' : `Same amount, ${formatCount(daysApart, 'day')} apart`,
    showOlder: 'Show older transactions',
    allTransactions: 'All bank transactions',
    allDone: { title: 'Everything is reconciled', message: 'New bank debits show up here after each import.' },
    noTransactions: {
        title: 'No bank transactions yet',
        message: 'Once a bank is connected, its debits show up here to be matched to expenses.',
        askOwnerMessage: 'Once the studio’s owner connects a bank, its debits show up here to be matched to expenses.',
        action: 'Open Integrations',
    },
    list: {
        title: 'Transactions',
        search: 'Search transactions',
        noResults: { title: 'No transactions found', message: 'Try another word from the bank’s description.' },
    },
    status: { expense: 'Matched', transfer: 'Transfer', ignored: 'Ignored', open: 'To reconcile', deposit: 'Deposit' },
    sheet: {
        createExpense: 'Add as a new expense',
        matchByHand: 'Match an existing expense',
        transfer: { title: 'Mark as a transfer', subtitle: 'A card payoff, or money moved to savings' },
        ignore: { title: 'Ignore', subtitle: 'Not a studio cost' },
        matchedExpense: 'Matched to',
        unmatch: 'Unmatch',
        reopen: 'Move back to Reconcile',
        excludedNote: 'This doesn’t count in profit and loss.',
        depositNote: 'Deposits aren’t reconciled. Income comes from the payments recorded on invoices.',
        readOnlyNote: 'Staff who look after expenses can reconcile this.',
    },
    picker: {
        title: 'Match an expense',
        heading: 'Closest unmatched expenses',
        empty: { title: 'No unmatched expense found', message: 'Search by vendor or amount, or add a new expense.' },
        differenceTitle: 'The amounts differ',
        differenceMessage: ({ transaction, expense }: MatchCandidate) =>
            `The bank paid ${formatAmount(-transaction.amount)} and the expense is ${formatAmount(expense.amount)}. Profit and loss uses the expense’s amount.`,
        matchAnyway: 'Match anyway',
    },
    saveAndMatch: 'Save and match',
    toasts: {
        matched: (vendor: string) => `Matched to ${vendor}`,
        created: 'Expense added and matched',
        transfer: 'Marked as a transfer',
        ignored: 'Transaction ignored',
    },
};
