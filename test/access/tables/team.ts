import { EVERY_ROLE, OWNER_AND_MANAGER, type AccessTable } from '../accessTable';

export const table: AccessTable = {
    routes: {
        'GET /v1/server': 'public',
        'POST /v1/auth/sign-in': 'public',
        'POST /v1/auth/accept-invitation': 'public',
        'POST /v1/auth/sign-out': 'user',
        'GET /v1/workspaces': 'user',
        'GET workspace-profiles/{id}': EVERY_ROLE,
        'GET members': EVERY_ROLE,
        'GET members/{id}': EVERY_ROLE,
        'GET invitations': OWNER_AND_MANAGER,
        'GET invitations/{id}': OWNER_AND_MANAGER,
        'POST invitations': OWNER_AND_MANAGER,
        'POST invitations/{id}/resend': OWNER_AND_MANAGER,
        'DELETE invitations/{id}': OWNER_AND_MANAGER,
        'PATCH members/{id}': OWNER_AND_MANAGER,
        'POST members/{id}/transfer-ownership': ['owner'],
        'PATCH role-permissions': ['owner'],
        'DELETE role-permissions': ['owner'],
        'PATCH workspace-profiles/{id}': ['owner'],
    },
    liveEvents: { 'workspace-profiles': EVERY_ROLE, members: EVERY_ROLE, invitations: OWNER_AND_MANAGER },
};
