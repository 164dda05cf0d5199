import { expect, test } from 'vitest';
import { createMemoryPatch } from '../../../../test/support/memoryPatch';
import { deviceCreateEdit } from './deviceCreate';
import { formatPortName, getPort } from './patchGraph';
import { listCompatiblePorts, listRoomDevices, searchDevicePorts } from './patchSearch';

function searchPortNames(gear, search) {
    const patch = createMemoryPatch();
    const { roomId } = patch.addRoom('Room B', [gear]);
    const graph = patch.getGraph();
    const matches = searchDevicePorts(listRoomDevices(graph, [roomId]), search);
    return matches.flatMap(({ ports }) => ports.map(({ label }) => label));
}

test.for(['pre mic 3', ' MIC3 ', 'mic 03', 'Préamp · Mic 3', 'mic-3 amp'])('"%s" finds Mic 3 of a preamp', (search) => {
    expect(searchPortNames({ name: 'Preamp', kind: 'preamp' }, search)).toEqual(['Mic 3']);
});

test('a number matches from its first digit', () => {
    expect(searchPortNames({ name: 'Bay', kind: 'patchbay' }, 'out 7')).toEqual(['Out 7']);
});

test('a number in the device name does not also match the port number', () => {
    expect(searchPortNames({ name: 'Rack 3', kind: 'preamp' }, 'rack 3 line 3')).toEqual(['Line 3']);
});

test('compatible ports have the opposite direction and the same signal, or the signal "other"', () => {
    const patch = createMemoryPatch();
    const ports = { other: { inputs: 'USB in', outputs: 'USB out', isPaired: false } };
    patch.applyEdit(deviceCreateEdit, patch.buildDevice({ name: 'Hub', kind: 'other', ports }));
    const graph = patch.getGraph();

    const groups = listCompatiblePorts(graph, getPort(graph, patch.getPortId('Interface · MIDI in')), []);

    const portNames = groups.flatMap((group) => group.ports.map((port) => formatPortName(graph, port)));
    expect(portNames).toEqual(['Interface · MIDI out', 'Hub · USB out']);
});

test("compatible ports of the port's own room come first", () => {
    const patch = createMemoryPatch();
    const booth = patch.addRoom('Booth');
    const graph = patch.getGraph();

    const groups = listCompatiblePorts(graph, getPort(graph, booth.getPortId('Interface · MIDI in')), [
        patch.roomId,
        booth.roomId,
    ]);

    expect(groups.map(({ device }) => device.roomId)).toEqual([booth.roomId, patch.roomId]);
});
