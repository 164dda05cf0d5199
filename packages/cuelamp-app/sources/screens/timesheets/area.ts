import type { AppArea } from '@/navigation/appArea';

export const timesheetsArea: AppArea = { screens: {} };
