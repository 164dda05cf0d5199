import { randomUUID } from 'node:crypto';
import {
    bankConnectionType,
    connectionCreateEdit,
    createRecord,
    deviceCreateEdit,
    invitationCreateEdit,
    patchSaveEdit,
    plannedShiftCreateEdit,
    receiptCreateExpenseEdit,
} from '@cuelamp/core';
import { uploadReceipt } from '../support/receiptClient';
import { drawReceiptPng } from '../support/receiptDocuments';
import type { TestServer } from '../support/testServer';
import type { TestStudio } from '../support/testStudio';

/** Adds a record of each type that the simulation's actions do not leave behind. */
export async function addRemainingRecordTypes(server: TestServer, studio: TestStudio): Promise<void> {
    const { sendEdit, memberId } = studio.owner;
    const roomId = await studio.createRoom('Room B');
    const cable = { fromPortId: randomUUID(), toPortId: randomUUID() };
    const receipt = await uploadReceipt(server, studio.owner, await drawReceiptPng());

    await sendEdit(invitationCreateEdit, { email: 'invited@studio.test', role: 'assistant' });
    await sendEdit(plannedShiftCreateEdit, {
        memberId,
        shifts: [{ id: randomUUID(), start: '2099-01-01T14:00:00Z', end: '2099-01-01T22:00:00Z' }],
    });
    await sendEdit(deviceCreateEdit, {
        id: randomUUID(),
        roomId,
        name: 'Bay',
        kind: 'patchbay',
        ports: [
            { id: cable.fromPortId, label: 'Out', direction: 'output', signal: 'analog' },
            { id: cable.toPortId, label: 'In', direction: 'input', signal: 'analog' },
        ],
    });
    await sendEdit(connectionCreateEdit, { id: randomUUID(), ...cable });
    await sendEdit(patchSaveEdit, { id: randomUUID(), roomId, kind: 'default', cables: [cable] });
    await sendEdit(receiptCreateExpenseEdit, {
        id: receipt.id,
        expenseId: randomUUID(),
        vendor: 'Café Öl',
        date: '2026-12-01',
        amount: 4210,
        category: 'Supplies',
    });
    await studio.writeChanges([
        createRecord(bankConnectionType, {
            id: randomUUID(),
            status: 'disconnected',
            messages: [],
            lastSync: server.clock.getNow(),
        }),
    ]);
}
