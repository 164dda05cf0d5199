import { ROLE_LABELS } from '@cuelamp/core';
import { ChoiceRow } from '@/components/ChoiceRow';
import { Initials } from '@/components/Initials';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { openScreen } from '@/navigation/navigate';
import { useAuthState } from '@/runtime';
import { useMembership } from '@/sync/WorkspaceProvider';
import { accountText } from '@/text/account';
import { useSwitchWorkspace } from './useSwitchWorkspace';

export function WorkspaceSection() {
    const memberships = useAuthState((state) => state.memberships);
    const openWorkspaceId = useMembership().id;
    const switchWorkspace = useSwitchWorkspace();
    return (
        <Section title={memberships.length > 1 ? accountText.studios.switch : accountText.studios.title}>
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
            <Row title={accountText.studios.join} titleColor="blue" onPress={() => openScreen('Join')} />
        </Section>
    );
}
