import { findRecords, type Reading } from '../records/reads';
import { buildRoomConnectionFilter, connectionType, type Connection } from './connection';
import { deviceType } from './device';
import { buildPatchGraph, type PatchGraph } from './patchGraph';
import { portType, type Port } from './port';

export interface CableEnds {
    fromPortId: string | null;
    toPortId: string;
}

function listEndIds(cables: CableEnds[]): string[] {
    return [...new Set(cables.flatMap(({ fromPortId, toPortId }) => (fromPortId ? [fromPortId, toPortId] : toPortId)))];
}

function* completeGraph(ports: Port[], connections: Connection[]): Reading<PatchGraph> {
    const deviceIds = [...new Set(ports.map(({ deviceId }) => deviceId))];
    return buildPatchGraph(yield* findRecords(deviceType, { id: { in: deviceIds } }), ports, connections);
}

/** Loads the ends of `cables` and the current source of each of their inputs. */
export function* loadCableGraph(cables: CableEnds[]): Reading<PatchGraph> {
    const connections = yield* findRecords(connectionType, {
        toPortId: { in: cables.map(({ toPortId }) => toPortId) },
    });
    const ports = yield* findRecords(portType, { id: { in: listEndIds([...cables, ...connections]) } });
    return yield* completeGraph(ports, connections);
}

/** Loads a room's ports, the far ends of its tie lines, and what `loadCableGraph` loads for `cables`. */
export function* loadRoomGraph(roomId: string, cables: CableEnds[] = []): Reading<PatchGraph> {
    const roomPorts = yield* findRecords(portType, { roomId });
    const roomPortIds = new Set(roomPorts.map(({ id }) => id));
    const isOutsideRoom = (portId: string) => !roomPortIds.has(portId);

    const outsideInputIds = cables.map(({ toPortId }) => toPortId).filter(isOutsideRoom);
    const connections = yield* findRecords(connectionType, {
        or: [buildRoomConnectionFilter(roomId), { toPortId: { in: outsideInputIds } }],
    });
    const outsidePortIds = listEndIds([...cables, ...connections]).filter(isOutsideRoom);
    const outsidePorts = yield* findRecords(portType, { id: { in: outsidePortIds } });
    return yield* completeGraph([...roomPorts, ...outsidePorts], connections);
}
