import { HOUR_MS, MINUTE_MS, sessionType, shiftClockOutEdit, toLocalTime, updateRecord } from '@cuelamp/core';
import { expect } from 'vitest';
import { createTestStudio } from '../support/testStudio';
import { getInstant, planEngineerShift, test } from './phoneTest';

const POLL_OPTIONS = { timeout: 20_000 };

function listScheduled(phone) {
    return phone.notifier
        .listReminders()
        .map(({ kind, time }) => `${kind} ${toLocalTime(time.toISOString(), 'America/New_York')}`);
}

async function updatePreferences(phone, patch) {
    await phone.app.reminderPreferences.updatePreferences(phone.app.auth.store.getState().user.id, patch);
    await phone.waitUntilIdle();
}

test('a planned shift schedules a shift reminder and a clock reminder', async ({ studio, phone }) => {
    await planEngineerShift(studio, '14:00', '22:00');

    await expect.poll(() => listScheduled(phone), POLL_OPTIONS).toEqual(['shiftStart 13:30', 'clockIn 14:10']);
});

test('a clock-in replaces them with a reminder to clock out', async ({ server, studio, startPhone }) => {
    await planEngineerShift(studio, '14:00', '22:00');
    server.clock.setNow(getInstant('13:20'));
    const phone = await startPhone();

    await phone.clockIn();

    expect(listScheduled(phone)).toEqual(['clockOut 22:10']);
});

test('an offline clock-out cancels the reminder to clock out', async ({ phone }) => {
    const id = await phone.clockIn();
    phone.network.setOnline(false);

    await phone.workspace.sync.submitEdit(shiftClockOutEdit, { id, source: 'app' });

    await expect.poll(() => listScheduled(phone), POLL_OPTIONS).toEqual([]);
});

test('reminders follow a session that moves', async ({ studio, startPhone }) => {
    const { id } = await studio.createSession({
        roomId: await studio.createRoom(),
        start: getInstant('14:00'),
        engineerId: studio.engineer.memberId,
    });
    const phone = await startPhone();
    const session = await studio.manager.getRecord(sessionType, id);

    await studio.writeChanges([
        updateRecord(sessionType, session, { start: getInstant('18:00'), end: getInstant('20:00') }),
    ]);

    await expect.poll(() => listScheduled(phone), POLL_OPTIONS).toEqual(['shiftStart 17:30', 'clockIn 18:10']);
});

test.for([
    ['clockReminders', ['shiftStart 13:30']],
    ['shiftReminders', ['clockIn 14:10']],
])('switching off %s cancels only those', async ([name, expected], { studio, startPhone }) => {
    await planEngineerShift(studio, '14:00', '22:00');
    const phone = await startPhone();

    await updatePreferences(phone, { [name]: false });

    expect(listScheduled(phone)).toEqual(expected);
});

test('switching on again schedules them again', async ({ studio, startPhone }) => {
    await planEngineerShift(studio, '14:00', '22:00');
    const phone = await startPhone();
    await updatePreferences(phone, { clockReminders: false });

    await updatePreferences(phone, { clockReminders: true });

    expect(listScheduled(phone)).toEqual(['shiftStart 13:30', 'clockIn 14:10']);
});

test('a switch stays off after a restart', async ({ studio, phone }) => {
    await updatePreferences(phone, { clockReminders: false });
    await phone.closeApp();
    await planEngineerShift(studio, '14:00', '22:00');

    await phone.launchApp();

    expect(listScheduled(phone)).toEqual(['shiftStart 13:30']);
});

test('reminders wait for the notification permission', async ({ startPhone }) => {
    const phone = await startPhone({ permission: 'undetermined' });
    await phone.clockIn();
    expect(listScheduled(phone)).toEqual([]);

    await phone.app.shiftTracker.requestNotificationPermission();

    expect(listScheduled(phone)).toEqual(['clockOut 19:00']);
});

test('a clock reminder comes 15 minutes before the 8-hour limit of an activity', async ({ startPhone }) => {
    const phone = await startPhone({ displayLifetimeMs: 8 * HOUR_MS });

    await phone.clockIn();

    expect(listScheduled(phone)).toEqual(['clockOut 16:45', 'clockOut 19:00']);
});

test("End is given the ids of its own shift's reminders and not the next shift's", async ({ studio, startPhone }) => {
    await planEngineerShift(studio, '10:00', '18:00', '2027-06-08');
    const phone = await startPhone({ displayLifetimeMs: 8 * HOUR_MS });

    await phone.clockIn();

    const { reminderIds } = phone.getDisplays()[0].display;
    const remainingReminders = phone.notifier.listReminders().filter(({ id }) => !reminderIds.includes(id));
    expect(remainingReminders.map(({ kind }) => kind)).toEqual(['shiftStart', 'clockIn']);
});

test('times are converted to a device clock that is 40 minutes slow', async ({ studio, startPhone }) => {
    await planEngineerShift(studio, '14:00', '22:00');

    const phone = await startPhone({ clockErrorMs: -40 * MINUTE_MS });

    expect(listScheduled(phone)).toEqual(['shiftStart 12:50', 'clockIn 13:30']);
});

test('a due reminder that the system has not delivered yet stays scheduled', async ({ server, studio, startPhone }) => {
    await planEngineerShift(studio, '14:00', '22:00');
    const phone = await startPhone();
    server.clock.setNow(getInstant('13:31'));

    await phone.app.shiftTracker.refresh();

    expect(listScheduled(phone)).toContain('shiftStart 13:30');
});

test('reminders survive an offline launch on the next day', async ({ server, studio, startPhone }) => {
    await planEngineerShift(studio, '14:00', '22:00', '2027-06-08');
    const phone = await startPhone();
    await expect.poll(phone.app.device.cacheStorage.getAllKeys, POLL_OPTIONS).toHaveLength(5);
    await phone.closeApp();
    phone.network.setOnline(false);
    server.clock.setNow(getInstant('08:00', '2027-06-08'));

    await phone.launchApp();

    expect(listScheduled(phone)).toEqual(['shiftStart 13:30', 'clockIn 14:10']);
});

test('a workspace switch keeps the reminders of the first workspace', async ({ server, studio, startPhone }) => {
    const otherStudio = await createTestStudio(server, 'North Loft');
    await otherStudio.addMember(studio.engineer, 'engineer');
    await planEngineerShift(studio, '14:00', '22:00');
    const phone = await startPhone();

    await phone.switchWorkspace(otherStudio.workspaceId);

    expect(listScheduled(phone)).toEqual(['shiftStart 13:30', 'clockIn 14:10']);
});

test('sign-out cancels every reminder', async ({ studio, startPhone }) => {
    await planEngineerShift(studio, '14:00', '22:00');
    const phone = await startPhone();

    await phone.app.auth.signOut();

    await expect.poll(() => listScheduled(phone), POLL_OPTIONS).toEqual([]);
});
