import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import {
    expenseCreateEdit,
    expenseList,
    LIMITS,
    receiptConsentEndpoint,
    receiptFileDownload,
    receiptList,
} from '@cuelamp/core';
import { expect, getVisibleText, test } from '../support/browserTest';
import { chooseFile } from '../support/fileChooser';
import { grantConsent, listStoredFiles, uploadReceipt } from '../support/receiptClient';
import { drawNoiseJpeg, drawReceiptPng } from '../support/receiptDocuments';

const png = await drawReceiptPng();

function getField(page, name) {
    return page.getByRole('textbox', { name, exact: true });
}

async function fillManualForm(page) {
    await getField(page, 'Vendor').fill('Cable Barn');
    await getField(page, 'Total').fill('42,10');
    await page.getByRole('radio', { name: 'Supplies' }).click();
}

test.beforeEach(({ server }) => server.standIns.reader.resetState());

test('acceptance 8: declining consent opens the manual form and sends the file nowhere', async ({
    server,
    studio,
    openApp,
}) => {
    const page = await openApp(studio.frontdesk, '/receipts');
    const postedUrls = [];
    page.on('request', (request) => request.method() !== 'GET' && postedUrls.push(request.url()));
    await chooseFile(page, 'Capture', { buffer: png });
    await expect(page.getByText('Share receipts with Local Reader?')).toBeVisible();

    await page.getByRole('button', { name: 'Don’t allow' }).click();
    await fillManualForm(page);
    await page.getByRole('button', { name: 'Create expense' }).click();

    await expect.poll(() => studio.owner.listRecords(expenseList)).toMatchObject([{ amount: 4210, receiptId: null }]);
    expect(postedUrls).toEqual([`${server.url}/v1/workspaces/${studio.workspaceId}/expenses`]);
    expect(await listStoredFiles(server, studio.workspaceId)).toEqual([]);
    expect(server.standIns.reader.requests).toEqual([]);
});

test('a copy kept after declining is stored without being read', async ({ server, studio, openApp }) => {
    const page = await openApp(studio.frontdesk, '/receipts');
    await chooseFile(page, 'Choose file', { buffer: png });
    await page.getByRole('button', { name: 'Don’t allow' }).click();
    await fillManualForm(page);

    await page.getByRole('switch', { name: 'Keep a copy with the studio’s records' }).click();
    await page.getByRole('button', { name: 'Create expense' }).click();

    await expect
        .poll(() => studio.owner.listRecords(receiptList))
        .toMatchObject([{ aiConsent: false, status: 'matched' }]);
    expect(server.standIns.reader.requests).toEqual([]);
});

test('acceptance 9: a receipt read as $42.10 is matched to an expense', async ({ server, studio, openApp }) => {
    const expense = { id: randomUUID(), vendor: 'Cable Barn', date: '2027-01-05', amount: 4210, category: 'Supplies' };
    await studio.manager.sendEdit(expenseCreateEdit, expense);
    server.standIns.reader.queueReplies({ kind: 'details', details: { date: '2027-01-04', total: '42.10' } });
    const page = await openApp(studio.frontdesk, '/receipts');

    await chooseFile(page, 'Capture', { buffer: png });
    await page.getByRole('button', { name: 'Allow', exact: true }).click();
    await expect(getField(page, 'Total')).toHaveValue('42.10');
    await expect(page.getByRole('img', { name: 'Receipt, page 1' })).toBeVisible();
    await expect(page.getByRole('radio', { name: /Same amount, 1 day apart/ })).toBeChecked();
    await page.getByRole('button', { name: 'Match expense' }).click();

    const [receipt] = await studio.owner.listRecords(receiptList);
    await expect
        .poll(() => studio.owner.listRecords(expenseList))
        .toMatchObject([{ ...expense, receiptId: receipt.id }]);
    await expect(page.getByRole('heading', { name: 'Matched', exact: true })).toBeVisible();
});

test('a slow read fills only the fields that were not typed', async ({ server, studio, openApp }) => {
    const events = new EventEmitter();
    server.standIns.reader.queueReplies({ kind: 'hang', released: once(events, 'release') });
    await grantConsent(studio.frontdesk);
    const { id } = await uploadReceipt(server, studio.frontdesk, png, { aiConsent: true });
    const page = await openApp(studio.frontdesk, `/receipts/${id}`);
    await getField(page, 'Vendor').fill('Drum Loft');

    events.emit('release');
    await expect(getField(page, 'Total')).toHaveValue('42.10');
    await page.getByRole('button', { name: 'Create expense' }).click();

    await expect(page).toHaveURL(/\/more$/);
    await expect
        .poll(() => studio.owner.listRecords(expenseList))
        .toMatchObject([{ vendor: 'Drum Loft', amount: 4210, tax: 343, category: 'Supplies', receiptId: id }]);
});

