import { randomUUID } from 'node:crypto';
import {
    addMinutes,
    connectionCreateEdit,
    connectionList,
    connectionType,
    createHistoryEndpoint,
    createRecord,
    deviceCreateEdit,
    deviceDeleteEdit,
    deviceList,
    getEdit,
    patchSaveEdit,
    patchSheetDownload,
    portDisconnectEdit,
    portList,
    roomType,
    savedPatchList,
} from '@cuelamp/core';
import fc from 'fast-check';
import { expect } from 'vitest';
import { countRaceStatuses, test } from '../support/apiTest';
import { createPatchEditArbitrary, listPatchViolations } from '../support/patchArbitraries';
import { readPdfPageTexts } from '../support/pdfText';
import { createPatchedRoom } from '../support/testPatch';

const TUBE_ROUTE = 'Tube mic · Out > Preamp · Mic 1';
const RIBBON_ROUTE = 'Ribbon mic · Out > Preamp · Mic 1';

function getEditOptions(ageMinutes) {
    return { editedAt: addMinutes(new Date().toISOString(), -ageMinutes) };
}

function connectRoute(member, room, route, options) {
    return member.sendEdit(connectionCreateEdit, { id: randomUUID(), ...room.buildCables([route])[0] }, options);
}

async function createTieLine(studio) {
    const [room, booth] = [await createPatchedRoom(studio), await createPatchedRoom(studio, [], 'Booth')];
    const id = randomUUID();
    const cable = { fromPortId: booth.getPortId('Tube mic · Out'), toPortId: room.getPortId('Preamp · Mic 1') };
    await studio.assistant.sendEdit(connectionCreateEdit, { id, ...cable });
    return { id, room, booth };
}

test('the later of two connects wins when it syncs last', async ({ studio }) => {
    const room = await createPatchedRoom(studio);
    await connectRoute(studio.assistant, room, TUBE_ROUTE, getEditOptions(10));

    await connectRoute(studio.engineer, room, RIBBON_ROUTE, getEditOptions(5));

    expect(await room.listRoutes()).toEqual([RIBBON_ROUTE]);
});

test('the earlier of two connects is refused when it syncs last', async ({ studio }) => {
    const room = await createPatchedRoom(studio);
    await connectRoute(studio.engineer, room, RIBBON_ROUTE, getEditOptions(5));

    await expect(connectRoute(studio.assistant, room, TUBE_ROUTE, getEditOptions(10))).rejects.toMatchObject({
        status: 409,
        code: 'superseded',
    });

    expect(await room.listRoutes()).toEqual([RIBBON_ROUTE]);
});

test('a connect that syncs after a later disconnect is refused', async ({ studio }) => {
    const room = await createPatchedRoom(studio, [TUBE_ROUTE]);
    await studio.engineer.sendEdit(portDisconnectEdit, { id: room.getPortId('Preamp · Mic 1') }, getEditOptions(5));

    await expect(connectRoute(studio.assistant, room, RIBBON_ROUTE, getEditOptions(10))).rejects.toMatchObject({
        code: 'superseded',
    });
});

test('an earlier connect that agrees with the later one is accepted', async ({ studio }) => {
    const room = await createPatchedRoom(studio);
    await connectRoute(studio.engineer, room, TUBE_ROUTE, getEditOptions(5));

    expect(await connectRoute(studio.assistant, room, TUBE_ROUTE, getEditOptions(10))).toMatchObject({ changes: [] });
});

test('20 racing connects to one input leave one source', async ({ studio }) => {
    const room = await createPatchedRoom(studio);
    const options = getEditOptions(1);

    const statuses = await countRaceStatuses(20, (index) =>
        connectRoute(studio.assistant, room, `Interface · Out ${(index % 8) + 1} > Leveler · In`, options),
    );

    expect(statuses).toEqual({ 200: 20 });
    expect(await studio.assistant.listRecords(connectionList)).toHaveLength(1);
});

test.for([
    ['Preamp · Mic 1 > Tube mic · Out', 'invalid_direction'],
    ['Tube mic · Out > Ribbon mic · Out', 'invalid_direction'],
    ['Tube mic · Out > Interface · ADAT in', 'incompatible_signal'],
    ['Tube mic · Out > Preamp · Mic 9', 'not_found'],
])('%s is refused as %s', async ([route, code], { studio }) => {
    const room = await createPatchedRoom(studio);

    await expect(connectRoute(studio.assistant, room, route)).rejects.toMatchObject({ code });
});

