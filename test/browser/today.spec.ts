import { randomUUID } from 'node:crypto';
import { plannedShiftCreateEdit, shiftList } from '@cuelamp/core';
import { expect, test } from '../support/browserTest';
import { createStudioAtMonday, punchShift, toMondayInstant } from '../support/shiftFixtures';

test('a manager settles a flagged shift from Needs attention', async ({ server, openApp }) => {
    const studio = await createStudioAtMonday(server, '23:00');
    await punchShift(studio, studio.assistant, toMondayInstant('06:00'));
    const page = await openApp(studio.manager);

    await page.getByRole('button', { name: 'Review: Sam Ferreira has been on for 17h' }).click();
    await page.getByRole('button', { name: 'Set the clock-out' }).click();
    await page.getByLabel('Clock-out time').fill('15:30');
    await page.getByLabel('Reason').fill('Forgot to clock out');
    await page.getByRole('button', { name: 'Save' }).click();

    await expect(page.getByText('Needs attention')).toHaveCount(0);
    await expect
        .poll(() => studio.manager.listRecords(shiftList))
        .toMatchObject([{ clockOut: toMondayInstant('15:30') }]);
});

test('someone who is due later becomes overdue as time passes, and can be clocked in', async ({ server, openApp }) => {
    const studio = await createStudioAtMonday(server, '09:55');
    const shifts = [{ id: randomUUID(), start: toMondayInstant('10:00'), end: toMondayInstant('18:00') }];
    await studio.manager.sendEdit(plannedShiftCreateEdit, { memberId: studio.engineer.memberId, shifts });
    const page = await openApp(studio.manager);
    await page.clock.install();
    await page.reload();
    await expect(page.getByText('Due later')).toBeVisible();

    server.clock.setNow(toMondayInstant('10:15'));
    await page.clock.fastForward('20:00');
    await page.getByRole('button', { name: 'Resolve: Mara Quill hasn’t clocked in' }).click();
    await page.getByRole('button', { name: /Clock them in/ }).click();
    await page.getByLabel('Reason').fill('Phone was flat');
    await page.getByRole('button', { name: 'Save' }).click();

    await expect(page.getByText('Engineer · since 10:00')).toBeVisible();
});

test('floor staff see which room a colleague is working in', async ({ server, openApp }) => {
    const studio = await createStudioAtMonday(server, '12:00');
    await punchShift(studio, studio.engineer, toMondayInstant('09:30'));
    const roomId = await studio.createRoom('Room B');
    await studio.createSession({ roomId, start: toMondayInstant('11:00'), engineerId: studio.engineer.memberId });

    const page = await openApp(studio.assistant);

    await expect(page.getByText('Engineer · since 09:30 · Room B')).toBeVisible();
    await expect(page.getByText('In progress to 13:00 · The Paper Kilns')).toBeVisible();
});

test('the on-shift list says how old it is while offline', async ({ server, openApp }) => {
    const studio = await createStudioAtMonday(server, '12:00:01');
    const page = await openApp(studio.assistant);
    await expect(page.getByText('Nobody is clocked in')).toBeVisible();

    await page.context().setOffline(true);

    await expect(page.getByText('Offline. This list is from 12:00, under a minute ago.')).toBeVisible();
});

test('the owner of an empty studio adds the first room from Today', async ({ studio, openApp }) => {
    const page = await openApp(studio.owner);

    await page.getByRole('button', { name: /Add a room/ }).click();
    await page.getByLabel('Room name').fill('Live room');
    await page.getByRole('button', { name: 'Save' }).click();

    await expect(page.getByRole('button', { name: 'Done Add a room' })).toBeVisible();
});
