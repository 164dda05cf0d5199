import { Refusal } from '@cuelamp/core';
import { test as baseTest } from 'vitest';
import { startTestServer, type TestServer } from './testServer';
import { createTestStudio, type TestStudio } from './testStudio';

/** Vitest with one real server per file and a new studio per test. */
export const test = baseTest.extend<{ $file: { server: TestServer }; $test: { studio: TestStudio } }>({
    server: [
        async ({}, provide) => {
            const server = await startTestServer();
            await provide(server);
            await server.stop();
        },
        { scope: 'file' },
    ],
    async studio({ server }, provide) {
        server.clock.setNow(undefined);
        await provide(await createTestStudio(server));
    },
});

/** Freezes the server's clock at `instant` and creates a studio whose tokens are valid then. */
export function createStudioAt(server: TestServer, instant: string): Promise<TestStudio> {
    server.clock.setNow(instant);
    return createTestStudio(server);
}

/** Starts `requestCount` requests at once and counts their responses by HTTP status. */
export async function countRaceStatuses(
    requestCount: number,
    send: (index: number) => Promise<unknown>,
): Promise<Record<number, number>> {
    const counts: Record<number, number> = {};
    for (const result of await Promise.allSettled(Array.from({ length: requestCount }, (_, index) => send(index)))) {
        if (result.status === 'rejected' && !(result.reason instanceof Refusal)) throw result.reason;
        const status: number = result.status === 'fulfilled' ? 200 : result.reason.status;
        counts[status] = (counts[status] ?? 0) + 1;
    }
    return counts;
}
