import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import {
    receiptConsentEndpoint,
    receiptConsentGrantEndpoint,
    receiptConsentRevokeEndpoint,
    receiptCreateExpenseEdit,
    receiptReadEdit,
    receiptType,
} from '@cuelamp/core';
import { createLogger } from '@cuelamp/server/logger';
import { startServer } from '@cuelamp/server/server';
import { createServices } from '@cuelamp/server/services/services';
import { readSettings } from '@cuelamp/server/settings';
import { sql } from 'kysely';
import sharp from 'sharp';
import { expect, onTestFinished, vi } from 'vitest';
import { test as apiTest } from '../support/apiTest';
import { waitUntil } from '../support/polling';
import { grantConsent, uploadReceipt, waitForRead } from '../support/receiptClient';
import { drawPdf, drawReceiptPng } from '../support/receiptDocuments';
import { createTestEnvironment, startTestServer } from '../support/testServer';
import { createTestStudio } from '../support/testStudio';

const png = await drawReceiptPng();

const test = apiTest.extend({
    async reader({ server }, provide) {
        server.standIns.reader.resetState();
        await provide(server.standIns.reader);
    },
    /** A member who has consented. */
    async member({ studio }, provide) {
        await grantConsent(studio.frontdesk);
        await provide(studio.frontdesk);
    },
});

function createBusyReply(retryAfterSeconds) {
    return { kind: 'response', status: 429, headers: { 'retry-after': String(retryAfterSeconds) } };
}

/** Queues a reply that is sent when the returned function is called. */
function delayNextReply(reader) {
    const events = new EventEmitter();
    reader.queueReplies({ kind: 'hang', released: once(events, 'release') });
    return () => events.emit('release');
}

async function uploadAndRead(server, member, content = png) {
    const { id } = await uploadReceipt(server, member, content, { aiConsent: true });
    return waitForRead(member, id);
}

async function listReadJobs({ context }) {
    const query = sql`select locked_at from graphile_worker.jobs where task_identifier = 'receipt_read'`;
    return (await query.execute(context.database)).rows;
}

function waitForReadJobs(server) {
    return waitUntil(async () => (await listReadJobs(server)).length === 0);
}

test('a read with consent stores the extracted details in cents', async ({ server, member, reader }) => {
    reader.queueReplies({ kind: 'details', details: { date: '2027-01-04' } });

    expect(await uploadAndRead(server, member)).toMatchObject({
        status: 'review',
        extracted: { vendor: 'Cable Barn', date: '2027-01-04', total: 4210, tax: 343, currency: 'USD' },
    });
});

test('a PDF reaches the reader as JPEG pages within 2,000 px', async ({ server, member, reader }) => {
    await uploadAndRead(server, member, await drawPdf(['white', 'white']));

    const pages = await Promise.all(reader.requests[0].images.map((image) => sharp(image).metadata()));
    expect(pages).toMatchObject(Array(2).fill({ format: 'jpeg', width: 1545, height: 2000 }));
});

test('a copy kept with aiConsent false is not sent, even for a user who has consented', async ({
    server,
    member,
    reader,
}) => {
    const receipt = await uploadReceipt(server, member, png, { aiConsent: false });
    await waitForReadJobs(server);

    expect(receipt).toMatchObject({ status: 'review', aiConsent: false, extracted: null });
    expect(reader.requests).toEqual([]);
});

test("the aiConsent flag and another user's consent are not enough for a read", async ({ server, studio, reader }) => {
    await grantConsent(studio.owner);

    expect(await uploadAndRead(server, studio.manager)).toMatchObject({ status: 'failed', failure: 'no_consent' });
    expect(reader.requests).toEqual([]);
});

test('consent revoked between upload and read stops the read', async ({ server, member, reader }) => {
    const { files } = server.context.services;
    const { openFile } = files;
    // The job opens the stored pages after the upload has committed and before it calls the reader.
    vi.spyOn(files, 'openFile').mockImplementationOnce(async (key) => {
        await member.callEndpoint(receiptConsentRevokeEndpoint, {});
        return openFile(key);
    });

    expect(await uploadAndRead(server, member)).toMatchObject({ status: 'failed', failure: 'no_consent' });
    expect(reader.requests).toEqual([]);
});

test('consent to a former recipient does not count', async ({ server, member }) => {
    await server.context.database
        .updateTable('receiptConsents')
        .set({ readerName: 'Former Reader' })
        .where('userId', '=', member.userId)
        .execute();

    expect(await member.callEndpoint(receiptConsentEndpoint, {})).toEqual({
        readerName: 'Local Reader',
        grantedAt: null,
    });
});

