import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../../time/dates';
import { getMatchPeriodStart, rankMatchCandidates, suggestMatches } from './matchSuggestions';

const DEBIT = { id: 'debit', date: '2027-01-05', amount: -4210, description: 'CABLE BARN 0231' };
const EXPENSE = { id: 'expense', date: '2027-01-04', amount: 4210, vendor: 'Cable Barn' };

const dates = fc.integer({ min: 0, max: 40 }).map((dayCount) => addDays('2026-12-20', dayCount));
const names = fc.constantFrom('Cable Barn', 'City Power');
const debitLists = fc
    .array(fc.record({ date: dates, amount: fc.constantFrom(-100, -200, 100), description: names }))
    .map(assignIds);
const expenseLists = fc
    .array(fc.record({ date: dates, amount: fc.constantFrom(100, 200), vendor: names }))
    .map(assignIds);

function assignIds(records) {
    return records.map((record, index) => ({ ...record, id: String(index) }));
}

test.for([
    ['the same vendor a day earlier', {}, 1],
    ['the same vendor 14 days earlier', { date: '2026-12-22' }, 1],
    ['the same vendor 15 days earlier', { date: '2026-12-21' }, 0],
    ['another vendor 5 days later', { vendor: 'Okada', date: '2027-01-10' }, 1],
    ['another vendor 6 days later', { vendor: 'Okada', date: '2027-01-11' }, 0],
    ['an amount that is one cent off', { amount: 4211 }, 0],
])('an expense with %s', ([, fields, suggestionCount]) => {
    expect(suggestMatches([DEBIT], [{ ...EXPENSE, ...fields }])).toHaveLength(suggestionCount);
});

test('the vendor named by the bank wins over a closer date', () => {
    const sameDayExpense = { ...EXPENSE, id: 'other', vendor: 'City Power', date: DEBIT.date };

    expect(suggestMatches([DEBIT], [sameDayExpense, EXPENSE])).toMatchObject([{ expense: EXPENSE, daysApart: 1 }]);
});

test('each side appears in at most one suggestion', () => {
    fc.assert(
        fc.property(debitLists, expenseLists, (debits, expenses) => {
            const suggestions = suggestMatches(debits, expenses);
            expect(new Set(suggestions.map(({ transaction }) => transaction)).size).toBe(suggestions.length);
            expect(new Set(suggestions.map(({ expense }) => expense)).size).toBe(suggestions.length);
        }),
    );
});

test('the match period contains every suggested expense', () => {
    fc.assert(
        fc.property(debitLists, expenseLists, (debits, expenses) => {
            for (const { transaction, expense } of suggestMatches(debits, expenses)) {
                expect(expense.date >= getMatchPeriodStart(transaction.date)).toBe(true);
            }
        }),
    );
});

test('candidates rank by equal amount, then vendor, then closest amount', () => {
    const expenses = [
        { ...EXPENSE, id: 'distant', vendor: 'Okada', amount: 90_000 },
        { ...EXPENSE, id: 'close', vendor: 'Okada', amount: 4200 },
        { ...EXPENSE, id: 'vendor', amount: 3500 },
        { ...EXPENSE, id: 'equal', vendor: 'Okada' },
    ];

    const rankedIds = rankMatchCandidates(DEBIT, expenses).map(({ expense }) => expense.id);

    expect(rankedIds).toEqual(['equal', 'vendor', 'close', 'distant']);
});
