import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { useMenuSections } from '@/navigation/menu';
import { openScreen } from '@/navigation/navigate';
import { navigationText } from '@/text/navigation';

export function MoreScreen() {
    const sections = useMenuSections();
    return (
        <Screen title={navigationText.tabs.More}>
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
