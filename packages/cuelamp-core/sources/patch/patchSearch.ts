import type { Device } from './device';
import { listDevicePorts, type PatchGraph } from './patchGraph';
import { arePortsCompatible, type Port } from './port';

export interface DevicePorts {
    device: Device;
    ports: Port[];
}

/** Records are immutable, so each name is normalized once and not on every keystroke. */
const searchTextsByRecord = new WeakMap<Device | Port, string>();

/** Lowercase words without accents or leading zeros, each preceded by a space: "Ch03-L" becomes " ch 3 l". */
function normalizeText(text: string): string {
    return ` ${text}`
        .normalize('NFD')
        .replace(/[\u0300-\u036f]/g, '')
        .toLowerCase()
        .replace(/0*(\d+)/g, ' $1 ')
        .replace(/[\s·.,/_–-]+/g, ' ');
}

function getSearchText(record: Device | Port): string {
    const cachedText = searchTextsByRecord.get(record);
    if (cachedText !== undefined) return cachedText;
    const text = normalizeText('label' in record ? record.label : `${record.name} ${record.kind}`);
    searchTextsByRecord.set(record, text);
    return text;
}

/** A number keeps its leading space, so that "1" finds "Line 1" and "Line 12" but not "Line 21". */
function parseSearchTerms(search: string): string[] {
    return normalizeText(search).match(/ \d+|[^\s\d]+/g) ?? [];
}

/** Each part of the device's name matches one term, so "preamp 3 line 3" leaves "line 3" for its ports. */
function listUnmatchedTerms(device: Device, terms: string[]): string[] {
    const unmatchedTerms: string[] = [];
    let remainingText = getSearchText(device);
    for (const term of terms) {
        if (remainingText.includes(term)) remainingText = remainingText.replace(term, '·');
        else unmatchedTerms.push(term);
    }
    return unmatchedTerms;
}

/** Keeps the ports whose label and device contain every word of `search`, and devices that match by themselves. */
export function searchDevicePorts(groups: DevicePorts[], search: string): (DevicePorts & { isDeviceMatch: boolean })[] {
    const terms = parseSearchTerms(search);
    return groups.flatMap(({ device, ports }) => {
        const portTerms = listUnmatchedTerms(device, terms);
        const matchingPorts = ports.filter((port) => portTerms.every((term) => getSearchText(port).includes(term)));
        const isDeviceMatch = portTerms.length === 0;
        return isDeviceMatch || matchingPorts.length > 0 ? { device, ports: matchingPorts, isDeviceMatch } : [];
    });
}

/** Lists the devices of `roomIds` with their ports, room by room. */
export function listRoomDevices(graph: PatchGraph, roomIds: string[]): DevicePorts[] {
    const devices = [...graph.devices.values()];
    return roomIds
        .flatMap((roomId) => devices.filter((device) => device.roomId === roomId))
        .map((device) => ({ device, ports: listDevicePorts(graph, device.id) }));
}

/** Lists the ports that `port` can be connected to: its own room's first, then those of the other `roomIds`. */
export function listCompatiblePorts(graph: PatchGraph, port: Port, roomIds: string[]): DevicePorts[] {
    return listRoomDevices(graph, [...new Set([port.roomId, ...roomIds])])
        .map(({ device, ports }) => ({ device, ports: ports.filter((other) => arePortsCompatible(port, other)) }))
        .filter(({ ports }) => ports.length > 0);
}
