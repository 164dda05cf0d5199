import { updateRecord, type Change } from '../../records/changes';
import { findRecords, getRecord, type Reading } from '../../records/reads';
import { Refusal } from '../../refusal';
import { expenseType } from './expense';
import { receiptType, type Receipt, type ReviewedDetails } from './receipt';

export function* getUnmatchedReceipt(id: string): Reading<Receipt> {
    const receipt = yield* getRecord(receiptType, id);
    if (receipt.expenseId) throw new Refusal('receipt_matched', 'This receipt is already matched to an expense.');
    return receipt;
}

export function linkReceipt(
    receipt: Receipt,
    expenseId: string,
    { vendor, date, amount, tax }: ReviewedDetails,
): Change {
    const reviewed = { vendor, date, amount, tax };
    return updateRecord(receiptType, receipt, { status: 'matched', failure: null, expenseId, reviewed });
}

export function releaseReceipt(receipt: Receipt): Change {
    return updateRecord(receiptType, receipt, { status: 'review', expenseId: null });
}

/** Returns the changes that clear `receiptId` on the expense that is matched to the receipt. */
export function* releaseReceiptExpense(receiptId: string): Reading<Change[]> {
    const expenses = yield* findRecords(expenseType, { receiptId });
    return expenses.map((expense) => updateRecord(expenseType, expense, { receiptId: null }));
}
