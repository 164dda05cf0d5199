import { shiftList } from '@cuelamp/core';
import { expect, test } from '../support/browserTest';

test('two tabs send their shared queue once and in order', async ({ studio, openApp }) => {
    const firstTab = await openApp(studio.engineer);
    const context = firstTab.context();
    const secondTab = await context.newPage();
    await secondTab.goto('/');
    const tabs = [firstTab, secondTab];
    for (const tab of tabs) await expect(tab.getByText('Nobody is clocked in')).toBeVisible();
    const lastPathSegments = [];
    context.on('response', (response) => {
        if (response.request().headers()['idempotency-key']) lastPathSegments.push(response.url().split('/').at(-1));
    });
    await context.setOffline(true);
    await firstTab.getByRole('button', { name: 'Clock in' }).click();
    await secondTab.getByRole('button', { name: 'Clock out' }).click();
    await expect(firstTab.getByText('Offline · 2 edits waiting')).toBeVisible();

    await context.setOffline(false);

    for (const tab of tabs) await expect(tab.getByText('Live', { exact: true })).toBeVisible();
    await expect.poll(() => studio.engineer.listRecords(shiftList)).toMatchObject([{ clockOut: expect.any(String) }]);
    await expect.poll(() => lastPathSegments).toEqual(['shifts', 'clock-out']);
});
