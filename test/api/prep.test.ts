import { randomUUID } from 'node:crypto';
import {
    checklistItemAddEdit,
    checklistItemRemoveEdit,
    checklistItemTickEdit,
    checklistList,
    checklistNoteAddEdit,
    checklistNoteDeleteEdit,
    checklistTemplateSaveEdit,
    sessionCancelEdit,
    sessionRescheduleEdit,
} from '@cuelamp/core';
import { describe, expect } from 'vitest';
import { countRaceStatuses, createStudioAt, test } from '../support/apiTest';
import { createInterval, getStudioInstant } from '../support/scheduleInputs';

/** Creates an arrival template and a session in a studio whose clock reads 12:00. */
async function createPrep(server, items = ['Power up', 'Line check']) {
    const studio = await createStudioAt(server, getStudioInstant('12:00'));
    const session = await studio.createSession({ roomId: await studio.createRoom() });
    await studio.manager.sendEdit(checklistTemplateSaveEdit, { kind: 'arrival', items });
    const key = { sessionId: session.id, kind: 'arrival' };
    return {
        ...studio,
        key,
        setItemDone: (member, text, done, time = '12:00') =>
            member.sendEdit(checklistItemTickEdit, { ...key, text, done }, { editedAt: getStudioInstant(time) }),
        readChecklist: async () => (await studio.assistant.listRecords(checklistList, { sessionId: session.id }))[0],
    };
}

describe('ticks', () => {
    test('20 racing first ticks make one list with every tick', async ({ server }) => {
        const items = Array.from({ length: 20 }, (_, index) => `Item ${index}`);
        const { assistant, setItemDone } = await createPrep(server, items);

        const statuses = await countRaceStatuses(20, (index) => setItemDone(assistant, items[index], true));

        expect(statuses).toEqual({ 200: 20 });
        expect(await assistant.listRecords(checklistList)).toMatchObject([
            { items: items.map((text) => ({ text, done: true })) },
        ]);
    });

    test('an item keeps who ticked it first, and the time of that tap', async ({ server }) => {
        const { assistant, engineer, setItemDone, readChecklist } = await createPrep(server);

        await setItemDone(assistant, 'Power up', true, '11:05');
        await setItemDone(engineer, 'Power up', true, '11:30');

        expect((await readChecklist()).items[0]).toMatchObject({
            doneBy: assistant.memberId,
            doneAt: getStudioInstant('11:05'),
        });
    });

    test('an untick clears who and when', async ({ server }) => {
        const { assistant, setItemDone, readChecklist } = await createPrep(server);
        await setItemDone(assistant, 'Power up', true);

        await setItemDone(assistant, 'Power up', false);

        expect((await readChecklist()).items[0]).toMatchObject({ done: false, doneBy: null, doneAt: null });
    });

    test('an earlier tick that arrives after an untick loses', async ({ server }) => {
        const { assistant, engineer, setItemDone } = await createPrep(server);
        await setItemDone(engineer, 'Power up', false, '11:30');

        await expect(setItemDone(assistant, 'Power up', true, '11:05')).rejects.toMatchObject({ code: 'superseded' });
    });

    test('a tick from a stale template is kept as its own item', async ({ server }) => {
        const { assistant, setItemDone, readChecklist } = await createPrep(server);

        await setItemDone(assistant, 'Warm up the tape machine', true);

        expect((await readChecklist()).items).toMatchObject([
            { done: false },
            { done: false },
            { text: 'Warm up the tape machine', done: true },
        ]);
    });

    test('the checklist of a cancelled session refuses a tick', async ({ server }) => {
        const { assistant, manager, key, setItemDone } = await createPrep(server);
        await manager.sendEdit(sessionCancelEdit, { id: key.sessionId });

        await expect(setItemDone(assistant, 'Power up', true)).rejects.toMatchObject({ code: 'session_cancelled' });
    });

    test('a started checklist follows its session to a later date', async ({ server }) => {
        const { assistant, manager, key, setItemDone } = await createPrep(server);
        await setItemDone(assistant, 'Power up', true);

        await manager.sendEdit(sessionRescheduleEdit, {
            id: key.sessionId,
            ...createInterval('14:00', '16:00', '2027-07-05'),
        });

        expect(
            await assistant.listRecords(checklistList, { from: getStudioInstant('00:00', '2027-07-01') }),
        ).toMatchObject([key]);
    });
});

