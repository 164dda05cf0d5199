import { shiftList } from '@cuelamp/core';
import { expect, getVisibleText, test } from '../support/browserTest';

test("a clock-in appears on a manager's Today without a reload", async ({ studio, openApp }) => {
    const managerPage = await openApp(studio.manager);
    await expect(managerPage.getByText('Nobody is clocked in')).toBeVisible();
    const engineerPage = await openApp(studio.engineer);

    await engineerPage.getByRole('button', { name: 'Clock in' }).click();

    await expect(managerPage.getByText('Mara Quill')).toBeVisible();
});

test('an offline clock-in keeps the time of the tap', async ({ studio, openApp }) => {
    const page = await openApp(studio.engineer);
    await expect(page.getByText('Live', { exact: true })).toBeVisible();
    await page.context().setOffline(true);
    await page.getByRole('button', { name: 'Clock in' }).click();
    await expect(page.getByText('Offline · 1 edit waiting')).toBeVisible();
    const tappedBy = new Date().toISOString();
    await expect(page.getByRole('timer')).not.toHaveText('0:00:00');

    await page.context().setOffline(false);

    await expect.poll(() => studio.engineer.listRecords(shiftList)).toHaveLength(1);
    const [shift] = await studio.engineer.listRecords(shiftList);
    expect(Date.parse(shift.clockIn)).toBeLessThan(Date.parse(tappedBy));
    expect(Date.parse(shift.clockInReceivedAt)).toBeGreaterThan(Date.parse(tappedBy));
});

test('a double tap clocks in once and stays in', async ({ studio, openApp }) => {
    const page = await openApp(studio.engineer);

    await page.getByRole('button', { name: 'Clock in' }).dblclick();

    await expect(page.getByRole('button', { name: 'Clock out' })).toBeEnabled();
    await expect.poll(() => studio.engineer.listRecords(shiftList)).toMatchObject([{ clockOut: null }]);
});

test('a second open shift closes the local copy with a notice', async ({ studio, openApp }) => {
    const offlinePage = await openApp(studio.engineer);
    await expect(offlinePage.getByText('Nobody is clocked in')).toBeVisible();
    await offlinePage.context().setOffline(true);
    const onlinePage = await openApp(studio.engineer);
    await onlinePage.getByRole('button', { name: 'Clock in' }).click();
    await expect.poll(() => studio.engineer.listRecords(shiftList)).toHaveLength(1);
    await offlinePage.getByRole('button', { name: 'Clock in' }).click();

    await offlinePage.context().setOffline(false);

    await expect(getVisibleText(offlinePage, /Not saved: Clock in, .* at \d\d:\d\d/)).toBeVisible();
    await expect(offlinePage.getByRole('button', { name: 'Clock out' })).toBeVisible();
    expect(await studio.engineer.listRecords(shiftList)).toHaveLength(1);
});
