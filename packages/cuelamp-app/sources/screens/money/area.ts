import type { AppArea } from '@/navigation/appArea';

export const moneyArea: AppArea = { screens: {} };
