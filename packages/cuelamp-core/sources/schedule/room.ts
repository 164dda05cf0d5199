import { z } from 'zod';
import { nameSchema } from '../fields';
import { centsSchema } from '../money/amounts';
import { defineList } from '../records/list';
import { baseRecordSchema, defineRecordType } from '../records/recordType';
import { allowEveryMember, hasPermission, isOwnerOrManager } from '../team/permissions';

const roomSchema = baseRecordSchema.extend({
    name: nameSchema,
    sortOrder: z.int(),
    /** Cents per hour. Null when unset, or when the reader may not see it. */
    hourlyRate: centsSchema.nullable(),
    archived: z.boolean(),
});
export type Room = z.infer<typeof roomSchema>;

export const roomType = defineRecordType({
    collection: 'rooms',
    label: 'room',
    schema: roomSchema,
    getReadFilter: () => ({}),
    presentRecord: (room, { actor }) =>
        isOwnerOrManager(actor) || hasPermission(actor, 'money.view') ? room : { ...room, hourlyRate: null },
    canReadHistory: allowEveryMember,
});

export const roomList = defineList({
    recordType: roomType,
    params: z.object({}),
    buildQuery: () => ({ where: {}, orderBy: { field: 'sortOrder', direction: 'asc' } }),
});