test.for([
    [RIBBON_ROUTE, /connections_one_source_per_input/],
    ['Leveler · In > Preamp · Mic 2', /foreign key/],
])('PostgreSQL itself rejects %s', async ([route, expectedError], { studio }) => {
    const { roomId, buildCables } = await createPatchedRoom(studio, [TUBE_ROUTE]);
    const fields = { id: randomUUID(), fromRoomId: roomId, toRoomId: roomId, createdBy: studio.owner.memberId };

    const write = studio.writeChanges([createRecord(connectionType, { ...fields, ...buildCables([route])[0] })]);

    await expect(write).rejects.toThrow(expectedError);
});

test('random edits keep the invariants without tripping a database constraint', async ({ studio }) => {
    const rooms = [await createPatchedRoom(studio), await createPatchedRoom(studio, [], 'Booth')];
    const errors = [];

    for (const { editName, input, ageMinutes } of fc.sample(createPatchEditArbitrary(rooms), 120)) {
        await studio.engineer
            .sendEdit(getEdit(editName), input, getEditOptions(ageMinutes))
            .catch((error) => errors.push(error));
    }

    const records = await Promise.all(
        [deviceList, portList, connectionList].map((list) => studio.owner.listRecords(list)),
    );
    expect(listPatchViolations(...records)).toEqual([]);
    expect(errors.filter(({ status, code }) => !(status < 500) || code === 'conflict')).toEqual([]);
});

test('a tie line is listed for both of its rooms', async ({ studio }) => {
    const { id, room, booth } = await createTieLine(studio);

    for (const { roomId } of [room, booth])
        expect(await studio.frontdesk.listRecords(connectionList, { roomId })).toMatchObject([{ id }]);
});

test('deleting a device removes its connections in both directions', async ({ studio }) => {
    const room = await createPatchedRoom(studio, [TUBE_ROUTE, 'Preamp · Line 1-4 > Interface · Line 1-4']);

    await studio.assistant.sendEdit(deviceDeleteEdit, { id: room.getDeviceId('Preamp') });

    expect(await studio.assistant.listRecords(connectionList)).toEqual([]);
});

test("a room's history names who deleted the far end of a tie line", async ({ studio }) => {
    const { room, booth } = await createTieLine(studio);
    await studio.engineer.sendEdit(deviceDeleteEdit, { id: booth.getDeviceId('Tube mic') });

    const { items } = await studio.frontdesk.callEndpoint(createHistoryEndpoint(roomType), { id: room.roomId });

    expect(items[0]).toMatchObject({
        summary: 'Delete Tube mic and its 1 connection',
        memberId: studio.engineer.memberId,
    });
});

test('a device with 1,025 ports is refused with the limit', async ({ studio }) => {
    const ports = Array.from({ length: 1025 }, (_, index) => ({
        id: randomUUID(),
        label: `In ${index}`,
        direction: 'input',
        signal: 'analog',
    }));
    const device = { id: randomUUID(), roomId: await studio.createRoom(), name: 'Router', kind: 'matrix', ports };

    await expect(studio.engineer.sendEdit(deviceCreateEdit, device)).rejects.toMatchObject({
        status: 400,
        message: 'A device can have at most 1,024 ports.',
    });
});

test('a patch saved to a session is found by the session and named after its client', async ({ studio }) => {
    const { roomId, buildCables } = await createPatchedRoom(studio);
    const { id: sessionId } = await studio.createSession({ roomId });
    const cables = buildCables([TUBE_ROUTE]);

    await studio.assistant.sendEdit(patchSaveEdit, { id: randomUUID(), roomId, kind: 'session', sessionId, cables });

    expect(await studio.frontdesk.listRecords(savedPatchList, { sessionId })).toMatchObject([
        { name: 'The Paper Kilns', cables },
    ]);
});

test('the patch sheet names the other room of a tie line', async ({ studio }) => {
    const { room } = await createTieLine(studio);

    const response = await studio.frontdesk.download(patchSheetDownload, { id: room.roomId });

    const [pageText] = await readPdfPageTexts(new Uint8Array(await response.arrayBuffer()));
    expect(pageText).toContain('Tube mic (Booth) Out Preamp Mic 1 Analog');
});

test('deleting the workspace removes its patch', async ({ server, studio }) => {
    const { roomId } = await createPatchedRoom(studio, [TUBE_ROUTE]);
    await studio.assistant.sendEdit(patchSaveEdit, { id: randomUUID(), roomId, kind: 'default', cables: [] });
    const { database } = server.context;

    await database.deleteFrom('workspaces').where('id', '=', studio.workspaceId).execute();

    for (const table of ['devices', 'ports', 'connections', 'savedPatches'])
        expect(
            await database.selectFrom(table).select('id').where('workspaceId', '=', studio.workspaceId).execute(),
        ).toEqual([]);
});
