import { addDays, deriveId, findRecords, sessionType, toLocalDate } from '@cuelamp/core';
import type { Page } from '@playwright/test';
import type { Sample } from '../../../dev/sample';
import type { Scene } from '../scene';

/** Returns the address of the day on which the client's next session starts. */
function createDayPath(clientName: string) {
    return async (sample: Sample) => {
        const [session] = await sample.read(
            findRecords(
                sessionType,
                { clientName, start: { gt: sample.now } },
                { orderBy: { field: 'start', direction: 'asc' } },
            ),
        );
        return `/schedule?date=${toLocalDate(session?.start ?? sample.now, sample.timezone)}`;
    };
}

async function clickButtons(page: Page, ...names: string[]): Promise<void> {
    for (const name of names) await page.getByRole('button', { name }).first().click();
}

export const scenes: Scene[] = [
    { name: 'day', viewer: 'manager', path: '/schedule' },
    { name: 'my-sessions', viewer: 'engineer', path: '/schedule?filter=mine' },
    { name: 'empty', viewer: 'emptyStudioOwner', path: '/schedule' },
    {
        name: 'session',
        viewer: 'frontdesk',
        path: createDayPath('Ines Varga'),
        prepare: (page) => clickButtons(page, 'Ines Varga'),
    },
    {
        name: 'extend-conflict',
        viewer: 'manager',
        path: createDayPath('The Paper Kilns'),
        prepare: (page) => clickButtons(page, 'The Paper Kilns', '+30'),
    },
    {
        name: 'reschedule',
        viewer: 'frontdesk',
        path: createDayPath('Ines Varga'),
        prepare: (page) => clickButtons(page, 'Ines Varga', 'Reschedule'),
    },
    {
        name: 'assign',
        viewer: 'manager',
        path: createDayPath('The Paper Kilns'),
        prepare: (page) => clickButtons(page, 'The Paper Kilns', 'Assign engineer'),
    },
    {
        name: 'new-booking',
        viewer: 'frontdesk',
        path: async ({ today }) => `/bookings/new?date=${addDays(today, 2)}`,
        async prepare(page) {
            await page.getByLabel('Client name').fill('or');
            await clickButtons(page, 'Repeat weekly', 'Add weeks');
        },
    },
    { name: 'clients', viewer: 'frontdesk', path: '/clients' },
    { name: 'client', viewer: 'frontdesk', path: `/clients/${deriveId('The Paper Kilns')}` },
    { name: 'rooms', viewer: 'manager', path: '/rooms' },
];
