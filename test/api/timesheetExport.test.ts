import { randomUUID } from 'node:crypto';
import { shiftClockInEdit, shiftVoidEdit, timesheetExportDownload } from '@cuelamp/core';
import { expect } from 'vitest';
import { createStudioAt, test } from '../support/apiTest';
import { punchShift } from '../support/shiftFixtures';

const NOW = '2027-03-15T12:00:00Z';
const WEEK = { from: '2027-03-08', to: '2027-03-14' };

async function exportLines({ manager }, input = {}) {
    const response = await manager.download(timesheetExportDownload, { ...WEEK, ...input });
    return (await response.text()).trimEnd().split('\r\n');
}

test('a shift is exported with studio times, decimal hours and its clock change', async ({ server }) => {
    const studio = await createStudioAt(server, NOW);
    await punchShift(studio, studio.engineer, '2027-03-13T22:00-05:00', '2027-03-14T06:00-04:00');

    expect(await exportLines(studio)).toEqual([
        'Name,Role,Date,Clock in,Clock out,Hours,Notes',
        'Mara Quill,Engineer,2027-03-13,2027-03-13 22:00,2027-03-14 06:00,7.00,Clocks went forward 1h',
    ]);
});

test('a name that starts with = stays text', async ({ server }) => {
    const studio = await createStudioAt(server, NOW);
    await punchShift(studio, await studio.createMember('assistant', '=2+3'), '2027-03-09T15:00Z', '2027-03-09T16:00Z');

    expect((await exportLines(studio))[1]).toMatch(/^'=2\+3,Assistant,/);
});

test('totals count the shifts that began on the first through the last day', async ({ server }) => {
    const studio = await createStudioAt(server, NOW);
    await punchShift(studio, studio.engineer, '2027-03-07T23:00-05:00', '2027-03-08T00:00-05:00');
    await punchShift(studio, studio.engineer, '2027-03-08T00:00-05:00', '2027-03-08T01:20-05:00');
    await punchShift(studio, studio.engineer, '2027-03-14T23:59-04:00', '2027-03-15T02:09-04:00');
    await punchShift(studio, studio.engineer, '2027-03-15T03:00-04:00', '2027-03-15T04:00-04:00');

    expect(await exportLines(studio, { layout: 'totals' })).toEqual([
        'Name,Role,From,To,Shifts,Hours,Notes',
        'Mara Quill,Engineer,2027-03-08,2027-03-14,2,3.50,',
    ]);
});

test('an open shift is listed without hours', async ({ server }) => {
    const studio = await createStudioAt(server, NOW);
    await punchShift(studio, studio.engineer, '2027-03-14T18:00-04:00');

    expect((await exportLines(studio))[1]).toBe(
        'Mara Quill,Engineer,2027-03-14,2027-03-14 18:00,,,"Still open, not counted"',
    );
});

test('an offline punch is noted with the time that it arrived', async ({ server }) => {
    const studio = await createStudioAt(server, NOW);
    await studio.engineer.sendEdit(
        shiftClockInEdit,
        { id: randomUUID(), source: 'app' },
        { editedAt: '2027-03-14T22:00:00Z' },
    );

    expect((await exportLines(studio))[1]).toContain('Clock-in synced 2027-03-15 08:00');
});

test('a voided shift is left out', async ({ server }) => {
    const studio = await createStudioAt(server, NOW);
    const id = await punchShift(studio, studio.engineer, '2027-03-14T18:00-04:00');
    await studio.manager.sendEdit(shiftVoidEdit, { id, reason: 'Tapped by mistake' });

    expect(await exportLines(studio)).toHaveLength(1);
});

test('a reversed range is refused', async ({ studio }) => {
    const response = await studio.manager.download(timesheetExportDownload, { from: WEEK.to, to: WEEK.from });

    expect(response.status).toBe(400);
    expect(await response.json()).toMatchObject({ field: 'to', message: 'The last day can’t be before the first.' });
});
