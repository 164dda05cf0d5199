import { randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import {
    invitationCreateEdit,
    invoiceType,
    paymentRecordEdit,
    receiptList,
    roomCreateEdit,
    roomList,
} from '@cuelamp/core';
import { runTransaction } from '@cuelamp/server/edits/transaction';
import { sql } from 'kysely';
import { test as baseTest, expect } from 'vitest';
import { runAdminQuery } from '../../dev/databases';
import { waitForMail, waitUntil } from '../support/polling';
import { startProductionServer } from '../support/productionServer';
import { uploadReceipt } from '../support/receiptClient';
import { drawReceiptPng } from '../support/receiptDocuments';
import { NETWORKS, startTestDevice } from '../support/testDevice';
import { createTestInvoice } from '../support/testInvoice';
import { buildCashPayment } from '../sync/payments';
import { createTestStudio } from '../support/testStudio';

const PAYMENTS_PER_DEVICE = 40;

const test = baseTest.extend({
    server: [
        async ({}, provide) => {
            const server = await startProductionServer({ LOG_LEVEL: 'silent' });
            await provide(server);
            await server.stop();
        },
        { scope: 'file' },
    ],
    studio: async ({ server }, provide) => provide(await createTestStudio(server)),
});

/** Three devices each send one-cent payments, and `causeFault` runs a quarter of the way in. Returns the cents paid. */
async function sendPaymentsThroughFault(server, studio, causeFault) {
    const { id: invoiceId } = await createTestInvoice(studio, { total: 100_000 });
    const devices = await Promise.all(
        [studio.owner, studio.manager, studio.frontdesk].map((member) => startTestDevice(server.url, member)),
    );
    const countQueuedEdits = () => devices.flatMap((device) => device.getQueueState().edits).length;
    for (const device of devices) {
        device.network = NETWORKS.offline;
        for (let index = 0; index < PAYMENTS_PER_DEVICE; index++)
            await device.sync.submitEdit(paymentRecordEdit, buildCashPayment(invoiceId, 1));
    }

    let requestCount = 0;
    let fault;
    for (const device of devices) {
        device.network = (url, init) => {
            if (++requestCount === 30) fault = causeFault();
            return fetch(url, init);
        };
        void device.sync.drainQueue();
    }
    await waitUntil(() => countQueuedEdits() === 0, 80_000);
    await Promise.all([fault, ...devices.map((device) => device.sync.close())]);
    return (await waitUntil(() => studio.owner.getRecord(invoiceType, invoiceId).catch(() => undefined))).paid;
}

test('killing the server during writes loses and doubles nothing', async ({ server, studio }) => {
    const paid = await sendPaymentsThroughFault(server, studio, () =>
        server.stopProcess('SIGKILL').then(server.restartProcess),
    );

    expect(paid).toBe(3 * PAYMENTS_PER_DEVICE);
});

test('cutting the database connections during writes loses and doubles nothing', async ({ server, studio }) => {
    const paid = await sendPaymentsThroughFault(server, studio, () =>
        runAdminQuery('select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1', [
            server.databaseName,
        ]),
    );

    expect(paid).toBe(3 * PAYMENTS_PER_DEVICE);
});

test('mail that cannot be delivered is sent once the mail server is back', async ({ server, studio }) => {
    const email = `${randomUUID()}@studio.test`;
    server.standIns.mail.faults.isRefusing = true;
    await studio.owner.sendEdit(invitationCreateEdit, { email, role: 'engineer' });
    const failedJobs = sql`select from graphile_worker.jobs where task_identifier = 'mail_send' and last_error is not null`;
    await waitUntil(async () => (await failedJobs.execute(server.context.database)).rows.length > 0);

    server.standIns.mail.faults.isRefusing = false;

    expect((await waitForMail(server, email)).subject).toContain('Join');
});

test('an upload that the file store refuses leaves no receipt, and succeeds when repeated', async ({
    server,
    studio,
}) => {
    const { FILES_DIR } = server.environment;
    const sendUpload = async () =>
        uploadReceipt(server, studio.frontdesk, await drawReceiptPng(), { id: studio.workspaceId });
    await rm(FILES_DIR, { recursive: true });
    await writeFile(FILES_DIR, 'A file at the path of the directory makes every write fail.');
    await expect(sendUpload()).rejects.toMatchObject({ status: 503 });
    expect(await studio.owner.listRecords(receiptList)).toEqual([]);

    await rm(FILES_DIR).then(() => mkdir(FILES_DIR));
    await sendUpload();

    expect(await studio.owner.listRecords(receiptList)).toHaveLength(1);
});

test('SIGTERM finishes an edit in flight before exiting', async ({ server, studio }) => {
    const { edit, exit } = await runTransaction(server.context, async (transaction) => {
        // Holding the workspace lock keeps the edit in flight until this transaction ends.
        await transaction.lockWorkspace(studio.workspaceId);
        const blockedEdit = studio.owner.sendEdit(roomCreateEdit, { id: randomUUID(), name: 'Booth' });
        await waitUntil(
            async () =>
                (
                    await runAdminQuery(
                        "select from pg_stat_activity where datname = $1 and wait_event_type = 'Lock'",
                        [server.databaseName],
                    )
                ).length,
        );
        const pendingExit = server.stopProcess('SIGTERM');
        await waitUntil(() =>
            fetch(`${server.url}/health`).then(
                (response) => !response.ok,
                () => true,
            ),
        );
        return { edit: blockedEdit, exit: pendingExit };
    });

    expect((await edit).changes).toHaveLength(1);
    expect(await exit).toBe(0);
    await server.restartProcess();
    expect(await studio.owner.listRecords(roomList)).toHaveLength(1);
});
