import { createNotFoundRefusal } from '../refusal';
import type { Connection } from './connection';
import type { Device } from './device';
import { DEVICE_KINDS, toDeviceKind } from './deviceKinds';
import { portType, type Port } from './port';

/** Patch records, indexed for lookups. Every map and array iterates in display order. */
export interface PatchGraph {
    devices: Map<string, Device>;
    ports: Map<string, Port>;
    portsByDeviceId: Map<string, Port[]>;
    connectionsByInputId: Map<string, Connection>;
    /** The source of an input, or the destinations of an output. A port without a connection has no entry. */
    connectedPortsByPortId: Map<string, Port[]>;
    /** Maps a paired input to its output, and that output to the input. */
    pairedPortsByPortId: Map<string, Port>;
}

export interface Cable {
    output: Port;
    input: Port;
}

const nameCollator = new Intl.Collator('en-US', { numeric: true });

function compareDevices(left: Device, right: Device): number {
    const kindOrder = DEVICE_KINDS.indexOf(toDeviceKind(left.kind)) - DEVICE_KINDS.indexOf(toDeviceKind(right.kind));
    return kindOrder || nameCollator.compare(left.name, right.name);
}

function appendPort(portsByKey: Map<string, Port[]>, key: string, port: Port): void {
    const ports = portsByKey.get(key);
    if (ports) ports.push(port);
    else portsByKey.set(key, [port]);
}

/** Omits a port whose device, and a connection whose ports, are not among the arguments. */
export function buildPatchGraph(devices: Device[], ports: Port[], connections: Connection[]): PatchGraph {
    const graph: PatchGraph = {
        devices: new Map([...devices].sort(compareDevices).map((device) => [device.id, device])),
        ports: new Map(),
        portsByDeviceId: new Map(),
        connectionsByInputId: new Map(),
        connectedPortsByPortId: new Map(),
        pairedPortsByPortId: new Map(),
    };
    for (const port of ports) appendPort(graph.portsByDeviceId, port.deviceId, port);
    for (const deviceId of graph.devices.keys()) {
        const devicePorts = listDevicePorts(graph, deviceId).sort((left, right) => left.sortOrder - right.sortOrder);
        for (const port of devicePorts) graph.ports.set(port.id, port);
    }

    const connectionsByInputId = new Map(connections.map((connection) => [connection.toPortId, connection]));
    for (const input of graph.ports.values()) {
        const pairedOutput = input.pairedOutputId && graph.ports.get(input.pairedOutputId);
        if (pairedOutput) graph.pairedPortsByPortId.set(input.id, pairedOutput).set(pairedOutput.id, input);

        const connection = connectionsByInputId.get(input.id);
        const source = connection && graph.ports.get(connection.fromPortId);
        if (!source) continue;
        graph.connectionsByInputId.set(input.id, connection);
        appendPort(graph.connectedPortsByPortId, input.id, source);
        appendPort(graph.connectedPortsByPortId, source.id, input);
    }
    return graph;
}

/** Throws a 404 refusal when the port is missing. */
export function getPort(graph: PatchGraph, portId: string): Port {
    const port = graph.ports.get(portId);
    if (!port) throw createNotFoundRefusal(portType.label);
    return port;
}

export function getPortDevice(graph: PatchGraph, port: Port): Device {
    const device = graph.devices.get(port.deviceId);
    if (!device) throw new Error(`Device ${port.deviceId} of port ${port.id} is not in the graph`);
    return device;
}

export function listDevicePorts(graph: PatchGraph, deviceId: string): Port[] {
    return graph.portsByDeviceId.get(deviceId) ?? [];
}

export function listConnectedPorts(graph: PatchGraph, port: Port): Port[] {
    return graph.connectedPortsByPortId.get(port.id) ?? [];
}

export function isPortConnected(graph: PatchGraph, port: Port): boolean {
    return graph.connectedPortsByPortId.has(port.id);
}

/** Returns the cables with at least one end that satisfies `matchesEnd`, ordered by output. */
export function listCables(graph: PatchGraph, matchesEnd: (port: Port) => boolean): Cable[] {
    return [...graph.ports.values()]
        .filter(({ direction }) => direction === 'output')
        .flatMap((output) => listConnectedPorts(graph, output).map((input) => ({ output, input })))
        .filter(({ output, input }) => matchesEnd(output) || matchesEnd(input));
}

/** Includes tie lines to and from other rooms. */
export function listRoomCables(graph: PatchGraph, roomId: string): Cable[] {
    return listCables(graph, (port) => port.roomId === roomId);
}

/** Orders two ports of opposite directions. */
export function toCable(port: Port, otherPort: Port): Cable {
    return port.direction === 'output' ? { output: port, input: otherPort } : { output: otherPort, input: port };
}

export function toCableIds({ output, input }: Cable): Pick<Connection, 'fromPortId' | 'toPortId'> {
    return { fromPortId: output.id, toPortId: input.id };
}

export function isCableConnected(graph: PatchGraph, { output, input }: Cable): boolean {
    return graph.connectionsByInputId.get(input.id)?.fromPortId === output.id;
}

/** "Preamp rack · Mic 1". */
export function formatPortName(graph: PatchGraph, port: Port): string {
    return `${getPortDevice(graph, port).name} · ${port.label}`;
}
