import { invoicePdfDownload, invoiceVoidEdit } from '@cuelamp/core';
import { expect } from 'vitest';
import { test } from '../support/apiTest';
import { readPdfPageTexts } from '../support/pdfText';
import { createTestInvoice } from '../support/testInvoice';

const LONG_INVOICE_LINES = Array.from({ length: 200 }, (_, index) => ({
    description: `Take ${index + 1}. ${'With overdubs and edits. '.repeat(index % 7)}End.`,
    quantity: 1,
    unitPrice: 1000,
}));

async function downloadPageTexts(studio, id) {
    const response = await studio.owner.download(invoicePdfDownload, { id });
    return readPdfPageTexts(Buffer.from(await response.arrayBuffer()));
}

test('the PDF shows the studio, the client, the lines and the totals', async ({ studio }) => {
    const lines = [{ description: 'Room A', quantity: 1.5, unitPrice: 10_000 }];
    const { id, recordPayment } = await createTestInvoice(studio, { lines, taxPercent: 8.875, note: 'Thank you!' });
    await recordPayment(5000);

    const [text] = await downloadPageTexts(studio, id);

    for (const expected of [
        'Harbor Lane Studios',
        'The Paper Kilns',
        'Room A 1.5 $100.00 $150.00',
        'Sales tax, 8.875% $13.31',
        'Paid −$50.00',
        'Balance due $113.31',
        'Thank you!',
    ]) {
        expect(text).toContain(expected);
    }
});

test('the PDF of a void invoice asks for nothing', async ({ studio }) => {
    const { id } = await createTestInvoice(studio);
    await studio.owner.sendEdit(invoiceVoidEdit, { id });

    const [text] = await downloadPageTexts(studio, id);

    expect(text).toContain('Void');
    expect(text).toContain('Balance due $0.00');
});

test('a 200-line invoice prints each line once, in order, whole on one page', async ({ studio }) => {
    const { id } = await createTestInvoice(studio, { lines: LONG_INVOICE_LINES });

    const pageTexts = await downloadPageTexts(studio, id);

    const descriptions = pageTexts.flatMap((text) => text.replace(/\s+/g, ' ').match(/Take \d+\..*?End\./g) ?? []);
    expect(descriptions).toEqual(LONG_INVOICE_LINES.map(({ description }) => description));
});

test('each page of lines has the table header and a page number', async ({ studio }) => {
    const { id } = await createTestInvoice(studio, { lines: LONG_INVOICE_LINES });

    const pageTexts = await downloadPageTexts(studio, id);

    expect(pageTexts.length).toBeGreaterThan(5);
    for (const [index, text] of pageTexts.filter((pageText) => pageText.includes('Take')).entries()) {
        expect(text).toContain('DESCRIPTION QUANTITY PRICE AMOUNT');
        expect(text).toContain(`Page ${index + 1} of ${pageTexts.length}`);
    }
});
