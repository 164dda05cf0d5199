import {
    bankTransactionCreateExpenseEdit,
    deriveVendorName,
    describeBankTransaction,
    expenseDeleteEdit,
} from '@cuelamp/core';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { useSubmitForm } from '@/components/forms/useSubmitForm';
import { Sheet } from '@/components/overlays/Sheet';
import { showToast } from '@/components/overlays/toast';
import { Section } from '@/components/Section';
import { createId } from '@/device/ids';
import { useSubmitEdit } from '@/sync/useSubmitEdit';
import { expensesText } from '@/text/expenses';
import { reconcileText } from '@/text/reconcile';
import { buildExpenseFormValues, ExpenseFields, expenseFormSchema } from '../expenses/ExpenseFields';
import type { TransactionStepProps } from './transactionStep';

export function TransactionExpenseSheet({ transaction, onCancel, onDone }: TransactionStepProps) {
    const submitEdit = useSubmitEdit();
    const { id, date, amount, description } = transaction;
    const form = useSubmitForm({
        schema: expenseFormSchema,
        defaultValues: buildExpenseFormValues({ vendor: deriveVendorName(description), date, amount: -amount }),
        async onSubmit(values) {
            const expenseId = createId();
            await submitEdit(bankTransactionCreateExpenseEdit, { ...values, id, expenseId });
            showToast(reconcileText.toasts.created, () => submitEdit(expenseDeleteEdit, { id: expenseId }));
            onDone();
        },
    });

    return (
        <Sheet
            title={expensesText.newTitle}
            subtitle={describeBankTransaction(transaction)}
            isDirty={form.isDirty}
            onClose={onCancel}
        >
            <Section isPadded>
                <ExpenseFields control={form.control} />
            </Section>
            <Callout message={form.formError} />
            <Button label={reconcileText.saveAndMatch} isBusy={form.isSubmitting} onPress={form.submit} />
        </Sheet>
    );
}
