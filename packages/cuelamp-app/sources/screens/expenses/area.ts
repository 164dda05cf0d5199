import type { AppArea } from '@/navigation/appArea';

export const expensesArea: AppArea = { screens: {} };
