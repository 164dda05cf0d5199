import { ROLE_LABELS } from '@cuelamp/core';
import { ChoiceRow } from '@/components/ChoiceRow';
import { Initials } from '@/components/Initials';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { useAction } from '@/hooks/useAction';
import { openScreen } from '@/navigation/navigate';
import { useAuthState, useRuntime } from '@/runtime';
import { useMembership } from '@/sync/WorkspaceProvider';
import { accountText } from '@/text/account';

interface WorkspaceSectionProps {
    title?: string;
    /** Called before any row's action. */
    onSelect?(): void;
}

export function WorkspaceSection({ title, onSelect }: WorkspaceSectionProps) {
    const { auth } = useRuntime();
    const memberships = useAuthState((state) => state.memberships);
    const openWorkspaceId = useMembership().id;

    const [switchWorkspace] = useAction(async (workspaceId: string) => {
        onSelect?.();
        if (workspaceId !== openWorkspaceId) await auth.selectWorkspace(workspaceId);
    });

    function openJoinScreen(): void {
        onSelect?.();
        openScreen('Join');
    }

    return (
        <Section title={title}>
            {memberships.map(({ id, name, role }) => (
                <ChoiceRow
                    key={id}
                    title={name}
                    subtitle={ROLE_LABELS[role]}
                    leading={<Initials id={id} name={name} />}
                    isSelected={id === openWorkspaceId}
                    onPress={() => switchWorkspace(id)}
                />
            ))}
            <Row title={accountText.studios.join} titleColor="blue" onPress={openJoinScreen} />
        </Section>
    );
}
