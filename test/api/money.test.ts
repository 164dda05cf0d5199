import { randomUUID } from 'node:crypto';
import {
    clientUpdateEdit,
    invoiceCreateEdit,
    invoiceList,
    invoicePdfDownload,
    invoiceVoidEdit,
    paymentList,
    paymentReverseEdit,
    paymentTotalsEndpoint,
    unbilledBookingsEndpoint,
} from '@cuelamp/core';
import { expect } from 'vitest';
import { countRaceStatuses, createStudioAt, test } from '../support/apiTest';
import { waitUntil } from '../support/polling';
import { createTestInvoice } from '../support/testInvoice';

test('50 racing payments never take an invoice past its total', async ({ studio }) => {
    const { recordPayment, fetchInvoice } = await createTestInvoice(studio);

    const statuses = await countRaceStatuses(50, () => recordPayment(3000));

    expect(statuses).toEqual({ 200: 16, 409: 34 });
    expect(await fetchInvoice()).toMatchObject({ paid: 48_000, status: 'partial' });
    expect(await studio.owner.listRecords(paymentList)).toHaveLength(16);
});

test('invoices made at once get distinct, consecutive numbers', async ({ studio }) => {
    const { bookingId } = await studio.createSession({ roomId: await studio.createRoom() });
    const input = {
        bookingId,
        dueDate: '2027-06-10',
        lines: [{ description: 'Mixing', quantity: 1.5, unitPrice: 100 }],
    };

    await countRaceStatuses(20, () => studio.owner.sendEdit(invoiceCreateEdit, { ...input, id: randomUUID() }));

    const numbers = (await studio.owner.listRecords(invoiceList)).map(({ number }) => number);
    expect(numbers).toEqual(Array.from({ length: 20 }, (_, index) => String(1020 - index)));
});

test('PostgreSQL refuses a paid amount above the total', async ({ server, studio }) => {
    const { id } = await createTestInvoice(studio);

    const update = server.context.database.updateTable('invoices').set({ paid: 50_001 }).where('id', '=', id).execute();

    await expect(update).rejects.toMatchObject({ constraint: 'invoices_paid_within_total' });
});

test('an invoice is listed as overdue from studio midnight after its due date', async ({ server }) => {
    const studio = await createStudioAt(server, '2027-06-01T16:00:00Z');
    const { id, recordPayment } = await createTestInvoice(studio, { total: 90_000, dueDate: '2027-06-10' });
    await recordPayment(30_000);

    server.clock.setNow('2027-06-11T03:59:59Z');
    expect(await studio.owner.listRecords(invoiceList, { status: 'overdue' })).toEqual([]);
    server.clock.setNow('2027-06-11T04:00:00Z');
    expect(await studio.owner.listRecords(invoiceList, { status: 'overdue' })).toMatchObject([
        { id, status: 'overdue' },
    ]);
});

test.for([' VARGA ', '1002', '#1002', 'Invoice 1002', '100%'])(
    'searching for "%s" finds one invoice',
    async (search, { studio }) => {
        await createTestInvoice(studio);
        const { id } = await createTestInvoice(studio, { clientName: '100% Ines Varga' });

        expect(await studio.owner.listRecords(invoiceList, { search })).toMatchObject([{ id }]);
    },
);

test('renaming a client renames it on its invoices and payments', async ({ studio }) => {
    const { session, recordPayment, fetchInvoice } = await createTestInvoice(studio);
    await recordPayment(100);

    await studio.frontdesk.sendEdit(clientUpdateEdit, { id: session.clientId, name: 'Paper Kilns' });

    expect(await fetchInvoice()).toMatchObject({ clientName: 'Paper Kilns' });
    expect(await studio.owner.listRecords(paymentList)).toMatchObject([{ clientName: 'Paper Kilns' }]);
});

test('monthly totals include both end dates and leave out reversed payments', async ({ studio }) => {
    const { recordPayment } = await createTestInvoice(studio);
    const amountsByDate = { '2026-04-30': 1, '2026-05-01': 20, '2026-05-31': 300, '2026-06-30': 4000, '2026-07-01': 5 };
    for (const [date, amount] of Object.entries(amountsByDate)) await recordPayment(amount, date);
    await studio.owner.sendEdit(paymentReverseEdit, { id: await recordPayment(7, '2026-06-15'), reason: 'Mistake' });

    const { months } = await studio.owner.callEndpoint(paymentTotalsEndpoint, { from: '2026-05-01', to: '2026-06-30' });

    expect(months).toEqual([
        { month: '2026-05-01', amount: 320 },
        { month: '2026-06-01', amount: 4000 },
    ]);
});

test('a partly billed booking is listed with its remaining minutes', async ({ studio }) => {
    const { id: sessionId, bookingId } = await studio.createSession({ roomId: await studio.createRoom() });
    const lines = [
        { description: 'Room A', quantity: 1.5, unitPrice: 10_000, sessionTime: { sessionId, minutes: 90 } },
    ];
    await studio.owner.sendEdit(invoiceCreateEdit, { id: randomUUID(), bookingId, dueDate: '2027-06-10', lines });

    const { items } = await studio.owner.callEndpoint(unbilledBookingsEndpoint, {});

    expect(items).toMatchObject([{ id: bookingId, minutes: 30 }]);
});

test('front desk cannot list drafts or void invoices', async ({ studio }) => {
    await createTestInvoice(studio, { isDraft: true });
    await studio.owner.sendEdit(invoiceVoidEdit, { id: (await createTestInvoice(studio)).id });
    const { id } = await createTestInvoice(studio);

    expect(await studio.frontdesk.listRecords(invoiceList)).toMatchObject([{ id }]);
});

test('front desk cannot download a draft', async ({ studio }) => {
    const { id } = await createTestInvoice(studio, { isDraft: true });

    expect((await studio.frontdesk.download(invoicePdfDownload, { id })).status).toBe(404);
});

test.for([
    ['invoices', invoiceList],
    ['payments', paymentList],
])('paid %s stay readable by front desk for seven days', async ([, list], { server }) => {
    const studio = await createStudioAt(server, '2027-06-01T16:00:00Z');
    await (await createTestInvoice(studio)).recordPayment(50_000);

    server.clock.setNow('2027-06-08T16:00:00Z');
    expect(await studio.frontdesk.listRecords(list)).toHaveLength(1);
    server.clock.setNow('2027-06-08T16:00:01Z');
    expect(await studio.frontdesk.listRecords(list)).toEqual([]);
});

test("an engineer's live events hold no money data", async ({ studio }) => {
    const { commits } = await studio.engineer.openSocket();

    await (await createTestInvoice(studio)).recordPayment(12_345);

    const lastRoomId = await studio.createRoom('Booth');
    await waitUntil(() => JSON.stringify(commits).includes(lastRoomId));
    expect(JSON.stringify(commits)).not.toMatch(/invoice|payment/i);
});
