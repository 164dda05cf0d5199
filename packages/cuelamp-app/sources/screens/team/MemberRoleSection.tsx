import { canChangeRole, isOwner, memberUpdateEdit, ROLE_LABELS, type Member, type Role } from '@cuelamp/core';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Sheet } from '@/components/overlays/Sheet';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { useAction } from '@/hooks/useAction';
import { useSubmitEdit } from '@/sync/useSubmitEdit';
import { useMembership } from '@/sync/WorkspaceProvider';
import { teamText } from '@/text/team';
import { RoleChoices } from './RoleChoices';

const text = teamText.member;

function RoleSheet({ member, onClose }: { member: Member; onClose(): void }) {
    const submitEdit = useSubmitEdit();
    const [role, setRole] = useState<Role>(member.role);
    const [changeRole, isChanging] = useAction(async () => {
        await submitEdit(memberUpdateEdit, { id: member.id, role });
        onClose();
    });
    return (
        <Sheet title={text.changeRole} subtitle={member.displayName} onClose={onClose}>
            <Section footer={text.changeRoleMessage}>
                <RoleChoices value={role} onChange={setRole} />
            </Section>
            {isOwner({ role }) && !isOwner(member) && <Callout tone="amber" message={text.makeOwnerMessage} />}
            <Button
                label={text.changeRole}
                isDisabled={role === member.role}
                isBusy={isChanging}
                onPress={changeRole}
            />
        </Sheet>
    );
}

export function MemberRoleSection({ member }: { member: Member }) {
    const [isChoosing, setIsChoosing] = useState(false);
    const isEditable = canChangeRole(useMembership(), member);
    return (
        <>
            <Section title={teamText.role} footer={isEditable ? undefined : text.ownerOnlyRole}>
                <Row
                    title={ROLE_LABELS[member.role]}
                    subtitle={teamText.roleDescriptions[member.role]}
                    onPress={isEditable ? () => setIsChoosing(true) : undefined}
                />
            </Section>
            {isChoosing && <RoleSheet member={member} onClose={() => setIsChoosing(false)} />}
        </>
    );
}