test('consent must name the current recipient', async ({ studio }) => {
    const grant = studio.owner.callEndpoint(receiptConsentGrantEndpoint, { readerName: 'Former Reader' });

    await expect(grant).rejects.toMatchObject({ code: 'reader_changed' });
});

test('a busy reader is retried until it answers', async ({ server, member, reader }) => {
    reader.queueReplies({ kind: 'disconnect' }, createBusyReply(0));

    expect(await uploadAndRead(server, member)).toMatchObject({ status: 'review' });
    expect(reader.requests).toHaveLength(3);
});

test('a reader that stays busy fails the read after three retries', async ({ server, member, reader }) => {
    reader.queueReplies(...Array(5).fill(createBusyReply(0)));

    expect(await uploadAndRead(server, member)).toMatchObject({ status: 'failed', failure: 'unavailable' });
    expect(reader.requests).toHaveLength(4);
});

test.for([
    ['a Retry-After of an hour', 'unavailable', createBusyReply(3600)],
    ['a wrong key', 'rejected', { kind: 'response', status: 401 }],
    ['a refusal', 'refused', { kind: 'message', refusal: 'I cannot help with that.' }],
    ['invalid JSON', 'invalid_reply', { kind: 'message', content: 'The total is $42.10' }],
])('%s fails the read as %s without a retry', async ([, failure, reply], { server, member, reader }) => {
    reader.queueReplies(reply);

    expect(await uploadAndRead(server, member)).toMatchObject({ status: 'failed', failure, extracted: null });
    expect(reader.requests).toHaveLength(1);
});

test('a failed read can be started again', async ({ server, member, reader }) => {
    reader.queueReplies({ kind: 'response', status: 401 });
    const { id } = await uploadAndRead(server, member);

    await member.sendEdit(receiptReadEdit, { id, aiConsent: true });

    expect(await waitForRead(member, id)).toMatchObject({ status: 'review', failure: null });
});

test('repeating the upload or the read request does not send the document again', async ({
    server,
    member,
    reader,
}) => {
    const releaseReply = delayNextReply(reader);
    const { id } = await uploadReceipt(server, member, png, { aiConsent: true });

    await uploadReceipt(server, member, png, { id, aiConsent: true });
    await member.sendEdit(receiptReadEdit, { id, aiConsent: true });
    releaseReply();
    await waitForReadJobs(server);

    expect(reader.requests).toHaveLength(1);
});

test('a receipt entered by hand during a slow read stays matched', async ({ server, member, reader }) => {
    const releaseReply = delayNextReply(reader);
    const { id } = await uploadReceipt(server, member, png, { aiConsent: true });
    await waitUntil(() => reader.requests.length === 1);

    await member.sendEdit(receiptCreateExpenseEdit, {
        id,
        expenseId: randomUUID(),
        vendor: 'Drum Loft',
        date: '2027-01-04',
        amount: 900,
        category: 'Supplies',
    });
    releaseReply();
    await waitForReadJobs(server);

    expect(await member.getRecord(receiptType, id)).toMatchObject({ status: 'matched', reviewed: { amount: 900 } });
});

test('without a reader, the read fails with that reason', async () => {
    const server = await startTestServer({
        environment: { READER_URL: '', READER_KEY: '', READER_MODEL: '', READER_NAME: '' },
    });
    onTestFinished(server.stop);
    const { owner } = await createTestStudio(server);

    expect(await uploadAndRead(server, owner)).toMatchObject({ status: 'failed', failure: 'no_reader' });
});

test('a read that waits for its Retry-After survives a restart', async () => {
    const { environment, standIns, dispose } = await createTestEnvironment({ LOG_LEVEL: 'error' });
    onTestFinished(dispose);
    const settings = readSettings(environment);
    const options = { settings, services: createServices(settings), logger: createLogger(settings) };
    const firstServer = await startServer(options);
    const { owner } = await createTestStudio(firstServer);
    await grantConsent(owner);
    standIns.reader.queueReplies(createBusyReply(1));
    const { id } = await uploadReceipt(firstServer, owner, png, { aiConsent: true });
    await waitUntil(() => standIns.reader.requests.length > 0);
    await waitUntil(async () => (await listReadJobs(firstServer)).every(({ lockedAt }) => lockedAt === null));

    await firstServer.stop();
    onTestFinished((await startServer(options)).stop);

    expect(await waitForRead(owner, id)).toMatchObject({ status: 'review' });
    const [firstRequest, retry] = standIns.reader.requests;
    expect(retry.receivedAtMs - firstRequest.receivedAtMs).toBeGreaterThanOrEqual(1000);
});
