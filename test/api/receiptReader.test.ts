import { createReceiptReader } from '@cuelamp/server/services/reader/receiptReader';
import { test as baseTest, expect } from 'vitest';
import { startReceiptReader } from '../../dev/standIns/receiptReader';

const PAGES = [Buffer.from('first page'), Buffer.from('last page')];
const VALID_CONTENT = '{"vendor":"Cable Barn","total":"42.10"}';

const test = baseTest.extend({
    async standIn({}, provide) {
        const standIn = await startReceiptReader({ port: 0 });
        await provide(standIn);
        await standIn.stop();
    },
});

function readWithReply(standIn, reply, timeoutMs) {
    standIn.queueReplies(reply);
    return createReceiptReader(standIn.environment, timeoutMs).readReceipt(PAGES);
}

test('the request holds the pages in order and repeats the schema in the prompt', async ({ standIn }) => {
    await createReceiptReader(standIn.environment).readReceipt(PAGES);

    const [{ images, prompt, schema }] = standIn.requests;
    expect(images).toEqual(PAGES);
    expect(prompt).toContain(JSON.stringify(schema));
});

test('the schema requires every property and allows no other, as strict mode demands', async ({ standIn }) => {
    await createReceiptReader(standIn.environment).readReceipt(PAGES);

    const [{ schema }] = standIn.requests;
    expect(schema).toMatchObject({ additionalProperties: false, required: Object.keys(schema.properties) });
});

test('READER_URL may end with a slash', async ({ standIn }) => {
    const settings = { ...standIn.environment, READER_URL: `${standIn.environment.READER_URL}/` };

    expect(await createReceiptReader(settings).readReceipt(PAGES)).toMatchObject({ total: 4210 });
});

test.for([408, 409, 429, 500, 502, 503])('status %i is retryable', async (status, { standIn }) => {
    await expect(readWithReply(standIn, { kind: 'response', status })).rejects.toMatchObject({
        failure: 'unavailable',
    });
});

test.for([400, 401, 402, 403, 404, 413])('status %i is not retryable', async (status, { standIn }) => {
    await expect(readWithReply(standIn, { kind: 'response', status })).rejects.toMatchObject({ failure: 'rejected' });
});

test.for([
    ['7', 7000],
    ['Wed, 21 Oct 2015 07:28:00 GMT', 0],
    ['soon', undefined],
])('Retry-After "%s" is a delay of %s ms', async ([header, retryAfterMs], { standIn }) => {
    const read = readWithReply(standIn, { kind: 'response', status: 429, headers: { 'retry-after': header } });

    await expect(read).rejects.toMatchObject({ retryAfterMs });
});

test.for([
    ['a refusal', 'refused', { kind: 'message', refusal: 'I cannot help with that.' }],
    ['a content filter', 'refused', { kind: 'message', content: VALID_CONTENT, finishReason: 'content_filter' }],
    ['a length limit', 'invalid_reply', { kind: 'message', content: VALID_CONTENT, finishReason: 'length' }],
    ['content that is not JSON', 'invalid_reply', { kind: 'message', content: '{"vendor":' }],
    ['no content', 'invalid_reply', { kind: 'message' }],
    ['no choices', 'invalid_reply', { kind: 'response', status: 200, body: '{"choices":[]}' }],
    ['an HTML page', 'invalid_reply', { kind: 'response', status: 200, body: '<html>Sign in</html>' }],
    ['a body above 1 MB', 'invalid_reply', { kind: 'message', content: VALID_CONTENT.padEnd(2_000_000) }],
    ['neither vendor nor total', 'unreadable', { kind: 'details', details: { vendor: null, total: null } }],
    ['a connection lost in the body', 'unavailable', { kind: 'disconnect' }],
])('%s fails as %s', async ([, failure, reply], { standIn }) => {
    await expect(readWithReply(standIn, reply)).rejects.toMatchObject({ failure });
});

test('a hang fails as a timeout', async ({ standIn }) => {
    await expect(readWithReply(standIn, { kind: 'hang' }, 50)).rejects.toMatchObject({ failure: 'timeout' });
});

test('a redirect is not followed', async ({ standIn }) => {
    const headers = { location: `${standIn.environment.READER_URL}/chat/completions` };

    await expect(readWithReply(standIn, { kind: 'response', status: 307, headers })).rejects.toMatchObject({
        failure: 'rejected',
    });
    expect(standIn.requests).toHaveLength(1);
});
