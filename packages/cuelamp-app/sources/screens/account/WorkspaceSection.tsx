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

export function WorkspaceSection() {
    const memberships = useAuthState((state) => state.memberships);
    const openWorkspaceId = useMembership().id;
    const [selectWorkspace] = useAction(useRuntime().auth.selectWorkspace);
    return (
        <Section title={memberships.length > 1 ? accountText.studios.several : accountText.studios.one}>
            {memberships.map(({ id, name, role }) => (
                <ChoiceRow
                    key={id}
                    title={name}
                    subtitle={ROLE_LABELS[role]}
                    leading={<Initials id={id} name={name} />}
                    isSelected={id === openWorkspaceId}
                    onPress={() => selectWorkspace(id)}
                />
            ))}
            <Row title={accountText.studios.join} titleColor="blue" onPress={() => openScreen('Join')} />
        </Section>
    );
}
