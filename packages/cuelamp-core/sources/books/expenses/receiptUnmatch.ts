import { z } from 'zod';
import { defineEdit } from '../../edits/edit';
import { idSchema } from '../../fields';
import { getRecord } from '../../records/reads';
import { canEditExpenses } from './expense';
import { receiptType } from './receipt';
import { releaseReceipt, releaseReceiptExpense } from './receiptLinks';

/** Names the expense, so that a queued unmatch cannot undo a later match to another one. */
export const receiptUnmatchEdit = defineEdit({
    name: 'receipt.unmatch',
    title: 'Unmatch a receipt',
    method: 'POST',
    path: 'receipts/:id/unmatch',
    input: z.object({ id: idSchema, expenseId: idSchema }),
    isAllowed: canEditExpenses,
    *decide({ id, expenseId }) {
        const receipt = yield* getRecord(receiptType, id);
        const isMatched = receipt.expenseId === expenseId;
        return {
            changes: isMatched ? [releaseReceipt(receipt), ...(yield* releaseReceiptExpense(id))] : [],
            summary: 'Unmatch a receipt',
        };
    },
});
