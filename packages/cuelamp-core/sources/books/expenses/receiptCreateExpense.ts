import { defineEdit } from '../../edits/edit';
import { idSchema } from '../../fields';
import { canEditExpenses, describeExpense } from './expense';
import { assertExpenseIdUnused, createExpenseRecord, expenseDetailsSchema } from './expenseCreate';
import { getUnmatchedReceipt, linkReceipt } from './receiptLinks';

export const receiptCreateExpenseEdit = defineEdit({
    name: 'receipt.createExpense',
    title: 'Add an expense from a receipt',
    method: 'POST',
    path: 'receipts/:id/expense',
    input: expenseDetailsSchema.extend({ id: idSchema, expenseId: idSchema }),
    isAllowed: canEditExpenses,
    *decide({ id, expenseId, ...details }) {
        const receipt = yield* getUnmatchedReceipt(id);
        yield* assertExpenseIdUnused(expenseId);
        return {
            changes: [
                createExpenseRecord({ ...details, id: expenseId, receiptId: id }),
                linkReceipt(receipt, expenseId, details),
            ],
            summary: `Add the expense of ${describeExpense(details)} from a receipt`,
        };
    },
});
