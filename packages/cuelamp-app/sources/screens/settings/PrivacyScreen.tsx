import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Stack } from '@/components/Stack';
import { openScreen } from '@/navigation/navigate';
import { privacyText } from '@/text/privacy';

export function PrivacyScreen() {
    return (
        <Screen title={privacyText.title}>
            <Section isPadded>
                <Stack gap="xs">
                    <AppText variant="title">{privacyText.summary}</AppText>
                    <AppText color="secondary">{privacyText.intro}</AppText>
                </Stack>
            </Section>
            {privacyText.sections.map((section) => (
                <Section key={section.title} title={section.title}>
                    {section.topics.map(({ icon, title, detail }) => (
                        <Row key={title} icon={icon} iconColor="blue" title={title} subtitle={detail} />
                    ))}
                </Section>
            ))}
            <Section>
                <Row
                    icon="person-circle-outline"
                    title={privacyText.manageAccount}
                    onPress={() => openScreen('Account')}
                />
            </Section>
        </Screen>
    );
}
