import { expect, test } from 'vitest';
import { quantityTextSchema, taxPercentTextSchema } from './invoiceLine';

test.for([
    ['2', 2],
    [' 1.5 ', 1.5],
    ['1,5', 1.5],
    ['.25', 0.25],
])('parses the quantity "%s"', ([text, expected]) => {
    expect(quantityTextSchema.parse(text)).toBe(expected);
});

test.for([
    ['', 'like 1.5'],
    ['-1', 'like 1.5'],
    ['0', 'above zero'],
    ['1,000', 'comma'],
    ['0.0000001', '6 decimals'],
    ['100001', 'at most 100,000'],
])('refuses the quantity "%s"', ([text, message]) => {
    expect(quantityTextSchema.safeParse(text).error.issues[0].message).toContain(message);
});

test.for([
    ['', 0],
    ['8.875', 8.875],
    ['8,875 %', 8.875],
])('parses the tax rate "%s"', ([text, expected]) => {
    expect(taxPercentTextSchema.parse(text)).toBe(expected);
});

test('refuses a tax rate above 100%', () => {
    expect(taxPercentTextSchema.safeParse('887.5').error.issues[0].message).toContain('at most 100%');
});
