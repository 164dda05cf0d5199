import {
    amountTextSchema,
    dateSchema,
    expenseCreateEdit,
    expenseList,
    findDuplicateExpense,
    getReceiptMatchWindow,
    isLikelyReceiptMatch,
    receiptCreateExpenseEdit,
    receiptMatchEdit,
    receiptUnmatchEdit,
    suggestExpenses,
    type Expense,
} from '@cuelamp/core';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useSubmitForm } from '@/components/forms/useSubmitForm';
import { showToast } from '@/components/overlays/toast';
import { createId } from '@/device/ids';
import { useRecords } from '@/sync/useRecords';
import { useSubmitEdit } from '@/sync/useSubmitEdit';
import { expensesText } from '@/text/expenses';
import { receiptsText } from '@/text/receipts';
import {
    buildExpenseFormValues,
    expenseFormSchema,
    type ExpenseFormControl,
    type ExpenseFormOutput,
    type ExpenseFormValues,
} from '../expenses/ExpenseFields';

const REQUIRED_TEXT_FIELDS = ['vendor', 'amount', 'category'] as const;

/** Compares the form's current values with the expenses around their date. */
function useExpenseMatch(control: ExpenseFormControl) {
    const [vendor, dateText, amountText] = useWatch({ control, name: ['vendor', 'date', 'amount'] });
    const date = dateSchema.safeParse(dateText).data ?? null;
    const purchase = { vendor, date, amount: amountTextSchema.safeParse(amountText).data ?? null };
    const expenses = useRecords(expenseList, date ? getReceiptMatchWindow(date) : {}, { isEnabled: date !== null });
    const suggestions = suggestExpenses(purchase, expenses.items);
    const likelyExpense = suggestions.find(isLikelyReceiptMatch)?.expense;
    const [userChoice, setUserChoice] = useState<{ expense: Expense | undefined }>();

    return {
        suggestions,
        likelyExpense,
        duplicateExpense: findDuplicateExpense(purchase, expenses.items),
        /** Undefined stands for a new expense. */
        selectedExpense: userChoice ? userChoice.expense : likelyExpense,
        selectExpense: (expense: Expense | undefined) => setUserChoice({ expense }),
    };
}

export type ExpenseMatch = ReturnType<typeof useExpenseMatch>;

interface ReceiptFormOptions {
    defaultValues: ExpenseFormValues;
    /** Runs after validation. Resolves to the id of the stored receipt, or to undefined to save only an expense. */
    resolveReceiptId(): Promise<string | undefined>;
    onSave(): void;
}

/** The form that matches a receipt to the selected expense, or creates one from its values. */
export function useReceiptForm({ defaultValues, resolveReceiptId, onSave }: ReceiptFormOptions) {
    const submitEdit = useSubmitEdit();
    const form = useSubmitForm({
        schema: expenseFormSchema,
        defaultValues,
        offlineMessage: receiptsText.manual.offline,
        onSubmit: saveValues,
    });
    const match = useExpenseMatch(form.control);

    async function saveValues(values: ExpenseFormOutput): Promise<void> {
        const receiptId = await resolveReceiptId();
        if (!receiptId) {
            await submitEdit(expenseCreateEdit, { ...values, id: createId() });
            showToast(expensesText.added);
        } else if (match.selectedExpense) {
            const pair = { id: receiptId, expenseId: match.selectedExpense.id };
            await submitEdit(receiptMatchEdit, { ...pair, reviewed: values });
            showToast(receiptsText.match.done, () => submitEdit(receiptUnmatchEdit, pair));
        } else {
            await submitEdit(receiptCreateExpenseEdit, { ...values, id: receiptId, expenseId: createId() });
            showToast(expensesText.added);
        }
        onSave();
    }

    /** Fills the empty required fields, so that an unread receipt can be matched without typing. */
    function selectExpense(expense: Expense | undefined): void {
        match.selectExpense(expense);
        if (!expense) return;
        const expenseValues = buildExpenseFormValues(expense);
        const emptyFields = REQUIRED_TEXT_FIELDS.filter((field) => form.getValues(field) === '');
        for (const field of emptyFields) form.setValue(field, expenseValues[field], { shouldValidate: true });
        if (emptyFields.length === REQUIRED_TEXT_FIELDS.length) form.setValue('date', expense.date);
    }

    return { form, match: { ...match, selectExpense } };
}
