import { formatDecimalAmount, LIMITS, receiptSchema } from '@cuelamp/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseReaderReply } from './readerReply';

function parseContent(content) {
    return parseReaderReply(JSON.stringify({ choices: [{ finish_reason: 'stop', message: { content } }] }));
}

function parseDetails(details) {
    return parseContent(JSON.stringify({ vendor: 'Cable Barn', total: '42.10', ...details }));
}

test.for([
    ['total', '$1,250.00', 125_000],
    ['total', '42,10', 4210],
    ['total', '-18.00', null],
    ['total', '99999999999', null],
    ['tax', 0, 0],
    ['tax', undefined, null],
    ['date', '2027-02-30', null],
    ['date', '01/04/2027', null],
    ['vendor', ' Cable\nBarn ', 'Cable Barn'],
    ['vendor', 'Cable\u0000Barn', null],
    ['category', 'supplies', 'Supplies'],
    ['category', 'Not a suggested category', null],
    ['currency', 'eur', 'EUR'],
    ['currency', '$', 'USD'],
])('%s of %j is read as %j', ([field, value, expected]) => {
    expect(parseDetails({ [field]: value })[field]).toBe(expected);
});

test('an object in a Markdown code block is read', () => {
    expect(parseContent('```json\n{"total":"42.10"}\n```')).toMatchObject({ total: 4210 });
});

test('a total is exact to the cent as a string and as a JSON number', () => {
    fc.assert(
        fc.property(fc.integer({ min: 0, max: LIMITS.amountCents }), (cents) => {
            expect(parseDetails({ total: formatDecimalAmount(cents) }).total).toBe(cents);
            expect(parseDetails({ total: cents / 100 }).total).toBe(cents);
        }),
    );
});

test('any JSON value in any field gives details that a receipt can store', () => {
    const fields = fc.constantFrom('vendor', 'date', 'total', 'tax', 'category', 'currency');
    fc.assert(
        fc.property(fields, fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary', maxLength: 300 })), (field, value) => {
            expect(receiptSchema.shape.extracted.safeParse(parseDetails({ [field]: value })).error).toBeUndefined();
        }),
    );
});
