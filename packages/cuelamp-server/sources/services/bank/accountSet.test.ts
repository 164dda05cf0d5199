import { formatDecimalAmount, nameSchema } from '@cuelamp/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseAccountSet, parseDecimalCents } from './accountSet';

const TRANSACTION = { id: '1', posted: 1811851200, amount: '-12.00', description: 'CITY PARKING' };
const ACCOUNT = {
    org: { domain: 'tidewater.test' },
    id: '1',
    name: 'Checking',
    currency: 'USD',
    balance: '100.23',
    'balance-date': 1811851200,
};

function parseTransactions(...overrides) {
    const transactions = overrides.map((fields) => ({ ...TRANSACTION, ...fields }));
    const { accounts, errors } = parseAccountSet(JSON.stringify({ accounts: [{ ...ACCOUNT, transactions }] }));
    return { transactions: accounts[0].transactions, errors };
}

test('every amount in cents survives formatting and parsing', () => {
    fc.assert(
        fc.property(fc.integer({ min: -(10 ** 14), max: 10 ** 14 }), (cents) => {
            expect(parseDecimalCents(formatDecimalAmount(cents))).toBe(cents);
        }),
    );
});

test.for([
    ['-33293.43', -3_329_343],
    ['+5', 500],
    ['1.5', 150],
    ['-.07', -7],
    ['1.005', 101],
    ['-0.00', 0],
    ['', NaN],
    ['-', NaN],
    ['1e3', NaN],
    ['1,000.00', NaN],
])('%j parses as %d cents', ([text, cents]) => {
    expect(parseDecimalCents(text)).toBe(cents);
});

test('an account with only a domain and no transactions field is read', () => {
    const { accounts } = parseAccountSet(JSON.stringify({ errors: [], accounts: [ACCOUNT] }));

    expect(accounts).toMatchObject([{ institution: 'tidewater.test', balance: 10_023, transactions: [] }]);
});

test('messages are read from both errors and errlist', () => {
    const body = { errors: ['First'], errlist: [{ code: 'con.auth', msg: 'Second' }], accounts: [] };

    expect(parseAccountSet(JSON.stringify(body)).errors).toEqual(['First', 'Second']);
});

test('pending rows are left out', () => {
    expect(parseTransactions({ pending: true }, { posted: 0 }).transactions).toEqual([]);
});

test('an invalid row is reported and does not block the others', () => {
    expect(parseTransactions({ amount: 'twelve' }, { id: '2' })).toMatchObject({
        transactions: [{ id: '2' }],
        errors: ['Some transactions in Checking couldn’t be read, so they were left out.'],
    });
});

test('any description becomes text that can be stored', () => {
    const characters = fc.constantFrom('a', ' ', '\0', '\n', '\ud83c', '🎙');
    fc.assert(
        fc.property(fc.string({ unit: characters, maxLength: 300, size: 'max' }), (description) => {
            const [transaction] = parseTransactions({ description }).transactions;
            expect(nameSchema.parse(transaction.description)).toBe(transaction.description);
        }),
    );
});
