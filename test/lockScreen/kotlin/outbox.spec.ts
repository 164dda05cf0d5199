import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { HEADERS, shiftList, shiftType, signOutEndpoint } from '@cuelamp/core';
import { expect, onTestFinished } from 'vitest';
import { getInstant, test as phoneTest } from '../phoneTest';

const test = phoneTest.extend({
    async outbox({}, provide) {
        const directory = await mkdtemp(join(tmpdir(), 'cuelamp-outbox-'));
        const runDriver = async (...args) =>
            (await promisify(execFile)('java', ['-jar', process.env.OUTBOX_DRIVER_JAR, directory, ...args])).stdout;
        await provide({
            directory,
            recordTap: ({ shiftId, scope, request }, time) =>
                runDriver(
                    'tap',
                    shiftId,
                    JSON.stringify(scope),
                    Date.parse(getInstant(time)),
                    request.url,
                    request.body,
                    ...Object.entries(request.headers).flat(),
                ),
            sendEntries: (token) => runDriver('send', token),
            removeEntry: (shiftId) => runDriver('remove', shiftId),
            listEntries: async () => JSON.parse(await runDriver('list')),
        });
        await rm(directory, { recursive: true });
    },

    /** What the app handed over at a 09:00 clock-in. The app has been closed, and the time is 18:00. */
    async display({ server, phone }, provide) {
        await phone.clockIn();
        await phone.closeApp();
        server.clock.setNow(getInstant('18:00'));
        await provide(phone.getDisplays()[0].display);
    },
});

/** Returns `display` with its request pointed at a loopback server that answers with `handleRequest`. */
async function redirectRequest(display, handleRequest) {
    const server = createServer(handleRequest);
    await once(server.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => server.close().closeAllConnections());
    return { ...display, request: { ...display.request, url: `http://127.0.0.1:${server.address().port}/` } };
}

test('End closes the shift with the time of the tap', async ({ studio, outbox, display }) => {
    await outbox.recordTap(display, '17:00');

    expect(await outbox.sendEntries(studio.engineer.token)).toBe('ACCEPTED');
    expect(await studio.manager.getRecord(shiftType, display.shiftId)).toMatchObject({
        clockOut: getInstant('17:00'),
        source: 'lockscreen',
    });
});

test('an accepted entry stays for the app and is not sent again', async ({ studio, outbox, display }) => {
    await outbox.recordTap(display, '17:00');
    await outbox.sendEntries(studio.engineer.token);

    expect(await outbox.sendEntries(studio.engineer.token)).toBe('');
    expect(await outbox.listEntries()).toEqual([
        { shiftId: display.shiftId, scope: display.scope, tappedAt: getInstant('17:00'), isSent: true },
    ]);
});

test('a second tap keeps the first time', async ({ outbox, display }) => {
    await outbox.recordTap(display, '17:00');
    await outbox.recordTap(display, '17:05');

    expect(await outbox.listEntries()).toMatchObject([{ tappedAt: getInstant('17:00') }]);
});

test('an offline End is sent by a later attempt', async ({ studio, phone, outbox, display }) => {
    phone.network.setOnline(false);
    await outbox.recordTap(display, '17:00');
    expect(await outbox.sendEntries(studio.engineer.token)).toBe('RETRYABLE');

    phone.network.setOnline(true);
    await outbox.sendEntries(studio.engineer.token);

    expect(await studio.manager.listRecords(shiftList)).toMatchObject([{ clockOut: getInstant('17:00') }]);
});

test('a revoked token keeps the entry for the app', async ({ studio, outbox, display }) => {
    await studio.engineer.callEndpoint(signOutEndpoint, {});
    await outbox.recordTap(display, '17:00');

    expect(await outbox.sendEntries(studio.engineer.token)).toBe('REFUSED');
    expect(await outbox.listEntries()).toMatchObject([{ isSent: false }]);
});

test('the app completes an End that overtook an offline clock-in', async ({ server, studio, phone, outbox }) => {
    phone.network.setOnline(false);
    await phone.clockIn();
    await phone.closeApp();
    phone.network.setOnline(true);
    server.clock.setNow(getInstant('18:00'));
    await outbox.recordTap(phone.getDisplays()[0].display, '17:00');
    expect(await outbox.sendEntries(studio.engineer.token)).toBe('REFUSED');

    phone.lockScreen.store.setState({ outbox: await outbox.listEntries() });
    await phone.launchApp();

    expect(await studio.manager.listRecords(shiftList)).toMatchObject([
        { clockIn: getInstant('09:00'), clockOut: getInstant('17:00') },
    ]);
});

test.for([
    ['a captive portal', 200, {}],
    ['a rate limit', 429, { [HEADERS.serverTime]: getInstant('18:00') }],
    ['a server error', 503, { [HEADERS.serverTime]: getInstant('18:00') }],
])('%s is retried', async ([, status, headers], { studio, outbox, display }) => {
    await outbox.recordTap(
        await redirectRequest(display, (_request, response) => response.writeHead(status, headers).end()),
        '17:00',
    );

    expect(await outbox.sendEntries(studio.engineer.token)).toBe('RETRYABLE');
});

test('a server that never answers is retried after the timeout', async ({ studio, outbox, display }) => {
    await outbox.recordTap(await redirectRequest(display, () => undefined), '17:00');

    expect(await outbox.sendEntries(studio.engineer.token)).toBe('RETRYABLE');
});

test('a write that a crash interrupted is ignored', async ({ outbox }) => {
    await writeFile(join(outbox.directory, 'shift.properties.tmp'), 'url=ht');

    expect(await outbox.listEntries()).toEqual([]);
});

test('an entry that the app has taken is not sent', async ({ studio, outbox, display }) => {
    await outbox.recordTap(display, '17:00');
    await outbox.removeEntry(display.shiftId);

    expect(await outbox.sendEntries(studio.engineer.token)).toBe('');
});
