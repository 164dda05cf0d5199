import {
    createHistoryEndpoint,
    expenseType,
    formatAmount,
    formatDate,
    memberList,
    type Expense,
    type HistoryEntry,
} from '@cuelamp/core';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { useEndpoint } from '@/sync/useEndpoint';
import { useRecordsById } from '@/sync/useRecords';
import { expensesText } from '@/text/expenses';
import { joinDetails } from '@/text/joinDetails';

const historyEndpoint = createHistoryEndpoint(expenseType);
const EDITABLE_FIELDS = ['vendor', 'date', 'amount', 'tax', 'category', 'note'] as const;
const labels = expensesText.detail;

function formatFields({ vendor, date, amount, tax, category, note }: Expense) {
    return {
        vendor,
        date: formatDate(date, 'withYear'),
        amount: formatAmount(amount),
        tax: tax === null ? labels.noValue : formatAmount(tax),
        category,
        note: note || labels.noValue,
    };
}

function describeEntry({ before, after }: HistoryEntry<Expense>): string {
    if (!before || !after) return labels.created;
    if (before.receiptId !== after.receiptId) return after.receiptId ? labels.receiptLinked : labels.receiptUnlinked;
    if (before.bankTxnId !== after.bankTxnId) return after.bankTxnId ? labels.bankLinked : labels.bankUnlinked;
    const [oldValues, newValues] = [formatFields(before), formatFields(after)];
    const lines = EDITABLE_FIELDS.filter((field) => before[field] !== after[field]).map((field) =>
        labels.fieldChange(expensesText.fields[field], oldValues[field], newValues[field]),
    );
    return lines.join('\n') || labels.unchanged;
}

/** The latest page of an expense's history. */
export function ExpenseHistorySection({ expenseId }: { expenseId: string }) {
    const entries = useEndpoint(historyEndpoint, { id: expenseId }).data?.items ?? [];
    const members = useRecordsById(memberList);
    const { formatDayAndTime } = useTimeFormat();
    if (entries.length === 0) return null;
    return (
        <Section title={labels.history}>
            {entries.map((entry) => (
                <Row
                    key={entry.revision}
                    title={describeEntry(entry)}
                    subtitle={joinDetails(
                        entry.memberId && members.get(entry.memberId)?.displayName,
                        formatDayAndTime(entry.editedAt),
                    )}
                />
            ))}
        </Section>
    );
}
