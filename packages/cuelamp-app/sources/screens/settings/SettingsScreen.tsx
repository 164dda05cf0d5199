import { Screen } from '@/components/Screen';
import { settingsText } from '@/text/settings';
import { SyncQueueSections } from './SyncQueueSections';

export function SettingsScreen() {
    return (
        <Screen title={settingsText.title} hidesNotices>
            <SyncQueueSections />
        </Screen>
    );
}
