import { z } from 'zod';
import { defineWorkspaceEndpoint } from '../api/endpoint';
import { idSchema, nameSchema } from '../fields';
import { defineList } from '../records/list';
import { baseRecordSchema, defineRecordType } from '../records/recordType';
import { isOwnerOrManager, permissionSchema, roleSchema, type Actor } from './permissions';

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

/** The email is not a field of the member record, which every member reads. */
export const memberContactEndpoint = defineWorkspaceEndpoint({
    title: 'Read the email of a team member',
    method: 'GET',
    path: 'members/:id/contact',
    input: z.object({ id: idSchema }),
    output: z.object({ email: z.string().nullable() }),
    isAllowed: isOwnerOrManager,
    dependsOn: [memberType],
});

export function toActor({ id, role, permissions }: Member): Actor {
    return { memberId: id, role, permissions };
}