test('a failed read opens manual entry with the reason', async ({ server, studio, openApp }) => {
    server.standIns.reader.queueReplies({ kind: 'message', refusal: 'No.' });
    await grantConsent(studio.frontdesk);
    const page = await openApp(studio.frontdesk, '/receipts');

    await chooseFile(page, 'Photos', { buffer: png });
    await expect(page.getByText('The reader declined to read this document.')).toBeVisible();
    await fillManualForm(page);
    await page.getByRole('button', { name: 'Create expense' }).click();

    await expect.poll(() => studio.owner.listRecords(receiptList)).toMatchObject([{ status: 'matched' }]);
});

test('a duplicate file and a foreign currency are pointed out', async ({ server, studio, openApp }) => {
    server.standIns.reader.queueReplies({ kind: 'details', details: { currency: 'EUR' } });
    await grantConsent(studio.frontdesk);
    await uploadReceipt(server, studio.frontdesk, png);
    const { id } = await uploadReceipt(server, studio.frontdesk, png, { aiConsent: true });

    const page = await openApp(studio.frontdesk, `/receipts/${id}`);

    await expect(page.getByText('Likely duplicate')).toBeVisible();
    await expect(page.getByText('This receipt is for 42.10 EUR')).toBeVisible();
    await expect(getField(page, 'Total')).toHaveValue('');
});

test('an upload that is offline, then loses its response, then succeeds stores one receipt', async ({
    studio,
    openApp,
}) => {
    await grantConsent(studio.frontdesk);
    const page = await openApp(studio.frontdesk, '/receipts');
    await expect(page.getByText('No receipts yet')).toBeVisible();
    await page.context().setOffline(true);
    await chooseFile(page, 'Capture', { buffer: png });
    await expect(page.getByRole('alert')).toContainText(/wasn’t added\s*Needs internet/);

    const session = await page.context().newCDPSession(page);
    await session.send('Fetch.enable', { patterns: [{ urlPattern: '*/v1/*/receipts', requestStage: 'Response' }] });
    const pausedResponse = once(session, 'Fetch.requestPaused');
    await page.context().setOffline(false);
    await page.getByRole('button', { name: 'Try again' }).click();
    const [{ requestId }] = await pausedResponse;
    await session.send('Fetch.failRequest', { requestId, errorReason: 'ConnectionReset' });
    await session.send('Fetch.disable');
    await page.getByRole('button', { name: 'Try again' }).click();

    await expect(getField(page, 'Total')).toHaveValue('42.10');
    expect(await studio.owner.listRecords(receiptList)).toHaveLength(1);
});

test('a 14 MB photo is uploaded as a JPEG within 10 MB', async ({ studio, openApp }) => {
    await grantConsent(studio.frontdesk);
    const buffer = Buffer.concat([await drawNoiseJpeg(3200, 800)], 14 * 1024 * 1024);
    const page = await openApp(studio.frontdesk, '/receipts');

    await chooseFile(page, 'Choose file', { buffer, name: 'photo.jpg', mimeType: 'image/jpeg' });

    await expect(page.getByRole('heading', { name: 'Review receipt' })).toBeVisible();
    const [{ id, mime }] = await studio.owner.listRecords(receiptList);
    const storedFile = await (await studio.owner.download(receiptFileDownload, { id })).blob();
    expect(mime).toBe('image/jpeg');
    expect(storedFile.size).toBeLessThan(LIMITS.receiptBytes);
});

test('a HEIC photo that the browser cannot decode gets a clear error and manual entry', async ({ studio, openApp }) => {
    const page = await openApp(studio.frontdesk, '/receipts');

    await chooseFile(page, 'Choose file', {
        buffer: Buffer.from('\0\0\0\x18ftypheic'),
        name: 'photo.heic',
        mimeType: 'image/heic',
    });

    await expect(getVisibleText(page, 'This photo can’t be converted on this device.')).toBeVisible();
    await page.getByRole('button', { name: 'Enter by hand' }).click();
    await expect(getField(page, 'Vendor')).toBeVisible();
});

test('consent is revoked in Settings', async ({ studio, openApp }) => {
    await grantConsent(studio.frontdesk);
    const page = await openApp(studio.frontdesk, '/settings');

    await page.getByRole('switch', { name: 'Read receipts with AI', checked: true }).click();

    await expect(page.getByRole('switch', { name: 'Read receipts with AI' })).not.toBeChecked();
    expect(await studio.frontdesk.callEndpoint(receiptConsentEndpoint, {})).toMatchObject({ grantedAt: null });
});
