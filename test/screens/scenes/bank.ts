import type { Page } from '@playwright/test';
import type { Scene } from '../scene';

const RECONCILE_PATH = '/expenses?view=reconcile';

function openUnmatchedDebit(page: Page): Promise<void> {
    return page.getByRole('button', { name: 'SQ *HARBOR DELI' }).click();
}

async function openDebitStep(page: Page, buttonName: string): Promise<void> {
    await openUnmatchedDebit(page);
    await page.getByRole('button', { name: buttonName }).click();
}

export const scenes: Scene[] = [
    { name: 'integrations', viewer: 'owner', path: '/integrations' },
    { name: 'integrations-empty', viewer: 'emptyStudioOwner', path: '/integrations' },
    { name: 'connect', viewer: 'emptyStudioOwner', path: '/integrations/connect' },
    { name: 'transactions', viewer: 'manager', path: '/bank-transactions' },
    { name: 'reconcile', viewer: 'frontdesk', path: RECONCILE_PATH },
    { name: 'reconcile-empty', viewer: 'emptyStudioOwner', path: RECONCILE_PATH },
    { name: 'debit', viewer: 'frontdesk', path: RECONCILE_PATH, prepare: openUnmatchedDebit },
    {
        name: 'match-by-hand',
        viewer: 'frontdesk',
        path: RECONCILE_PATH,
        prepare: (page) => openDebitStep(page, 'Match an existing expense'),
    },
    {
        name: 'new-expense',
        viewer: 'frontdesk',
        path: RECONCILE_PATH,
        prepare: (page) => openDebitStep(page, 'Add as a new expense'),
    },
];
