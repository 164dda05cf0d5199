import {
    addMinutes,
    getRecord,
    memberType,
    sessionAssignEdit,
    sessionCancelEdit,
    sessionConfirmEdit,
    sessionExtendEdit,
    sessionNotesUpdateEdit,
    sessionRescheduleEdit,
    sessionType,
    updateRecord,
} from '@cuelamp/core';
import { describe, expect } from 'vitest';
import { createStudioAt, test } from '../support/apiTest';
import { createInterval, getStudioInstant } from '../support/scheduleInputs';

/** Creates a 14:00–16:00 session in a studio whose clock reads 12:00. */
async function createSchedule(server, status = 'tentative') {
    const studio = await createStudioAt(server, getStudioInstant('12:00'));
    const { id, roomId } = await studio.createSession({
        roomId: await studio.createRoom(),
        status,
        ...createInterval('14:00', '16:00'),
    });
    return {
        studio,
        id,
        roomId,
        sendEdit: studio.frontdesk.sendEdit,
        readSession: () => studio.engineer.getRecord(sessionType, id),
    };
}

/** Expects a 409 with `message` that leaves the session as it was. */
async function expectRefusal({ id, sendEdit, readSession }, edit, input, message) {
    const before = await readSession();
    await expect(sendEdit(edit, { id, ...input })).rejects.toMatchObject({
        status: 409,
        message: expect.stringContaining(message),
    });
    expect(await readSession()).toEqual(before);
}

describe('status', () => {
    test('a confirmed session starts and completes with the clock', async ({ server }) => {
        const { id, sendEdit, readSession } = await createSchedule(server);
        await sendEdit(sessionConfirmEdit, { id });

        const statuses = [];
        for (const time of ['13:59', '14:00', '16:00']) {
            server.clock.setNow(getStudioInstant(time));
            statuses.push((await readSession()).status);
        }

        expect(statuses).toEqual(['confirmed', 'in_progress', 'completed']);
    });

    test('a tentative session never starts by itself', async ({ server }) => {
        const { readSession } = await createSchedule(server);
        server.clock.setNow(getStudioInstant('15:00'));

        expect((await readSession()).status).toBe('tentative');
    });

    test('extending a session that just ended past now resumes it', async ({ server }) => {
        const { id, sendEdit, readSession } = await createSchedule(server, 'confirmed');
        server.clock.setNow(getStudioInstant('16:05'));

        await sendEdit(sessionExtendEdit, { id, end: getStudioInstant('16:30') });

        expect((await readSession()).status).toBe('in_progress');
    });

    test('a cancelled session frees its room', async ({ server }) => {
        const { studio, id, roomId, sendEdit, readSession } = await createSchedule(server);
        const nextSession = await studio.createSession({ roomId, ...createInterval('16:00', '18:00') });
        await sendEdit(sessionCancelEdit, { id: nextSession.id });

        await sendEdit(sessionExtendEdit, { id, end: getStudioInstant('17:00') });

        expect((await readSession()).end).toBe(getStudioInstant('17:00'));
    });
});

