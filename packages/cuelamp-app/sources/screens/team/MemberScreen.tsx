import {
    canManageRole,
    memberContactEndpoint,
    memberList,
    memberUpdateEdit,
    nameSchema,
    type Member,
} from '@cuelamp/core';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { EmptyState } from '@/components/EmptyState';
import { requestConfirmation } from '@/components/overlays/dialogs';
import { TextEntrySheet } from '@/components/overlays/TextEntrySheet';
import { ReadState } from '@/components/ReadState';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { useAction } from '@/hooks/useAction';
import { useEndpoint } from '@/sync/useEndpoint';
import { useRecords } from '@/sync/useRecords';
import { useSubmitEdit } from '@/sync/useSubmitEdit';
import { useMembership } from '@/sync/WorkspaceProvider';
import { teamText } from '@/text/team';
import { MemberPermissionsSection } from './MemberPermissionsSection';
import { MemberRoleSection } from './MemberRoleSection';
import { ProfileCard } from './ProfileCard';

const text = teamText.member;

function DeactivationSection({ member }: { member: Member }) {
    const submitEdit = useSubmitEdit();
    const [deactivateMember] = useAction(async () => {
        const isConfirmed = await requestConfirmation({
            title: text.deactivateTitle(member.displayName),
            message: text.deactivateMessage,
            confirmLabel: text.deactivate,
            isDestructive: true,
        });
        if (isConfirmed) await submitEdit(memberUpdateEdit, { id: member.id, active: false });
    });
    return (
        <Section>
            <Row icon="person-remove-outline" title={text.deactivate} titleColor="red" onPress={deactivateMember} />
        </Section>
    );
}

function MemberDetails({ member }: { member: Member }) {
    const { id, displayName, active } = member;
    const membership = useMembership();
    const submitEdit = useSubmitEdit();
    const contact = useEndpoint(memberContactEndpoint, { id });
    const [isRenaming, setIsRenaming] = useState(false);
    const [reactivateMember, isReactivating] = useAction(() => submitEdit(memberUpdateEdit, { id, active: true }));
    const canManage = canManageRole(membership, member.role);
    const hasAccount = member.userId !== null;
    return (
        <>
            <ProfileCard
                memberId={id}
                name={displayName}
                email={contact.data?.email}
                onRename={canManage ? () => setIsRenaming(true) : undefined}
            />
            {!active && (
                <Callout
                    tone="amber"
                    icon="lock-closed"
                    message={hasAccount ? text.deactivatedNote : text.accountDeletedNote}
                />
            )}
            {!active && hasAccount && canManage && (
                <Button label={text.reactivate} isBusy={isReactivating} onPress={reactivateMember} />
            )}
            {hasAccount && <MemberRoleSection member={member} />}
            {active && <MemberPermissionsSection member={member} />}
            {active && canManage && id !== membership.memberId && <DeactivationSection member={member} />}
            {isRenaming && (
                <TextEntrySheet
                    title={text.rename}
                    label={text.nameLabel}
                    schema={nameSchema}
                    initialText={displayName}
                    onSubmit={(name) => submitEdit(memberUpdateEdit, { id, displayName: name })}
                    onClose={() => setIsRenaming(false)}
                />
            )}
        </>
    );
}

export function MemberScreen({ id }: { id: string }) {
    const members = useRecords(memberList, {});
    const member = members.items.find((candidate) => candidate.id === id);
    return (
        <Screen title={text.title}>
            <ReadState reads={[members]}>
                {member ? <MemberDetails member={member} /> : <EmptyState icon="person-outline" {...text.notFound} />}
            </ReadState>
        </Screen>
    );
}
