import { z } from 'zod';
import { defineEdit } from '../../edits/edit';
import { idSchema } from '../../fields';
import { updateRecord } from '../../records/changes';
import { canEditExpenses } from './expense';
import { receiptType } from './receipt';
import { getUnmatchedReceipt } from './receiptLinks';

/** Starts a read of a stored receipt. It changes nothing while a read is running or after one has succeeded. */
export const receiptReadEdit = defineEdit({
    name: 'receipt.read',
    title: 'Read a receipt',
    method: 'POST',
    path: 'receipts/:id/read',
    input: z.object({ id: idSchema, aiConsent: z.literal(true, 'A receipt is only read with your permission.') }),
    isAllowed: canEditExpenses,
    requiresConnection: true,
    *decide({ id, aiConsent }) {
        const receipt = yield* getUnmatchedReceipt(id);
        const needsRead = receipt.status !== 'reading' && receipt.extracted === null;
        return {
            changes: needsRead
                ? [updateRecord(receiptType, receipt, { status: 'reading', failure: null, aiConsent })]
                : [],
            summary: 'Read a receipt',
        };
    },
});
