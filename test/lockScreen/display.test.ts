import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS, shiftClockInEdit, shiftClockOutEdit, shiftList } from '@cuelamp/core';
import { describe, expect, vi } from 'vitest';
import { clearCachedReads } from '@/sync/cachePersistence';
import { waitUntil } from '../support/polling';
import { createTestStudio } from '../support/testStudio';
import { getInstant, test } from './phoneTest';

const IOS = { displayLifetimeMs: 8 * HOUR_MS };
const POLL_OPTIONS = { timeout: 20_000 };

describe('content', () => {
    test('a clock-in starts a display with the studio and the clock-in time', async ({ phone }) => {
        await phone.workspace.sync.submitEdit(shiftClockInEdit, { id: randomUUID(), source: 'app' });

        const { display } = await waitUntil(() => phone.getDisplays()[0]);

        expect(display.content).toMatchObject({
            studioName: 'Harbor Lane Studios',
            clockInMs: Date.parse(getInstant('09:00')),
            sinceText: 'Since 09:00',
            nextText: null,
        });
    });

    test("the member's own session is next, ahead of an earlier one", async ({ studio, phone }) => {
        await phone.clockIn();
        const roomId = await studio.createRoom();

        await studio.createSession({ roomId, start: getInstant('10:00'), clientName: 'Ines Varga' });
        await studio.createSession({ roomId, start: getInstant('14:00'), engineerId: studio.engineer.memberId });

        await expect
            .poll(() => phone.getDisplays()[0].display.content.nextText, POLL_OPTIONS)
            .toBe('Next: The Paper Kilns · Room A · 14:00');
    });

    test('the timer starts at zero on a device whose clock is 40 minutes slow', async ({ startPhone }) => {
        const phone = await startPhone({ clockErrorMs: -40 * MINUTE_MS });

        await phone.clockIn();

        expect(phone.getDisplays()[0].display.content.clockInMs).toBe(phone.app.clock.getDeviceTimeMs());
    });

    test("the longest names fit ActivityKit's 4 KB limit", async ({ server, studio, startPhone }) => {
        const longName = '録'.repeat(200);
        const otherStudio = await createTestStudio(server, longName);
        await otherStudio.addMember(studio.engineer, 'engineer');
        await otherStudio.createSession({ roomId: await otherStudio.createRoom(longName), clientName: longName });
        const phone = await startPhone();
        await phone.switchWorkspace(otherStudio.workspaceId);

        await phone.clockIn();

        const { content } = phone.getDisplays()[0].display;
        expect(content.nextText).toContain(`${longName} · ${longName}`);
        expect(Buffer.byteLength(JSON.stringify(content))).toBeLessThan(3000);
    });
});

describe('removal', () => {
    test('an offline clock-out in the app removes the display', async ({ phone }) => {
        const id = await phone.clockIn();
        phone.network.setOnline(false);

        await phone.workspace.sync.submitEdit(shiftClockOutEdit, { id, source: 'app' });

        await expect.poll(phone.getDisplays, POLL_OPTIONS).toEqual([]);
    });

    test('a clock-out elsewhere removes the display while the app runs', async ({ studio, phone }) => {
        const id = await phone.clockIn();

        await studio.engineer.sendEdit(shiftClockOutEdit, { id, source: 'web' });

        await expect.poll(phone.getDisplays, POLL_OPTIONS).toEqual([]);
    });

    test('a clock-out elsewhere removes the display at the next launch', async ({ studio, phone }) => {
        const id = await phone.clockIn();
        await phone.closeApp();
        await studio.engineer.sendEdit(shiftClockOutEdit, { id, source: 'web' });

        await phone.launchApp();

        expect(phone.getDisplays()).toEqual([]);
    });

    test('sign-out removes the display and leaves the shift open', async ({ studio, phone }) => {
        await phone.clockIn();

        await phone.app.auth.signOut();

        await expect.poll(phone.getDisplays, POLL_OPTIONS).toEqual([]);
        expect(await studio.manager.listRecords(shiftList, { open: true })).toHaveLength(1);
    });

    test('a refused second clock-in gives way to the shift that is open', async ({ server, studio, phone }) => {
        phone.network.setOnline(false);
        const browserShiftId = randomUUID();
        await studio.engineer.sendEdit(shiftClockInEdit, { id: browserShiftId, source: 'web' });
        server.clock.setNow(getInstant('09:05'));
        await phone.clockIn();

        phone.network.setOnline(true);
        phone.workspace.sync.resume();

        await expect.poll(phone.getDisplays, POLL_OPTIONS).toMatchObject([{ shiftId: browserShiftId }]);
    });

    test('an offline launch without cached shifts keeps the display', async ({ phone }) => {
        await phone.clockIn();
        await phone.closeApp();
        await clearCachedReads(phone.app.device.cacheStorage);
        phone.network.setOnline(false);

        await phone.launchApp();

        expect(phone.getDisplays()).toMatchObject([{ state: 'visible' }]);
    });

    test('after a workspace switch, End still closes the shift of the first workspace', async ({
        server,
        studio,
        startPhone,
    }) => {
        const otherStudio = await createTestStudio(server, 'North Loft');
        await otherStudio.addMember(studio.engineer, 'engineer');
        const phone = await startPhone();
        const shiftId = await phone.clockIn();
        await phone.switchWorkspace(otherStudio.workspaceId);

        await phone.lockScreen.tapEnd(shiftId);

        expect(await studio.manager.listRecords(shiftList, { open: true })).toEqual([]);
    });
});

