import {
    hasRoleOverrides,
    isOwner,
    memberList,
    rolePermissionsResetEdit,
    workspaceProfileType,
    type Member,
} from '@cuelamp/core';
import { useState } from 'react';
import { requestConfirmation } from '@/components/overlays/dialogs';
import { ReadState } from '@/components/ReadState';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { useAction } from '@/hooks/useAction';
import { openScreen } from '@/navigation/navigate';
import { useRecord, useRecords } from '@/sync/useRecords';
import { useSubmitEdit } from '@/sync/useSubmitEdit';
import { useMembership } from '@/sync/WorkspaceProvider';
import { teamText } from '@/text/team';
import { MemberPickerSheet } from './MemberPickerSheet';
import { MemberRow } from './MemberRow';
import { PermissionGrid } from './PermissionGrid';

const text = teamText.permissionGrid;

export function PermissionsScreen() {
    const submitEdit = useSubmitEdit();
    const profile = useRecord(workspaceProfileType, useMembership().id);
    const members = useRecords(memberList, {});
    const [isChoosingMember, setIsChoosingMember] = useState(false);

    const [resetRoles] = useAction(async () => {
        const isConfirmed = await requestConfirmation({
            title: text.resetTitle,
            message: text.resetMessage,
            confirmLabel: text.resetConfirm,
            isDestructive: true,
        });
        if (isConfirmed) await submitEdit(rolePermissionsResetEdit, {});
    });

    function openMember({ id }: Member): void {
        setIsChoosingMember(false);
        openScreen('TeamMember', { id });
    }

    return (
        <Screen title={text.title}>
            <ReadState reads={[profile, members]}>
                {profile.record && (
                    <Section title={text.byRole} footer={text.footer}>
                        <PermissionGrid profile={profile.record} />
                        {hasRoleOverrides(profile.record) && (
                            <Row title={text.reset} titleColor="blue" onPress={resetRoles} />
                        )}
                    </Section>
                )}
                <Section title={text.byPerson}>
                    {members.items
                        .filter(({ active, hasCustomPermissions }) => active && hasCustomPermissions)
                        .map((member) => (
                            <MemberRow
                                key={member.id}
                                member={member}
                                detail={text.grantedCount(member.permissions.length)}
                                onPress={() => openMember(member)}
                            />
                        ))}
                    <Row title={text.customize} titleColor="blue" onPress={() => setIsChoosingMember(true)} />
                </Section>
            </ReadState>
            {isChoosingMember && (
                <MemberPickerSheet
                    title={text.choosePerson}
                    isEligible={(member) => !isOwner(member)}
                    onSelect={openMember}
                    onClose={() => setIsChoosingMember(false)}
                />
            )}
        </Screen>
    );
}
