import { z } from 'zod';
import { createTextSchema, emailSchema, idSchema, LIMITS, nameSchema, searchSchema } from '../fields';
import { normalizeName } from '../names';
import { createRecord, type Change } from '../records/changes';
import { defineList } from '../records/list';
import { baseRecordSchema, defineRecordType } from '../records/recordType';
import { hasPermission } from '../team/permissions';

/** Unicode normalization can triple the length of a text. */
const MAX_NORMALIZED_NAME_LENGTH = 3 * LIMITS.nameLength;

const phoneSchema = createTextSchema(LIMITS.nameLength);

const clientSchema = baseRecordSchema.extend({
    name: nameSchema,
    /** `normalizeName(name)`, the key for sorting and searching. */
    normalizedName: createTextSchema(MAX_NORMALIZED_NAME_LENGTH),
    email: emailSchema.nullable(),
    phone: phoneSchema.nullable(),
});
export type Client = z.infer<typeof clientSchema>;

const blankAsNullSchema = z
    .string()
    .trim()
    .transform((text) => text || null);

export const clientInputSchema = z.object({
    id: idSchema,
    name: nameSchema,
    email: blankAsNullSchema.pipe(emailSchema.nullable()).nullish(),
    phone: blankAsNullSchema.pipe(phoneSchema.nullable()).nullish(),
});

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
        where: search
            ? {
                  or: [
                      { normalizedName: { contains: normalizeName(search) } },
                      { email: { contains: search } },
                      { phone: { contains: search } },
                  ],
              }
            : {},
        orderBy: { field: 'normalizedName', direction: 'asc' },
    }),
});

export function createClientRecord({
    id,
    name,
    email = null,
    phone = null,
}: z.output<typeof clientInputSchema>): Change {
    return createRecord(clientType, { id, name, normalizedName: normalizeName(name), email, phone });
}
