import { bankTransactionList, type MatchCandidate } from '@cuelamp/core';
import { useState, type ReactElement } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { ListScreen, type ListSection } from '@/components/ListScreen';
import { ReadState } from '@/components/ReadState';
import { Row } from '@/components/Row';
import type { ScreenHeaderProps } from '@/components/ScreenHeader';
import { Spinner } from '@/components/Spinner';
import { useAction } from '@/hooks/useAction';
import { openScreen } from '@/navigation/navigate';
import { useRecords } from '@/sync/useRecords';
import { expensesText } from '@/text/expenses';
import { reconcileText } from '@/text/reconcile';
import { NoTransactionsState } from './NoTransactionsState';
import { SuggestedPair } from './SuggestedPair';
import { TransactionRow } from './TransactionRow';
import { TransactionSheet } from './TransactionSheet';
import { useReconcileActions } from './useReconcileActions';
import { useReconciliation, useUnreconciledDebits } from './useReconciliation';

/** A match moves the next pair's button under the finger, where a double tap would press it. */
const DOUBLE_TAP_INTERVAL_MS = 350;

type ContentSection = ListSection<{ id: string; content: ReactElement }>;

function NothingToReconcileState() {
    const transactions = useRecords(bankTransactionList, {}, { isPaged: true });
    const action = { label: reconcileText.allTransactions, onPress: () => openScreen('BankTransactions') };
    return (
        <ReadState reads={[transactions]}>
            {transactions.items.length > 0 ? (
                <EmptyState icon="checkmark-done-outline" {...reconcileText.allDone} action={action} />
            ) : (
                <NoTransactionsState />
            )}
        </ReadState>
    );
}

/** Older debits load on request, not on scroll, because their suggestions are inserted above the visible rows. */
function FooterRows() {
    const debits = useUnreconciledDebits();
    const [fetchNextPage, isFetching] = useAction(debits.fetchNextPage);
    return (
        <>
            {debits.hasNextPage && (
                <Row
                    icon="time-outline"
                    title={reconcileText.showOlder}
                    titleColor="blue"
                    trailing={isFetching && <Spinner />}
                    onPress={fetchNextPage}
                />
            )}
            <Row
                icon="list-outline"
                title={reconcileText.allTransactions}
                onPress={() => openScreen('BankTransactions')}
            />
        </>
    );
}

/** The whole Expenses screen while its Reconcile view is selected. */
export function ReconcileView({ toolbar, actions }: Pick<ScreenHeaderProps, 'toolbar' | 'actions'>) {
    const { debits, expenses, suggestions, unmatchedDebits } = useReconciliation();
    const { matchPair } = useReconcileActions();
    const [openTransactionId, setOpenTransactionId] = useState<string>();
    const [acceptSuggestion] = useAction(async (suggestion: MatchCandidate) => {
        await matchPair(suggestion);
        await new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS));
    });

    const suggestionSections = suggestions.map((suggestion, index): ContentSection => {
        const { id } = suggestion.transaction;
        const content = (
            <SuggestedPair
                suggestion={suggestion}
                onOpenTransaction={() => setOpenTransactionId(id)}
                onMatch={() => acceptSuggestion(suggestion)}
            />
        );
        return { key: id, title: index === 0 ? reconcileText.suggested : undefined, items: [{ id, content }] };
    });
    const unmatchedRows = unmatchedDebits.map((transaction) => ({
        id: transaction.id,
        content: (
            <TransactionRow
                transaction={transaction}
                isPending={debits.isPending(transaction.id)}
                onPress={() => setOpenTransactionId(transaction.id)}
            />
        ),
    }));
    const sections: ContentSection[] = [
        ...suggestionSections,
        { key: 'unmatched', title: reconcileText.unmatched, items: unmatchedRows },
        { key: 'footer', items: [{ id: 'footer', content: <FooterRows /> }] },
    ];
    // Until the expenses are known, every debit would be listed as having none.
    const areExpensesKnown = !expenses.isLoading && !expenses.error;
    const hasDebits = debits.items.length > 0 || debits.hasNextPage;

    return (
        <ListScreen
            title={expensesText.title}
            toolbar={toolbar}
            actions={actions}
            sections={hasDebits && areExpensesKnown ? sections : []}
            renderRow={({ content }) => content}
            empty={
                <ReadState reads={[debits, expenses]}>
                    <NothingToReconcileState />
                </ReadState>
            }
        >
            {openTransactionId !== undefined && (
                <TransactionSheet id={openTransactionId} onClose={() => setOpenTransactionId(undefined)} />
            )}
        </ListScreen>
    );
}
