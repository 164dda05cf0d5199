import { randomUUID } from 'node:crypto';
import {
    checklistItemTickEdit,
    checklistList,
    checklistItemAddEdit,
    connectionCreateEdit,
    connectionList,
    connectionsUpdateEdit,
    deviceCreateEdit,
    invoiceList,
    invoiceType,
    paymentList,
    paymentRecordEdit,
    portsAddEdit,
    roomCreateEdit,
    roomList,
    memberUpdateEdit,
    shiftClockInEdit,
    shiftList,
    MINUTE_MS,
    invitationCreateEdit,
} from '@cuelamp/core';
import { expect } from 'vitest';
import { ConnectionError } from '@/sync/apiClient';
import { waitUntil } from '../support/polling';
import { NETWORKS } from '../support/testDevice';
import { createTestInvoice } from '../support/testInvoice';
import { buildCashPayment } from './payments';
import { test } from './syncTest';

function waitForEmptyQueue(device) {
    return waitUntil(() => device.getQueueState().edits.length === 0);
}

async function submitRooms(device, names) {
    for (const name of names) await device.sync.submitEdit(roomCreateEdit, { id: randomUUID(), name });
}

function createStatusNetwork(status) {
    return async () =>
        Response.json(
            { code: 'unavailable', message: 'Unavailable.' },
            { status, headers: { 'server-time': new Date().toISOString() } },
        );
}

test('a payment whose response is lost applies once, and the tick behind it syncs', async ({ studio, startDevice }) => {
    const { id: invoiceId, session } = await createTestInvoice(studio, { total: 60_000 });
    const item = { sessionId: session.id, kind: 'arrival', text: 'Line check' };
    await studio.owner.sendEdit(checklistItemAddEdit, item);
    const device = await startDevice(studio.frontdesk);
    device.network = NETWORKS.losesResponses;
    await device.sync.submitEdit(paymentRecordEdit, buildCashPayment(invoiceId, 15_000));
    await device.sync.submitEdit(checklistItemTickEdit, { ...item, done: true });
    await device.sync.drainQueue();
    expect(await studio.owner.listRecords(paymentList)).toHaveLength(1);

    device.network = NETWORKS.online;
    await device.sync.drainQueue();

    expect(await studio.owner.getRecord(invoiceType, invoiceId)).toMatchObject({ total: 60_000, paid: 15_000 });
    expect(await studio.owner.listRecords(checklistList)).toMatchObject([{ items: [{ done: true }] }]);
    expect(device.getQueueState()).toEqual({ edits: [], notices: [] });
});

test('a payment in flight when the app closes is still queued at restart and applies once', async ({
    studio,
    startDevice,
}) => {
    const { id: invoiceId } = await createTestInvoice(studio, { total: 60_000 });
    const device = await startDevice(studio.frontdesk);
    device.network = NETWORKS.losesResponses;
    await device.sync.submitEdit(paymentRecordEdit, buildCashPayment(invoiceId, 7500));

    await device.restart();
    expect(device.getQueueState().edits).toHaveLength(1);
    device.network = NETWORKS.online;
    await device.sync.drainQueue();

    expect(await studio.owner.listRecords(paymentList)).toMatchObject([{ amount: 7500 }]);
});

test('a queued payment that a refetch already contains is not shown twice', async ({ studio, startDevice }) => {
    const { id: invoiceId } = await createTestInvoice(studio, { total: 60_000 });
    const device = await startDevice(studio.frontdesk);
    device.network = (url, init) => (init.method === 'GET' ? fetch : NETWORKS.losesResponses)(url, init);
    await device.sync.submitEdit(paymentRecordEdit, buildCashPayment(invoiceId, 15_000));
    await device.sync.drainQueue();

    await Promise.all([device.loadList(invoiceList), device.loadList(paymentList)]);

    expect(device.listShownRecords(invoiceList)).toMatchObject([{ paid: 15_000 }]);
});

test('edits survive a restart while offline and sync unaided', async ({ studio, startDevice }) => {
    const device = await startDevice(studio.manager);
    device.network = NETWORKS.offline;
    await submitRooms(device, ['A', 'B']);
    await device.restart();
    await device.sync.drainQueue();
    expect(device.listShownRecords(roomList)).toHaveLength(2);

    device.network = NETWORKS.online;

    await waitForEmptyQueue(device);
    expect(await studio.manager.listRecords(roomList)).toMatchObject([{ name: 'A' }, { name: 'B' }]);
});

