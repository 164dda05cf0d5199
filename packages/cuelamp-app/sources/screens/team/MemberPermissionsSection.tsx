import { isOwner, memberUpdateEdit, PERMISSIONS, ROLE_LABELS, type Member, type Permission } from '@cuelamp/core';
import { useState } from 'react';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { SwitchRow } from '@/components/SwitchRow';
import { useAction } from '@/hooks/useAction';
import { useSubmitEdit } from '@/sync/useSubmitEdit';
import { useMembership } from '@/sync/WorkspaceProvider';
import { teamText } from '@/text/team';

function describePermissionSource(member: Member): string {
    if (isOwner(member)) return teamText.permissionGrid.ownerNote;
    const roleLabel = ROLE_LABELS[member.role];
    return member.hasCustomPermissions
        ? teamText.member.differsFromRole(roleLabel)
        : teamText.member.followsRole(roleLabel);
}

export function MemberPermissionsSection({ member }: { member: Member }) {
    const submitEdit = useSubmitEdit();
    const isEditable = isOwner(useMembership()) && !isOwner(member);
    const [requestedPermissions, setRequestedPermissions] = useState(member.permissions);

    const [setPermission, isSaving] = useAction(async (permission: Permission, isGranted: boolean) => {
        const otherPermissions = member.permissions.filter((candidate) => candidate !== permission);
        const permissions = isGranted ? [...otherPermissions, permission] : otherPermissions;
        setRequestedPermissions(permissions);
        await submitEdit(memberUpdateEdit, { id: member.id, permissions });
    });
    const [resetPermissions] = useAction(() => submitEdit(memberUpdateEdit, { id: member.id, permissions: null }));

    // A native switch jumps back unless its value follows the tap while the request is in flight.
    const shownPermissions = isSaving ? requestedPermissions : member.permissions;
    return (
        <Section title={teamText.permissionGrid.title} footer={describePermissionSource(member)}>
            {PERMISSIONS.map((permission) => (
                <SwitchRow
                    key={permission}
                    title={teamText.permissions[permission].title}
                    isOn={shownPermissions.includes(permission)}
                    isDisabled={!isEditable || isSaving}
                    onChange={(isGranted) => setPermission(permission, isGranted)}
                />
            ))}
            {isEditable && member.hasCustomPermissions && (
                <Row title={teamText.member.resetToRole} titleColor="blue" onPress={resetPermissions} />
            )}
        </Section>
    );
}
