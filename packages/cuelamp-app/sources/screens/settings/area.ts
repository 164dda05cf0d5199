import { ShiftTracking } from '@/lockScreen/ShiftTracking';
import type { AppArea } from '@/navigation/appArea';
import { deferComponent } from '@/navigation/deferComponent';
import { settingsText } from '@/text/settings';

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
            Component: deferComponent('SettingsScreen'),
            menu: { section: 'you', title: settingsText.title, icon: 'settings-outline', color: 'secondary' },
        },
        Privacy: { path: 'settings/privacy', tab: 'More', Component: deferComponent('PrivacyScreen') },
    },
    Background: ShiftTracking,
};
