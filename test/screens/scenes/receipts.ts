import { findRecords, receiptType, type Receipt } from '@cuelamp/core';
import type { Page } from '@playwright/test';
import type { Sample } from '../../../dev/sample';
import { chooseFile } from '../../support/fileChooser';
import { drawReceiptPng } from '../../support/receiptDocuments';
import type { Scene } from '../scene';

async function getReceiptPath(sample: Sample, status: Receipt['status']): Promise<string> {
    const [receipt] = await sample.read(
        findRecords(receiptType, { status }, { orderBy: { field: 'uploadedAt', direction: 'desc' } }),
    );
    return `/receipts/${receipt?.id}`;
}

async function openConsentDialog(page: Page): Promise<void> {
    await chooseFile(page, 'Choose file', { buffer: await drawReceiptPng() });
    await page.getByRole('button', { name: 'Don’t allow' }).waitFor();
}

export const scenes: Scene[] = [
    { name: 'list', viewer: 'frontdesk', path: '/receipts' },
    { name: 'empty', viewer: 'emptyStudioOwner', path: '/receipts' },
    { name: 'consent', viewer: 'frontdesk', path: '/receipts', prepare: openConsentDialog },
    {
        name: 'manual',
        viewer: 'frontdesk',
        path: '/receipts',
        async prepare(page) {
            await openConsentDialog(page);
            await page.getByRole('button', { name: 'Don’t allow' }).click();
            await page.getByRole('textbox', { name: 'Vendor' }).waitFor();
        },
    },
    { name: 'review', viewer: 'frontdesk', path: (sample) => getReceiptPath(sample, 'review') },
    { name: 'failed', viewer: 'frontdesk', path: (sample) => getReceiptPath(sample, 'failed') },
    { name: 'matched', viewer: 'frontdesk', path: (sample) => getReceiptPath(sample, 'matched') },
];
