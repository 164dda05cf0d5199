import { z } from 'zod';
import { defineEdit } from '../../edits/edit';
import { idSchema } from '../../fields';
import { deleteRecord } from '../../records/changes';
import { getRecord } from '../../records/reads';
import { canEditExpenses } from './expense';
import { receiptType } from './receipt';
import { releaseReceiptExpense } from './receiptLinks';

export const receiptDeleteEdit = defineEdit({
    name: 'receipt.delete',
    title: 'Delete a receipt',
    method: 'DELETE',
    path: 'receipts/:id',
    input: z.object({ id: idSchema }),
    isAllowed: canEditExpenses,
    *decide({ id }) {
        const receipt = yield* getRecord(receiptType, id);
        return {
            changes: [deleteRecord(receiptType, receipt), ...(yield* releaseReceiptExpense(id))],
            summary: 'Delete a receipt',
        };
    },
});
