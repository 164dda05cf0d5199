import { randomUUID } from 'node:crypto';
import {
    createHistoryEndpoint,
    createRecord,
    shiftAddEdit,
    shiftCorrectEdit,
    shiftCorrectionApproveEdit,
    shiftCorrectionDeclineEdit,
    shiftCorrectionList,
    shiftCorrectionRequestEdit,
    shiftCorrectionWithdrawEdit,
    shiftList,
    shiftType,
    shiftVoidEdit,
} from '@cuelamp/core';
import { expect } from 'vitest';
import { countRaceStatuses, test } from '../support/apiTest';
import { createStudioAtMonday, punchShift, toMondayInstant } from '../support/shiftFixtures';

const historyEndpoint = createHistoryEndpoint(shiftType);

/** The engineer has worked Monday 10:00–15:00. */
async function createStudioWithShift(server) {
    const studio = await createStudioAtMonday(server, '23:00');
    return {
        ...studio,
        shiftId: await punchShift(studio, studio.engineer, toMondayInstant('10:00'), toMondayInstant('15:00')),
    };
}

/** The engineer has also asked to move that shift's clock-out to 17:00. */
async function createStudioWithRequest(server) {
    const studio = await createStudioWithShift(server);
    const request = {
        id: randomUUID(),
        shiftId: studio.shiftId,
        clockOut: toMondayInstant('17:00'),
        reason: 'Stayed late',
    };
    await studio.engineer.sendEdit(shiftCorrectionRequestEdit, request);
    return { ...studio, requestId: request.id };
}

function buildMissedShift({ memberId }, clockInTime, clockOutTime) {
    return {
        id: randomUUID(),
        memberId,
        clockIn: toMondayInstant(clockInTime),
        clockOut: toMondayInstant(clockOutTime),
        reason: 'Forgot',
    };
}

test('a request changes no hours until it is approved', async ({ server }) => {
    const { engineer, manager, requestId } = await createStudioWithRequest(server);
    expect(await engineer.listRecords(shiftList)).toMatchObject([{ clockOut: toMondayInstant('15:00') }]);

    await manager.sendEdit(shiftCorrectionApproveEdit, { id: requestId });

    expect(await engineer.listRecords(shiftList)).toMatchObject([{ clockOut: toMondayInstant('17:00') }]);
});

test.for(['engineer', 'manager'])(
    'the %s sees the reasons and the earlier times in the history',
    async (role, { server }) => {
        const studio = await createStudioWithRequest(server);
        await studio.manager.sendEdit(shiftCorrectionApproveEdit, { id: studio.requestId, reason: 'Matches the log' });

        const { items } = await studio[role].callEndpoint(historyEndpoint, { id: studio.shiftId });

        expect(items).toMatchObject([
            { summary: expect.stringContaining('Matches the log'), before: { clockOut: toMondayInstant('15:00') } },
            { summary: expect.stringContaining('Stayed late') },
            { editName: 'shift.clockOut' },
            { editName: 'shift.clockIn' },
        ]);
    },
);

test('a declined request tells its author why', async ({ server }) => {
    const { engineer, manager, requestId } = await createStudioWithRequest(server);

    await manager.sendEdit(shiftCorrectionDeclineEdit, { id: requestId, reason: 'The room was locked' });

    expect(await engineer.listRecords(shiftCorrectionList)).toMatchObject([
        { status: 'declined', reviewedBy: manager.memberId, reviewReason: 'The room was locked' },
    ]);
});

test('racing approvals of a missed shift add it once', async ({ server }) => {
    const { assistant, manager } = await createStudioAtMonday(server, '23:00');
    const request = buildMissedShift(assistant, '16:00', '18:00');
    await assistant.sendEdit(shiftCorrectionRequestEdit, request);

    const statuses = await countRaceStatuses(10, () =>
        manager.sendEdit(shiftCorrectionApproveEdit, { id: request.id }),
    );

    expect(statuses).toEqual({ 200: 1, 409: 9 });
    expect(await assistant.listRecords(shiftList)).toMatchObject([
        { clockIn: request.clockIn, clockOut: request.clockOut },
    ]);
});

