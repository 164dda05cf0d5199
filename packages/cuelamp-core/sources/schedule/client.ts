import { z } from 'zod';
import { createTextSchema, emailSchema, LIMITS, nameSchema, searchSchema } from '../fields';
import { defineList } from '../records/list';
import { baseRecordSchema, defineRecordType } from '../records/recordType';
import { hasPermission } from '../team/permissions';

const clientSchema = baseRecordSchema.extend({
    name: nameSchema,
    email: emailSchema.nullable(),
    phone: createTextSchema(LIMITS.nameLength).nullable(),
});
export type Client = z.infer<typeof clientSchema>;

export const clientType = defineRecordType({
    collection: 'clients',
    label: 'client',
    schema: clientSchema,
    getReadFilter: ({ actor }) => (hasPermission(actor, 'schedule.edit') ? {} : null),
});

export const clientList = defineList({
    recordType: clientType,
    params: z.object({ search: searchSchema }).partial(),
    buildQuery: ({ search }) => ({
        where: { name: { contains: search } },
        orderBy: { field: 'name', direction: 'asc' },
    }),
});
