import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { toInstant } from '@cuelamp/core';
import { createLogger } from '@cuelamp/server/logger';
import { startServer } from '@cuelamp/server/server';
import { createServices } from '@cuelamp/server/services/services';
import { readSettings, type Environment } from '@cuelamp/server/settings';
import { connectClient } from '@cuelamp/server/storage/database';
import getPort from 'get-port';
import { createDatabase, dropDatabase, getDatabaseUrl } from '../../dev/databases';
import { startStandIns } from '../../dev/standIns';

/** Returns a free port below the ephemeral range, where no outgoing connection can take it before the server listens. */
export function findFreePort(): Promise<number> {
    return getPort({
        host: '127.0.0.1',
        port: Array.from({ length: 20 }, () => 11_000 + Math.floor(Math.random() * 20_000)),
    });
}

/** Creates a scratch database, a files directory and the stand-ins, and the settings that point at them. */
export async function createTestEnvironment(overrides: Environment = {}) {
    const databaseName = `cuelamp_test_${randomUUID().slice(0, 8)}`;
    await createDatabase(databaseName);
    const filesDirectory = await mkdtemp(join(tmpdir(), 'cuelamp-files-'));
    const port = await findFreePort();
    const publicUrl = `http://127.0.0.1:${port}`;
    const standIns = await startStandIns(publicUrl);
    const environment: Environment = {
        ...standIns.environment,
        DATABASE_URL: getDatabaseUrl(databaseName),
        DATABASE_POOL_SIZE: '5',
        PUBLIC_URL: publicUrl,
        PORT: String(port),
        SECRET_KEY: 'test-only-secret-key-0123456789abcdef',
        FILES_DIR: filesDirectory,
        ...overrides,
    };

    async function dispose(): Promise<void> {
        await Promise.all([
            standIns.stop(),
            dropDatabase(databaseName),
            rm(filesDirectory, { recursive: true, force: true }),
        ]);
    }
    return { environment, standIns, databaseName, dispose };
}

/** A running clock that a test can freeze at any instant. Tokens expire 90 days after their last use on this clock. */
function createTestClock() {
    let frozenNow: string | undefined;
    return {
        getNow: () => frozenNow ?? toInstant(Date.now()),
        /** Pass undefined to return to real time. */
        setNow(instant: string | undefined): void {
            frozenNow = instant && toInstant(Date.parse(instant));
        },
    };
}

interface TestServerOptions {
    environment?: Environment;
    webAppDirectory?: string;
    /** A database dump to load before the server migrates. */
    initialSql?: string;
}

/** Starts the real server in this process, on a scratch database. Error-level log lines are also printed. */
export async function startTestServer(options: TestServerOptions = {}) {
    const { environment, standIns, databaseName, dispose } = await createTestEnvironment(options.environment);
    const settings = readSettings(environment);
    if (options.initialSql) {
        const client = await connectClient(settings.DATABASE_URL);
        await client.query(options.initialSql).finally(() => client.end());
    }
    const clock = createTestClock();
    const logLines: string[] = [];
    const logger = createLogger(settings, {
        write(line) {
            logLines.push(line);
            if (line.startsWith('{"level":50')) console.error(line);
        },
    });
    const server = await startServer({
        settings,
        services: { ...createServices(settings), clock },
        logger,
        webAppDirectory: options.webAppDirectory,
    });

    async function stop(): Promise<void> {
        await server.stop();
        await dispose();
    }
    return { url: server.url, context: server.context, environment, standIns, databaseName, clock, logLines, stop };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
