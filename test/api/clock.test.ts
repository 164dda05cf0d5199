import { randomUUID } from 'node:crypto';
import { shiftClockInEdit, shiftClockOutEdit, shiftList } from '@cuelamp/core';
import { expect } from 'vitest';
import { countRaceStatuses, createStudioAt, test } from '../support/apiTest';
import { waitUntil } from '../support/polling';

test('50 racing clock-ins leave one shift', async ({ studio }) => {
    const statuses = await countRaceStatuses(50, () =>
        studio.engineer.sendEdit(shiftClockInEdit, { id: randomUUID(), source: 'app' }),
    );

    expect(statuses).toEqual({ 200: 1, 409: 49 });
    expect(await studio.manager.listRecords(shiftList)).toHaveLength(1);
});

test('20 racing copies of one edit all get its first response', async ({ studio }) => {
    const id = randomUUID();

    const statuses = await countRaceStatuses(20, () =>
        studio.engineer.sendEdit(shiftClockInEdit, { id, source: 'app' }, { idempotencyKey: id }),
    );

    expect(statuses).toEqual({ 200: 20 });
    expect(await studio.manager.listRecords(shiftList)).toHaveLength(1);
});

test('a punch dated in the future is capped at the time of the server', async ({ server }) => {
    const { engineer } = await createStudioAt(server, '2027-06-07T13:00:00Z');

    await engineer.sendEdit(
        shiftClockInEdit,
        { id: randomUUID(), source: 'app' },
        { editedAt: '2027-06-07T15:00:00Z' },
    );

    expect(await engineer.listRecords(shiftList)).toMatchObject([{ clockIn: '2027-06-07T13:00:00.000Z' }]);
});

test("a colleague's clock-out reaches floor staff as a removal, without the closed shift", async ({ studio }) => {
    const id = randomUUID();
    await studio.engineer.sendEdit(shiftClockInEdit, { id, source: 'app' });
    const { commits } = await studio.assistant.openSocket();

    await studio.engineer.sendEdit(shiftClockOutEdit, { id, source: 'app' });

    expect((await waitUntil(() => commits[0])).changes).toEqual([{ collection: 'shifts', id, record: null }]);
});
