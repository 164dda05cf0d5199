import { addDays, countDaysBetween, getMonthStartDate } from '../../time/dates';
import type { Expense } from '../expenses/expense';
import type { BankTransaction } from './bankTransaction';

const MAX_DAYS_APART = 5;
const MAX_DAYS_APART_WITH_VENDOR = 14;
const MIN_WORD_LENGTH = 3;
const GENERIC_WORDS = ['the', 'and', 'inc', 'llc', 'ltd', 'com'];

export interface MatchCandidate {
    transaction: BankTransaction;
    expense: Expense;
    /** Absolute, in cents. */
    amountDifference: number;
    daysApart: number;
    /** The transaction's description has a word that starts with a word of the vendor's name. */
    mentionsVendor: boolean;
}

function listWords(text: string): string[] {
    const words = text.toLowerCase().split(/[\s*#.,/&'’-]+/);
    return words.filter((word) => word.length >= MIN_WORD_LENGTH && !GENERIC_WORDS.includes(word));
}

function createCandidate(transaction: BankTransaction, expense: Expense): MatchCandidate {
    const descriptionWords = listWords(transaction.description);
    return {
        transaction,
        expense,
        amountDifference: Math.abs(transaction.amount + expense.amount),
        daysApart: Math.abs(countDaysBetween(expense.date, transaction.date)),
        mentionsVendor: listWords(expense.vendor).some((vendorWord) =>
            descriptionWords.some((word) => word.startsWith(vendorWord)),
        ),
    };
}

/** Sorts the most likely candidate first. */
function compareCandidates(left: MatchCandidate, right: MatchCandidate): number {
    return (
        Number(right.amountDifference === 0) - Number(left.amountDifference === 0) ||
        Number(right.mentionsVendor) - Number(left.mentionsVendor) ||
        left.amountDifference - right.amountDifference ||
        left.daysApart - right.daysApart
    );
}

function isCloseInTime({ daysApart, mentionsVendor }: MatchCandidate): boolean {
    return daysApart <= (mentionsVendor ? MAX_DAYS_APART_WITH_VENDOR : MAX_DAYS_APART);
}

/** Orders `expenses` for matching `transaction` by hand, most likely first. */
export function rankMatchCandidates(transaction: BankTransaction, expenses: Expense[]): MatchCandidate[] {
    return expenses.map((expense) => createCandidate(transaction, expense)).sort(compareCandidates);
}

/** Returns the date from which to load expenses for transactions on or after `oldestDate`. It is a month start, so that it rarely changes. */
export function getMatchPeriodStart(oldestDate: string): string {
    return getMonthStartDate(addDays(oldestDate, -MAX_DAYS_APART_WITH_VENDOR));
}

/** Pairs unreconciled debits with unmatched expenses of the same amount, each at most once, in the order of `transactions`. */
export function suggestMatches(transactions: BankTransaction[], expenses: Expense[]): MatchCandidate[] {
    const candidates = transactions.flatMap((transaction) =>
        expenses
            .filter(({ amount }) => amount === -transaction.amount)
            .map((expense) => createCandidate(transaction, expense))
            .filter(isCloseInTime),
    );

    const suggestionsByTransactionId = new Map<string, MatchCandidate>();
    const pairedExpenseIds = new Set<string>();
    for (const candidate of candidates.sort(compareCandidates)) {
        const { transaction, expense } = candidate;
        if (suggestionsByTransactionId.has(transaction.id) || pairedExpenseIds.has(expense.id)) continue;
        suggestionsByTransactionId.set(transaction.id, candidate);
        pairedExpenseIds.add(expense.id);
    }
    return transactions.flatMap(({ id }) => suggestionsByTransactionId.get(id) ?? []);
}
