import { z } from 'zod';
import { idSchema, nameSchema } from '../fields';
import { defineList } from '../records/list';
import { baseRecordSchema, defineRecordType } from '../records/recordType';
import { requirePermissions } from '../team/permissions';

export const canEditPatch = requirePermissions('patch.edit');

const deviceSchema = baseRecordSchema.extend({
    roomId: idSchema,
    name: nameSchema,
    /** Any text. The values in `DEVICE_KINDS` have an icon and starting ports. */
    kind: nameSchema,
});
export type Device = z.infer<typeof deviceSchema>;

export const deviceType = defineRecordType({
    collection: 'devices',
    label: 'device',
    schema: deviceSchema,
    getReadFilter: () => ({}),
});

export const deviceList = defineList({
    recordType: deviceType,
    params: z.object({ roomId: idSchema }).partial(),
    buildQuery: ({ roomId }) => ({ where: { roomId } }),
});
