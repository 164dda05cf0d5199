import { bankTransactionType, canEditExpenses, type Expense } from '@cuelamp/core';
import { useState } from 'react';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { openScreen } from '@/navigation/navigate';
import { useRecord } from '@/sync/useRecords';
import { useMembership } from '@/sync/WorkspaceProvider';
import { expensesText } from '@/text/expenses';
import { TransactionRow } from '../bank/TransactionRow';
import { TransactionSheet } from '../bank/TransactionSheet';
import { AttachReceiptSheet } from '../receipts/AttachReceiptSheet';

const labels = expensesText.detail;

function ReceiptLinkRow({ receiptId, onAttach }: { receiptId: string | null; onAttach(): void }) {
    if (!canEditExpenses(useMembership())) {
        return (
            <Row icon="receipt-outline" title={receiptId ? labels.receiptOnFile : expensesText.filter.withoutReceipt} />
        );
    }
    if (!receiptId)
        return <Row icon="attach-outline" title={labels.attachReceipt} titleColor="blue" onPress={onAttach} />;
    return (
        <Row
            icon="receipt-outline"
            iconColor="violet"
            title={labels.viewReceipt}
            onPress={() => openScreen('Receipt', { id: receiptId })}
        />
    );
}

/** The receipt and the bank transaction that an expense is matched to. */
export function ExpenseLinksSection({ expense: { id, receiptId, bankTxnId } }: { expense: Expense }) {
    const { record: transaction } = useRecord(bankTransactionType, bankTxnId);
    const [isAttaching, setIsAttaching] = useState(false);
    const [openTransactionId, setOpenTransactionId] = useState<string>();

    return (
        <>
            <Section title={labels.records}>
                <ReceiptLinkRow receiptId={receiptId} onAttach={() => setIsAttaching(true)} />
                {transaction ? (
                    <TransactionRow
                        transaction={transaction}
                        icon="business-outline"
                        iconColor="blue"
                        onPress={() => setOpenTransactionId(transaction.id)}
                    />
                ) : (
                    <Row
                        icon="business-outline"
                        title={bankTxnId ? labels.bankLinked : labels.notReconciled}
                        titleColor="secondary"
                    />
                )}
            </Section>
            {isAttaching && <AttachReceiptSheet expenseId={id} onClose={() => setIsAttaching(false)} />}
            {openTransactionId !== undefined && (
                <TransactionSheet id={openTransactionId} onClose={() => setOpenTransactionId(undefined)} />
            )}
        </>
    );
}