test('dependent edits are sent once each and in order when foreground and reconnect fire together', async ({
    studio,
    startDevice,
}) => {
    const [deviceId, fromPortId, toPortId] = [randomUUID(), randomUUID(), randomUUID()];
    const device = await startDevice(studio.engineer);
    device.network = NETWORKS.offline;
    await device.sync.submitEdit(deviceCreateEdit, {
        id: deviceId,
        roomId: await studio.createRoom(),
        name: 'Bay',
        kind: 'patchbay',
        ports: [{ id: fromPortId, label: 'Out', direction: 'output', signal: 'analog' }],
    });
    await device.sync.submitEdit(portsAddEdit, {
        id: deviceId,
        ports: [{ id: toPortId, label: 'In', direction: 'input', signal: 'analog' }],
    });
    await device.sync.submitEdit(connectionCreateEdit, { id: randomUUID(), fromPortId, toPortId });
    await device.sync.drainQueue();
    const expectedKeys = device.getQueueState().edits.map(({ id }) => id);
    const sentKeys = [];
    device.network = (url, init) => sentKeys.push(init.headers['idempotency-key']) && fetch(url, init);

    device.sync.resume();
    device.sync.resume();

    await waitForEmptyQueue(device);
    expect(sentKeys).toEqual(expectedKeys);
    expect(await studio.engineer.listRecords(connectionList)).toMatchObject([{ fromPortId, toPortId }]);
});

test("one member's queue is neither shown nor sent while another uses the device", async ({ studio, startDevice }) => {
    const { id: invoiceId } = await createTestInvoice(studio, { total: 60_000 });
    const firstSession = await startDevice(studio.frontdesk);
    firstSession.network = NETWORKS.offline;
    await firstSession.sync.submitEdit(paymentRecordEdit, buildCashPayment(invoiceId, 8000));
    await firstSession.sync.close();

    const otherSession = await startDevice(studio.manager, { storage: firstSession.storage });
    expect(otherSession.getQueueState().edits).toEqual([]);
    await otherSession.sync.drainQueue();
    expect(await studio.owner.listRecords(paymentList)).toEqual([]);

    const returningSession = await startDevice(studio.frontdesk, { storage: firstSession.storage });
    await returningSession.sync.drainQueue();
    expect(await studio.owner.listRecords(paymentList)).toMatchObject([
        { amount: 8000, recordedBy: studio.frontdesk.memberId },
    ]);
});

test('edits that meet 401 wait for sign-in and then sync', async ({ studio, startDevice }) => {
    const device = await startDevice(studio.manager);
    device.token = 'expired';
    await submitRooms(device, ['A', 'B', 'C']);
    await device.sync.drainQueue();
    expect(device.signInRequestCount).toBeGreaterThan(0);

    device.token = studio.manager.token;
    await device.sync.drainQueue();

    expect(await studio.manager.listRecords(roomList)).toHaveLength(3);
});

test('an offline payment that no longer fits leaves a lasting notice, and later edits go on', async ({
    studio,
    startDevice,
}) => {
    const { id: invoiceId } = await createTestInvoice(studio, { total: 30_000 });
    const device = await startDevice(studio.frontdesk);
    await device.loadList(invoiceList);
    device.network = NETWORKS.offline;
    await device.sync.submitEdit(paymentRecordEdit, buildCashPayment(invoiceId, 30_000));
    await device.sync.submitEdit(shiftClockInEdit, { id: randomUUID(), source: 'app' });
    await studio.owner.sendEdit(paymentRecordEdit, buildCashPayment(invoiceId, 10_000));

    device.network = NETWORKS.online;
    await device.sync.drainQueue();
    await device.restart();

    const [{ edit }] = device.getQueueState().notices;
    expect(edit.summary).toContain('The Paper Kilns');
    expect(edit.summary).toContain('$300');
    expect(await studio.owner.getRecord(invoiceType, invoiceId)).toMatchObject({ paid: 10_000 });
    expect(await studio.owner.listRecords(shiftList)).toHaveLength(1);
});

