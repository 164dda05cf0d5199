import { addDays } from '@cuelamp/core';
import type { Scene } from '../scene';

const buildLastWeekPath: Scene['path'] = async ({ today }) => `/timesheets?week=${addDays(today, -7)}`;

export const scenes: Scene[] = [
    { name: 'my-hours', viewer: 'engineer', path: '/timesheets' },
    { name: 'team', viewer: 'manager', path: '/timesheets' },
    { name: 'member', viewer: 'manager', path: async ({ staff }) => `/timesheets/${staff.secondEngineer.memberId}` },
    { name: 'plan', viewer: 'manager', path: '/timesheets?view=plan' },
    {
        name: 'plan-shift',
        viewer: 'manager',
        path: '/timesheets?view=plan',
        prepare: (page) => page.getByRole('button', { name: 'Plan a shift', exact: true }).click(),
    },
    {
        name: 'request-correction',
        viewer: 'engineer',
        path: buildLastWeekPath,
        async prepare(page) {
            await page.getByRole('button', { name: /^Mon/ }).click();
            await page.getByRole('button', { name: 'Ask for a correction' }).click();
        },
    },
    {
        name: 'review-request',
        viewer: 'manager',
        path: '/timesheets',
        prepare: (page) => page.getByRole('button', { name: 'Theo Lindqvist' }).first().click(),
    },
    {
        name: 'export',
        viewer: 'manager',
        path: '/timesheets',
        prepare: (page) => page.getByRole('button', { name: 'Export for payroll' }).click(),
    },
    { name: 'empty-plan', viewer: 'emptyStudioOwner', path: '/timesheets?view=plan' },
];
