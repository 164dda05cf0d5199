import { z } from 'zod';
import { idSchema, nameSchema } from '../fields';
import { defineList } from '../records/list';
import { baseRecordSchema, defineRecordType } from '../records/recordType';
import { permissionSchema, roleSchema, type Actor } from './permissions';

const memberSchema = baseRecordSchema.extend({
    /** Null after the user deleted their account. */
    userId: idSchema.nullable(),
    displayName: nameSchema,
    role: roleSchema,
    /** The effective permissions. */
    permissions: z.array(permissionSchema),
    /** True when `permissions` was set for this member and no longer follows the role. */
    hasCustomPermissions: z.boolean(),
    active: z.boolean(),
});
export type Member = z.infer<typeof memberSchema>;

export const memberType = defineRecordType({
    collection: 'members',
    label: 'team member',
    schema: memberSchema,
    getReadFilter: () => ({}),
});

export const memberList = defineList({
    recordType: memberType,
    params: z.object({}),
    buildQuery: () => ({ where: {}, orderBy: { field: 'displayName', direction: 'asc' } }),
});

export function toActor({ id, role, permissions }: Member): Actor {
    return { memberId: id, role, permissions };
}
