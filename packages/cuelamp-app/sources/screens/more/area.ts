import type { AppArea } from '@/navigation/appArea';
import { MoreScreen } from './MoreScreen';

export const moreArea: AppArea = { screens: { More: { path: 'more', tab: 'More', Component: MoreScreen } } };
