import type { AppArea } from '@/navigation/appArea';

export const bankArea: AppArea = { screens: {} };
