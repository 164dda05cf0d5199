import { z } from 'zod';
import { defineEdit } from '../edits/edit';
import { idSchema, nameSchema } from '../fields';
import { getRecord } from '../records/reads';
import { createForbiddenRefusal, Refusal } from '../refusal';
import { assertCanGrant, assertCanManageRole, canChangeRole, getRoleGrant, type Grant } from './grants';
import { memberType, type Member } from './member';
import { listMemberChanges } from './memberChanges';
import {
    isOwner,
    isOwnerOrManager,
    PERMISSIONS,
    permissionSchema,
    ROLE_LABELS,
    roleSchema,
    type Actor,
} from './permissions';
import { workspaceProfileType, type WorkspaceProfile } from './workspace';

const memberUpdateSchema = z.object({
    id: idSchema,
    role: roleSchema.optional(),
    /** Null makes the member follow their role again. */
    permissions: z.array(permissionSchema).max(PERMISSIONS.length).nullish(),
    active: z.boolean().optional(),
    displayName: nameSchema.optional(),
});
type MemberUpdate = z.infer<typeof memberUpdateSchema>;

function assertCanUpdate(
    actor: Actor,
    member: Member,
    { role = member.role, permissions, active }: MemberUpdate,
): void {
    assertCanManageRole(actor, member.role);
    if (permissions !== undefined && !isOwner(actor))
        throw createForbiddenRefusal('Only an owner can change permissions.');
    if (role !== member.role && !canChangeRole(actor, member)) {
        throw createForbiddenRefusal(
            `${member.displayName} has custom permissions, so only an owner can change their role.`,
        );
    }
    if (active && member.userId === null) {
        throw new Refusal('account_deleted', `${member.displayName} deleted their account. Invite them again instead.`);
    }
}

function resolveGrant(
    member: Member,
    { role = member.role, permissions }: MemberUpdate,
    profile: WorkspaceProfile,
): Grant {
    if (permissions === undefined && role === member.role) {
        return { role, permissions: member.permissions, hasCustomPermissions: member.hasCustomPermissions };
    }
    const roleGrant = getRoleGrant(profile, role);
    if (!permissions) return roleGrant;

    const sortedPermissions = PERMISSIONS.filter((permission) => permissions.includes(permission));
    if (sortedPermissions.join() === roleGrant.permissions.join()) return roleGrant;
    if (isOwner({ role })) throw new Refusal('owner_permissions_fixed', 'An owner always has every permission.');
    return { role, permissions: sortedPermissions, hasCustomPermissions: true };
}

function describeUpdate({ displayName }: Member, { role, active }: MemberUpdate): string {
    if (active !== undefined) return `${active ? 'Reactivate' : 'Deactivate'} ${displayName}`;
    return role ? `Change the role of ${displayName} to ${ROLE_LABELS[role]}` : `Update ${displayName}`;
}

export const memberUpdateEdit = defineEdit({
    name: 'member.update',
    title: 'Update a team member',
    method: 'PATCH',
    path: 'members/:id',
    input: memberUpdateSchema,
    isAllowed: isOwnerOrManager,
    requiresConnection: true,
    *decide(update, { actor, workspaceId, now }) {
        const member = yield* getRecord(memberType, update.id);
        assertCanUpdate(actor, member, update);

        const profile = yield* getRecord(workspaceProfileType, workspaceId);
        const grant = resolveGrant(member, update, profile);
        const { active = member.active, displayName = member.displayName } = update;
        if (grant.role !== member.role || (active && !member.active)) assertCanGrant(actor, grant);
        return {
            changes: yield* listMemberChanges(member, { ...grant, active, displayName }, profile, now),
            summary: describeUpdate(member, update),
        };
    },
});
