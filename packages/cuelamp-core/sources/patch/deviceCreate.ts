import { z } from 'zod';
import { defineEdit } from '../edits/edit';
import { idSchema, nameSchema } from '../fields';
import { formatCount } from '../plural';
import { createRecord } from '../records/changes';
import { getRecord } from '../records/reads';
import { roomType } from '../schedule/room';
import { canEditPatch, deviceType } from './device';
import { createPorts, portDraftsSchema } from './portDrafts';

export const deviceCreateEdit = defineEdit({
    name: 'device.create',
    title: 'Add a device',
    method: 'POST',
    path: 'devices',
    input: z.object({
        id: idSchema,
        roomId: idSchema,
        name: nameSchema,
        kind: nameSchema,
        ports: portDraftsSchema.default([]),
    }),
    isAllowed: canEditPatch,
    *decide({ ports, ...device }) {
        const room = yield* getRecord(roomType, device.roomId);
        return {
            changes: [createRecord(deviceType, device), ...createPorts(device, ports)],
            summary: `Add ${device.name} with ${formatCount(ports.length, 'port')}`,
            historySubjects: { recordType: roomType, ids: [room.id] },
        };
    },
});
