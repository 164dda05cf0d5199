import {
    describeBankTransaction,
    expenseList,
    getMonthStartDate,
    rankMatchCandidates,
    searchSchema,
    type MatchCandidate,
} from '@cuelamp/core';
import { useState } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { requestConfirmation } from '@/components/overlays/dialogs';
import { Sheet } from '@/components/overlays/Sheet';
import { ReadState } from '@/components/ReadState';
import { SearchField } from '@/components/SearchField';
import { Section } from '@/components/Section';
import { useAction } from '@/hooks/useAction';
import { useRecords } from '@/sync/useRecords';
import { expensesText } from '@/text/expenses';
import { reconcileText } from '@/text/reconcile';
import { ExpenseRow } from '../expenses/ExpenseRow';
import type { TransactionStepProps } from './transactionStep';
import { useReconcileActions } from './useReconcileActions';

const MAX_CANDIDATE_COUNT = 8;
const pickerText = reconcileText.picker;

function confirmAmountDifference(candidate: MatchCandidate): Promise<boolean> {
    return requestConfirmation({
        title: pickerText.differenceTitle,
        message: pickerText.differenceMessage(candidate),
        confirmLabel: pickerText.matchAnyway,
    });
}

/** Offers the unmatched expenses from the months around the transaction. A search covers every date. */
export function ExpensePickerSheet({ transaction, onCancel, onDone }: TransactionStepProps) {
    const { matchPair } = useReconcileActions();
    const [searchText, setSearchText] = useState('');
    const search = searchSchema.safeParse(searchText).data;
    const nearbyMonths = { from: getMonthStartDate(transaction.date, -1), to: getMonthStartDate(transaction.date, 2) };
    const expenses = useRecords(
        expenseList,
        { reconciled: false, ...(search ? { search } : nearbyMonths) },
        { isPaged: Boolean(search) },
    );
    const candidates = rankMatchCandidates(transaction, expenses.items).slice(0, MAX_CANDIDATE_COUNT);

    const [selectCandidate] = useAction(async (candidate: MatchCandidate) => {
        if (candidate.amountDifference > 0 && !(await confirmAmountDifference(candidate))) return;
        await matchPair(candidate);
        onDone();
    });

    return (
        <Sheet title={pickerText.title} subtitle={describeBankTransaction(transaction)} onClose={onCancel}>
            <SearchField label={expensesText.search} value={searchText} onChange={setSearchText} />
            <ReadState reads={[expenses]}>
                {candidates.length === 0 ? (
                    <EmptyState icon="search-outline" {...pickerText.empty} />
                ) : (
                    <Section title={pickerText.heading}>
                        {candidates.map((candidate) => (
                            <ExpenseRow
                                key={candidate.expense.id}
                                expense={candidate.expense}
                                figureColor={candidate.amountDifference === 0 ? 'green' : 'text'}
                                hasChevron={false}
                                onPress={() => selectCandidate(candidate)}
                            />
                        ))}
                    </Section>
                )}
            </ReadState>
        </Sheet>
    );
}
