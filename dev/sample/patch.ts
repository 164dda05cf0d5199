import { randomUUID } from 'node:crypto';
import {
    addMinutes,
    connectionCreateEdit,
    connectionsUpdateEdit,
    connectionType,
    deriveId,
    deviceCreateEdit,
    deviceDeleteEdit,
    findRecords,
    patchSaveEdit,
    sessionType,
} from '@cuelamp/core';
import { createRoomGear } from './patchGear';
import { ROOM_A_FIXED_ROUTES, SAMPLE_ROOM_PATCHES } from './patchRooms';
import type { SampleStudio } from './team';

const DAY_MINUTES = 24 * 60;

export const ROOM_A_GEAR = createRoomGear(deriveId('Room A'));
export const DRUM_PATCH_ID = deriveId('Drum tracking');

const VOCAL_ROUTES = [
    'Tube mic · Out > Preamp rack · Mic 1',
    'Preamp rack · Line 1 > Leveler · In',
    'Leveler · Out > Interface · Line 1',
    'Preamp rack · Line 1 > Console · Channel 1',
];
const DRUM_ROUTES = [
    'Ribbon mic · Out > Preamp rack · Mic 1',
    'Preamp rack · Line 1 > FET limiter · In',
    'Preamp rack · Line 1 > Console · Channel 1',
    'FET limiter · Out > Interface · Line 1',
    'Wall panel · Tie 4 > Preamp rack · Mic 2',
    'Preamp rack · Line 2 > Interface · Line 2',
    'Preamp rack · Line 2 > Rented EQ · In',
];

async function installGear({ runEdit, staff, now }: SampleStudio): Promise<void> {
    const installedAt = addMinutes(now, -20 * DAY_MINUTES);
    for (const [roomName, { gear, defaultRoutes }] of Object.entries(SAMPLE_ROOM_PATCHES)) {
        const { roomId, buildDevice, buildCables } = createRoomGear(deriveId(roomName));
        const cables = buildCables(defaultRoutes);
        for (const device of gear) await runEdit(staff.manager, deviceCreateEdit, buildDevice(device), installedAt);
        await runEdit(staff.manager, connectionsUpdateEdit, { cables }, installedAt);
        await runEdit(staff.manager, patchSaveEdit, { id: randomUUID(), roomId, kind: 'default', cables }, installedAt);
    }
}

/** Saves a patch and then deletes one of its devices, so that recalling it skips a cable. */
async function saveDrumPatch({ runEdit, staff, now }: SampleStudio): Promise<void> {
    const { roomId, buildCables, getDeviceId } = ROOM_A_GEAR;
    const cables = buildCables([...ROOM_A_FIXED_ROUTES, ...DRUM_ROUTES]);
    const drumPatch = { id: DRUM_PATCH_ID, roomId, kind: 'named', name: 'Drum tracking', cables } as const;
    await runEdit(staff.secondEngineer, patchSaveEdit, drumPatch, addMinutes(now, -4 * DAY_MINUTES));
    await runEdit(staff.assistant, deviceDeleteEdit, { id: getDeviceId('Rented EQ') }, addMinutes(now, -DAY_MINUTES));
}

/** Patches a vocal chain and a tie line from the booth, and saves the result to Room A's next session. */
async function patchNextSession({ runEdit, read, staff, now }: SampleStudio): Promise<void> {
    const { roomId, buildCables, getPortId } = ROOM_A_GEAR;
    for (const [index, cable] of buildCables(VOCAL_ROUTES).entries()) {
        const member = index < 2 ? staff.assistant : staff.engineer;
        await runEdit(member, connectionCreateEdit, { id: randomUUID(), ...cable }, addMinutes(now, index * 4 - 40));
    }
    const tieLine = {
        id: randomUUID(),
        fromPortId: createRoomGear(deriveId('Booth')).getPortId('Voice preamp · Line 1'),
        toPortId: getPortId('Interface · Line 4'),
    };
    await runEdit(staff.assistant, connectionCreateEdit, tieLine, addMinutes(now, -20));

    const [session] = await read(
        findRecords(
            sessionType,
            { roomId, start: { gt: now } },
            { orderBy: { field: 'start', direction: 'asc' }, limit: 1 },
        ),
    );
    const cables = await read(findRecords(connectionType, { toRoomId: roomId }));
    const sessionPatch = { id: randomUUID(), roomId, kind: 'session', sessionId: session?.id, cables } as const;
    await runEdit(staff.engineer, patchSaveEdit, sessionPatch, addMinutes(now, -15));
}

export async function loadSamplePatch(studio: SampleStudio): Promise<void> {
    await installGear(studio);
    await saveDrumPatch(studio);
    await patchNextSession(studio);
}
