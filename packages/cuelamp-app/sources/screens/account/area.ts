import type { AppArea } from '@/navigation/appArea';
import { accountText } from '@/text/account';
import { AccountScreen } from './AccountScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { SignedInDevicesScreen } from './SignedInDevicesScreen';

declare module '@/navigation/appArea' {
    interface ScreenParams {
        Account: NoParams;
        SignedInDevices: NoParams;
        DeleteAccount: NoParams;
    }
}

export const accountArea: AppArea = {
    screens: {
        Account: {
            path: 'account',
            tab: 'More',
            Component: AccountScreen,
            menu: { section: 'you', title: accountText.title, icon: 'person-circle-outline', color: 'blue' },
        },
        SignedInDevices: { path: 'account/devices', tab: 'More', Component: SignedInDevicesScreen },
        DeleteAccount: { path: 'account/delete', tab: 'More', Component: DeleteAccountScreen },
    },
};
