import { expenseType, receiptUnmatchEdit } from '@cuelamp/core';
import { ReadState } from '@/components/ReadState';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { useAction } from '@/hooks/useAction';
import { openScreen } from '@/navigation/navigate';
import { useRecord } from '@/sync/useRecords';
import { useSubmitEdit } from '@/sync/useSubmitEdit';
import { receiptsText } from '@/text/receipts';
import { ExpenseRow } from '../expenses/ExpenseRow';

export function MatchedExpenseSection({ receiptId, expenseId }: { receiptId: string; expenseId: string }) {
    const { record: expense, isPending, ...read } = useRecord(expenseType, expenseId);
    const submitEdit = useSubmitEdit();
    const [unmatchReceipt] = useAction(() => submitEdit(receiptUnmatchEdit, { id: receiptId, expenseId }));
    return (
        <Section title={receiptsText.match.matchedTo}>
            <ReadState reads={[read]}>
                {expense && (
                    <ExpenseRow
                        expense={expense}
                        isPending={isPending}
                        onPress={() => openScreen('Expense', { id: expenseId })}
                    />
                )}
            </ReadState>
            <Row icon="unlink-outline" title={receiptsText.match.unmatch} titleColor="blue" onPress={unmatchReceipt} />
        </Section>
    );
}
