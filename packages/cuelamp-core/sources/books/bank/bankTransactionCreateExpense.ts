import { defineEdit } from '../../edits/edit';
import { idSchema } from '../../fields';
import { readVisibleRecord } from '../../records/list';
import { canEditExpenses, describeExpense } from '../expenses/expense';
import { assertExpenseIdUnused, createExpenseRecord, expenseDetailsSchema } from '../expenses/expenseCreate';
import { bankTransactionType } from './bankTransaction';
import { resolveBankTransaction } from './bankTransactionResolve';

export const bankTransactionCreateExpenseEdit = defineEdit({
    name: 'bankTransaction.createExpense',
    title: 'Add an expense for a bank transaction',
    method: 'POST',
    path: 'bank-transactions/:id/create-expense',
    input: expenseDetailsSchema.extend({ id: idSchema, expenseId: idSchema }),
    isAllowed: canEditExpenses,
    *decide({ id, expenseId, ...details }, context) {
        const transaction = yield* readVisibleRecord(bankTransactionType, id, context);
        yield* assertExpenseIdUnused(expenseId);
        return {
            changes: [
                resolveBankTransaction(transaction, { resolution: 'expense', expenseId }, context.editedAt),
                createExpenseRecord({ ...details, id: expenseId, bankTxnId: id }),
            ],
            summary: `Add the expense of ${describeExpense(details)} from a bank debit`,
        };
    },
});
