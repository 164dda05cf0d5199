import type { AppArea } from '@/navigation/appArea';
import { authText } from '@/text/auth';
import { AccountScreen } from './AccountScreen';

declare module '@/navigation/appArea' {
    interface ScreenParams {
        Account: NoParams;
    }
}

export const accountArea: AppArea = {
    screens: {
        Account: {
            path: 'account',
            tab: 'More',
            Component: AccountScreen,
            menu: { section: 'you', title: authText.account.title, icon: 'person-circle-outline', color: 'blue' },
        },
    },
};
