import { z } from 'zod';
import { defineEdit } from '../edits/edit';
import { idSchema } from '../fields';
import { deleteRecord } from '../records/changes';
import { findRecords, getRecord } from '../records/reads';
import { canEditPatch, deviceType } from './device';
import { portType } from './port';
import { deletePorts } from './portDelete';

export const deviceDeleteEdit = defineEdit({
    name: 'device.delete',
    title: 'Delete a device',
    method: 'DELETE',
    path: 'devices/:id',
    input: z.object({ id: idSchema }),
    isAllowed: canEditPatch,
    *decide({ id }) {
        const device = yield* getRecord(deviceType, id);
        const ports = yield* findRecords(portType, { deviceId: id });
        const decision = yield* deletePorts(ports, device.roomId, device.name);
        return { ...decision, changes: [...decision.changes, deleteRecord(deviceType, device)] };
    },
});
