import { accountArea } from '@/screens/account/area';
import { authArea } from '@/screens/auth/area';
import { bankArea } from '@/screens/bank/area';
import { expensesArea } from '@/screens/expenses/area';
import { moneyArea } from '@/screens/money/area';
import { moreArea } from '@/screens/more/area';
import { patchArea } from '@/screens/patch/area';
import { prepArea } from '@/screens/prep/area';
import { scheduleArea } from '@/screens/schedule/area';
import { settingsArea } from '@/screens/settings/area';
import { teamArea } from '@/screens/team/area';
import { timesheetsArea } from '@/screens/timesheets/area';
import { todayArea } from '@/screens/today/area';
import type { AppArea, ScreenDefinition, ScreenName } from './appArea';

/** In menu order. */
export const APP_AREAS: AppArea[] = [
    authArea,
    todayArea,
    timesheetsArea,
    teamArea,
    scheduleArea,
    patchArea,
    prepArea,
    moreArea,
    moneyArea,
    expensesArea,
    bankArea,
    settingsArea,
    accountArea,
];

export const SCREENS = Object.assign({}, ...APP_AREAS.map((area) => area.screens)) as Record<
    ScreenName,
    ScreenDefinition
>;
