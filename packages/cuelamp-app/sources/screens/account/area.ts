import type { AppArea } from '@/navigation/appArea';
import { deferComponent } from '@/navigation/deferComponent';
import { accountText } from '@/text/account';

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
            Component: deferComponent('AccountScreen'),
            menu: { section: 'you', title: accountText.title, icon: 'person-circle-outline', color: 'blue' },
        },
        SignedInDevices: { path: 'account/devices', tab: 'More', Component: deferComponent('SignedInDevicesScreen') },
        DeleteAccount: { path: 'account/delete', tab: 'More', Component: deferComponent('DeleteAccountScreen') },
    },
};
