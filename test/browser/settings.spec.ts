import { randomUUID } from 'node:crypto';
import { addMinutes, plannedShiftCreateEdit, shiftClockInEdit } from '@cuelamp/core';
import { expect, getVisibleText, test } from '../support/browserTest';

/** Opens Settings an hour before a planned shift, and records the notifications that the page creates. */
async function openSettingsBeforeShift({ server, studio, openApp }) {
    const start = `${addMinutes(server.clock.getNow(), 24 * 60).slice(0, 10)}T18:00:00.000Z`;
    await studio.manager.sendEdit(plannedShiftCreateEdit, {
        memberId: studio.engineer.memberId,
        shifts: [{ id: randomUUID(), start, end: addMinutes(start, 8 * 60) }],
    });
    server.clock.setNow(addMinutes(start, -60));
    const page = await openApp(studio.engineer, '/health', { permissions: ['notifications'] });
    await page.clock.install({ time: server.clock.getNow() });
    await page.addInitScript(() => {
        window.notificationTitles = [];
        window.Notification = class extends Notification {
            constructor(title, options) {
                super(title, options);
                window.notificationTitles.push(title);
            }
        };
    });
    await page.goto('/settings');
    await expect(getVisibleText(page, /^\d\d:30$/)).toBeVisible();
    // Offline, no response corrects the app's clock back to the server's.
    await page.context().setOffline(true);

    const advanceMinutes = (minutes) => page.clock.fastForward(minutes * 60_000);
    return { page, advanceMinutes, listNotifications: () => page.evaluate(() => window.notificationTitles) };
}

test('a shift reminder and a clock reminder arrive around a missed start', async ({ server, studio, openApp }) => {
    const { advanceMinutes, listNotifications } = await openSettingsBeforeShift({ server, studio, openApp });

    await advanceMinutes(35);
    await advanceMinutes(40);

    expect(await listNotifications()).toEqual([expect.stringMatching(/^Your shift starts at/), 'Forgot to clock in?']);
});

test('acceptance 11: no clock reminder arrives once switched off (delivery on a phone needs a device)', async ({
    server,
    studio,
    openApp,
}) => {
    const { page, advanceMinutes, listNotifications } = await openSettingsBeforeShift({ server, studio, openApp });

    await page.getByRole('switch', { name: 'Clock reminders' }).click();
    await expect(page.getByRole('switch', { name: 'Clock reminders' })).not.toBeChecked();
    await advanceMinutes(35);
    await advanceMinutes(40);

    expect(await listNotifications()).toEqual([expect.stringMatching(/^Your shift starts at/)]);
});

test("the tab's title shows the running time until clock-out", async ({ server, studio, openApp }) => {
    server.clock.setNow(server.clock.getNow());
    await studio.engineer.sendEdit(
        shiftClockInEdit,
        { id: randomUUID(), source: 'web' },
        { editedAt: addMinutes(server.clock.getNow(), -218) },
    );
    const page = await openApp(studio.engineer);
    await expect(page).toHaveTitle('3h 38m · Harbor Lane Studios · Cuelamp');

    await page.getByRole('button', { name: 'Clock out' }).click();

    await expect(page).toHaveTitle('Harbor Lane Studios · Cuelamp');
});

test('Settings leads to the privacy page', async ({ studio, openApp }) => {
    const page = await openApp(studio.assistant, '/settings');

    await page.getByRole('button', { name: 'Privacy' }).click();

    await expect(page.getByRole('heading', { name: 'What leaves the server' })).toBeVisible();
    await expect(page).toHaveURL('/settings/privacy');
});
