import { defineEdit } from '../../edits/edit';
import { idSchema } from '../../fields';
import { updateRecordIfLatest } from '../../records/changes';
import { getRecord } from '../../records/reads';
import { assertTaxWithinAmount, canEditExpenses, describeExpense, expenseSchema, expenseType } from './expense';

export const expenseUpdateEdit = defineEdit({
    name: 'expense.update',
    title: 'Change an expense',
    method: 'PATCH',
    path: 'expenses/:id',
    input: expenseSchema
        .pick({ vendor: true, date: true, amount: true, category: true, tax: true, note: true })
        .partial()
        .extend({ id: idSchema }),
    isAllowed: canEditExpenses,
    *decide({ id, ...patch }, { editedAt }) {
        const expense = yield* getRecord(expenseType, id);
        const { vendor = expense.vendor, amount = expense.amount, tax = expense.tax } = patch;
        assertTaxWithinAmount({ tax, amount });
        return {
            changes: [updateRecordIfLatest(expenseType, expense, patch, editedAt)],
            summary: `Change the expense of ${describeExpense({ vendor, amount })}`,
        };
    },
});
