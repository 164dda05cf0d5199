import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
    addDays,
    addMilliseconds,
    DAY_MS,
    expenseCreateEdit,
    receiptCreateExpenseEdit,
    receiptType,
    updateRecord,
    type Receipt,
    type RecordPatch,
} from '@cuelamp/core';
import { ORIGINAL_FILE_NAME } from '@cuelamp/server/domains/books/expenses/receiptFiles';
import { runInUploadDirectory, storeReceipt } from '@cuelamp/server/domains/books/expenses/receiptStore';
import { drawReceiptImage, getPrintedTotal, type PrintedReceipt } from './receiptImage';
import type { SampleStudio } from './team';

interface SampleReceipt extends Omit<PrintedReceipt, 'date'> {
    daysAgo: number;
    category: string;
    /** "suggested" awaits review and has an expense to be matched to. */
    state: 'suggested' | 'failed' | 'matched';
}

// prettier-ignore
const SAMPLE_RECEIPTS: SampleReceipt[] = [
    { state: 'suggested', daysAgo: 1, vendor: 'Cable Barn', category: 'Supplies', tax: 343, items: [['XLR cable 25 ft', 2499], ['Gaffer tape', 1368]] },
    { state: 'failed', daysAgo: 2, vendor: 'Pier Hardware', category: 'Repairs', tax: 163, items: [['Door seal kit', 1449], ['Wood screws', 389]] },
    { state: 'matched', daysAgo: 4, vendor: 'Drum Loft', category: 'Supplies', tax: 612, items: [['Coated snare head x2', 4398], ['Hickory sticks 5A x2', 2498]] },
    { state: 'matched', daysAgo: 9, vendor: 'Tube & Trace', category: 'Repairs', tax: 0, items: [['Recap preamp channel', 16_000], ['Matched 12AX7 pair', 6000]] },
];

function uploadImage({ context, workspaceId, staff }: SampleStudio, image: Buffer): Promise<Receipt> {
    return runInUploadDirectory(async (uploadDirectory) => {
        await writeFile(join(uploadDirectory, ORIGINAL_FILE_NAME), image);
        const uploadedBy = staff.frontdesk.memberId;
        return storeReceipt(context, { id: randomUUID(), aiConsent: false, workspaceId, uploadedBy, uploadDirectory });
    });
}

/** Writes the result of a read directly, so that no sample user has consented yet. */
async function loadSampleReceipt(studio: SampleStudio, sample: SampleReceipt): Promise<void> {
    const { state, daysAgo, vendor, category, tax } = sample;
    const date = addDays(studio.today, -daysAgo);
    const uploadedAt = addMilliseconds(studio.now, -daysAgo * DAY_MS);
    const amount = getPrintedTotal(sample);
    const receipt = await uploadImage(studio, await drawReceiptImage({ ...sample, date }));
    const readResult: RecordPatch<Receipt> =
        state === 'failed'
            ? { status: 'failed', failure: 'unavailable' }
            : { extracted: { vendor, date, total: amount, tax, category, currency: 'USD' } };
    await studio.writeChanges([updateRecord(receiptType, receipt, { ...readResult, uploadedAt, aiConsent: true })]);

    const details = { vendor, date, amount, category };
    if (state === 'suggested') {
        await studio.runEdit(studio.staff.manager, expenseCreateEdit, { ...details, id: randomUUID() }, uploadedAt);
    } else if (state === 'matched') {
        const input = { ...details, tax, id: receipt.id, expenseId: randomUUID() };
        await studio.runEdit(studio.staff.frontdesk, receiptCreateExpenseEdit, input, uploadedAt);
    }
}

export async function loadSampleReceipts(studio: SampleStudio): Promise<void> {
    for (const sample of SAMPLE_RECEIPTS) await loadSampleReceipt(studio, sample);
}
