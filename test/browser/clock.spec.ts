import { shiftCorrectionList, shiftList } from '@cuelamp/core';
import { expect, getVisibleText, test } from '../support/browserTest';
import { createStudioAtMonday, punchShift, toMondayInstant } from '../support/shiftFixtures';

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

/** Clocks in offline at 09:05 while another device has clocked in at `otherTime`, then reconnects. */
async function openRefusedClockIn(server, openApp, otherTime) {
    const studio = await createStudioAtMonday(server, '09:05:10');
    const page = await openApp(studio.engineer);
    await expect(page.getByText('Nobody is clocked in')).toBeVisible();
    await page.context().setOffline(true);
    await expect(page.getByText('Offline', { exact: true })).toBeVisible();
    await page.getByRole('button', { name: 'Clock in' }).click();
    await punchShift(studio, studio.engineer, toMondayInstant(otherTime));
    server.clock.setNow(toMondayInstant('11:00'));
    await page.context().setOffline(false);
    return { studio, page };
}

test('a second open shift closes the local copy with a notice', async ({ server, openApp }) => {
    const { studio, page } = await openRefusedClockIn(server, openApp, '09:00');

    await expect(getVisibleText(page, 'Not saved: Clock in, Mon, Jun 7 at 09:05')).toBeVisible();
    await expect(page.getByRole('link', { name: 'Since 09:00' })).toBeVisible();
    expect(await studio.engineer.listRecords(shiftList)).toHaveLength(1);
});

test('a refused clock-in becomes a correction request with its time', async ({ server, openApp }) => {
    const { studio, page } = await openRefusedClockIn(server, openApp, '10:00');

    await page.getByRole('button', { name: /Ask for a correction/ }).click();
    await page.getByLabel('Reason').fill('No signal in the basement');
    await page.getByRole('button', { name: 'Send request' }).click();

    await expect(page.getByText(/Not saved/)).toHaveCount(0);
    await expect
        .poll(() => studio.manager.listRecords(shiftCorrectionList))
        .toMatchObject([{ shiftId: expect.any(String), clockIn: expect.stringContaining('T13:05'), clockOut: null }]);
});

test('a device clock that is 40 minutes slow punches the true time and starts the timer at zero', async ({
    studio,
    openApp,
}) => {
    const startedAtMs = Date.now();
    const page = await openApp(studio.engineer);
    await page.clock.setSystemTime(startedAtMs - 40 * 60_000);
    await page.reload();
    await page.waitForLoadState('networkidle');

    await page.getByRole('button', { name: 'Clock in' }).click();

    await expect(page.getByRole('timer')).toHaveText(/^0:00:/);
    await expect.poll(() => studio.engineer.listRecords(shiftList)).toHaveLength(1);
    const [shift] = await studio.engineer.listRecords(shiftList);
    expect(Math.abs(Date.parse(shift.clockIn) - startedAtMs)).toBeLessThan(60_000);
});

test('a tick of the timer changes nothing else on the page', async ({ server, openApp }) => {
    const studio = await createStudioAtMonday(server, '12:00:01');
    await punchShift(studio, studio.engineer, toMondayInstant('09:00'));
    const page = await openApp(studio.engineer);
    await page.waitForLoadState('networkidle');

    const outsideMutationCount = await page.getByRole('timer').evaluate(
        (timer) =>
            new Promise((resolve) => {
                const mutations = [];
                new MutationObserver((batch) => {
                    mutations.push(...batch);
                    const tickCount = mutations.filter(({ target }) => timer.contains(target)).length;
                    if (tickCount >= 2) resolve(mutations.length - tickCount);
                }).observe(document.body, { subtree: true, childList: true, characterData: true, attributes: true });
            }),
    );

    expect(outsideMutationCount).toBe(0);
});
