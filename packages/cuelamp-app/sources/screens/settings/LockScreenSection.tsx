import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { useAction } from '@/hooks/useAction';
import type { LockScreenController } from '@/lockScreen/lockScreenController';
import { useRuntime } from '@/runtime';
import { settingsText } from '@/text/settings';
import { SystemSettingsRow } from './SystemSettingsRow';

const text = settingsText.lockScreen;

export function LockScreenSection({ lockScreen }: { lockScreen: LockScreenController }) {
    const { status } = useStore(lockScreen.store);
    const [restoreDisplay] = useAction(useRuntime().shiftTracker.restoreDisplay);
    const disabledFooter = Platform.OS === 'android' ? text.androidHelp : text.iosHelp;
    return (
        <Section title={text.title} footer={status === 'disabled' ? disabledFooter : text.footer}>
            <Row
                icon="phone-portrait-outline"
                iconColor={status === 'enabled' ? 'green' : 'amber'}
                title={text.timer}
                value={text.status[status]}
            />
            {status === 'disabled' && <SystemSettingsRow />}
            {status === 'dismissed' && (
                <Row icon="eye-outline" title={text.restore} titleColor="blue" onPress={restoreDisplay} />
            )}
        </Section>
    );
}
