import { isOwnerOrManager } from '@cuelamp/core';
import type { AppArea } from '@/navigation/appArea';
import { deferComponent } from '@/navigation/deferComponent';
import { timesheetsText } from '@/text/timesheets';

declare module '@/navigation/appArea' {
    interface ScreenParams {
        /** `week` is any date in the week to show. */
        Timesheets: { week?: string; view?: string };
        MemberTimesheet: { memberId: string; week?: string };
    }
}

export const timesheetsArea: AppArea = {
    screens: {
        Timesheets: {
            path: 'timesheets',
            tab: 'More',
            Component: deferComponent('TimesheetsScreen'),
            menu: { section: 'people', title: timesheetsText.title, icon: 'time-outline', color: 'blue' },
        },
        MemberTimesheet: {
            path: 'timesheets/:memberId',
            tab: 'More',
            Component: deferComponent('MemberTimesheetScreen'),
            isAllowed: isOwnerOrManager,
        },
    },
};
