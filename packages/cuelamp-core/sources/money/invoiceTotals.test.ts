import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toHourQuantity } from './invoiceLine';
import { getInvoiceTotals, getLineAmount } from './invoiceTotals';

test.for([
    [1.5, 10_000, 15_000],
    [1.5, 3333, 5000],
    [1.005, 100, 101],
    [0.145, 100, 15],
    [0.4, 1, 0],
    [99_999.999999, 999_999_999, 99_999_999_899_000],
])('a line of %d at %i cents is %i cents', ([quantity, unitPrice, expected]) => {
    expect(getLineAmount({ quantity, unitPrice })).toBe(expected);
});

test('each line is rounded before the lines are summed', () => {
    const line = { quantity: 0.5, unitPrice: 101 };
    expect(getInvoiceTotals([line, line], 0).total).toBe(102);
});

test('tax is rounded once, on the subtotal', () => {
    const line = { quantity: 1, unitPrice: 400 };
    expect(getInvoiceTotals([line, line], 8.875)).toEqual({ subtotal: 800, tax: 71, total: 871 });
});

test('any number of minutes is priced to the cent at a whole-dollar rate up to $1,000', () => {
    fc.assert(
        fc.property(fc.integer({ min: 1, max: 44_640 }), fc.nat(1000), (minutes, dollars) => {
            const amount = getLineAmount({ quantity: toHourQuantity(minutes), unitPrice: dollars * 100 });
            expect(amount).toBe(Math.round((minutes * dollars * 100) / 60));
        }),
    );
});
