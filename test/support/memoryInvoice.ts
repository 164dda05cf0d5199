import { randomUUID } from 'node:crypto';
import {
    bookingCreateEdit,
    invoiceCreateEdit,
    invoiceSendEdit,
    invoiceType,
    paymentRecordEdit,
    roomCreateEdit,
    type EditContext,
} from '@cuelamp/core';
import { createMemoryWorkspace } from './memoryWorkspace';

/** An in-memory workspace on 1 June 2027 with a two-hour booking and one invoice, due on 10 June. */
export function createMemoryInvoice({ subtotal = 90_000, taxPercent = 0, isDraft = false } = {}) {
    const workspace = createMemoryWorkspace('2027-06-01T16:00:00.000Z');
    const [id, bookingId, roomId] = [randomUUID(), randomUUID(), randomUUID()];
    workspace.applyEdit(roomCreateEdit, { id: roomId, name: 'Room A', hourlyRate: 10_000 });
    workspace.applyEdit(bookingCreateEdit, {
        id: bookingId,
        client: { id: randomUUID(), name: 'The Paper Kilns', email: 'kilns@example.test' },
        sessions: [{ id: randomUUID(), roomId, start: '2027-06-02T18:00:00Z', end: '2027-06-02T20:00:00Z' }],
    });
    const lines = [{ description: 'Mixing', quantity: 1, unitPrice: subtotal }];
    workspace.applyEdit(invoiceCreateEdit, { id, bookingId, dueDate: '2027-06-10', lines, taxPercent });
    if (!isDraft) workspace.applyEdit(invoiceSendEdit, { id, byEmail: false });

    function tryPayment(amount: number, overrides?: Partial<EditContext>, paymentId: string = randomUUID()) {
        return workspace.tryEdit(
            paymentRecordEdit,
            { id: paymentId, invoiceId: id, amount, method: 'cash', date: '2027-06-01' },
            overrides,
        );
    }
    const getInvoice = () => workspace.listRecords(invoiceType).find((invoice) => invoice.id === id);
    return { ...workspace, id, bookingId, tryPayment, getInvoice };
}
