import {
    findRecords,
    formatCount,
    formatDate,
    getPortDevice,
    getRecord,
    listRoomCables,
    loadRoomGraph,
    PORT_SIGNAL_LABELS,
    roomType,
    toLocalDate,
    toLocalTime,
    workspaceProfileType,
    type Cable,
    type Port,
    type ReadContext,
    type Reading,
} from '@cuelamp/core';

type CableRow = [fromDevice: string, output: string, toDevice: string, input: string, signal: string];

export interface PatchSheet {
    title: string;
    subtitle: string;
    cableRows: CableRow[];
    tieLineRows: CableRow[];
}

export function* loadPatchSheet(roomId: string, { workspaceId, now, timezone }: ReadContext): Reading<PatchSheet> {
    const room = yield* getRecord(roomType, roomId);
    const otherRooms = yield* findRecords(roomType, { id: { not: roomId } });
    const studio = yield* getRecord(workspaceProfileType, workspaceId);
    const graph = yield* loadRoomGraph(roomId);

    function describeDevice(port: Port): string {
        const { name } = getPortDevice(graph, port);
        const otherRoom = otherRooms.find(({ id }) => id === port.roomId);
        return otherRoom ? `${name} (${otherRoom.name})` : name;
    }

    function buildRow({ output, input }: Cable): CableRow {
        const signal = output.signal === 'other' ? input.signal : output.signal;
        return [describeDevice(output), output.label, describeDevice(input), input.label, PORT_SIGNAL_LABELS[signal]];
    }

    const cables = listRoomCables(graph, roomId);
    const printedAt = `${formatDate(toLocalDate(now, timezone), 'withYear')} at ${toLocalTime(now, timezone)}`;
    return {
        title: `${room.name} patch sheet`,
        subtitle: `${studio.name} · ${formatCount(cables.length, 'cable')} · ${printedAt}`,
        cableRows: cables.filter(({ output, input }) => output.roomId === input.roomId).map(buildRow),
        tieLineRows: cables.filter(({ output, input }) => output.roomId !== input.roomId).map(buildRow),
    };
}
