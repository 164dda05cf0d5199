import type { AppArea } from '@/navigation/appArea';
import { settingsText } from '@/text/settings';
import { SettingsScreen } from './SettingsScreen';

declare module '@/navigation/appArea' {
    interface ScreenParams {
        Settings: NoParams;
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
    },
};
