import type { AppArea } from '@/navigation/appArea';

declare module '@/navigation/appArea' {
    interface ScreenParams {
        SavedPatch: { id: string };
    }
}

export const patchArea: AppArea = { screens: {} };
