import { randomUUID } from 'node:crypto';
import {
    addMinutes,
    bookingCreateEdit,
    clientCreateEdit,
    clientList,
    clientUpdateEdit,
    roomList,
    roomReorderEdit,
    roomUpdateEdit,
    sessionList,
} from '@cuelamp/core';
import { describe, expect } from 'vitest';
import { countRaceStatuses, test } from '../support/apiTest';
import { createBookingInput, createInterval } from '../support/scheduleInputs';

const AFTERNOON = createInterval('14:00', '16:00');

async function createClient(studio, fields) {
    const client = { id: randomUUID(), ...fields };
    await studio.frontdesk.sendEdit(clientCreateEdit, client);
    return client;
}

describe('bookings', () => {
    test('50 racing bookings of one slot leave one session', async ({ studio }) => {
        const slot = { roomId: await studio.createRoom(), ...AFTERNOON };

        const statuses = await countRaceStatuses(50, () =>
            studio.frontdesk.sendEdit(bookingCreateEdit, createBookingInput([slot])),
        );

        expect(statuses).toEqual({ 200: 1, 409: 49 });
        expect(await studio.engineer.listRecords(sessionList)).toMatchObject([{ ...slot, status: 'tentative' }]);
    });

    test('one conflicting session refuses the whole booking', async ({ studio }) => {
        const roomId = await studio.createRoom();
        await studio.createSession({ roomId, ...createInterval('15:00', '17:00', '2027-06-14') });
        const slots = ['2027-06-07', '2027-06-14'].map((date) => ({
            roomId,
            ...createInterval('14:00', '16:00', date),
        }));

        await expect(studio.frontdesk.sendEdit(bookingCreateEdit, createBookingInput(slots))).rejects.toMatchObject({
            status: 409,
            message: 'Room booked 15:00–17:00',
        });
        expect(await studio.frontdesk.listRecords(sessionList)).toHaveLength(1);
        expect(await studio.frontdesk.listRecords(clientList)).toHaveLength(1);
    });

    test('sessions of one booking cannot overlap each other', async ({ studio }) => {
        const roomId = await studio.createRoom();
        const booking = createBookingInput([
            { roomId, ...AFTERNOON },
            { roomId, ...createInterval('15:00', '17:00') },
        ]);

        await expect(studio.frontdesk.sendEdit(bookingCreateEdit, booking)).rejects.toThrow('Room booked 14:00–16:00');
    });

    test('the last minute of a 31-day session still holds the room', async ({ studio }) => {
        const roomId = await studio.createRoom();
        const end = addMinutes(AFTERNOON.start, 1);
        await studio.createSession({ roomId, start: addMinutes(end, -31 * 24 * 60), end });

        await expect(
            studio.frontdesk.sendEdit(bookingCreateEdit, createBookingInput([{ roomId, ...AFTERNOON }])),
        ).rejects.toMatchObject({ code: 'room_booked' });
    });

    test('a booking of more than 200 sessions is refused with the limit', async ({ studio }) => {
        const slots = Array(201).fill({ roomId: await studio.createRoom(), ...AFTERNOON });

        await expect(studio.frontdesk.sendEdit(bookingCreateEdit, createBookingInput(slots))).rejects.toThrow(
            'at most 200 sessions',
        );
    });

    test('a booking cannot name an ineligible engineer', async ({ studio }) => {
        const booking = createBookingInput([{ roomId: await studio.createRoom(), ...AFTERNOON }]);

        await expect(
            studio.frontdesk.sendEdit(bookingCreateEdit, { ...booking, engineerId: studio.assistant.memberId }),
        ).rejects.toMatchObject({ code: 'ineligible_engineer' });
    });

    test('a booking adds only the contact details that an existing client lacks', async ({ studio }) => {
        const { id } = await createClient(studio, { name: 'Juno Vale', email: 'juno@example.test' });
        const client = { id, name: 'juno', email: 'other@example.test', phone: '555-0100' };

        await studio.frontdesk.sendEdit(
            bookingCreateEdit,
            createBookingInput([{ roomId: await studio.createRoom(), ...AFTERNOON }], client),
        );

        expect(await studio.frontdesk.listRecords(clientList)).toMatchObject([
            { name: 'Juno Vale', email: 'juno@example.test', phone: '555-0100' },
        ]);
    });
});

describe('clients', () => {
    test('clients sort without regard to case or accents', async ({ studio }) => {
        for (const name of ['Zola', 'bell hooks', 'Émile', 'Ada']) await createClient(studio, { name });

        const clients = await studio.frontdesk.listRecords(clientList);

        expect(clients.map(({ name }) => name)).toEqual(['Ada', 'bell hooks', 'Émile', 'Zola']);
    });

    test('a search matches the name as people type it, the email and the phone number', async ({ studio }) => {
        const { id } = await createClient(studio, {
            name: 'Céleste O’Neil',
            email: 'mgmt@label.test',
            phone: '555-0142',
        });
        await createClient(studio, { name: 'Juno Vale' });

        for (const search of [' CELESTE  o', "o'neil", 'label.test', '0142']) {
            expect(await studio.frontdesk.listRecords(clientList, { search }), search).toMatchObject([{ id }]);
        }
    });

    test('a blank email clears it and leaves the phone number', async ({ studio }) => {
        const { id } = await createClient(studio, { name: 'Juno Vale', email: 'juno@example.test', phone: '555-0100' });

        await studio.frontdesk.sendEdit(clientUpdateEdit, { id, email: ' ' });

        expect(await studio.frontdesk.listRecords(clientList)).toMatchObject([{ email: null, phone: '555-0100' }]);
    });

    test('a rename reaches the sessions that floor staff read', async ({ studio }) => {
        const { clientId } = await studio.createSession({ roomId: await studio.createRoom() });

        await studio.frontdesk.sendEdit(clientUpdateEdit, { id: clientId, name: 'Kilns' });

        expect(await studio.engineer.listRecords(sessionList)).toMatchObject([{ clientName: 'Kilns' }]);
    });
});

describe('rooms', () => {
    test('a reorder puts rooms that it does not list last', async ({ studio }) => {
        const [first, second, third] = [
            await studio.createRoom('A'),
            await studio.createRoom('B'),
            await studio.createRoom('C'),
        ];

        await studio.manager.sendEdit(roomReorderEdit, { roomIds: [third, second] });

        expect((await studio.engineer.listRecords(roomList)).map(({ id }) => id)).toEqual([third, second, first]);
    });

    test('a room with an upcoming session cannot be archived', async ({ studio }) => {
        const { roomId } = await studio.createSession({ roomId: await studio.createRoom() });

        await expect(studio.manager.sendEdit(roomUpdateEdit, { id: roomId, archived: true })).rejects.toThrow(
            'Room A has 1 upcoming session to move or cancel first.',
        );
    });

    test('an archived room cannot be booked', async ({ studio }) => {
        const roomId = await studio.createRoom();
        await studio.manager.sendEdit(roomUpdateEdit, { id: roomId, archived: true });

        await expect(
            studio.frontdesk.sendEdit(bookingCreateEdit, createBookingInput([{ roomId, ...AFTERNOON }])),
        ).rejects.toMatchObject({ code: 'room_archived' });
    });

    test('floor staff do not see the hourly rate', async ({ studio }) => {
        await studio.manager.sendEdit(roomUpdateEdit, { id: await studio.createRoom(), hourlyRate: 7500 });

        expect(await studio.manager.listRecords(roomList)).toMatchObject([{ hourlyRate: 7500 }]);
        expect(await studio.engineer.listRecords(roomList)).toMatchObject([{ hourlyRate: null }]);
    });
});
