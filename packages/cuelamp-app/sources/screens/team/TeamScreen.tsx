import { invitationList, memberList, ROLES, type Member } from '@cuelamp/core';
import { useState } from 'react';
import { Badge } from '@/components/Badge';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { ReadState } from '@/components/ReadState';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { openScreen } from '@/navigation/navigate';
import { useRecords } from '@/sync/useRecords';
import { useMembership } from '@/sync/WorkspaceProvider';
import { teamText } from '@/text/team';
import { InvitationSection } from './InvitationSection';
import { InviteSheet } from './InviteSheet';
import { MemberRow } from './MemberRow';

function describeMember({ userId, hasCustomPermissions }: Member): string | undefined {
    if (userId === null) return teamText.accountDeleted;
    return hasCustomPermissions ? teamText.customPermissions : undefined;
}

function MemberSection({ title, members }: { title: string; members: Member[] }) {
    const { memberId } = useMembership();
    if (members.length === 0) return null;
    const membersInRoleOrder = ROLES.flatMap((role) => members.filter((member) => member.role === role));
    return (
        <Section title={title} accessory={String(members.length)}>
            {membersInRoleOrder.map((member) => (
                <MemberRow
                    key={member.id}
                    member={member}
                    detail={describeMember(member)}
                    trailing={member.id === memberId && <Badge label={teamText.you} tone="secondary" />}
                    onPress={() => openScreen('TeamMember', { id: member.id })}
                />
            ))}
        </Section>
    );
}

export function TeamScreen() {
    const members = useRecords(memberList, {});
    const invitations = useRecords(invitationList, {});
    const [isInviting, setIsInviting] = useState(false);
    const inviteAction = { label: teamText.invite.title, onPress: () => setIsInviting(true) };
    const activeMembers = members.items.filter(({ active }) => active);
    return (
        <Screen title={teamText.title} actions={<IconButton icon="person-add-outline" {...inviteAction} />}>
            <ReadState reads={[members]}>
                <MemberSection title={teamText.members} members={activeMembers} />
                <ReadState reads={[invitations]}>
                    <InvitationSection invitations={invitations.items} />
                    {activeMembers.length === 1 && invitations.items.length === 0 && (
                        <EmptyState icon="people-outline" {...teamText.empty} action={inviteAction} />
                    )}
                </ReadState>
                <MemberSection title={teamText.deactivated} members={members.items.filter(({ active }) => !active)} />
            </ReadState>
            {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
        </Screen>
    );
}
