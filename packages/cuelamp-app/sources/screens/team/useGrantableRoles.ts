import { canGrant, getRoleGrant, ROLES, workspaceProfileType, type Role } from '@cuelamp/core';
import { useRecord } from '@/sync/useRecords';
import { useMembership } from '@/sync/WorkspaceProvider';

/** Returns the roles that the signed-in member may give. Assumes the default permissions until the profile loads. */
export function useGrantableRoles(): Role[] {
    const membership = useMembership();
    const profile = useRecord(workspaceProfileType, membership.id).record ?? { rolePermissions: {} };
    return ROLES.filter((role) => canGrant(membership, getRoleGrant(profile, role)));
}
