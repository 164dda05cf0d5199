import { z } from 'zod';
import { defineEdit } from '../edits/edit';
import { idSchema, nameSchema } from '../fields';
import { updateRecordIfLatest } from '../records/changes';
import { getRecord } from '../records/reads';
import { roomType } from '../schedule/room';
import { canEditPatch, deviceType } from './device';

export const deviceUpdateEdit = defineEdit({
    name: 'device.update',
    title: 'Edit a device',
    method: 'PATCH',
    path: 'devices/:id',
    input: z.object({ id: idSchema, name: nameSchema.optional(), kind: nameSchema.optional() }),
    isAllowed: canEditPatch,
    *decide({ id, name, kind }, { editedAt }) {
        const device = yield* getRecord(deviceType, id);
        return {
            changes: [updateRecordIfLatest(deviceType, device, { name, kind }, editedAt)],
            summary: name && name !== device.name ? `Rename ${device.name} to ${name}` : `Edit ${device.name}`,
            historySubjects: { recordType: roomType, ids: [device.roomId] },
        };
    },
});
