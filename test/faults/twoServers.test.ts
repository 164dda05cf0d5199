import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import {
    createRecord,
    deviceCreateEdit,
    invitationCreateEdit,
    memberUpdateEdit,
    receiptFileDownload,
    roomType,
    shiftClockInEdit,
    signOutEndpoint,
} from '@cuelamp/core';
import { sql } from 'kysely';
import { test as baseTest, expect } from 'vitest';
import { waitUntil } from '../support/polling';
import { startProductionServer } from '../support/productionServer';
import { uploadReceipt } from '../support/receiptClient';
import { drawReceiptPng } from '../support/receiptDocuments';
import { startServerProcess } from '../support/serverProcess';
import { createTestClient } from '../support/testClient';
import { findFreePort } from '../support/testServer';
import { createTestStudio } from '../support/testStudio';
import { isMinioInstalled, startMinioServer } from './minioServer';

const hasMinio = isMinioInstalled();

const test = baseTest.extend({
    servers: [
        async ({}, provide) => {
            const minio = hasMinio ? await startMinioServer() : undefined;
            const first = await startProductionServer(minio?.environment);
            const second = await startServerProcess({ ...first.environment, PORT: String(await findFreePort()) });
            await provide({
                first,
                connectToSecond: ({ workspaceId, token }) => createTestClient(second.url, workspaceId, token),
            });
            await second.stop();
            await Promise.all([first.stop(), minio?.stop()]);
        },
        { scope: 'file' },
    ],
    studio: async ({ servers }, provide) => provide(await createTestStudio(servers.first)),
});

test('an edit on one server reaches a socket on the other', async ({ servers, studio }) => {
    const { commits } = await servers.connectToSecond(studio.manager).openSocket();

    const commit = await studio.engineer.sendEdit(shiftClockInEdit, { id: randomUUID(), source: 'app' });

    expect(await waitUntil(() => commits[0])).toEqual(commit);
});

test('an edit above the NOTIFY payload limit reaches the other server', async ({ servers, studio }) => {
    const roomId = await studio.createRoom();
    const { commits } = await servers.connectToSecond(studio.manager).openSocket();
    const ports = Array.from({ length: 96 }, (_, index) => ({
        id: randomUUID(),
        label: `Point ${index}`,
        direction: 'input',
        signal: 'analog',
    }));

    const commit = await studio.engineer.sendEdit(deviceCreateEdit, {
        id: randomUUID(),
        roomId,
        name: 'Bay',
        kind: 'patchbay',
        ports,
    });

    expect(await waitUntil(() => commits[0])).toEqual(commit);
});

test('a sign-out on one server closes the socket on the other', async ({ servers, studio }) => {
    const { revocations } = await servers.connectToSecond(studio.engineer).openSocket();

    await studio.engineer.callEndpoint(signOutEndpoint, {});

    expect(await waitUntil(() => revocations[0])).toMatchObject({ code: 'sign_in_required' });
});

test('a deactivation on one server closes the socket on the other', async ({ servers, studio }) => {
    const { revocations } = await servers.connectToSecond(studio.engineer).openSocket();

    await studio.owner.sendEdit(memberUpdateEdit, { id: studio.engineer.memberId, active: false });

    expect(await waitUntil(() => revocations[0])).toMatchObject({ code: 'not_a_member' });
});

test('a commit whose event was never published leads to a resync', async ({ studio }) => {
    const { socket } = await studio.manager.openSocket();
    const resync = new Promise((resolve) => socket.once('resync', resolve));

    await studio.writeChanges([
        createRecord(roomType, { id: randomUUID(), name: 'Booth', sortOrder: 0, hourlyRate: null, archived: false }),
    ]);

    const workspace = await studio.context.database
        .selectFrom('workspaces')
        .select('revision')
        .where('id', '=', studio.workspaceId)
        .executeTakeFirst();
    expect(await resync).toEqual(workspace);
});

test('each job runs once', async ({ servers: { first }, studio }) => {
    const emails = Array.from({ length: 20 }, (_, index) => `invited-${index}@studio.test`);

    await Promise.all(emails.map((email) => studio.owner.sendEdit(invitationCreateEdit, { email, role: 'assistant' })));

    const mailJobs = sql`select from graphile_worker.jobs where task_identifier = 'mail_send'`;
    await waitUntil(async () => (await mailJobs.execute(first.context.database)).rows.length === 0);
    expect(first.standIns.mail.messages.flatMap(({ recipients }) => recipients).sort()).toEqual(emails.sort());
});

test.runIf(hasMinio)(
    'a receipt stored in S3 by one server is served by the other (needs minio on PATH)',
    async ({ servers, studio }) => {
        const content = await drawReceiptPng();
        const { id } = await uploadReceipt(servers.first, studio.frontdesk, content);

        const response = await servers.connectToSecond(studio.frontdesk).download(receiptFileDownload, { id });

        expect(Buffer.from(await response.arrayBuffer()).equals(content)).toBe(true);
        expect(await readdir(servers.first.environment.FILES_DIR)).toEqual([]);
    },
);
