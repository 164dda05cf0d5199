import { MINUTE_MS, shiftClockOutEdit, shiftList, shiftType, signOutEndpoint } from '@cuelamp/core';
import { issueToken } from '@cuelamp/server/domains/auth/tokenIssue';
import { expect } from 'vitest';
import { sendClockOutRequest } from '../../dev/app/memoryLockScreen';
import { getInstant, test } from './phoneTest';

test('End closes the shift while the app is closed', async ({ server, studio, phone }) => {
    const shiftId = await phone.clockIn();
    await phone.closeApp();
    server.clock.setNow(getInstant('17:00'));

    await phone.lockScreen.tapEnd(shiftId);

    expect(await studio.manager.getRecord(shiftType, shiftId)).toMatchObject({
        clockOut: getInstant('17:00'),
        source: 'lockscreen',
    });
});

test('End while offline syncs with the time of the tap at the next launch', async ({ server, studio, phone }) => {
    const shiftId = await phone.clockIn();
    await phone.closeApp();
    phone.network.setOnline(false);
    server.clock.setNow(getInstant('17:00'));
    await phone.lockScreen.tapEnd(shiftId);

    server.clock.setNow(getInstant('19:30'));
    phone.network.setOnline(true);
    await phone.launchApp();

    expect(await studio.manager.getRecord(shiftType, shiftId)).toMatchObject({
        clockOut: getInstant('17:00'),
        clockOutReceivedAt: getInstant('19:30'),
    });
    expect(phone.getOutbox()).toEqual([]);
});

test('the display says that the clock-out is saved until it has synced', async ({ phone }) => {
    const shiftId = await phone.clockIn();
    phone.network.setOnline(false);
    await phone.lockScreen.tapEnd(shiftId);
    await phone.waitUntilIdle();
    expect(phone.getDisplays()).toMatchObject([{ state: 'clockedOut' }]);

    phone.network.setOnline(true);
    phone.workspace.sync.resume();

    await expect.poll(phone.getDisplays, { timeout: 20_000 }).toEqual([]);
});

test('End twice keeps the first time', async ({ server, studio, phone }) => {
    const shiftId = await phone.clockIn();
    const { request } = phone.getDisplays()[0].display;
    server.clock.setNow(getInstant('17:05'));

    await sendClockOutRequest(request, getInstant('17:00'), studio.engineer.token);
    const secondResponse = await sendClockOutRequest(request, getInstant('17:05'), studio.engineer.token);

    expect(secondResponse.status).toBe(200);
    expect(await studio.manager.getRecord(shiftType, shiftId)).toMatchObject({ clockOut: getInstant('17:00') });
});

test('End that both native code and the running app send leaves no notice', async ({ server, studio, phone }) => {
    const shiftId = await phone.clockIn();
    server.clock.setNow(getInstant('17:00'));

    await phone.lockScreen.tapEnd(shiftId);
    await phone.waitUntilIdle();

    expect(await studio.manager.listRecords(shiftList)).toMatchObject([{ clockOut: getInstant('17:00') }]);
    expect(phone.workspace.sync.queue.store.getState()).toEqual({ edits: [], notices: [] });
});

test('End that overtakes an offline clock-in still closes the shift', async ({ server, studio, phone }) => {
    phone.network.setOnline(false);
    const shiftId = await phone.clockIn();
    await phone.closeApp();
    phone.network.setOnline(true);
    server.clock.setNow(getInstant('17:00'));
    await phone.lockScreen.tapEnd(shiftId);
    expect(await studio.manager.listRecords(shiftList)).toEqual([]);

    server.clock.setNow(getInstant('19:30'));
    await phone.launchApp();

    expect(await studio.manager.listRecords(shiftList)).toMatchObject([
        { clockIn: getInstant('09:00'), clockOut: getInstant('17:00') },
    ]);
});

test('End with an expired token syncs after the next sign-in', async ({ server, studio, phone }) => {
    const shiftId = await phone.clockIn();
    await phone.closeApp();
    const { database } = server.context;
    const { userId } = studio.engineer;
    await database
        .updateTable('authTokens')
        .set({ lastUsedAt: '2026-01-01T00:00:00.000Z' })
        .where('userId', '=', userId)
        .execute();
    server.clock.setNow(getInstant('17:00'));
    await phone.lockScreen.tapEnd(shiftId);
    server.clock.setNow(getInstant('19:30'));
    await phone.launchApp();
    expect(phone.app.auth.store.getState().user).toBeNull();

    await phone.signIn({ ...studio.engineer, token: await issueToken(database, userId, 'Phone', getInstant('19:30')) });

    expect(await studio.manager.getRecord(shiftType, shiftId)).toMatchObject({ clockOut: getInstant('17:00') });
});

test('an unsent End leaves the native outbox when its user is signed out', async ({ studio, phone }) => {
    const shiftId = await phone.clockIn();
    await phone.workspace.close();
    await studio.engineer.callEndpoint(signOutEndpoint, {});
    await phone.lockScreen.tapEnd(shiftId);
    expect(phone.getOutbox()).toMatchObject([{ isSent: false }]);

    await phone.app.auth.signOut();
    await phone.app.shiftTracker.refresh();

    expect(phone.getOutbox()).toEqual([]);
    expect(await phone.app.device.storage.getAllKeys()).toContainEqual(
        expect.stringContaining(`${studio.engineer.userId}/${studio.workspaceId}/edit/`),
    );
});

test("End is refused with another user's token", async ({ studio, phone }) => {
    await phone.clockIn();

    const response = await sendClockOutRequest(
        phone.getDisplays()[0].display.request,
        getInstant('09:00'),
        studio.manager.token,
    );

    expect(response.status).toBe(401);
});

test('a stale End leaves a newer shift open', async ({ server, studio, phone }) => {
    const firstShiftId = await phone.clockIn();
    const staleRequest = phone.getDisplays()[0].display.request;
    server.clock.setNow(getInstant('12:00'));
    await phone.workspace.sync.submitEdit(shiftClockOutEdit, { id: firstShiftId, source: 'app' });
    const secondShiftId = await phone.clockIn();

    await sendClockOutRequest(staleRequest, getInstant('12:00'), studio.engineer.token);

    expect(await studio.manager.listRecords(shiftList, { open: true })).toMatchObject([{ id: secondShiftId }]);
});

test('after End, an offline launch allows the next clock-in', async ({ server, phone }) => {
    const firstShiftId = await phone.clockIn();
    await phone.closeApp();
    server.clock.setNow(getInstant('12:00'));
    await phone.lockScreen.tapEnd(firstShiftId);
    phone.network.setOnline(false);
    await phone.launchApp();

    const secondShiftId = await phone.clockIn();

    expect(phone.getDisplays()).toMatchObject([{ shiftId: secondShiftId, state: 'visible' }]);
});

test('End has the true time on a device whose clock is 40 minutes slow', async ({ server, studio, startPhone }) => {
    const phone = await startPhone({ clockErrorMs: -40 * MINUTE_MS });
    const shiftId = await phone.clockIn();
    await phone.closeApp();
    server.clock.setNow(getInstant('17:00'));

    await phone.lockScreen.tapEnd(shiftId);

    expect(await studio.manager.getRecord(shiftType, shiftId)).toMatchObject({ clockOut: getInstant('17:00') });
});
