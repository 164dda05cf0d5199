import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LIMITS } from '../fields';
import { formatAmount, formatCompactAmount, formatDecimalAmount, formatShortAmount, parseAmount } from './amounts';

test.for([
    ['42,10', 4210],
    ['1,250.00', 125_000],
    ['1,250', 125_000],
    [' $300 ', 30_000],
    ['1.250,50', 125_050],
    ['1 250.5', 125_050],
    ['.5', 50],
    ['19.99 USD', 1999],
    ['10000000', LIMITS.amountCents],
])('parses "%s" as %i cents', ([text, cents]) => {
    expect(parseAmount(text)).toEqual({ cents });
});

test.for([
    ['1.250', 'ambiguous'],
    ['-5', 'negative'],
    ['-$5', 'negative'],
    ['', 'like 42.10'],
    ['1e3', 'like 42.10'],
    ['1.2345', 'like 42.10'],
    ['12,34,56', 'like 42.10'],
    ['10000000.01', 'at most $10,000,000'],
])('refuses "%s" with a message containing "%s"', ([text, message]) => {
    expect(parseAmount(text)).toEqual({ error: expect.stringContaining(message) });
});

test.for([formatAmount, formatShortAmount, formatDecimalAmount])('parseAmount inverts %o', (format) => {
    fc.assert(
        fc.property(fc.nat(LIMITS.amountCents), (cents) => {
            expect(parseAmount(format(cents))).toEqual({ cents });
        }),
    );
});

test('any text gives an error or whole cents within the limit', () => {
    fc.assert(
        fc.property(fc.string({ unit: fc.constantFrom(...'0123456789.,$- e'), maxLength: 30 }), (text) => {
            const { error, cents } = parseAmount(text);
            return error !== undefined || (Number.isInteger(cents) && cents >= 0 && cents <= LIMITS.amountCents);
        }),
    );
});

test('formats a negative amount with a minus sign before the dollar sign', () => {
    expect(formatAmount(-125_005)).toBe('−$1,250.05');
});

test.for([
    [0, '$0'],
    [94_950, '$950'],
    [1_523_400, '$15.2k'],
    [99_999_900, '$1M'],
])('formats %i cents compactly as %s', ([cents, expected]) => {
    expect(formatCompactAmount(cents)).toBe(expected);
});
