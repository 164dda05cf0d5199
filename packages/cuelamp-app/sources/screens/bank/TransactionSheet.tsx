import { bankTransactionType, canEditExpenses, expenseType, formatDate, type BankTransaction } from '@cuelamp/core';
import { useState } from 'react';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/overlays/Sheet';
import { ReadState } from '@/components/ReadState';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { Inline } from '@/components/Stack';
import { useAction } from '@/hooks/useAction';
import { openScreen } from '@/navigation/navigate';
import { useRecord } from '@/sync/useRecords';
import { useMembership } from '@/sync/WorkspaceProvider';
import { joinDetails } from '@/text/joinDetails';
import { reconcileText } from '@/text/reconcile';
import { ExpenseRow } from '../expenses/ExpenseRow';
import { ExpensePickerSheet } from './ExpensePickerSheet';
import { TransactionExpenseSheet } from './TransactionExpenseSheet';
import { formatTransactionAmount } from './TransactionRow';
import { getTransactionStatus, STATUS_APPEARANCES } from './transactionStatus';
import { useReconcileActions } from './useReconcileActions';

const sheetText = reconcileText.sheet;

type Step = 'details' | 'pickExpense' | 'createExpense';

interface ReconcileOptionsProps {
    transaction: BankTransaction;
    onSelectStep(step: Step): void;
    onClose(): void;
}

function ReconcileOptions({ transaction, onSelectStep, onClose }: ReconcileOptionsProps) {
    const { excludeTransaction } = useReconcileActions();
    const [submitExclusion] = useAction(async (resolution: 'transfer' | 'ignored') => {
        await excludeTransaction(transaction.id, resolution);
        onClose();
    });
    return (
        <>
            <Section>
                <Row
                    icon="link-outline"
                    iconColor="violet"
                    title={sheetText.matchByHand}
                    onPress={() => onSelectStep('pickExpense')}
                />
                <Row
                    icon="swap-horizontal-outline"
                    iconColor="blue"
                    {...sheetText.transfer}
                    hasChevron={false}
                    onPress={() => submitExclusion('transfer')}
                />
                <Row
                    icon="eye-off-outline"
                    {...sheetText.ignore}
                    hasChevron={false}
                    onPress={() => submitExclusion('ignored')}
                />
            </Section>
            <Button label={sheetText.createExpense} onPress={() => onSelectStep('createExpense')} />
        </>
    );
}

function MatchedExpenseSection({ expenseId, onClose }: { expenseId: string; onClose(): void }) {
    const expense = useRecord(expenseType, expenseId);

    function openExpense(): void {
        onClose();
        openScreen('Expense', { id: expenseId });
    }

    return (
        <Section title={sheetText.matchedExpense}>
            <ReadState reads={[expense]}>
                {expense.record && <ExpenseRow expense={expense.record} onPress={openExpense} />}
            </ReadState>
        </Section>
    );
}

export function TransactionSheet({ id, onClose }: { id: string; onClose(): void }) {
    const { record: transaction } = useRecord(bankTransactionType, id);
    const canEdit = canEditExpenses(useMembership());
    const [step, setStep] = useState<Step>('details');
    const [unreconcileTransaction] = useAction(useReconcileActions().unreconcileTransaction);
    if (!transaction) return null;

    const stepProps = { transaction, onCancel: () => setStep('details'), onDone: onClose };
    if (step === 'pickExpense') return <ExpensePickerSheet {...stepProps} />;
    if (step === 'createExpense') return <TransactionExpenseSheet {...stepProps} />;

    const status = getTransactionStatus(transaction);
    const { tone, note } = STATUS_APPEARANCES[status];
    return (
        <Sheet
            title={transaction.description}
            subtitle={joinDetails(formatDate(transaction.date, 'withYear'), transaction.accountLabel)}
            onClose={onClose}
        >
            <Section isPadded footer={status === 'open' && !canEdit ? sheetText.readOnlyNote : note}>
                <Inline isSpread>
                    <AppText variant="figure">{formatTransactionAmount(transaction)}</AppText>
                    <Badge label={reconcileText.status[status]} tone={tone} />
                </Inline>
            </Section>
            {transaction.expenseId !== null && (
                <MatchedExpenseSection expenseId={transaction.expenseId} onClose={onClose} />
            )}
            {canEdit && status === 'open' && (
                <ReconcileOptions transaction={transaction} onSelectStep={setStep} onClose={onClose} />
            )}
            {canEdit && transaction.reconciled && (
                <Button
                    variant="secondary"
                    label={status === 'expense' ? sheetText.unmatch : sheetText.reopen}
                    onPress={() => unreconcileTransaction(id)}
                />
            )}
        </Sheet>
    );
}
