import type { AppArea } from '@/navigation/appArea';
import { TodayScreen } from './TodayScreen';

declare module '@/navigation/appArea' {
    interface ScreenParams {
        Today: NoParams;
    }
}

export const todayArea: AppArea = { screens: { Today: { path: '', tab: 'Today', Component: TodayScreen } } };
