import { ShiftTracking } from '@/lockScreen/ShiftTracking';
import type { AppArea } from '@/navigation/appArea';
import { settingsText } from '@/text/settings';
import { PrivacyScreen } from './PrivacyScreen';
import { SettingsScreen } from './SettingsScreen';

declare module '@/navigation/appArea' {
    interface ScreenParams {
        Settings: NoParams;
        Privacy: NoParams;
    }
}

export const settingsArea: AppArea = {
    screens: {
        Settings: {
            path: 'settings',
            tab: 'More',
            Component: SettingsScreen,
            menu: { section: 'you', title: settingsText.title, icon: 'settings-outline', color: 'secondary' },
        },
        Privacy: { path: 'settings/privacy', tab: 'More', Component: PrivacyScreen },
    },
    Background: ShiftTracking,
};
