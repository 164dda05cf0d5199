import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createMemoryPatch } from '../../../../test/support/memoryPatch';
import { getPort } from './patchGraph';
import { portUpdateEdit } from './portUpdate';
import { traceSignalPath } from './signalPath';

const VOCAL_CHAIN = [
    'Tube mic · Out > Preamp · Mic 3',
    'Preamp · Line 3 > Leveler · In',
    'Leveler · Out > Interface · Line 1',
];

function traceDeviceNames(patch, portName) {
    const graph = patch.getGraph();
    return traceSignalPath(graph, getPort(graph, patch.getPortId(portName))).map(({ stages }) =>
        stages.map(({ device, isLoop }) => (isLoop ? `loop ${device.name}` : device.name)),
    );
}

test.for(['Tube mic · Out', 'Preamp · Mic 3', 'Leveler · Out', 'Interface · Line 1'])(
    'the whole chain is traced from %s',
    (portName) => {
        const patch = createMemoryPatch(VOCAL_CHAIN);

        expect(traceDeviceNames(patch, portName)).toEqual([['Tube mic', 'Preamp', 'Leveler', 'Interface']]);
    },
);

test('a path does not cross to another channel of a device', () => {
    const patch = createMemoryPatch(['Tube mic · Out > Preamp · Mic 1', 'Preamp · Line 2 > Leveler · In']);

    expect(traceDeviceNames(patch, 'Tube mic · Out')).toEqual([['Tube mic', 'Preamp']]);
});

test('a path ends at an unpaired input, even when the device has a single output', () => {
    const patch = createMemoryPatch(VOCAL_CHAIN);
    patch.applyEdit(portUpdateEdit, { id: patch.getPortId('Leveler · In'), pairedOutputId: null });

    expect(traceDeviceNames(patch, 'Tube mic · Out')).toEqual([['Tube mic', 'Preamp', 'Leveler']]);
});

test('each further destination of an output is a branch', () => {
    const patch = createMemoryPatch([...VOCAL_CHAIN, 'Preamp · Line 3 > Interface · Line 2']);

    expect(traceDeviceNames(patch, 'Tube mic · Out')).toEqual([
        ['Tube mic', 'Preamp', 'Leveler', 'Interface'],
        ['Interface'],
    ]);
});

test('a loop upstream ends at its first repeated stage', () => {
    const patch = createMemoryPatch([
        'Preamp · Line 1 > Leveler · In',
        'Leveler · Out > Preamp · Mic 1',
        'Leveler · Out > Interface · Line 1',
    ]);

    expect(traceDeviceNames(patch, 'Interface · Line 1')).toEqual([['loop Leveler', 'Preamp', 'Leveler', 'Interface']]);
});

test('a loop through the traced port ends in both directions', () => {
    const patch = createMemoryPatch(['Preamp · Line 1 > Leveler · In', 'Leveler · Out > Preamp · Mic 1']);

    expect(traceDeviceNames(patch, 'Preamp · Mic 1')).toEqual([['loop Leveler', 'Preamp', 'Leveler', 'loop Preamp']]);
});

test('stage ids are unique under any wiring of a device to itself', () => {
    const sourceChannels = fc.array(fc.integer({ min: 1, max: 4 }), { minLength: 4, maxLength: 4 });
    fc.assert(
        fc.property(sourceChannels, (channels) => {
            const patch = createMemoryPatch(
                channels.map((channel, index) => `Preamp · Line ${channel} > Preamp · Mic ${index + 1}`),
            );
            const graph = patch.getGraph();

            const branches = traceSignalPath(graph, getPort(graph, patch.getPortId('Preamp · Mic 1')));

            const stageIds = branches.flatMap(({ stages }) => stages.map(({ id }) => id));
            expect(stageIds).toEqual([...new Set(stageIds)]);
        }),
    );
});
