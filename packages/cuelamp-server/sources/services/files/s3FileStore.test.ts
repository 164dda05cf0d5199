import { once } from 'node:events';
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import { expect, onTestFinished, test } from 'vitest';
import { createS3FileStore } from './s3FileStore';

const SOURCE_PATH = fileURLToPath(import.meta.url);

async function createStoreWithServer(handleRequest, idleTimeoutMs) {
    const server = createServer(handleRequest);
    await once(server.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => server.close().closeAllConnections());
    const settings = {
        S3_URL: `http://127.0.0.1:${server.address().port}`,
        S3_BUCKET: 'receipts',
        S3_ACCESS_KEY: 'access',
        S3_SECRET_KEY: 'secret',
        S3_REGION: 'us-east-1',
    };
    return createS3FileStore(settings, idleTimeoutMs);
}

test('saveFile rejects when the bucket refuses writes', async () => {
    const store = await createStoreWithServer((_request, response) => response.writeHead(403).end());

    await expect(store.saveFile('workspace/original', SOURCE_PATH)).rejects.toMatchObject({ code: 'AccessDenied' });
});

test('saveFile rejects when the server hangs', async () => {
    const store = await createStoreWithServer(() => undefined, 50);

    await expect(store.saveFile('workspace/original', SOURCE_PATH)).rejects.toThrow('idle for 50 ms');
});
