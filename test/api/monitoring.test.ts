import { roomList } from '@cuelamp/core';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { runAdminQuery } from '../../dev/databases';
import { findFreePort, startTestServer } from '../support/testServer';
import { createTestStudio } from '../support/testStudio';

let server;

beforeAll(async () => {
    server = await startTestServer({ environment: { METRICS_PORT: String(await findFreePort()) } });
});

afterAll(() => server.stop());

async function fetchMetrics() {
    const response = await fetch(`http://127.0.0.1:${server.environment.METRICS_PORT}/metrics`);
    return response.text();
}

/** Ends the connections to the test's database and refuses new ones until the test has finished. */
async function blockDatabase() {
    onTestFinished(() => runAdminQuery(`alter database ${server.databaseName} allow_connections true`));
    await runAdminQuery(`alter database ${server.databaseName} allow_connections false`);
    await runAdminQuery('select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1', [
        server.databaseName,
    ]);
}

test('metrics count requests by route pattern, without ids', async () => {
    const studio = await createTestStudio(server);

    await studio.owner.listRecords(roomList);

    await expect
        .poll(fetchMetrics)
        .toContain(
            'cuelamp_request_duration_seconds_count{method="GET",route="/v1/workspaces/:workspaceId/rooms",status="200"} 1',
        );
});

test('metrics count open sockets', async () => {
    const studio = await createTestStudio(server);

    await studio.owner.openSocket();

    expect(await fetchMetrics()).toContain('cuelamp_open_sockets 1');
});

test('the public port has no metrics', async () => {
    expect((await fetch(`${server.url}/metrics`)).status).toBe(404);
});

test('/health answers 200 without a token', async () => {
    const response = await fetch(`${server.url}/health`);

    expect([response.status, await response.json()]).toEqual([200, { status: 'ok' }]);
});

test('/health answers 503 while the database is unreachable', async () => {
    await blockDatabase();

    const response = await fetch(`${server.url}/health`);

    expect([response.status, await response.json()]).toEqual([503, { status: 'database_unreachable' }]);
});
