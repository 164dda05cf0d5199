import { accountEndpoint, type Account } from '@cuelamp/core';
import { deleteAccount } from '@/auth/accountDelete';
import { Callout } from '@/components/Callout';
import { ReadState } from '@/components/ReadState';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/runtime';
import { OwnershipSection } from '@/screens/team/OwnershipSection';
import { useEndpoint } from '@/sync/useEndpoint';
import { useMembership, useWorkspaceSync } from '@/sync/WorkspaceProvider';
import { accountText } from '@/text/account';
import { DeleteConfirmationForm } from './DeleteConfirmationForm';

const text = accountText.deletion;

function SoleOwnerSections({ workspaces }: { workspaces: Account['soleOwnedWorkspaces'] }) {
    const openWorkspaceId = useMembership().id;
    const [switchWorkspace] = useAction(useRuntime().auth.selectWorkspace);
    return (
        <>
            <Callout tone="amber" title={text.soleOwnerTitle} message={text.soleOwnerMessage} />
            {workspaces.map(({ id, name }) =>
                id === openWorkspaceId ? (
                    <OwnershipSection key={id} title={name} />
                ) : (
                    <Section key={id} title={name}>
                        <Row
                            icon="business-outline"
                            title={text.openStudio}
                            subtitle={text.openStudioHint}
                            onPress={() => switchWorkspace(id)}
                        />
                    </Section>
                ),
            )}
        </>
    );
}

function DeletionSections() {
    const runtime = useRuntime();
    const { drainQueue } = useWorkspaceSync();

    async function syncAndDeleteAccount(confirmation: { confirm: string }): Promise<void> {
        await drainQueue();
        await deleteAccount(runtime, confirmation);
    }

    return (
        <>
            <Section title={text.effectsTitle}>
                <Row icon="person-remove-outline" iconColor="red" {...text.removed} />
                <Row icon="time-outline" iconColor="amber" {...text.ended} />
                <Row icon="albums-outline" iconColor="blue" {...text.retained} />
            </Section>
            <Section isPadded footer={text.irreversible}>
                <DeleteConfirmationForm submitLabel={text.title} onSubmit={syncAndDeleteAccount} />
            </Section>
        </>
    );
}

export function DeleteAccountScreen() {
    const account = useEndpoint(accountEndpoint, {});
    const soleOwnedWorkspaces = account.data?.soleOwnedWorkspaces ?? [];
    return (
        <Screen title={text.title}>
            <ReadState reads={[account]}>
                {soleOwnedWorkspaces.length > 0 ? (
                    <SoleOwnerSections workspaces={soleOwnedWorkspaces} />
                ) : (
                    <DeletionSections />
                )}
            </ReadState>
        </Screen>
    );
}
