import { bankTransactionList, expenseList, getMatchPeriodStart, suggestMatches } from '@cuelamp/core';
import { useMemo } from 'react';
import { useRecords } from '@/sync/useRecords';

export function useUnreconciledDebits() {
    return useRecords(bankTransactionList, { direction: 'debit', reconciled: false }, { isPaged: true });
}

/** Splits the loaded debits into suggested pairs and the rest. Pairing runs on the device, so it includes queued edits. */
export function useReconciliation() {
    const debits = useUnreconciledDebits();
    const oldestDebit = debits.items.at(-1);
    const from = oldestDebit && getMatchPeriodStart(oldestDebit.date);
    const expenses = useRecords(expenseList, { reconciled: false, from }, { isEnabled: from !== undefined });

    const pairing = useMemo(() => {
        const suggestions = suggestMatches(debits.items, expenses.items);
        const suggestedIds = new Set(suggestions.map(({ transaction }) => transaction.id));
        return { suggestions, unmatchedDebits: debits.items.filter(({ id }) => !suggestedIds.has(id)) };
    }, [debits.items, expenses.items]);
    return { ...pairing, debits, expenses };
}
