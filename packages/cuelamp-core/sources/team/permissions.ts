import { z } from 'zod';

export const ROLES = ['owner', 'manager', 'engineer', 'assistant', 'frontdesk'] as const;
export const roleSchema = z.enum(ROLES);
export type Role = z.infer<typeof roleSchema>;

export const PERMISSIONS = [
    'schedule.edit',
    'patch.edit',
    'money.view',
    'money.edit',
    'expenses.edit',
    'reports.view',
    'integrations.manage',
] as const;
export const permissionSchema = z.enum(PERMISSIONS);
export type Permission = z.infer<typeof permissionSchema>;

export const ROLE_LABELS: Record<Role, string> = {
    owner: 'Owner',
    manager: 'Manager',
    engineer: 'Engineer',
    assistant: 'Assistant',
    frontdesk: 'Front desk',
};

export const DEFAULT_PERMISSIONS: Record<Role, Permission[]> = {
    owner: [...PERMISSIONS],
    manager: PERMISSIONS.filter((permission) => permission !== 'integrations.manage'),
    engineer: ['patch.edit'],
    assistant: ['patch.edit'],
    frontdesk: ['schedule.edit', 'money.edit', 'expenses.edit'],
};

/** The member on whose behalf a read or an edit runs. */
export interface Actor {
    memberId: string;
    role: Role;
    permissions: Permission[];
}

export type AccessRule = (actor: Actor) => boolean;

export function hasPermission(actor: Actor, permission: Permission): boolean {
    return actor.permissions.includes(permission);
}

export function allowEveryMember(): boolean {
    return true;
}

export function isOwner({ role }: Pick<Actor, 'role'>): boolean {
    return role === 'owner';
}

export function isOwnerOrManager({ role }: Pick<Actor, 'role'>): boolean {
    return role === 'owner' || role === 'manager';
}

export function requirePermissions(...permissions: Permission[]): AccessRule {
    return (actor) => permissions.every((permission) => hasPermission(actor, permission));
}

export function requireAnyPermission(...permissions: Permission[]): AccessRule {
    return (actor) => permissions.some((permission) => hasPermission(actor, permission));
}
