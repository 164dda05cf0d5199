import { randomUUID } from 'node:crypto';
import {
    createHistoryEndpoint,
    expenseCreateEdit,
    expenseType,
    roomType,
    roomUpdateEdit,
    shiftClockInEdit,
    shiftVoidEdit,
} from '@cuelamp/core';
import { expect } from 'vitest';
import { test } from '../support/apiTest';

test("a record with the id of a colleague's shift does not show that shift's history", async ({ studio }) => {
    const id = randomUUID();
    await studio.engineer.sendEdit(shiftClockInEdit, { id, source: 'app' });
    await studio.manager.sendEdit(shiftVoidEdit, { id, reason: 'Sent home sick' });
    const expense = { id, vendor: 'Cable Barn', date: '2027-01-04', amount: 4210, category: 'Supplies' };
    await studio.frontdesk.sendEdit(expenseCreateEdit, expense);

    const { items } = await studio.frontdesk.callEndpoint(createHistoryEndpoint(expenseType), { id });

    expect(items.map(({ summary }) => summary)).toEqual(['Add the expense of $42.10 at Cable Barn']);
});

test('the second page continues where the first one ends', async ({ studio }) => {
    const id = await studio.createRoom();
    for (let hourlyRate = 1; hourlyRate <= 51; hourlyRate++) {
        await studio.runEdit(studio.owner, roomUpdateEdit, { id, hourlyRate });
    }
    const endpoint = createHistoryEndpoint(roomType);

    const firstPage = await studio.owner.callEndpoint(endpoint, { id });
    const secondPage = await studio.owner.callEndpoint(endpoint, { id, cursor: firstPage.nextCursor });

    expect(firstPage.items.at(-1)).toMatchObject({ after: { hourlyRate: 2 } });
    expect(secondPage).toMatchObject({ items: [{ after: { hourlyRate: 1 } }, { before: null }], nextCursor: null });
});
