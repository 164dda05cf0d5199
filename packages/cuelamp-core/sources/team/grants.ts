import { getRecord, type Reading } from '../records/reads';
import type { ReadContext } from '../records/recordType';
import { createForbiddenRefusal } from '../refusal';
import type { Member } from './member';
import { hasPermission, isOwner, isOwnerOrManager, type Actor, type Role } from './permissions';
import { getRolePermissions, workspaceProfileType, type WorkspaceProfile } from './workspace';

/** The fields of a member that decide what they may do. */
export type Grant = Pick<Member, 'role' | 'permissions' | 'hasCustomPermissions'>;

export function getRoleGrant(profile: Pick<WorkspaceProfile, 'rolePermissions'>, role: Role): Grant {
    return { role, permissions: getRolePermissions(profile, role), hasCustomPermissions: false };
}

/** An owner manages everyone, and a manager only floor staff. */
export function canManageRole(actor: Actor, role: Role): boolean {
    return isOwner(actor) || (isOwnerOrManager(actor) && !isOwnerOrManager({ role }));
}

/** A new role discards custom permissions, which only an owner may change. */
export function canChangeRole(actor: Actor, member: Grant): boolean {
    return member.hasCustomPermissions ? isOwner(actor) : canManageRole(actor, member.role);
}

/** Nobody grants a permission that they do not hold. */
export function canGrant(actor: Actor, { role, permissions }: Grant): boolean {
    return canManageRole(actor, role) && permissions.every((permission) => hasPermission(actor, permission));
}

export function assertCanManageRole(actor: Actor, role: Role): void {
    if (!canManageRole(actor, role))
        throw createForbiddenRefusal('Only an owner can add or change managers and owners.');
}

export function assertCanGrant(actor: Actor, grant: Grant): void {
    assertCanManageRole(actor, grant.role);
    if (!canGrant(actor, grant)) {
        throw createForbiddenRefusal('That would give them a permission that you don’t have. Ask an owner.');
    }
}

export function* assertCanInvite({ actor, workspaceId }: ReadContext, role: Role): Reading<void> {
    assertCanGrant(actor, getRoleGrant(yield* getRecord(workspaceProfileType, workspaceId), role));
}