test('a run that is only partly applied leaves a notice', async ({ studio, startDevice }) => {
    const ports = ['output', 'output', 'input', 'input'].map((direction, index) => ({
        id: randomUUID(),
        label: `Port ${index}`,
        direction,
        signal: 'analog',
    }));
    const [output, otherOutput, ...inputs] = ports;
    await studio.owner.sendEdit(deviceCreateEdit, {
        id: randomUUID(),
        roomId: await studio.createRoom(),
        name: 'Bay',
        kind: 'patchbay',
        ports,
    });
    const device = await startDevice(studio.engineer, { clockErrorMs: -MINUTE_MS });
    device.network = NETWORKS.offline;
    await device.sync.submitEdit(connectionsUpdateEdit, {
        cables: inputs.map(({ id }) => ({ fromPortId: output.id, toPortId: id })),
    });
    await studio.owner.sendEdit(connectionCreateEdit, {
        id: randomUUID(),
        fromPortId: otherOutput.id,
        toPortId: inputs[0].id,
    });

    device.network = NETWORKS.online;
    await device.sync.drainQueue();

    expect(device.getQueueState().notices).toMatchObject([
        { code: 'partly_applied', message: expect.stringContaining('1 input') },
    ]);
});

test('an edit that meets 403 is discarded with a notice', async ({ studio, startDevice }) => {
    const device = await startDevice(studio.manager);
    await studio.owner.sendEdit(memberUpdateEdit, { id: studio.manager.memberId, role: 'assistant' });

    await submitRooms(device, ['A']);

    await waitForEmptyQueue(device);
    expect(device.getQueueState().notices).toMatchObject([{ code: 'forbidden' }]);
    expect(device.listShownRecords(roomList)).toEqual([]);
});

test.for([
    ['a Wi-Fi login page', NETWORKS.captivePortal],
    ["a proxy's 403 page", async () => new Response('Blocked', { status: 403 })],
    ['429', createStatusNetwork(429)],
    ['503', createStatusNetwork(503)],
])('an edit stays queued after %s', async ([, network], { studio, startDevice }) => {
    const device = await startDevice(studio.manager);
    device.network = network;

    await submitRooms(device, ['A']);
    await device.sync.drainQueue();

    expect(device.getQueueState()).toMatchObject({ edits: [{ name: 'room.create' }], notices: [] });
});

test('an edit that cannot be stored is reported and not sent', async ({ studio, startDevice }) => {
    const device = await startDevice(studio.manager);
    device.storage.setItem = () => Promise.reject(new Error('Disk full'));

    await expect(submitRooms(device, ['A'])).rejects.toThrow('Disk full');

    await device.sync.drainQueue();
    expect(await studio.manager.listRecords(roomList)).toEqual([]);
});

test('an offline punch on a device that is 40 minutes slow has the true time', async ({ studio, startDevice }) => {
    const startedAt = new Date().toISOString();
    const device = await startDevice(studio.engineer, { clockErrorMs: -40 * MINUTE_MS });
    await device.loadList(shiftList);
    device.network = NETWORKS.offline;
    await device.restart();

    await device.sync.submitEdit(shiftClockInEdit, { id: randomUUID(), source: 'app' });

    const [{ clockIn }] = device.listShownRecords(shiftList);
    const instants = [startedAt, clockIn, device.sync.getReadContext().now, new Date().toISOString()];
    expect(instants).toEqual(instants.toSorted());
});

test('repeating a direct edit after a lost response does not apply it twice', async ({ studio, startDevice }) => {
    const device = await startDevice(studio.owner);
    const submitInvitation = () =>
        device.sync.submitEdit(invitationCreateEdit, { email: 'new@studio.test', role: 'engineer' });
    device.network = NETWORKS.losesResponses;
    await expect(submitInvitation()).rejects.toBeInstanceOf(ConnectionError);

    device.network = NETWORKS.online;
    await submitInvitation();

    expect(
        await studio.context.database
            .selectFrom('editLog')
            .select('name')
            .where('memberId', '=', studio.owner.memberId)
            .execute(),
    ).toHaveLength(1);
});
