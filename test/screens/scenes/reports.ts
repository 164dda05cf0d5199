import { getReportPeriod, type ReportUnit } from '@cuelamp/core';
import type { Scene } from '../scene';

function buildLastQuarterPath(unit: ReportUnit): Scene['path'] {
    return async ({ today }) => `/reports?unit=${unit}&date=${getReportPeriod('quarter', today, -1).to}`;
}

export const scenes: Scene[] = [
    { name: 'month', viewer: 'manager', path: '/reports' },
    { name: 'quarter', viewer: 'owner', path: buildLastQuarterPath('quarter') },
    { name: 'year', viewer: 'owner', path: buildLastQuarterPath('year') },
    {
        name: 'export',
        viewer: 'owner',
        path: '/reports',
        prepare: (page) => page.getByRole('button', { name: 'Export' }).click(),
    },
    { name: 'empty', viewer: 'emptyStudioOwner', path: '/reports' },
];
