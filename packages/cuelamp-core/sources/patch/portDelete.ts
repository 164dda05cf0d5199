import { z } from 'zod';
import { defineEdit, type Decision } from '../edits/edit';
import { idSchema } from '../fields';
import { formatCount } from '../plural';
import { deleteRecord, updateRecord } from '../records/changes';
import { findRecords, getRecord, type Reading } from '../records/reads';
import { roomType } from '../schedule/room';
import { connectionType, listRepatchedRoomIds } from './connection';
import { canEditPatch, deviceType } from './device';
import { portType, type Port } from './port';

/** Deletes ports of one room with their connections. `subject` names them in the summary. */
export function* deletePorts(ports: Port[], roomId: string, subject: string): Reading<Decision> {
    const portIds = ports.map(({ id }) => id);
    const connections = yield* findRecords(connectionType, {
        or: [{ fromPortId: { in: portIds } }, { toPortId: { in: portIds } }],
    });
    const changes = [
        ...connections.map((connection) => deleteRecord(connectionType, connection)),
        ...ports.map((port) => deleteRecord(portType, port)),
    ];
    const dependents = connections.length > 0 ? ` and its ${formatCount(connections.length, 'connection')}` : '';
    return {
        changes,
        summary: `Delete ${subject}${dependents}`,
        historySubjects: { recordType: roomType, ids: [roomId, ...listRepatchedRoomIds(changes)] },
    };
}

export const portDeleteEdit = defineEdit({
    name: 'port.delete',
    title: 'Delete a port',
    method: 'DELETE',
    path: 'ports/:id',
    input: z.object({ id: idSchema }),
    isAllowed: canEditPatch,
    *decide({ id }) {
        const port = yield* getRecord(portType, id);
        const device = yield* getRecord(deviceType, port.deviceId);
        const pairedInputs = yield* findRecords(portType, { pairedOutputId: id });
        const decision = yield* deletePorts([port], port.roomId, `${device.name} · ${port.label}`);
        const unpairings = pairedInputs.map((input) => updateRecord(portType, input, { pairedOutputId: null }));
        return { ...decision, changes: [...decision.changes, ...unpairings] };
    },
});
