import { addDays, countDaysBetween } from '../../time/dates';
import { getEarlier, getLater } from '../../time/instants';
import type { Expense } from './expense';
import type { ReceiptDetails } from './receipt';

const MATCH_WINDOW_DAYS = 14;
const MAX_SUGGESTION_COUNT = 3;
/** A different amount is suggested only for the same vendor within this many days, such as a bill with a tip. */
const SAME_VENDOR_WINDOW_DAYS = 3;
const MIN_VENDOR_PREFIX_LENGTH = 4;

export type Purchase = Pick<ReceiptDetails, 'vendor' | 'date' | 'amount'>;

export interface ExpenseSuggestion {
    expense: Expense;
    hasSameAmount: boolean;
    hasSameVendor: boolean;
    /** Days between the receipt and the expense. */
    dayCount: number;
}

function normalizeVendor(vendor: string): string {
    return vendor
        .toLowerCase()
        .replace(/^\s*the\s/, '')
        .replace(/[\s.,'’&#*-]/g, '');
}

/** Ignores case, punctuation and a suffix such as "Inc" or a store number. */
export function isSameVendor(left: string, right: string): boolean {
    const [leftName, rightName] = [normalizeVendor(left), normalizeVendor(right)];
    const sharedLength = Math.min(leftName.length, rightName.length);
    if (sharedLength < MIN_VENDOR_PREFIX_LENGTH) return sharedLength > 0 && leftName === rightName;
    return leftName.slice(0, sharedLength) === rightName.slice(0, sharedLength);
}

/** The dates of the expenses that can be suggested for a receipt of `date`, within the range of `dateSchema`. */
export function getReceiptMatchWindow(date: string): { from: string; to: string } {
    return {
        from: getLater(addDays(date, -MATCH_WINDOW_DAYS), '1970-01-01'),
        to: getEarlier(addDays(date, MATCH_WINDOW_DAYS), '2199-12-31'),
    };
}

function isPlausibleMatch({ hasSameAmount, hasSameVendor, dayCount }: ExpenseSuggestion): boolean {
    return hasSameAmount ? dayCount <= MATCH_WINDOW_DAYS : hasSameVendor && dayCount <= SAME_VENDOR_WINDOW_DAYS;
}

/** A likely match is safe to preselect. A weekly purchase of the same amount is too far apart to be one. */
export function isLikelyReceiptMatch({ hasSameAmount, hasSameVendor, dayCount }: ExpenseSuggestion): boolean {
    return hasSameAmount && hasSameVendor && dayCount <= SAME_VENDOR_WINDOW_DAYS;
}

function compareSuggestions(left: ExpenseSuggestion, right: ExpenseSuggestion): number {
    return (
        Number(right.hasSameAmount) - Number(left.hasSameAmount) ||
        Number(right.hasSameVendor) - Number(left.hasSameVendor) ||
        left.dayCount - right.dayCount
    );
}

/** Returns the expenses without a receipt that the purchase most likely belongs to, best first. */
export function suggestExpenses({ vendor, date, amount }: Purchase, expenses: Expense[]): ExpenseSuggestion[] {
    if (!date) return [];
    return expenses
        .filter((expense) => expense.receiptId === null)
        .map((expense) => ({
            expense,
            hasSameAmount: expense.amount === amount,
            hasSameVendor: isSameVendor(expense.vendor, vendor ?? ''),
            dayCount: Math.abs(countDaysBetween(date, expense.date)),
        }))
        .filter(isPlausibleMatch)
        .sort(compareSuggestions)
        .slice(0, MAX_SUGGESTION_COUNT);
}
