import { addMinutes, connectionsUpdateEdit, deviceCreateEdit, listRoomCables, loadRoomGraph } from '@cuelamp/core';
import { createRoomGear } from '../../dev/sample/patchGear';
import { formatRoute, TEST_GEAR } from './memoryPatch';
import type { TestStudio } from './testStudio';

/** Adds a room that holds `TEST_GEAR`, wired along `routes` an hour ago. */
export async function createPatchedRoom(studio: TestStudio, routes: string[] = [], roomName = 'Room A') {
    const room = createRoomGear(await studio.createRoom(roomName));
    const wiredAt = addMinutes(studio.context.services.clock.getNow(), -60);
    for (const device of TEST_GEAR)
        await studio.runEdit(studio.owner, deviceCreateEdit, room.buildDevice(device), wiredAt);
    if (routes.length > 0)
        await studio.runEdit(studio.owner, connectionsUpdateEdit, { cables: room.buildCables(routes) }, wiredAt);

    async function listRoutes(): Promise<string[]> {
        const graph = await studio.read(loadRoomGraph(room.roomId));
        return listRoomCables(graph, room.roomId).map((cable) => formatRoute(graph, cable));
    }
    return { ...room, listRoutes };
}
