import Constants from 'expo-constants';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { openScreen } from '@/navigation/navigate';
import { useRuntime } from '@/runtime';
import { privacyText } from '@/text/privacy';
import { settingsText } from '@/text/settings';
import { ReceiptConsentSection } from '../receipts/ReceiptConsentSection';
import { LockScreenSection } from './LockScreenSection';
import { ReminderSection } from './ReminderSection';
import { SyncQueueSections } from './SyncQueueSections';

export function SettingsScreen() {
    const { lockScreen } = useRuntime().shiftTracker;
    const version = Constants.expoConfig?.version;
    return (
        <Screen title={settingsText.title} hidesNotices>
            <SyncQueueSections />
            <ReminderSection />
            {lockScreen && <LockScreenSection lockScreen={lockScreen} />}
            <ReceiptConsentSection />
            <Section title={settingsText.about.title}>
                <Row
                    icon="shield-checkmark-outline"
                    iconColor="blue"
                    title={privacyText.title}
                    onPress={() => openScreen('Privacy')}
                />
                {version ? (
                    <Row icon="information-circle-outline" title={settingsText.about.version} value={version} />
                ) : null}
            </Section>
        </Screen>
    );
}