describe('items and notes', () => {
    test('an item that differs only in case or spacing is a duplicate', async ({ server }) => {
        const { assistant, key } = await createPrep(server);

        await expect(assistant.sendEdit(checklistItemAddEdit, { ...key, text: 'power  UP' })).rejects.toMatchObject({
            code: 'duplicate_item',
        });
    });

    test('item 501 is refused with the limit', async ({ server }) => {
        const { assistant, key } = await createPrep(
            server,
            Array.from({ length: 500 }, (_, index) => `Item ${index}`),
        );

        await expect(assistant.sendEdit(checklistItemAddEdit, { ...key, text: 'One more' })).rejects.toThrow(
            'at most 500 items',
        );
    });

    test('an added item can be removed', async ({ server }) => {
        const { assistant, key, readChecklist } = await createPrep(server);
        await assistant.sendEdit(checklistItemAddEdit, { ...key, text: 'Tune the piano' });

        await assistant.sendEdit(checklistItemRemoveEdit, { ...key, text: 'Tune the piano' });

        expect((await readChecklist()).items).toHaveLength(2);
    });

    test('a template item cannot be removed', async ({ server }) => {
        const { assistant, key } = await createPrep(server);

        await expect(assistant.sendEdit(checklistItemRemoveEdit, { ...key, text: 'Power up' })).rejects.toMatchObject({
            code: 'item_not_removable',
        });
    });

    test("floor staff cannot delete a colleague's note", async ({ server }) => {
        const { assistant, engineer, key } = await createPrep(server);
        const note = { ...key, id: randomUUID() };
        await assistant.sendEdit(checklistNoteAddEdit, { ...note, text: 'Left-handed drummer' });

        await expect(engineer.sendEdit(checklistNoteDeleteEdit, note)).rejects.toMatchObject({ status: 403 });
    });

    test.for(['assistant', 'manager'])("the %s can delete the assistant's note", async (role, { server }) => {
        const prep = await createPrep(server);
        const note = { ...prep.key, id: randomUUID() };
        await prep.assistant.sendEdit(checklistNoteAddEdit, { ...note, text: 'Left-handed drummer' });

        await prep[role].sendEdit(checklistNoteDeleteEdit, note);

        expect((await prep.readChecklist()).notes).toEqual([]);
    });
});

describe('templates', () => {
    test('editing a template leaves a started list alone', async ({ server }) => {
        const { assistant, manager, setItemDone, readChecklist } = await createPrep(server);
        await setItemDone(assistant, 'Power up', true);
        await manager.sendEdit(checklistTemplateSaveEdit, { kind: 'arrival', items: ['Coffee'] });

        await setItemDone(assistant, 'Line check', true);

        expect((await readChecklist()).items.map(({ text }) => text)).toEqual(['Power up', 'Line check']);
    });

    test("an earlier save that arrives after the template's creation loses", async ({ server }) => {
        const { owner } = await createPrep(server);

        await expect(
            owner.sendEdit(
                checklistTemplateSaveEdit,
                { kind: 'arrival', items: ['Coffee'] },
                { editedAt: getStudioInstant('11:00') },
            ),
        ).rejects.toMatchObject({ code: 'superseded' });
    });

    test('a template cannot list an item twice', async ({ studio }) => {
        await expect(
            studio.manager.sendEdit(checklistTemplateSaveEdit, { kind: 'closeout', items: ['Back up', 'back up'] }),
        ).rejects.toThrow('“back up” is already on this list.');
    });
});
