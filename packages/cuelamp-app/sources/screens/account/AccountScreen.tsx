import { accountRenameEndpoint, memberType, nameSchema } from '@cuelamp/core';
import { useState } from 'react';
import { TextEntrySheet } from '@/components/overlays/TextEntrySheet';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { openScreen } from '@/navigation/navigate';
import { useAuthState } from '@/runtime';
import { ProfileCard } from '@/screens/team/ProfileCard';
import { useCallEndpoint } from '@/sync/useEndpoint';
import { useRecord } from '@/sync/useRecords';
import { useMembership } from '@/sync/WorkspaceProvider';
import { accountText } from '@/text/account';
import { teamText } from '@/text/team';
import { PasswordRow } from './PasswordRow';
import { SignOutRow } from './SignOutRow';
import { WorkspaceSection } from './WorkspaceSection';

export function AccountScreen() {
    const user = useAuthState((state) => state.user);
    const { memberId } = useMembership();
    const member = useRecord(memberType, memberId).record;
    const callEndpoint = useCallEndpoint();
    const [isRenaming, setIsRenaming] = useState(false);
    const displayName = member?.displayName ?? user?.name ?? '';

    async function renameAccount(name: string): Promise<void> {
        await callEndpoint(accountRenameEndpoint, { name });
    }

    return (
        <Screen title={accountText.title}>
            <ProfileCard
                memberId={memberId}
                name={displayName}
                email={user?.email}
                onRename={() => setIsRenaming(true)}
            />
            <WorkspaceSection title={accountText.studios.title} />
            <Section title={accountText.password.section}>
                <PasswordRow />
                <Row
                    icon="phone-portrait-outline"
                    iconColor="violet"
                    title={accountText.devices.title}
                    onPress={() => openScreen('SignedInDevices')}
                />
            </Section>
            <Section>
                <SignOutRow />
            </Section>
            <Section>
                <Row
                    icon="trash-outline"
                    title={accountText.deletion.title}
                    titleColor="red"
                    hasChevron
                    onPress={() => openScreen('DeleteAccount')}
                />
            </Section>
            {isRenaming && (
                <TextEntrySheet
                    title={teamText.member.rename}
                    label={accountText.nameLabel}
                    schema={nameSchema}
                    initialText={displayName}
                    onSubmit={renameAccount}
                    onClose={() => setIsRenaming(false)}
                />
            )}
        </Screen>
    );
}
