import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createMemoryPatch } from '../../../../test/support/memoryPatch';
import { deviceCreateEdit } from './deviceCreate';
import { deviceDeleteEdit } from './deviceDelete';
import { DEVICE_KINDS, getStartingPorts } from './deviceKinds';
import { listDevicePorts } from './patchGraph';
import { portDeleteEdit } from './portDelete';
import { buildPortDrafts, copyPorts, portGroupsSchema } from './portDrafts';
import { portsAddEdit } from './portsAdd';
import { portUpdateEdit } from './portUpdate';

function buildInputs(inputs) {
    const groups = { ...getStartingPorts('other'), analog: { inputs, outputs: '', isPaired: false } };
    return buildPortDrafts(portGroupsSchema.parse(groups), randomUUID);
}

function listPairs(patch, deviceId) {
    const graph = patch.getGraph();
    return listDevicePorts(graph, deviceId)
        .filter(({ pairedOutputId }) => pairedOutputId)
        .map(({ label, pairedOutputId }) => `${label} > ${graph.ports.get(pairedOutputId).label}`);
}

test.for(DEVICE_KINDS)('the starting ports of a %s parse', (kind) => {
    expect(portGroupsSchema.safeParse(getStartingPorts(kind)).error).toBeUndefined();
});

test('a duplicate keeps the pairs of the original', () => {
    const patch = createMemoryPatch();
    const id = randomUUID();
    const ports = copyPorts(listDevicePorts(patch.getGraph(), patch.getDeviceId('Leveler')), randomUUID);

    patch.applyEdit(deviceCreateEdit, { id, roomId: patch.roomId, name: 'Leveler 2', kind: 'compressor', ports });

    expect(listPairs(patch, id)).toEqual(['In > Out']);
});

test('a new port cannot be paired with an output of another device', () => {
    const patch = createMemoryPatch();
    const ports = [{ ...buildInputs('Key')[0], pairedOutputId: patch.getPortId('Tube mic · Out') }];

    expect(patch.tryEdit(portsAddEdit, { id: patch.getDeviceId('Leveler'), ports }).code).toBe('invalid_pair');
});

test('an existing port cannot be paired with an output of another device', () => {
    const patch = createMemoryPatch();
    const input = { id: patch.getPortId('Leveler · In'), pairedOutputId: patch.getPortId('Tube mic · Out') };

    expect(patch.tryEdit(portUpdateEdit, input).code).toBe('invalid_pair');
});

test('pairing takes the output from its previous input', () => {
    const patch = createMemoryPatch();

    patch.applyEdit(portUpdateEdit, {
        id: patch.getPortId('Preamp · Mic 1'),
        pairedOutputId: patch.getPortId('Preamp · Line 2'),
    });

    expect(listPairs(patch, patch.getDeviceId('Preamp'))).toEqual([
        'Mic 1 > Line 2',
        'Mic 3 > Line 3',
        'Mic 4 > Line 4',
    ]);
});

test('deleting an output unpairs its input', () => {
    const patch = createMemoryPatch();

    patch.applyEdit(portDeleteEdit, { id: patch.getPortId('Leveler · Out') });

    expect(listPairs(patch, patch.getDeviceId('Leveler'))).toEqual([]);
});

test('added ports follow the existing ones', () => {
    const patch = createMemoryPatch();
    const id = patch.getDeviceId('Leveler');

    patch.applyEdit(portsAddEdit, { id, ports: buildInputs('Key 1-2') });

    expect(listDevicePorts(patch.getGraph(), id).map(({ label }) => label)).toEqual(['In', 'Out', 'Key 1', 'Key 2']);
});

test('adding a port that the device already has is refused', () => {
    const patch = createMemoryPatch();

    const refusal = patch.tryEdit(portsAddEdit, { id: patch.getDeviceId('Preamp'), ports: buildInputs('mic 4-8') });

    expect(refusal.message).toBe('Preamp already has an input named “mic 4”.');
});

test('existing ports count toward the port limit', () => {
    const patch = createMemoryPatch();

    const refusal = patch.tryEdit(portsAddEdit, { id: patch.getDeviceId('Leveler'), ports: buildInputs('1-1023') });

    expect(refusal.message).toBe('A device can have at most 1,024 ports.');
});

test('a signal change that would break a connection is refused', () => {
    const patch = createMemoryPatch(['Tube mic · Out > Preamp · Mic 1']);

    const refusal = patch.tryEdit(portUpdateEdit, { id: patch.getPortId('Tube mic · Out'), signal: 'digital' });

    expect(refusal.message).toBe('Disconnect Preamp · Mic 1 first: it carries a different signal.');
});

test('the summary of a deletion counts its connections', () => {
    const patch = createMemoryPatch(['Tube mic · Out > Preamp · Mic 1', 'Preamp · Line 1 > Preamp · Mic 2']);

    const { summary } = patch.applyEdit(deviceDeleteEdit, { id: patch.getDeviceId('Preamp') });

    expect(summary).toBe('Delete Preamp and its 2 connections');
});
