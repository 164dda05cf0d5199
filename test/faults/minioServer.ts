import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Client } from 'minio';
import { waitUntil } from '../support/polling';
import { findFreePort } from '../support/testServer';

const CREDENTIALS = { accessKey: 'test-access-key', secretKey: 'test-secret-key' };
const BUCKET = 'receipts';

export function isMinioInstalled(): boolean {
    return spawnSync('minio', ['--version']).status === 0;
}

export async function startMinioServer() {
    const [port, directory] = await Promise.all([findFreePort(), mkdtemp(join(tmpdir(), 'cuelamp-minio-'))]);
    const child = spawn(
        'minio',
        ['server', join(directory, 'data'), '--address', `127.0.0.1:${port}`, '--certs-dir', join(directory, 'certs')],
        {
            stdio: 'ignore',
            env: {
                ...process.env,
                MINIO_ROOT_USER: CREDENTIALS.accessKey,
                MINIO_ROOT_PASSWORD: CREDENTIALS.secretKey,
                MINIO_BROWSER: 'off',
                MINIO_UPDATE: 'off',
            },
        },
    );
    const client = new Client({ ...CREDENTIALS, endPoint: '127.0.0.1', port, useSSL: false });
    await waitUntil(() => client.listBuckets().catch(() => undefined), 60_000);
    await client.makeBucket(BUCKET);

    return {
        environment: {
            S3_URL: `http://127.0.0.1:${port}`,
            S3_BUCKET: BUCKET,
            S3_ACCESS_KEY: CREDENTIALS.accessKey,
            S3_SECRET_KEY: CREDENTIALS.secretKey,
        },
        async stop(): Promise<void> {
            child.kill('SIGKILL');
            await once(child, 'exit');
            await rm(directory, { recursive: true });
        },
    };
}
