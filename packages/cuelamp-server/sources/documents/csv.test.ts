import { expect, test } from 'vitest';
import { renderCsv } from './csv';

const BYTE_ORDER_MARK = '\uFEFF';

test.for(['=2+3', '+1', '-1', '@SUM(A1)'])('the string %s stays text', (text) => {
    expect(renderCsv([[text]])).toBe(`${BYTE_ORDER_MARK}'${text}\r\n`);
});

test('a negative amount stays a number with two decimals', () => {
    expect(renderCsv([['Refund', -1800 / 100, null]])).toBe(`${BYTE_ORDER_MARK}Refund,-18.00,\r\n`);
});

test('separators, quotes and line breaks stay inside their cell', () => {
    expect(renderCsv([['a,b', 'say "hi"', 'one\n=two']])).toBe(`${BYTE_ORDER_MARK}"a,b","say ""hi""","one\n=two"\r\n`);
});