describe('restoration', () => {
    test('a display that the system removed is restored', async ({ phone }) => {
        phone.lockScreen.setDisplayState(await phone.clockIn(), 'missing');

        await phone.app.shiftTracker.refresh();

        expect(phone.getDisplays()).toMatchObject([{ state: 'visible' }]);
    });

    test('a dismissed display stays away, and the shift stays open', async ({ server, studio, startPhone }) => {
        const phone = await startPhone(IOS);
        phone.lockScreen.setDisplayState(await phone.clockIn(), 'dismissed');
        await phone.closeApp();
        server.clock.setNow(getInstant('15:00'));

        await phone.launchApp();

        expect(phone.getDisplays()).toMatchObject([{ state: 'dismissed' }]);
        expect(await studio.manager.listRecords(shiftList, { open: true })).toHaveLength(1);
    });

    test('a dismissed display returns on request', async ({ phone }) => {
        phone.lockScreen.setDisplayState(await phone.clockIn(), 'dismissed');

        await phone.app.shiftTracker.restoreDisplay();

        expect(phone.getDisplays()).toMatchObject([{ state: 'visible' }]);
    });

    test('an ageing activity is replaced and keeps the clock-in time', async ({ server, startPhone }) => {
        const phone = await startPhone(IOS);
        await phone.clockIn();
        server.clock.setNow(getInstant('16:50'));

        await phone.app.shiftTracker.refresh();

        expect(phone.getDisplays()).toMatchObject([
            {
                startedAtMs: Date.parse(getInstant('16:50')),
                display: { content: { clockInMs: Date.parse(getInstant('09:00')) } },
            },
        ]);
    });

    test('no display starts in the background', async ({ phone }) => {
        phone.isForeground = false;

        await phone.clockIn();

        expect(phone.getDisplays()).toEqual([]);
    });
});

describe('unavailable Lock Screen', () => {
    test('clocking works while it is switched off', async ({ studio, phone }) => {
        phone.lockScreen.store.setState({ isEnabled: false });

        await phone.clockIn();

        expect(await studio.manager.listRecords(shiftList, { open: true })).toHaveLength(1);
        expect(phone.app.shiftTracker.lockScreen.store.getState().status).toBe('disabled');
    });

    test('switching it on shows the running shift', async ({ phone }) => {
        phone.lockScreen.store.setState({ isEnabled: false });
        await phone.clockIn();

        phone.lockScreen.store.setState({ isEnabled: true });
        await phone.app.shiftTracker.refresh();

        expect(phone.getDisplays()).toMatchObject([{ state: 'visible' }]);
    });

    test('a failure to start is logged and affects neither clocking nor reminders', async ({ studio, phone }) => {
        const warn = vi.spyOn(console, 'warn').mockImplementation(() => undefined);
        const error = new Error('Too many activities');
        vi.spyOn(phone.app.device.lockScreen, 'startDisplay').mockRejectedValue(error);

        await phone.clockIn();

        expect(warn).toHaveBeenCalledWith(expect.any(String), error);
        expect(await studio.manager.listRecords(shiftList, { open: true })).toHaveLength(1);
        expect(phone.notifier.listReminders()).toMatchObject([{ kind: 'clockOut' }]);
    });
});
