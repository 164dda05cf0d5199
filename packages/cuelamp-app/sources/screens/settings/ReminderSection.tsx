import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { SwitchRow } from '@/components/SwitchRow';
import { useAction } from '@/hooks/useAction';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import type { ReminderController } from '@/reminders/reminderController';
import { useReminderPreferences } from '@/reminders/useReminderPreferences';
import { useRuntime } from '@/runtime';
import { settingsText } from '@/text/settings';
import { SystemSettingsRow } from './SystemSettingsRow';

const text = settingsText.reminders;
const IS_BROWSER = Platform.OS === 'web';

function DeliveryRows({ reminders }: { reminders: ReminderController }) {
    const { permission, nextReminderTime } = useStore(reminders.store);
    const { formatDayAndTime } = useTimeFormat();
    const [requestPermission] = useAction(useRuntime().shiftTracker.requestNotificationPermission);

    if (permission === 'undetermined') {
        return <Row {...text.allow} icon="notifications-outline" titleColor="blue" onPress={requestPermission} />;
    }
    if (permission === 'denied') {
        const subtitle = IS_BROWSER ? text.browserBlockedHelp : text.phoneBlockedHelp;
        return (
            <>
                <Row icon="notifications-off-outline" iconColor="amber" title={text.blocked} subtitle={subtitle} />
                {!IS_BROWSER && <SystemSettingsRow />}
            </>
        );
    }
    const value = nextReminderTime ? formatDayAndTime(nextReminderTime) : text.noneScheduled;
    return <Row icon="notifications-outline" title={text.next} value={permission && value} />;
}

export function ReminderSection() {
    const { reminders, requestNotificationPermission } = useRuntime().shiftTracker;
    const { preferences, updatePreferences } = useReminderPreferences();
    const [requestPermission] = useAction(requestNotificationPermission);
    const [setPreference] = useAction(async (name: 'shiftReminders' | 'clockReminders', isOn: boolean) => {
        await updatePreferences({ [name]: isOn });
        if (isOn && reminders?.store.getState().permission === 'undetermined') requestPermission();
    });

    const supportedFooter = IS_BROWSER ? text.browserFooter : text.phoneFooter;
    return (
        <Section title={text.title} footer={reminders ? supportedFooter : text.unsupportedFooter}>
            <SwitchRow
                {...text.shift}
                icon="calendar-outline"
                iconColor="blue"
                isOn={Boolean(reminders) && preferences.shiftReminders}
                isDisabled={!reminders}
                onChange={(isOn) => setPreference('shiftReminders', isOn)}
            />
            <SwitchRow
                {...text.clock}
                icon="alarm-outline"
                iconColor="red"
                isOn={Boolean(reminders) && preferences.clockReminders}
                isDisabled={!reminders}
                onChange={(isOn) => setPreference('clockReminders', isOn)}
            />
            {reminders && (preferences.shiftReminders || preferences.clockReminders) && (
                <DeliveryRows reminders={reminders} />
            )}
        </Section>
    );
}
