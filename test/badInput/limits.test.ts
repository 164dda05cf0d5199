import { randomUUID } from 'node:crypto';
import {
    bookingCreateEdit,
    checklistTemplateSaveEdit,
    deviceCreateEdit,
    expenseCreateEdit,
    invoiceCreateEdit,
    roomCreateEdit,
} from '@cuelamp/core';
import { expect } from 'vitest';
import { test } from '../support/apiTest';

const id = randomUUID();
const expense = { id, vendor: 'Cable Barn', date: '2026-12-01', amount: 1, category: 'Supplies' };
const buildArray = (length, buildElement) => Array.from({ length }, (_, index) => buildElement(`Element ${index}`));

test.for([
    ['1 MB', roomCreateEdit, { id, name: 'x'.repeat(1024 * 1024) }],
    ['200 characters', roomCreateEdit, { id, name: 'x'.repeat(201) }],
    ['5,000 characters', expenseCreateEdit, { ...expense, note: 'x'.repeat(5001) }],
    ['$10,000,000', expenseCreateEdit, { ...expense, amount: 1_000_000_001 }],
    [
        '1,024 ports',
        deviceCreateEdit,
        {
            id,
            roomId: id,
            name: 'Bay',
            kind: 'patchbay',
            ports: buildArray(1025, (label) => ({ id: randomUUID(), label, direction: 'input', signal: 'analog' })),
        },
    ],
    ['500 items', checklistTemplateSaveEdit, { kind: 'arrival', items: buildArray(501, String) }],
    [
        '200 lines',
        invoiceCreateEdit,
        {
            id,
            bookingId: id,
            dueDate: '2027-01-01',
            lines: buildArray(201, (description) => ({ description, quantity: 1, unitPrice: 1 })),
        },
    ],
])('input past the limit of %s is refused, naming it', async ([limit, edit, input], { studio }) => {
    await expect(studio.owner.sendEdit(edit, input)).rejects.toThrow(limit);
});

test('a session past the limit of 31 days is refused, naming it', async ({ studio }) => {
    const sessions = [
        { id, roomId: await studio.createRoom(), start: '2030-06-01T00:00:00Z', end: '2030-07-02T00:01:00Z' },
    ];
    await expect(
        studio.owner.sendEdit(bookingCreateEdit, { id, client: { id, name: 'Juno Vale' }, sessions }),
    ).rejects.toThrow('31 days');
});

test.for(['{', '', 'null', '"text"', '[1]', '{"__proto__":{"id":1}}'])(
    'the body %j gets 400',
    async (body, { server, studio }) => {
        const headers = {
            authorization: `Bearer ${studio.owner.token}`,
            'content-type': 'application/json',
            'idempotency-key': randomUUID(),
        };

        const response = await fetch(`${server.url}/v1/workspaces/${studio.workspaceId}/rooms`, {
            method: 'POST',
            headers,
            body,
        });

        expect({ status: response.status, ...(await response.json()) }).toMatchObject({
            status: 400,
            code: 'invalid_input',
        });
    },
);
