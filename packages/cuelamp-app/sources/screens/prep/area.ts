import type { AppArea } from '@/navigation/appArea';

export const prepArea: AppArea = { screens: {} };
