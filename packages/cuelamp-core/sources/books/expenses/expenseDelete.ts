import { z } from 'zod';
import { defineEdit } from '../../edits/edit';
import { idSchema } from '../../fields';
import { deleteRecord } from '../../records/changes';
import { findRecords, getRecord } from '../../records/reads';
import { releaseBankTransaction } from '../bank/bankTransactionRelease';
import { canEditExpenses, describeExpense, expenseType } from './expense';
import { receiptType } from './receipt';
import { releaseReceipt } from './receiptLinks';

export const expenseDeleteEdit = defineEdit({
    name: 'expense.delete',
    title: 'Delete an expense',
    method: 'DELETE',
    path: 'expenses/:id',
    input: z.object({ id: idSchema }),
    isAllowed: canEditExpenses,
    *decide({ id }) {
        const expense = yield* getRecord(expenseType, id);
        const receipts = yield* findRecords(receiptType, { expenseId: id });
        return {
            changes: [
                deleteRecord(expenseType, expense),
                ...receipts.map(releaseReceipt),
                ...(yield* releaseBankTransaction(expense)),
            ],
            summary: `Delete the expense of ${describeExpense(expense)}`,
        };
    },
});
