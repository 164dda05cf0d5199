import type { AppArea } from '@/navigation/appArea';
import { JoinScreen } from './JoinScreen';
import { ServerAddressScreen } from './ServerAddressScreen';

declare module '@/navigation/appArea' {
    interface ScreenParams {
        Join: { code?: string };
        ServerAddress: NoParams;
    }
}

export const authArea: AppArea = {
    screens: {
        Join: { path: 'join', Component: JoinScreen },
        ServerAddress: { path: 'server', Component: ServerAddressScreen },
    },
};
