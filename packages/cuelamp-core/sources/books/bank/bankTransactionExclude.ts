import { z } from 'zod';
import { defineEdit } from '../../edits/edit';
import { idSchema } from '../../fields';
import { readVisibleRecord } from '../../records/list';
import { canEditExpenses } from '../expenses/expense';
import { bankTransactionType, describeBankTransaction } from './bankTransaction';
import { resolveBankTransaction } from './bankTransactionResolve';

export const bankTransactionExcludeEdit = defineEdit({
    name: 'bankTransaction.exclude',
    title: 'Mark a bank transaction as a transfer, or ignore it',
    method: 'POST',
    path: 'bank-transactions/:id/exclude',
    input: z.object({ id: idSchema, resolution: z.enum(['transfer', 'ignored']) }),
    isAllowed: canEditExpenses,
    *decide({ id, resolution }, context) {
        const transaction = yield* readVisibleRecord(bankTransactionType, id, context);
        const description = describeBankTransaction(transaction);
        return {
            changes: [resolveBankTransaction(transaction, { resolution, expenseId: null }, context.editedAt)],
            summary: resolution === 'transfer' ? `Mark ${description} as a transfer` : `Ignore ${description}`,
        };
    },
});
