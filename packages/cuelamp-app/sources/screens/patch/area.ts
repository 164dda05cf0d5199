import type { AppArea } from '@/navigation/appArea';

export const patchArea: AppArea = { screens: {} };
