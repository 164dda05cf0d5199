import {
    canEditExpenses,
    describeExpense,
    expenseDeleteEdit,
    expenseType,
    formatAmount,
    formatDate,
    idSchema,
    type Expense,
} from '@cuelamp/core';
import { useState } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { ReadState } from '@/components/ReadState';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Inline, Stack } from '@/components/Stack';
import { useRecord } from '@/sync/useRecords';
import { useMembership } from '@/sync/WorkspaceProvider';
import { commonText } from '@/text/common';
import { expensesText } from '@/text/expenses';
import { joinDetails } from '@/text/joinDetails';
import { HeroAmount } from '../money/HeroAmount';
import { DeleteSection } from './DeleteSection';
import { ExpenseFormSheet } from './ExpenseFormSheet';
import { ExpenseHistorySection } from './ExpenseHistorySection';
import { ExpenseLinksSection } from './ExpenseLinksSection';

function ExpenseSummary({ expense, isPending }: { expense: Expense; isPending: boolean }) {
    const { vendor, amount, date, category, tax, note } = expense;
    return (
        <Stack gap="xs">
            <Inline isSpread>
                <AppText variant="strong" style={styles.vendor}>
                    {vendor}
                </AppText>
                {isPending && (
                    <Icon name="cloud-upload-outline" size={18} color="amber" label={commonText.waitingToSync} />
                )}
            </Inline>
            <HeroAmount cents={amount} />
            <AppText variant="detail" color="secondary">
                {joinDetails(
                    formatDate(date, 'withYear'),
                    category,
                    tax ? expensesText.detail.includesTax(formatAmount(tax)) : null,
                )}
            </AppText>
            {note ? <AppText selectable>{note}</AppText> : null}
        </Stack>
    );
}

export function ExpenseScreen({ id }: { id: string }) {
    const { record: expense, isPending, ...read } = useRecord(expenseType, idSchema.safeParse(id).data);
    const canEdit = canEditExpenses(useMembership());
    const [isEditing, setIsEditing] = useState(false);

    return (
        <Screen title={expensesText.detail.title}>
            {expense ? (
                <>
                    <Section isPadded>
                        <ExpenseSummary expense={expense} isPending={isPending} />
                        {canEdit && <Button label={expensesText.editTitle} onPress={() => setIsEditing(true)} />}
                    </Section>
                    <ExpenseLinksSection expense={expense} />
                    <ExpenseHistorySection expenseId={expense.id} />
                    {canEdit && (
                        <DeleteSection
                            edit={expenseDeleteEdit}
                            id={expense.id}
                            {...expensesText.delete}
                            message={expensesText.delete.message(describeExpense(expense))}
                        />
                    )}
                    {isEditing && <ExpenseFormSheet expense={expense} onClose={() => setIsEditing(false)} />}
                </>
            ) : (
                <ReadState reads={[read]}>
                    <EmptyState icon="wallet-outline" {...expensesText.detail.missing} />
                </ReadState>
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({ vendor: { flex: 1, minWidth: 0 } });
