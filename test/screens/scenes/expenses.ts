import { expenseType, findRecords, getMonthStartDate } from '@cuelamp/core';
import type { Sample } from '../../../dev/sample';
import type { Scene } from '../scene';

async function getExpensePath(sample: Sample, vendor: string): Promise<string> {
    const [expense] = await sample.read(
        findRecords(expenseType, { vendor }, { orderBy: { field: 'date', direction: 'desc' } }),
    );
    return `/expenses/${expense?.id}`;
}

export const scenes: Scene[] = [
    { name: 'list', viewer: 'owner', path: '/expenses' },
    { name: 'empty', viewer: 'emptyStudioOwner', path: '/expenses' },
    {
        name: 'category',
        viewer: 'manager',
        path: async ({ today }) => `/expenses?category=Utilities&from=${getMonthStartDate(today, -2)}&to=${today}`,
    },
    {
        name: 'filter',
        viewer: 'owner',
        path: '/expenses',
        prepare: (page) => page.getByRole('button', { name: 'Filter expenses' }).click(),
    },
    {
        name: 'new',
        viewer: 'frontdesk',
        path: '/expenses',
        async prepare(page) {
            await page.getByRole('button', { name: 'New expense' }).click();
            await page.getByRole('textbox', { name: 'Vendor' }).fill('ar');
            await page.getByRole('radio', { name: 'Cable Barn' }).waitFor();
        },
    },
    { name: 'detail', viewer: 'manager', path: (sample) => getExpensePath(sample, 'Drum Loft') },
];
