import { readdirSync, readFileSync } from 'node:fs';
import { findRecords, getRecordType, signInEndpoint } from '@cuelamp/core';
import { readWorkspace } from '@cuelamp/server/storage/recordRead';
import { test as baseTest, describe, expect } from 'vitest';
import { TEST_PASSWORD } from '../../dev/sample/studioBuilder';
import { createMemoryStorage } from '../support/memoryStorage';
import { createTestClient } from '../support/testClient';
import { startTestDevice } from '../support/testDevice';
import { startTestServer } from '../support/testServer';

describe.each(readdirSync('test/fixtures'))('data stored by release %s', (version) => {
    const readFixture = (fileName) => readFileSync(`test/fixtures/${version}/${fileName}`, 'utf8');
    const { owner, recordedAt, serverUrl, queuedEditCount, recordsByCollection } = JSON.parse(
        readFixture('expected.json'),
    );

    const test = baseTest.extend({
        async server({}, provide) {
            const server = await startTestServer({ initialSql: readFixture('database.sql') });
            server.clock.setNow(recordedAt);
            await provide(server);
            await server.stop();
        },
        async device({ server }, provide) {
            // Queue keys contain the server's address.
            const entries = JSON.parse(
                readFixture('device-storage.json').replaceAll(
                    encodeURIComponent(serverUrl),
                    encodeURIComponent(server.url),
                ),
            );
            const device = await startTestDevice(server.url, owner, { storage: createMemoryStorage(entries) });
            await provide(device);
            await device.sync.close();
        },
    });

    test('every record opens with all of its fields', async ({ server }) => {
        for (const [collection, expectedRecords] of Object.entries(recordsByCollection)) {
            expect(
                await readWorkspace(
                    server.context.database,
                    owner.workspaceId,
                    findRecords(getRecordType(collection), {}),
                ),
            ).toMatchObject(expectedRecords);
        }
    });

    test('a password still signs in', async ({ server }) => {
        const { user } = await createTestClient(server.url, owner.workspaceId).callEndpoint(signInEndpoint, {
            email: owner.email,
            password: TEST_PASSWORD,
        });
        expect(user.id).toBe(owner.userId);
    });

    test("a phone's cached reads open", ({ device }) => {
        expect(device.sync.cache.listKnownRecords('sessions')).toHaveLength(recordsByCollection.sessions.length);
    });

    test("a phone's queue opens and syncs without a refusal", async ({ device }) => {
        expect(device.getQueueState().edits).toHaveLength(queuedEditCount);

        await device.sync.drainQueue();

        expect(device.getQueueState()).toEqual({ edits: [], notices: [] });
    });
});
