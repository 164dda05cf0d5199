import {
    buildPatchGraph,
    connectionsUpdateEdit,
    connectionType,
    deriveId,
    deviceCreateEdit,
    deviceType,
    formatPortName,
    listCables,
    portType,
    roomCreateEdit,
    type Cable,
    type PatchGraph,
} from '@cuelamp/core';
import { createRoomGear, type Gear } from '../../dev/sample/patchGear';
import { createMemoryWorkspace } from './memoryWorkspace';

export const TEST_GEAR: Gear[] = [
    { name: 'Tube mic', kind: 'microphone' },
    { name: 'Ribbon mic', kind: 'microphone' },
    { name: 'Preamp', kind: 'preamp' },
    { name: 'Leveler', kind: 'compressor' },
    { name: 'Interface', kind: 'interface' },
];

/** "Tube mic · Out > Preamp · Mic 1". */
export function formatRoute(graph: PatchGraph, { output, input }: Cable): string {
    return `${formatPortName(graph, output)} > ${formatPortName(graph, input)}`;
}

/** An in-memory workspace whose Room A holds `TEST_GEAR`, wired along `routes`. */
export function createMemoryPatch(routes: string[] = []) {
    const workspace = createMemoryWorkspace();
    const { applyEdit, listRecords } = workspace;

    function addRoom(name: string, gear = TEST_GEAR) {
        const roomGear = createRoomGear(deriveId(name));
        applyEdit(roomCreateEdit, { id: roomGear.roomId, name });
        for (const device of gear) applyEdit(deviceCreateEdit, roomGear.buildDevice(device));
        return roomGear;
    }

    function getGraph(): PatchGraph {
        return buildPatchGraph(listRecords(deviceType), listRecords(portType), listRecords(connectionType));
    }

    function listRoutes(): string[] {
        const graph = getGraph();
        return listCables(graph, () => true).map((cable) => formatRoute(graph, cable));
    }

    const room = addRoom('Room A');
    if (routes.length > 0)
        applyEdit(
            connectionsUpdateEdit,
            { cables: room.buildCables(routes) },
            { editedAt: '2027-01-01T00:00:00.000Z' },
        );
    return { ...workspace, ...room, addRoom, getGraph, listRoutes };
}
