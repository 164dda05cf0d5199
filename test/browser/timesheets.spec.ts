import { readFile } from 'node:fs/promises';
import { plannedShiftList } from '@cuelamp/core';
import { expect, getVisibleText, test } from '../support/browserTest';
import { createStudioAtMonday, punchShift, toMondayInstant } from '../support/shiftFixtures';

test("an approved request changes the member's hours and shows the earlier times", async ({ server, openApp }) => {
    const studio = await createStudioAtMonday(server, '20:00');
    await punchShift(studio, studio.engineer, toMondayInstant('10:00'), toMondayInstant('15:00'));
    const engineerPage = await openApp(studio.engineer, '/timesheets?week=2027-06-07');
    await engineerPage.getByRole('button', { name: /10:00–15:00/ }).click();
    await engineerPage.getByRole('button', { name: 'Ask for a correction' }).click();
    await engineerPage.getByLabel('Clock-out time').fill('17:30');
    await engineerPage.getByLabel('Reason').fill('Stayed for the bounce');
    await engineerPage.getByRole('button', { name: 'Send request' }).click();

    const managerPage = await openApp(studio.manager);
    await managerPage.getByRole('button', { name: 'Review: Mara Quill asks for a correction' }).click();
    await managerPage.getByRole('button', { name: 'Approve' }).click();

    await engineerPage.getByRole('button', { name: /10:00–17:30 Edited 7h 30m/ }).click();
    await expect(engineerPage.getByText('Before: Mon, Jun 7 · 10:00–15:00')).toBeVisible();
});

test('a clashing missed shift is refused and the form keeps what was typed', async ({ server, openApp }) => {
    const studio = await createStudioAtMonday(server, '20:00');
    await punchShift(studio, studio.engineer, toMondayInstant('10:00'), toMondayInstant('15:00'));
    const page = await openApp(studio.manager, `/timesheets/${studio.engineer.memberId}?week=2027-06-07`);
    await expect(getVisibleText(page, '10:00–15:00')).toBeVisible();

    await page.getByRole('button', { name: 'Add a missed shift' }).click();
    await page.getByLabel('Clock-in date').fill('2027-06-07');
    await page.getByLabel('Clock-in time').fill('14:00');
    await page.getByLabel('Reason').fill('Covered the afternoon');
    await page.getByRole('button', { name: 'Save' }).click();

    await expect(page.getByText('This overlaps the shift on Mon, Jun 7, 10:00–15:00.')).toBeVisible();
    await expect(page.getByLabel('Reason')).toHaveValue('Covered the afternoon');
});

test('a manager plans two overnight shifts and copies them to the next week', async ({ server, openApp }) => {
    const studio = await createStudioAtMonday(server, '09:00');
    const page = await openApp(studio.manager, '/timesheets?view=plan&week=2027-06-07');

    await page.getByRole('button', { name: 'Plan a shift' }).click();
    await page.getByRole('radio', { name: 'Mara Quill' }).click();
    await page.getByRole('checkbox', { name: 'Tuesday, June 8' }).click();
    await page.getByLabel('Start', { exact: true }).fill('20:00');
    await page.getByLabel('End', { exact: true }).fill('02:00');
    await page.getByRole('button', { name: 'Save' }).click();
    await page.getByRole('button', { name: 'Next week' }).click();
    await page.getByRole('button', { name: 'Copy last week' }).click();
    await page.getByRole('button', { name: 'Copy', exact: true }).click();

    await expect
        .poll(async () => (await studio.engineer.listRecords(plannedShiftList)).map(({ end }) => end))
        .toEqual(['08', '09', '15', '16'].map((day) => `2027-06-${day}T06:00:00.000Z`));
});

test('a manager downloads the week as CSV', async ({ server, openApp }) => {
    const studio = await createStudioAtMonday(server, '20:00');
    await punchShift(studio, studio.engineer, toMondayInstant('10:00'), toMondayInstant('15:15'));
    const page = await openApp(studio.manager, '/timesheets?week=2027-06-07');
    const download = page.waitForEvent('download');

    await page.getByRole('button', { name: 'Export for payroll' }).click();
    await page.getByRole('radio', { name: 'Person' }).click();
    await page.getByRole('button', { name: 'Export CSV' }).click();

    expect(await readFile(await (await download).path(), 'utf8')).toContain(
        'Mara Quill,Engineer,2027-06-07,2027-06-13,1,5.25',
    );
});
