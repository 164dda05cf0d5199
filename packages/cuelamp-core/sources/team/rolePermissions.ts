import { z } from 'zod';
import { defineEdit } from '../edits/edit';
import { updateRecord, type Change } from '../records/changes';
import { findRecords, getRecord, type Reading } from '../records/reads';
import { memberType } from './member';
import { listInvitationWithdrawals } from './memberChanges';
import {
    DEFAULT_PERMISSIONS,
    isOwner,
    isOwnerOrManager,
    PERMISSIONS,
    permissionSchema,
    ROLE_LABELS,
    ROLES,
    roleSchema,
} from './permissions';
import { getRolePermissions, workspaceProfileType, type WorkspaceProfile } from './workspace';

export function hasRoleOverrides(profile: WorkspaceProfile): boolean {
    return ROLES.some((role) => getRolePermissions(profile, role).join() !== DEFAULT_PERMISSIONS[role].join());
}

/** Stores `rolePermissions`, updates the members who follow their role, and withdraws invitations that grant more than their sender holds. */
function* listRolePermissionChanges(
    profile: WorkspaceProfile,
    rolePermissions: WorkspaceProfile['rolePermissions'],
): Reading<Change[]> {
    const changes = [updateRecord(workspaceProfileType, profile, { rolePermissions })];
    const updatedProfile = { ...profile, rolePermissions };
    for (const member of yield* findRecords(memberType, {})) {
        const permissions = member.hasCustomPermissions
            ? member.permissions
            : getRolePermissions(updatedProfile, member.role);
        if (permissions.join() !== member.permissions.join()) {
            changes.push(updateRecord(memberType, member, { permissions }));
        }
        if (isOwnerOrManager(member)) {
            changes.push(...(yield* listInvitationWithdrawals({ ...member, permissions }, updatedProfile)));
        }
    }
    return changes;
}

/** Sets one permission at a time, so that two owners who change the same role do not overwrite each other. */
export const rolePermissionSetEdit = defineEdit({
    name: 'rolePermission.set',
    title: 'Change a permission of a role',
    method: 'PATCH',
    path: 'role-permissions',
    input: z.object({
        role: roleSchema.exclude(['owner'], 'Choose a role other than owner. An owner always has every permission.'),
        permission: permissionSchema,
        isGranted: z.boolean(),
    }),
    isAllowed: isOwner,
    requiresConnection: true,
    *decide({ role, permission, isGranted }, { workspaceId }) {
        const profile = yield* getRecord(workspaceProfileType, workspaceId);
        const currentPermissions = getRolePermissions(profile, role);
        const permissions = PERMISSIONS.filter((candidate) =>
            candidate === permission ? isGranted : currentPermissions.includes(candidate),
        );
        return {
            changes: yield* listRolePermissionChanges(profile, { ...profile.rolePermissions, [role]: permissions }),
            summary: `Change the permissions of ${ROLE_LABELS[role]}`,
        };
    },
});

export const rolePermissionsResetEdit = defineEdit({
    name: 'rolePermission.reset',
    title: 'Reset every role to its default permissions',
    method: 'DELETE',
    path: 'role-permissions',
    input: z.object({}),
    isAllowed: isOwner,
    requiresConnection: true,
    *decide(_input, { workspaceId }) {
        const profile = yield* getRecord(workspaceProfileType, workspaceId);
        return { changes: yield* listRolePermissionChanges(profile, {}), summary: 'Reset permissions to the defaults' };
    },
});
