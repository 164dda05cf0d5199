import http from 'node:http';
import https from 'node:https';
import type { Client } from 'minio';
import type { Settings } from '../../settings';
import type { FileStore } from './fileStore';

type S3Settings = NonNullable<Settings['s3']>;

const IDLE_TIMEOUT_MS = 20_000;

/** The minio client has no timeout of its own. */
function createTransport(isSecure: boolean, idleTimeoutMs: number): Pick<typeof http, 'request'> {
    function sendRequest(options: http.RequestOptions, onResponse?: (response: http.IncomingMessage) => void) {
        const request = (isSecure ? https : http).request({ ...options, timeout: idleTimeoutMs }, onResponse);
        return request.on('timeout', () => request.destroy(new Error(`S3 request was idle for ${idleTimeoutMs} ms`)));
    }
    // The cast adds the URL overload of `request`, which the client does not call.
    return { request: sendRequest as typeof http.request };
}

async function createClient(settings: S3Settings, idleTimeoutMs: number): Promise<Client> {
    const minio = await import('minio');
    const url = new URL(settings.S3_URL);
    const isSecure = url.protocol === 'https:';
    return new minio.Client({
        endPoint: url.hostname,
        port: url.port ? Number(url.port) : undefined,
        useSSL: isSecure,
        accessKey: settings.S3_ACCESS_KEY,
        secretKey: settings.S3_SECRET_KEY,
        region: settings.S3_REGION,
        transport: createTransport(isSecure, idleTimeoutMs),
    });
}

export function createS3FileStore(settings: S3Settings, idleTimeoutMs = IDLE_TIMEOUT_MS): FileStore {
    const bucket = settings.S3_BUCKET;
    let clientPromise: Promise<Client> | undefined;

    /** Loads the library on first use, which keeps it out of start-up. */
    function getClient(): Promise<Client> {
        clientPromise ??= createClient(settings, idleTimeoutMs);
        return clientPromise;
    }

    return {
        async saveFile(key, sourcePath) {
            const client = await getClient();
            await client.fPutObject(bucket, key, sourcePath);
        },
        async openFile(key) {
            const client = await getClient();
            return client.getObject(bucket, key);
        },
        async deleteDirectory(directoryKey) {
            const client = await getClient();
            const objects: AsyncIterable<{ name: string }> = client.listObjectsV2(bucket, `${directoryKey}/`, true);
            for await (const { name } of objects) await client.removeObject(bucket, name);
        },
    };
}
