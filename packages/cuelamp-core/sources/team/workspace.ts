import { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
import { createTextSchema, emailSchema, idSchema, LIMITS, nameSchema } from '../fields';
import { createPageSchema } from '../records/list';
import { baseRecordSchema, defineRecordType } from '../records/recordType';
import { timezoneSchema } from '../time/zones';
import { DEFAULT_PERMISSIONS, permissionSchema, roleSchema, type Permission, type Role } from './permissions';

/** The settings of a workspace. Its id is the workspace id. */
export const workspaceProfileSchema = baseRecordSchema.extend({
    name: nameSchema,
    currency: z.literal('USD'),
    timezone: timezoneSchema,
    weekStart: z.int().min(0).max(6),
    email: emailSchema.nullable(),
    phone: createTextSchema(LIMITS.nameLength),
    address: createTextSchema(500),
    /** Overrides of `DEFAULT_PERMISSIONS`. */
    rolePermissions: z.partialRecord(roleSchema, z.array(permissionSchema)),
});
export type WorkspaceProfile = z.infer<typeof workspaceProfileSchema>;

export const workspaceProfileType = defineRecordType({
    collection: 'workspace-profiles',
    label: 'studio',
    schema: workspaceProfileSchema,
    getReadFilter: () => ({}),
});

export function getRolePermissions(profile: Pick<WorkspaceProfile, 'rolePermissions'>, role: Role): Permission[] {
    return role === 'owner' ? DEFAULT_PERMISSIONS.owner : (profile.rolePermissions[role] ?? DEFAULT_PERMISSIONS[role]);
}

const membershipSchema = z.object({
    /** The workspace id. */
    id: idSchema,
    name: z.string(),
    currency: z.string(),
    timezone: z.string(),
    weekStart: z.int(),
    memberId: idSchema,
    role: roleSchema,
    permissions: z.array(permissionSchema),
});
export type Membership = z.infer<typeof membershipSchema>;

export const membershipListEndpoint = defineEndpoint({
    title: 'List your studios',
    method: 'GET',
    path: 'workspaces',
    input: z.object({}),
    output: createPageSchema(membershipSchema),
});