describe('refusals', () => {
    test('a tentative session holds its room against an extension', async ({ server }) => {
        const schedule = await createSchedule(server);
        await schedule.studio.createSession({
            roomId: schedule.roomId,
            status: 'tentative',
            ...createInterval('18:00', '20:00'),
        });

        await expectRefusal(schedule, sessionExtendEdit, { end: getStudioInstant('18:15') }, 'Room booked 18:00–20:00');
    });

    test('a change of room is checked against the new room', async ({ server }) => {
        const schedule = await createSchedule(server);
        const roomId = await schedule.studio.createRoom('Room B');
        await schedule.studio.createSession({ roomId, ...createInterval('15:00', '19:00') });

        await expectRefusal(
            schedule,
            sessionRescheduleEdit,
            { roomId, ...createInterval('14:00', '16:00') },
            'Room booked 15:00–19:00',
        );
    });

    test('an end that is not after the start is refused', async ({ server }) => {
        const schedule = await createSchedule(server);
        const message = 'The end must come after the start.';

        await expectRefusal(schedule, sessionRescheduleEdit, createInterval('14:00', '14:00'), message);
        await expectRefusal(schedule, sessionExtendEdit, { end: getStudioInstant('13:00') }, message);
    });

    test('an extension cannot shorten a session', async ({ server }) => {
        await expectRefusal(
            await createSchedule(server),
            sessionExtendEdit,
            { end: getStudioInstant('15:00') },
            'already runs until',
        );
    });

    test('a session longer than 31 days is refused', async ({ server }) => {
        const end = addMinutes(getStudioInstant('14:01'), 31 * 24 * 60);

        await expectRefusal(await createSchedule(server), sessionExtendEdit, { end }, 'at most 31 days');
    });

    test.for(['assistant', 'frontdesk'])('a member with the %s role cannot be assigned', async (role, { server }) => {
        const schedule = await createSchedule(server);

        await expectRefusal(
            schedule,
            sessionAssignEdit,
            { engineerId: schedule.studio[role].memberId },
            'Choose an active engineer, manager or owner.',
        );
    });

    test('a deactivated engineer cannot be assigned', async ({ server }) => {
        const schedule = await createSchedule(server);
        const engineer = await schedule.studio.read(getRecord(memberType, schedule.studio.engineer.memberId));
        await schedule.studio.writeChanges([updateRecord(memberType, engineer, { active: false })]);

        await expect(
            schedule.sendEdit(sessionAssignEdit, { id: schedule.id, engineerId: engineer.id }),
        ).rejects.toThrow('Mara Quill can’t be assigned.');
    });

    test('a cancelled session refuses every edit', async ({ server }) => {
        const schedule = await createSchedule(server, 'cancelled');
        const input = {
            ...createInterval('15:00', '17:00'),
            engineerId: schedule.studio.engineer.memberId,
            notes: 'Piano',
        };

        for (const edit of [
            sessionConfirmEdit,
            sessionRescheduleEdit,
            sessionExtendEdit,
            sessionAssignEdit,
            sessionNotesUpdateEdit,
        ]) {
            await expectRefusal(schedule, edit, input, 'This session was cancelled');
        }
    });
});

describe('concurrent edits', () => {
    const EARLIER = { editedAt: getStudioInstant('11:00') };

    test('a confirmation and an earlier assignment both apply', async ({ server }) => {
        const { studio, id, sendEdit, readSession } = await createSchedule(server);
        await sendEdit(sessionConfirmEdit, { id });

        await studio.manager.sendEdit(sessionAssignEdit, { id, engineerId: studio.owner.memberId }, EARLIER);

        expect(await readSession()).toMatchObject({ status: 'confirmed', engineerId: studio.owner.memberId });
    });

    test('an earlier reschedule that arrives last loses', async ({ server }) => {
        const { studio, id, sendEdit } = await createSchedule(server);
        await sendEdit(sessionRescheduleEdit, { id, ...createInterval('17:00', '19:00') });

        await expect(
            studio.manager.sendEdit(sessionRescheduleEdit, { id, ...createInterval('13:00', '15:00') }, EARLIER),
        ).rejects.toMatchObject({ code: 'superseded' });
    });

    test('a queued extension does not stretch a session that moved to an earlier day', async ({ server }) => {
        const schedule = await createSchedule(server);
        await schedule.sendEdit(sessionRescheduleEdit, {
            id: schedule.id,
            ...createInterval('14:00', '16:00', '2027-06-05'),
        });
        const extension = { end: getStudioInstant('16:30'), expectedStart: getStudioInstant('14:00') };

        await expectRefusal(schedule, sessionExtendEdit, extension, 'has since moved to Sat, Jun 5 at 14:00');
    });
});
