// Needs `npm run build`. The browser build has no Lock Screen, so a test phone of the same engineer runs beside it.
import { shiftList } from '@cuelamp/core';
import { chromium } from '@playwright/test';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { sendClockOutRequest } from '../../dev/app/memoryLockScreen';
import { buildContextOptions, WEB_APP_DIRECTORY } from '../support/browserSession';
import { getChromiumLaunchOptions } from '../support/chromium';
import { waitUntil } from '../support/polling';
import { startTestServer } from '../support/testServer';
import { createTestStudio } from '../support/testStudio';
import { startTestPhone } from './testPhone';

let server;
let browser;

beforeAll(async () => {
    server = await startTestServer({ webAppDirectory: WEB_APP_DIRECTORY });
    browser = await chromium.launch(getChromiumLaunchOptions());
});

afterAll(async () => {
    await browser?.close();
    await server?.stop();
});

async function openToday(member) {
    const page = await browser.newPage(await buildContextOptions(server, member));
    await page.goto('/');
    return page;
}

async function clockInAsEngineer() {
    const studio = await createTestStudio(server);
    const phone = await startTestPhone(server, studio.engineer);
    onTestFinished(phone.dispose);
    const page = await openToday(studio.engineer);
    await page.getByRole('button', { name: 'Clock in' }).click();
    const { display } = await waitUntil(() => phone.getDisplays()[0]);
    return { studio, phone, page, display };
}

test('acceptance 1: Clock in runs the timer and starts the Lock Screen display (drawing it needs a device)', async () => {
    const { studio, page, display } = await clockInAsEngineer();

    const firstTimerText = await page.getByRole('timer').textContent();
    await expect.poll(() => page.getByRole('timer').textContent(), { timeout: 20_000 }).not.toBe(firstTimerText);
    const [shift] = await studio.engineer.listRecords(shiftList);
    expect(display).toMatchObject({
        shiftId: shift.id,
        content: { studioName: 'Harbor Lane Studios', clockInMs: Date.parse(shift.clockIn), endLabel: 'End' },
    });
});

test('acceptance 2: End closes the shift while the app is closed (the tap itself needs a device)', async () => {
    const { studio, phone, page, display } = await clockInAsEngineer();
    await Promise.all([page.close(), phone.closeApp()]);
    const engineerRow = (await openToday(studio.manager)).getByText('Mara Quill');
    await engineerRow.waitFor();

    await sendClockOutRequest(display.request, server.clock.getNow(), studio.engineer.token);

    await expect.poll(() => engineerRow.count(), { timeout: 20_000 }).toBe(0);
    expect(await studio.manager.listRecords(shiftList)).toMatchObject([
        { clockOut: expect.any(String), source: 'lockscreen' },
    ]);
});
