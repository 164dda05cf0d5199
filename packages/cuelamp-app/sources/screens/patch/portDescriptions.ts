import { formatPortName, listConnectedPorts, type Cable, type Port } from '@cuelamp/core';
import { patchText } from '@/text/patch';
import type { PatchState } from './usePatch';

/** Names a port as seen from the room `viewRoomId`: a port in another room also names that room. */
export function describePort({ graph, roomsById }: PatchState, port: Port, viewRoomId: string): string {
    const otherRoom = port.roomId === viewRoomId ? undefined : roomsById.get(port.roomId);
    return otherRoom ? `${formatPortName(graph, port)} (${otherRoom.name})` : formatPortName(graph, port);
}

/** "From Tube mic · Out", "To Leveler · In, and 1 more", or undefined for a free port. */
export function describeConnections(patch: PatchState, port: Port): string | undefined {
    const [firstPort, ...otherPorts] = listConnectedPorts(patch.graph, port);
    if (!firstPort) return undefined;
    return patchText.port.connection[port.direction](describePort(patch, firstPort, port.roomId), otherPorts.length);
}

/** Names the source that connecting `cable` would replace, if there is one. */
export function describeReplacedSource(patch: PatchState, { output, input }: Cable): string | undefined {
    const [source] = listConnectedPorts(patch.graph, input);
    return source && source.id !== output.id ? describePort(patch, source, input.roomId) : undefined;
}
