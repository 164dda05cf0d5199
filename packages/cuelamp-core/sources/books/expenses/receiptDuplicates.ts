import type { Expense } from './expense';
import { getReceiptDetails, type Receipt } from './receipt';
import { isSameVendor, type Purchase } from './receiptSuggestions';

function isSamePurchase(left: Purchase, right: Purchase): boolean {
    if (left.amount === null || left.date === null) return false;
    return (
        left.amount === right.amount && left.date === right.date && isSameVendor(left.vendor ?? '', right.vendor ?? '')
    );
}

/** Finds an expense for the same purchase that already has a receipt. */
export function findDuplicateExpense(purchase: Purchase, expenses: Expense[]): Expense | undefined {
    return expenses.find((expense) => expense.receiptId !== null && isSamePurchase(purchase, expense));
}

/** Finds another receipt that holds the same file or shows the same purchase. */
export function findDuplicateReceipt(receipt: Receipt, receipts: Receipt[]): Receipt | undefined {
    const details = getReceiptDetails(receipt);
    return receipts
        .filter(({ id }) => id !== receipt.id)
        .find((other) => other.fileHash === receipt.fileHash || isSamePurchase(details, getReceiptDetails(other)));
}
