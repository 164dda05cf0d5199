import {
    connectionCreateEdit,
    connectionsUpdateEdit,
    deriveId,
    deviceCreateEdit,
    deviceDeleteEdit,
    patchRecallEdit,
    patchSaveEdit,
    PORT_SIGNALS,
    portDeleteEdit,
    portDisconnectEdit,
    portUpdateEdit,
    type Connection,
    type Device,
    type EditDefinition,
    type Port,
} from '@cuelamp/core';
import fc from 'fast-check';
import type { RoomGear } from '../../dev/sample/patchGear';
import { TEST_GEAR } from './memoryPatch';

// Few ports, so that edits often collide.
const OUTPUT_NAMES = ['Tube mic · Out', 'Preamp · Line 1', 'Leveler · Out', 'Interface · ADAT out'];
const INPUT_NAMES = ['Preamp · Mic 1', 'Preamp · Mic 2', 'Leveler · In', 'Interface · ADAT in'];

/** Patch edits, valid or not, on rooms that hold `TEST_GEAR`. `ageMinutes` is how long each waited on an offline device. */
export function createPatchEditArbitrary(rooms: RoomGear[]) {
    const pickPortId = (names: string[]) => fc.constantFrom(...rooms.flatMap((room) => names.map(room.getPortId)));
    const portId = pickPortId([...OUTPUT_NAMES, ...INPUT_NAMES]);
    const outputId = fc.oneof({ arbitrary: pickPortId(OUTPUT_NAMES), weight: 5 }, portId);
    const inputId = fc.oneof({ arbitrary: pickPortId(INPUT_NAMES), weight: 5 }, portId);
    const cables = fc.uniqueArray(fc.record({ fromPortId: outputId, toPortId: inputId }), {
        selector: ({ toPortId }) => toPortId,
        maxLength: 4,
    });
    const device = fc.constantFrom(...rooms.flatMap((room) => TEST_GEAR.map(room.buildDevice)));
    const savedPatchId = fc.constantFrom(deriveId('first patch'), deriveId('second patch'));
    const roomId = fc.constantFrom(...rooms.map((room) => room.roomId));

    const weightedInputs: [EditDefinition, fc.Arbitrary<Record<string, unknown>>, weight: number][] = [
        [connectionCreateEdit, fc.record({ id: fc.uuid(), fromPortId: outputId, toPortId: inputId }), 12],
        [connectionsUpdateEdit, fc.record({ cables }), 4],
        [portDisconnectEdit, fc.record({ id: inputId }), 2],
        [portUpdateEdit, fc.record({ id: portId, signal: fc.constantFrom(...PORT_SIGNALS) }), 1],
        [portUpdateEdit, fc.record({ id: inputId, pairedOutputId: outputId }), 2],
        [portDeleteEdit, fc.record({ id: portId }), 1],
        [deviceDeleteEdit, device, 1],
        [deviceCreateEdit, device, 1],
        [
            patchSaveEdit,
            fc.record({ id: savedPatchId, roomId, kind: fc.constant('named'), name: fc.constant('Patch'), cables }),
            2,
        ],
        [patchRecallEdit, fc.record({ id: savedPatchId }), 2],
    ];
    return fc.oneof(
        ...weightedInputs.map(([edit, input, weight]) => ({
            weight,
            arbitrary: fc.record({ editName: fc.constant(edit.name), input, ageMinutes: fc.nat(30) }),
        })),
    );
}

/** Describes each broken invariant of the stored records. */
export function listPatchViolations(devices: Device[], ports: Port[], connections: Connection[]): string[] {
    const findPort = (id: string) => ports.find((port) => port.id === id);
    const violations: string[] = [];
    for (const { fromPortId, toPortId } of connections) {
        const [from, to] = [findPort(fromPortId), findPort(toPortId)];
        const signals = new Set([from?.signal, to?.signal].filter((signal) => signal !== 'other'));
        if (from?.direction !== 'output') violations.push(`fromPortId ${fromPortId} is not an existing output`);
        if (to?.direction !== 'input') violations.push(`toPortId ${toPortId} is not an existing input`);
        if (signals.size > 1) violations.push(`Input ${toPortId} is fed another signal`);
    }
    for (const { id, deviceId, pairedOutputId } of ports) {
        const sourceCount = connections.filter(({ toPortId }) => toPortId === id).length;
        if (sourceCount > 1) violations.push(`Input ${id} has ${sourceCount} sources`);
        if (!devices.some((device) => device.id === deviceId)) violations.push(`Port ${id} has no device`);
        if (pairedOutputId && findPort(pairedOutputId)?.deviceId !== deviceId)
            violations.push(`pairedOutputId of port ${id} is not on its device`);
    }
    return violations;
}
