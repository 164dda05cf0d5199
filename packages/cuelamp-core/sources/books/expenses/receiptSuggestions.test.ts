import { expect, test } from 'vitest';
import { findDuplicateExpense, findDuplicateReceipt } from './receiptDuplicates';
import { getReceiptMatchWindow, isLikelyReceiptMatch, isSameVendor, suggestExpenses } from './receiptSuggestions';

const PURCHASE = { vendor: 'Cable Barn', date: '2027-01-10', amount: 4210 };

function buildExpense(id, fields) {
    return { id, ...PURCHASE, receiptId: null, ...fields };
}

function buildReceipt(id, extracted = null) {
    return { id, fileHash: `hash of ${id}`, extracted, reviewed: null };
}

test.for([
    ['Cable Barn', 'CABLE BARN #0231', true],
    ['The Cable Barn, Inc.', 'cable barn', true],
    ['B&H', 'b & h', true],
    ['Cable Barn', 'Cable Depot', false],
    ['C', 'Cable Barn', false],
    ['', '', false],
])('isSameVendor("%s", "%s") is %s', ([left, right, expected]) => {
    expect(isSameVendor(left, right)).toBe(expected);
});

test('suggestions rank the same amount before the same vendor before the nearest date', () => {
    const expenses = [
        buildExpense('other amount', { amount: 5000 }),
        buildExpense('other vendor', { vendor: 'Drum Loft' }),
        buildExpense('other date', { date: '2027-01-20' }),
    ];

    const suggestedIds = suggestExpenses(PURCHASE, expenses).map(({ expense }) => expense.id);

    expect(suggestedIds).toEqual(['other date', 'other vendor', 'other amount']);
});

test.for([
    ['has a receipt', { receiptId: 'another receipt' }],
    ['is 15 days away', { date: '2027-01-25' }],
    ['shares only the date', { vendor: 'Drum Loft', amount: 5000 }],
])('an expense that %s is not suggested', ([, fields]) => {
    expect(suggestExpenses(PURCHASE, [buildExpense('expense', fields)])).toEqual([]);
});

test("last week's purchase of the same amount is suggested but not preselected", () => {
    const suggestions = suggestExpenses(PURCHASE, [buildExpense('expense', { date: '2027-01-03' })]);

    expect(suggestions.map(isLikelyReceiptMatch)).toEqual([false]);
});

test('the match window stays within valid dates', () => {
    expect(getReceiptMatchWindow('1970-01-02')).toEqual({ from: '1970-01-01', to: '1970-01-16' });
});

test('an equal expense is a duplicate only when it already has a receipt', () => {
    const expenses = [buildExpense('without receipt'), buildExpense('with receipt', { receiptId: 'another receipt' })];

    expect(findDuplicateExpense(PURCHASE, expenses).id).toBe('with receipt');
});

test('a second photo of one purchase is a duplicate', () => {
    const extracted = { vendor: 'Cable Barn', date: '2027-01-10', total: 4210 };
    const receipts = [buildReceipt('first', extracted), buildReceipt('second', extracted)];

    expect(findDuplicateReceipt(receipts[0], receipts).id).toBe('second');
});

test('two unread receipts are not duplicates', () => {
    const receipts = [buildReceipt('first'), buildReceipt('second')];

    expect(findDuplicateReceipt(receipts[0], receipts)).toBeUndefined();
});
