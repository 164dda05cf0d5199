import { z } from 'zod';
import { defineEdit } from '../edits/edit';
import { idSchema, nameSchema } from '../fields';
import { updateRecordIfLatest, type Change } from '../records/changes';
import { findRecords, getRecord, type Reading } from '../records/reads';
import { Refusal } from '../refusal';
import { roomType } from '../schedule/room';
import { connectionType } from './connection';
import { canEditPatch, deviceType } from './device';
import { formatPortName, listConnectedPorts } from './patchGraph';
import { loadCableGraph } from './patchGraphLoad';
import { arePortsCompatible, portSignalSchema, portType, type Port, type PortSignal } from './port';
import { createInvalidPairRefusal } from './portDrafts';

function* validateSignalChange(port: Port, signal: PortSignal): Reading<void> {
    const connections = yield* findRecords(connectionType, { or: [{ fromPortId: port.id }, { toPortId: port.id }] });
    const graph = yield* loadCableGraph(connections);
    const mismatch = listConnectedPorts(graph, port).find((other) => !arePortsCompatible({ ...port, signal }, other));
    if (mismatch) {
        const message = `Disconnect ${formatPortName(graph, mismatch)} first: it carries a different signal.`;
        throw new Refusal('incompatible_signal', message, { field: 'signal' });
    }
}

/** Validates a new pair and returns the change that takes the output from its previous input, if it has one. */
function* releasePairedOutput(input: Port, outputId: string, editedAt: string): Reading<Change[]> {
    const output = yield* getRecord(portType, outputId);
    if (input.direction !== 'input' || output.direction !== 'output' || output.deviceId !== input.deviceId)
        throw createInvalidPairRefusal();
    const previousInputs = yield* findRecords(portType, { pairedOutputId: outputId, id: { not: input.id } });
    return previousInputs.map((previous) =>
        updateRecordIfLatest(portType, previous, { pairedOutputId: null }, editedAt),
    );
}

export const portUpdateEdit = defineEdit({
    name: 'port.update',
    title: 'Edit a port',
    method: 'PATCH',
    path: 'ports/:id',
    input: z.object({
        id: idSchema,
        label: nameSchema.optional(),
        signal: portSignalSchema.optional(),
        pairedOutputId: idSchema.nullable().optional(),
    }),
    isAllowed: canEditPatch,
    *decide({ id, label, signal, pairedOutputId }, { editedAt }) {
        const port = yield* getRecord(portType, id);
        const device = yield* getRecord(deviceType, port.deviceId);
        if (signal) yield* validateSignalChange(port, signal);
        const unpairings = pairedOutputId ? yield* releasePairedOutput(port, pairedOutputId, editedAt) : [];

        const portName = `${device.name} · ${port.label}`;
        const action = pairedOutputId === undefined ? 'Edit' : 'Change the pairing of';
        return {
            changes: [updateRecordIfLatest(portType, port, { label, signal, pairedOutputId }, editedAt), ...unpairings],
            summary: label && label !== port.label ? `Rename ${portName} to ${label}` : `${action} ${portName}`,
            historySubjects: { recordType: roomType, ids: [port.roomId] },
        };
    },
});
