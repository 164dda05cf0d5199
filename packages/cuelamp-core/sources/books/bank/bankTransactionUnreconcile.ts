import { z } from 'zod';
import { defineEdit } from '../../edits/edit';
import { idSchema } from '../../fields';
import { updateRecord, updateRecordIfLatest } from '../../records/changes';
import { readVisibleRecord } from '../../records/list';
import { findRecords } from '../../records/reads';
import { canEditExpenses, expenseType } from '../expenses/expense';
import { bankTransactionType, describeBankTransaction, UNRECONCILED_FIELDS } from './bankTransaction';

/** Undoes a match or an exclusion. It is superseded by one that was made after it. */
export const bankTransactionUnreconcileEdit = defineEdit({
    name: 'bankTransaction.unreconcile',
    title: 'Undo the reconciliation of a bank transaction',
    method: 'POST',
    path: 'bank-transactions/:id/unreconcile',
    input: z.object({ id: idSchema }),
    isAllowed: canEditExpenses,
    *decide({ id }, context) {
        const transaction = yield* readVisibleRecord(bankTransactionType, id, context);
        const summary = `Reopen the bank debit ${describeBankTransaction(transaction)}`;
        if (!transaction.reconciled) return { changes: [], summary };

        const expenses = yield* findRecords(expenseType, { bankTxnId: id });
        return {
            changes: [
                updateRecordIfLatest(bankTransactionType, transaction, UNRECONCILED_FIELDS, context.editedAt),
                ...expenses.map((expense) => updateRecord(expenseType, expense, { bankTxnId: null })),
            ],
            summary,
        };
    },
});
