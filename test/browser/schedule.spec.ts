import { clientList, sessionList, sessionType } from '@cuelamp/core';
import { WIDE_VIEWPORT } from '../support/browserSession';
import { expect, getVisibleText, test as browserTest } from '../support/browserTest';
import { createInterval, getStudioInstant } from '../support/scheduleInputs';
import { createTestStudio } from '../support/testStudio';

/** The studio's clock reads 09:00:37 on Monday 7 June 2027. */
const test = browserTest.extend({
    async studio({ server }, provide) {
        server.clock.setNow('2027-06-07T13:00:37.000Z');
        await provide(await createTestStudio(server));
    },
});

function clickButton(scope, name) {
    return scope.getByRole('button', { name, exact: typeof name === 'string' }).click();
}

async function openSessionSheet(page, clientName = /The Paper Kilns/) {
    await clickButton(page, clientName);
    return page.getByRole('dialog');
}

/** Books Room A for The Paper Kilns at `interval` and for Ines Varga from 16:00 to 18:00. Returns a reader of the first. */
async function createTwoSessions(studio, interval = createInterval('14:00', '16:00')) {
    const roomId = await studio.createRoom();
    const { id } = await studio.createSession({ roomId, ...interval });
    await studio.createSession({
        roomId,
        clientName: 'Ines Varga',
        status: 'tentative',
        engineerId: studio.engineer.memberId,
        ...createInterval('16:00', '18:00'),
    });
    return () => studio.manager.getRecord(sessionType, id);
}

test('acceptance 3: extending into the next session is rejected with its times', async ({ studio, openApp }) => {
    const readSession = await createTwoSessions(studio);
    const sheet = await openSessionSheet(await openApp(studio.frontdesk, '/schedule'));

    await clickButton(sheet, /\+30/);

    await expect(sheet.getByText('Room booked 16:00–18:00')).toBeVisible();
    await expect(sheet.getByRole('button', { name: 'Move to 13:30–16:00' })).toBeVisible();
    expect((await readSession()).end).toBe(getStudioInstant('16:00'));
});

test('acceptance 4: a confirmation reads confirmed in two browsers', async ({ studio, openApp }) => {
    await createTwoSessions(studio);
    const widePage = await openApp(studio.manager, '/schedule', { viewport: WIDE_VIEWPORT });
    await expect(widePage.getByRole('button', { name: /Ines Varga.*Tentative/ }).first()).toBeVisible();
    const sheet = await openSessionSheet(await openApp(studio.frontdesk, '/schedule'), /Ines Varga/);

    await clickButton(sheet, 'Confirm');

    await expect(sheet.getByText('Confirmed').first()).toBeVisible();
    await expect(sheet.getByText('Tentative')).toBeHidden();
    await expect(widePage.getByRole('button', { name: /Ines Varga.*Confirmed/ }).first()).toBeVisible();
});

test('a session picked to end when the next starts is accepted while the seconds read 37', async ({
    studio,
    openApp,
}) => {
    const readSession = await createTwoSessions(studio, createInterval('10:00', '12:00'));
    const page = await openApp(studio.frontdesk, '/schedule');
    const sheet = await openSessionSheet(page);
    await page.clock.setFixedTime(new Date().setSeconds(37));

    await clickButton(sheet, 'Reschedule');
    await sheet.getByLabel('Start time').fill('14:00');
    await clickButton(sheet, 'Save');

    await expect.poll(readSession).toMatchObject(createInterval('14:00', '16:00'));
    await expect(sheet.getByText('Moved from Room A · Today · 10:00–12:00')).toBeVisible();
});

test('an extension skips the hour that the clocks skip', async ({ studio, openApp }) => {
    await createTwoSessions(studio, createInterval('00:15', '01:45', '2027-03-14'));
    const sheet = await openSessionSheet(await openApp(studio.frontdesk, '/schedule?date=2027-03-14'));

    await clickButton(sheet, 'Custom');
    await sheet.getByLabel('End time').fill('02:30');
    await clickButton(sheet, 'Extend session');
    await expect(sheet.getByText('02:30 doesn’t exist that day')).toBeVisible();
    await clickButton(sheet, /\+30/);

    await expect(sheet.getByText('Changed to Room A · Sun, Mar 14 · 00:15–03:15')).toBeVisible();
});

test("a phone in Los Angeles shows the studio's time and names the zone", async ({ studio, openApp }) => {
    await studio.createSession({ roomId: await studio.createRoom(), start: '2027-06-11T04:30:00.000Z' });
    const page = await openApp(studio.engineer, '/schedule', { timezoneId: 'America/Los_Angeles' });

    await page.getByRole('radio', { name: 'Friday, June 11, 1 session' }).click();

    await expect(page.getByRole('button', { name: /The Paper Kilns.*00:30–02:30/ })).toBeVisible();
    await expect(page.getByText('Times are in New York time')).toBeVisible();
});

test('an engineer filters to their own sessions and gets no actions', async ({ studio, openApp }) => {
    await createTwoSessions(studio);
    const page = await openApp(studio.engineer, '/schedule');

    await page.getByRole('radio', { name: 'My sessions' }).click();
    const sheet = await openSessionSheet(page, /Ines Varga/);

    await expect(sheet.getByText('Arrival checklist')).toBeVisible();
    await expect(page.getByText('The Paper Kilns')).toBeHidden();
    await expect(sheet.getByRole('button', { name: /Confirm|Reschedule|Extend|Assign|Cancel/ })).toHaveCount(0);
});

test('a weekly booking for an existing client moves its conflicting week to a free room', async ({
    studio,
    openApp,
}) => {
    const [roomA, roomB] = [await studio.createRoom('Room A'), await studio.createRoom('Room B')];
    const { clientId } = await studio.createSession({
        roomId: roomA,
        ...createInterval('09:00', '11:00', '2027-06-15'),
    });
    const page = await openApp(studio.frontdesk, '/schedule');
    await clickButton(page, 'New booking');
    await page.getByLabel('Client name').fill('paper');
    await clickButton(page, /The Paper Kilns/);
    await page.getByLabel('Start date').fill('2027-06-08');
    await clickButton(page, 'Repeat weekly');
    await page.getByLabel('Number of weeks').fill('3');
    await clickButton(page, 'Add weeks');
    await expect(page.getByText('Room booked 09:00–11:00')).toBeVisible();

    await clickButton(page, 'Book 3 sessions');
    await clickButton(page, 'Move to Room B');
    await clickButton(page, 'Book 3 sessions');

    await expect(getVisibleText(page, '10:00–12:00 · No engineer')).toBeVisible();
    await expect(page).toHaveURL('/schedule?date=2027-06-08');
    await expect
        .poll(async () => (await studio.manager.listRecords(sessionList, { clientId })).map(({ roomId }) => roomId))
        .toEqual([roomA, roomA, roomB, roomA]);
    expect(await studio.manager.listRecords(clientList)).toHaveLength(1);
});
