import type { Role } from '@cuelamp/core';

/** Who may use what under the default permissions. Write it from the product's rules, never from the code. */
export interface AccessTable {
    /**
     * Keys are "METHOD path". A workspace route's path is relative, as in "POST shifts/{id}/clock-out", and lists roles.
     * Any other path is absolute, and is "public" or for any signed-in "user".
     */
    routes: Record<string, Role[] | 'public' | 'user'>;
    /** By collection: the roles that may receive any of its records in live events. */
    liveEvents: Record<string, Role[]>;
}

export const EVERY_ROLE: Role[] = ['owner', 'manager', 'engineer', 'assistant', 'frontdesk'];
export const OWNER_AND_MANAGER: Role[] = ['owner', 'manager'];
export const OFFICE_ROLES: Role[] = ['owner', 'manager', 'frontdesk'];
