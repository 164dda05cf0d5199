import { expenseCreateEdit, expenseUpdateEdit, type Expense } from '@cuelamp/core';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { pickChangedFields } from '@/components/forms/pickChangedFields';
import { useSubmitForm } from '@/components/forms/useSubmitForm';
import { Sheet } from '@/components/overlays/Sheet';
import { showToast } from '@/components/overlays/toast';
import { Section } from '@/components/Section';
import { createId } from '@/device/ids';
import { useToday } from '@/hooks/useNow';
import { useSubmitEdit } from '@/sync/useSubmitEdit';
import { commonText } from '@/text/common';
import { expensesText } from '@/text/expenses';
import { buildExpenseFormValues, ExpenseFields, expenseFormSchema } from './ExpenseFields';

/** Edits `expense`, or adds one when it is absent. */
export function ExpenseFormSheet({ expense, onClose }: { expense?: Expense; onClose(): void }) {
    const submitEdit = useSubmitEdit();
    const today = useToday();
    const [original] = useState(expense);
    const form = useSubmitForm({
        schema: expenseFormSchema,
        defaultValues: buildExpenseFormValues(original ?? { date: today }),
        async onSubmit(values) {
            if (!original) {
                await submitEdit(expenseCreateEdit, { id: createId(), ...values });
                showToast(expensesText.added);
            } else {
                const patch = pickChangedFields(values, original);
                if (Object.keys(patch).length > 0) await submitEdit(expenseUpdateEdit, { id: original.id, ...patch });
            }
            onClose();
        },
    });

    return (
        <Sheet
            title={original ? expensesText.editTitle : expensesText.newTitle}
            isDirty={form.isDirty}
            onClose={onClose}
        >
            <Section isPadded>
                <ExpenseFields control={form.control} hasTax hasNote />
            </Section>
            <Callout message={form.formError} />
            <Button label={commonText.save} isBusy={form.isSubmitting} onPress={form.submit} />
        </Sheet>
    );
}
