import { z } from 'zod';
import { defineEdit } from '../../edits/edit';
import { idSchema } from '../../fields';
import { updateRecord } from '../../records/changes';
import { readVisibleRecord } from '../../records/list';
import { getRecord } from '../../records/reads';
import { Refusal } from '../../refusal';
import { canEditExpenses, expenseType } from '../expenses/expense';
import { bankTransactionType, describeBankTransaction } from './bankTransaction';
import { resolveBankTransaction } from './bankTransactionResolve';

/** The amounts may differ, for example by a tip. The expense keeps its own amount. */
export const bankTransactionMatchEdit = defineEdit({
    name: 'bankTransaction.match',
    title: 'Match a bank transaction to an expense',
    method: 'POST',
    path: 'bank-transactions/:id/match',
    input: z.object({ id: idSchema, expenseId: idSchema }),
    isAllowed: canEditExpenses,
    *decide({ id, expenseId }, context) {
        const transaction = yield* readVisibleRecord(bankTransactionType, id, context);
        const expense = yield* getRecord(expenseType, expenseId);
        if (expense.bankTxnId !== null) {
            throw new Refusal('expense_already_matched', 'That expense is already matched to a bank transaction.');
        }
        return {
            changes: [
                resolveBankTransaction(transaction, { resolution: 'expense', expenseId }, context.editedAt),
                updateRecord(expenseType, expense, { bankTxnId: id }),
            ],
            summary: `Match the bank debit ${describeBankTransaction(transaction)}`,
        };
    },
});
