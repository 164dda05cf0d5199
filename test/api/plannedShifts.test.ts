import { randomUUID } from 'node:crypto';
import {
    getRecord,
    memberType,
    plannedShiftCreateEdit,
    plannedShiftDeleteEdit,
    plannedShiftList,
    plannedShiftUpdateEdit,
    plannedWeekCopyEdit,
    updateRecord,
} from '@cuelamp/core';
import { expect } from 'vitest';
import { test } from '../support/apiTest';

const MONDAY = { start: '2027-06-07T14:00:00.000Z', end: '2027-06-07T22:00:00.000Z' };
const NEXT_WEEK = { startDate: '2027-06-14' };

/** Plans `periods` for the engineer and returns the id of the first. */
async function planShifts({ manager, engineer }, ...periods) {
    const shifts = periods.map((period) => ({ id: randomUUID(), ...period }));
    await manager.sendEdit(plannedShiftCreateEdit, { memberId: engineer.memberId, shifts });
    return shifts[0].id;
}

test('floor staff see only their own planned shifts', async ({ studio }) => {
    await planShifts(studio, MONDAY);

    expect(await studio.engineer.listRecords(plannedShiftList)).toMatchObject([MONDAY]);
    expect(await studio.assistant.listRecords(plannedShiftList)).toEqual([]);
});

test('a plan that overlaps another is refused, naming it', async ({ studio }) => {
    await planShifts(studio, MONDAY);

    await expect(planShifts(studio, { start: '2027-06-07T21:00:00Z', end: '2027-06-08T02:00:00Z' })).rejects.toThrow(
        'Mara Quill is already planned for Mon, Jun 7, 10:00–18:00.',
    );
});

test.for([
    ['These shifts overlap each other.', [MONDAY, MONDAY]],
    ['The end must come after the start.', [{ start: MONDAY.end, end: MONDAY.start }]],
    ['A planned shift can be at most 24 hours.', [{ start: MONDAY.start, end: '2027-06-08T14:01:00Z' }]],
])('a bad plan is refused with "%s"', async ([expectedMessage, periods], { studio }) => {
    await expect(planShifts(studio, ...periods)).rejects.toThrow(expectedMessage);
});

test('a planned shift can be handed to another member', async ({ studio }) => {
    const id = await planShifts(studio, MONDAY);

    await studio.manager.sendEdit(plannedShiftUpdateEdit, { id, memberId: studio.assistant.memberId, ...MONDAY });

    expect(await studio.assistant.listRecords(plannedShiftList)).toMatchObject([{ id }]);
});

test('a planned shift can be removed', async ({ studio }) => {
    const id = await planShifts(studio, MONDAY);

    await studio.manager.sendEdit(plannedShiftDeleteEdit, { id });

    expect(await studio.manager.listRecords(plannedShiftList)).toEqual([]);
});

test('a copied week keeps its wall-clock times across a clock change', async ({ studio }) => {
    await planShifts(studio, { start: '2027-03-08T10:00:00-05:00', end: '2027-03-08T18:00:00-05:00' });

    const { changes } = await studio.manager.sendEdit(plannedWeekCopyEdit, { startDate: '2027-03-15' });

    expect(changes).toMatchObject([{ record: { start: '2027-03-15T14:00:00.000Z', end: '2027-03-15T22:00:00.000Z' } }]);
});

test('a copied end of 02:30 becomes 03:30 on the night that skips it', async ({ studio }) => {
    await planShifts(studio, { start: '2027-03-06T20:00:00-05:00', end: '2027-03-07T02:30:00-05:00' });

    const { changes } = await studio.manager.sendEdit(plannedWeekCopyEdit, { startDate: '2027-03-08' });

    expect(changes).toMatchObject([{ record: { end: '2027-03-14T07:30:00.000Z' } }]);
});

test('copying a week twice adds nothing the second time', async ({ studio }) => {
    await planShifts(studio, MONDAY);
    await studio.manager.sendEdit(plannedWeekCopyEdit, NEXT_WEEK);

    await expect(studio.manager.sendEdit(plannedWeekCopyEdit, NEXT_WEEK)).rejects.toMatchObject({
        code: 'nothing_to_copy',
    });

    expect(await studio.manager.listRecords(plannedShiftList)).toHaveLength(2);
});

test('copying a week skips a deactivated member', async ({ studio }) => {
    await planShifts(studio, MONDAY);
    const { memberId } = studio.assistant;
    await studio.manager.sendEdit(plannedShiftCreateEdit, { memberId, shifts: [{ id: randomUUID(), ...MONDAY }] });
    const engineer = await studio.read(getRecord(memberType, studio.engineer.memberId));
    await studio.writeChanges([updateRecord(memberType, engineer, { active: false })]);

    const { changes } = await studio.manager.sendEdit(plannedWeekCopyEdit, NEXT_WEEK);

    expect(changes).toMatchObject([{ record: { memberId } }]);
});
