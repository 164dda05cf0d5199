import type { AppArea } from '@/navigation/appArea';

export const teamArea: AppArea = { screens: {} };
