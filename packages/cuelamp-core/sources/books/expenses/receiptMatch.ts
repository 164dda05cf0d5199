import { z } from 'zod';
import { defineEdit } from '../../edits/edit';
import { idSchema } from '../../fields';
import { updateRecord } from '../../records/changes';
import { getRecord } from '../../records/reads';
import { Refusal } from '../../refusal';
import { assertTaxWithinAmount, canEditExpenses, describeExpense, expenseType } from './expense';
import { reviewedDetailsSchema } from './receipt';
import { getUnmatchedReceipt, linkReceipt } from './receiptLinks';

/** The expense keeps its values. It takes the receipt's tax only if it has none and the totals are equal. */
export const receiptMatchEdit = defineEdit({
    name: 'receipt.match',
    title: 'Match a receipt to an expense',
    method: 'POST',
    path: 'receipts/:id/match',
    input: z.object({ id: idSchema, expenseId: idSchema, reviewed: reviewedDetailsSchema.optional() }),
    isAllowed: canEditExpenses,
    *decide({ id, expenseId, reviewed }) {
        const receipt = yield* getUnmatchedReceipt(id);
        const expense = yield* getRecord(expenseType, expenseId);
        if (expense.receiptId) {
            throw new Refusal(
                'expense_has_receipt',
                `The expense of ${describeExpense(expense)} already has a receipt.`,
            );
        }
        const details = reviewed ?? expense;
        assertTaxWithinAmount(details);
        const tax = expense.tax ?? (details.amount === expense.amount ? details.tax : null);
        return {
            changes: [
                linkReceipt(receipt, expenseId, details),
                updateRecord(expenseType, expense, { receiptId: id, tax }),
            ],
            summary: `Match a receipt to ${describeExpense(expense)}`,
        };
    },
});
