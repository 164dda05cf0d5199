import { ROLE_LABELS } from '@cuelamp/core';
import { Initials } from '@/components/Initials';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { useMenuSections } from '@/navigation/menu';
import { openScreen } from '@/navigation/navigate';
import { useAuthState } from '@/runtime';
import { useMembership } from '@/sync/WorkspaceProvider';
import { navigationText } from '@/text/navigation';

export function MoreScreen() {
    const { memberId, role } = useMembership();
    const userName = useAuthState(({ user }) => user?.name ?? '');
    const sections = useMenuSections();
    return (
        <Screen title={navigationText.tabs.More}>
            <Section>
                <Row
                    leading={<Initials id={memberId} name={userName} />}
                    title={userName}
                    subtitle={ROLE_LABELS[role]}
                    onPress={() => openScreen('Account')}
                />
            </Section>
            {sections.map((section) => (
                <Section key={section.title} title={section.title}>
                    {section.entries.map(({ name, title, icon, color }) => (
                        <Row key={name} title={title} icon={icon} iconColor={color} onPress={() => openScreen(name)} />
                    ))}
                </Section>
            ))}
        </Screen>
    );
}