test('a request that has come to overlap another shift cannot be approved', async ({ server }) => {
    const { engineer, manager, requestId } = await createStudioWithRequest(server);
    await manager.sendEdit(shiftAddEdit, buildMissedShift(engineer, '16:00', '18:00'));

    await expect(manager.sendEdit(shiftCorrectionApproveEdit, { id: requestId })).rejects.toThrow('16:00–18:00');

    expect(await manager.listRecords(shiftCorrectionList)).toMatchObject([{ status: 'pending' }]);
});

test('a bad correction gets a clear message and changes nothing', async ({ server }) => {
    const { manager, shiftId } = await createStudioWithShift(server);
    const originalShift = await manager.getRecord(shiftType, shiftId);

    await expect(
        manager.sendEdit(shiftCorrectEdit, { id: shiftId, clockOut: toMondayInstant('09:00'), reason: 'Typo' }),
    ).rejects.toMatchObject({ status: 409, field: 'clockOut', message: 'Clock-out must come after clock-in.' });

    expect(await manager.getRecord(shiftType, shiftId)).toEqual(originalShift);
});

test('a voided shift keeps its earlier times in the history', async ({ server }) => {
    const { engineer, manager, shiftId } = await createStudioWithShift(server);

    await manager.sendEdit(shiftVoidEdit, { id: shiftId, reason: 'Tapped by mistake' });

    expect((await engineer.callEndpoint(historyEndpoint, { id: shiftId })).items[0]).toMatchObject({
        before: { clockOut: toMondayInstant('15:00') },
        after: { clockOut: toMondayInstant('10:00') },
    });
});

test('a second request for one shift is accepted only after the first is withdrawn', async ({ server }) => {
    const { engineer, shiftId, requestId } = await createStudioWithRequest(server);
    const secondRequest = { id: randomUUID(), shiftId, clockIn: toMondayInstant('09:00'), reason: 'Came early' };
    await expect(engineer.sendEdit(shiftCorrectionRequestEdit, secondRequest)).rejects.toMatchObject({
        code: 'already_requested',
    });

    await engineer.sendEdit(shiftCorrectionWithdrawEdit, { id: requestId });
    await engineer.sendEdit(shiftCorrectionRequestEdit, secondRequest);

    expect(await engineer.listRecords(shiftCorrectionList)).toMatchObject([{ id: secondRequest.id }]);
});

test("a member cannot ask about a colleague's shift", async ({ server }) => {
    const { assistant, shiftId } = await createStudioWithShift(server);
    const request = { id: randomUUID(), shiftId, clockOut: toMondayInstant('11:00'), reason: 'Left early' };

    await expect(assistant.sendEdit(shiftCorrectionRequestEdit, request)).rejects.toMatchObject({ status: 403 });
});

test("a member cannot withdraw a colleague's request", async ({ server }) => {
    const { assistant, requestId } = await createStudioWithRequest(server);

    await expect(assistant.sendEdit(shiftCorrectionWithdrawEdit, { id: requestId })).rejects.toMatchObject({
        status: 403,
    });
});

test("a member cannot read a colleague's requests", async ({ server }) => {
    const { assistant, engineer } = await createStudioWithRequest(server);

    expect(await assistant.listRecords(shiftCorrectionList, { memberId: engineer.memberId })).toEqual([]);
});

test('PostgreSQL refuses overlapping shifts that bypass the rules', async ({ server }) => {
    const { manager, shiftId, writeChanges } = await createStudioWithShift(server);
    const shift = await manager.getRecord(shiftType, shiftId);

    await expect(
        writeChanges([
            createRecord(shiftType, { ...shift, id: randomUUID(), clockIn: toMondayInstant('14:00'), clockOut: null }),
        ]),
    ).rejects.toMatchObject({ constraint: 'shifts_no_overlap' });
});

test('deleting a workspace deletes its shifts and requests', async ({ server }) => {
    const { workspaceId } = await createStudioWithRequest(server);
    const { database } = server.context;

    await database.deleteFrom('workspaces').where('id', '=', workspaceId).execute();

    for (const table of ['shifts', 'shiftCorrections']) {
        expect(await database.selectFrom(table).select('id').where('workspaceId', '=', workspaceId).execute()).toEqual(
            [],
        );
    }
});
