import { randomUUID } from 'node:crypto';
import {
    addDays,
    clientType,
    invoiceCreateEdit,
    invoiceSendEdit,
    invoiceType,
    paymentRecordEdit,
    toLocalDate,
} from '@cuelamp/core';
import type { z } from 'zod';
import type { TestStudio } from './testStudio';

interface TestInvoiceOptions extends Partial<z.input<typeof invoiceCreateEdit.input>> {
    clientName?: string;
    total?: number;
    isDraft?: boolean;
}

/** Creates a booking and an invoice for it. By default the invoice is for $500, marked sent, and due in 14 days. */
export async function createTestInvoice(
    studio: TestStudio,
    { clientName = 'The Paper Kilns', total = 50_000, isDraft = false, ...fields }: TestInvoiceOptions = {},
) {
    const id = randomUUID();
    const today = toLocalDate(studio.context.services.clock.getNow(), studio.timezone);
    const session = await studio.createSession({
        clientName,
        roomId: await studio.createRoom(`Room ${id.slice(0, 8)}`),
    });
    await studio.owner.sendEdit(invoiceCreateEdit, {
        id,
        bookingId: session.bookingId,
        dueDate: addDays(today, 14),
        lines: [{ description: 'Tracking', quantity: 1, unitPrice: total }],
        ...fields,
    });
    if (!isDraft) await studio.owner.sendEdit(invoiceSendEdit, { id, byEmail: false });

    async function recordPayment(amount: number, date = today): Promise<string> {
        const paymentId = randomUUID();
        await studio.frontdesk.sendEdit(paymentRecordEdit, {
            id: paymentId,
            invoiceId: id,
            amount,
            method: 'card',
            date,
        });
        return paymentId;
    }
    return {
        id,
        session,
        clientEmail: (await studio.owner.getRecord(clientType, session.clientId)).email,
        recordPayment,
        fetchInvoice: () => studio.owner.getRecord(invoiceType, id),
    };
}
