import { randomUUID } from 'node:crypto';
import {
    addDays,
    addMinutes,
    bookingCreateEdit,
    bookingType,
    createClientRecord,
    createRecord,
    deriveId,
    resolveLocalTime,
    roomCreateEdit,
    sessionAssignEdit,
    sessionConfirmEdit,
    sessionType,
    type Change,
    type Slot,
} from '@cuelamp/core';
import type { SampleStaffKey, SampleStudio } from './team';

const ROOMS = [
    { name: 'Room A', hourlyRate: 10_000 },
    { name: 'Room B', hourlyRate: 7500 },
    { name: 'Booth', hourlyRate: 4500 },
];
const CLIENT_NAMES = [
    'The Paper Kilns',
    'Ines Varga',
    'Low Tide Radio',
    'Northbound Choir',
    'Juno Vale',
    'Okra Street Trio',
    'Marlowe Audio Books',
    'Céleste Aubry',
    'Field Notes Podcast',
    'Static Orchard',
    'Bright Hollow',
];

interface SampleSession {
    clientName: string;
    roomName: string;
    start: string;
    hours: number;
    engineer?: SampleStaffKey;
    isTentative?: boolean;
    notes?: string;
}

/** Sessions placed relative to the current hour, so that one is in progress and several are next at any time of day. */
function listCurrentSessions({ now }: SampleStudio): SampleSession[] {
    const getStart = (hourOffset: number) => addMinutes(`${now.slice(0, 13)}:00:00Z`, hourOffset * 60);
    return [
        {
            clientName: 'Northbound Choir',
            roomName: 'Room B',
            start: getStart(-3),
            hours: 5,
            engineer: 'secondEngineer',
        },
        {
            clientName: 'The Paper Kilns',
            roomName: 'Room A',
            start: getStart(1),
            hours: 2,
            engineer: 'engineer',
            notes: 'Four-piece, tracking live. They bring their own snare and cymbals.',
        },
        { clientName: 'Ines Varga', roomName: 'Room A', start: getStart(3), hours: 2, isTentative: true },
        {
            clientName: 'Low Tide Radio',
            roomName: 'Booth',
            start: getStart(5.5),
            hours: 1.5,
            engineer: 'secondEngineer',
        },
        { clientName: 'Juno Vale', roomName: 'Room B', start: getStart(7), hours: 4, engineer: 'engineer' },
    ];
}

/** A repeating pattern from six months ago to two weeks ahead, clear of the current sessions. */
function listRegularSessions({ now, today, timezone }: SampleStudio): SampleSession[] {
    const sessions: SampleSession[] = [];
    for (let dayOffset = -180; dayOffset <= 14; dayOffset++) {
        for (const [roomIndex, room] of ROOMS.entries()) {
            const seed = (dayOffset + 180) * 7 + roomIndex * 3;
            if (seed % 5 >= (dayOffset < -14 ? 1 : 3)) continue;
            sessions.push({
                clientName: CLIENT_NAMES[seed % CLIENT_NAMES.length] ?? '',
                roomName: room.name,
                start: resolveLocalTime(addDays(today, dayOffset), `${10 + (seed % 6)}:00`, timezone),
                hours: 6 - 2 * roomIndex + (seed % 3),
                engineer: (['engineer', 'secondEngineer', 'manager'] as const)[roomIndex],
                isTentative: dayOffset > 2 && seed % 4 === 0,
            });
        }
    }
    return sessions.filter(({ start }) => start < addMinutes(now, -12 * 60) || start > addMinutes(now, 11 * 60));
}

function toSlot({ roomName, start, hours }: SampleSession): Slot {
    return { roomId: deriveId(roomName), start, end: addMinutes(start, hours * 60) };
}

function buildBooking({ staff }: SampleStudio, session: SampleSession): Change[] {
    const { clientName, engineer, isTentative } = session;
    const booking = { id: randomUUID(), clientId: deriveId(clientName) };
    return [
        createRecord(bookingType, booking),
        createRecord(sessionType, {
            id: randomUUID(),
            bookingId: booking.id,
            clientId: booking.clientId,
            clientName,
            ...toSlot(session),
            engineerId: engineer ? staff[engineer].memberId : null,
            status: isTentative ? 'tentative' : 'confirmed',
            notes: '',
        }),
    ];
}

/** Books, assigns and confirms `session` over the past days, so that it has a history. */
async function bookThroughEdits({ now, staff, runEdit }: SampleStudio, session: SampleSession): Promise<void> {
    const { clientName, engineer, isTentative, notes } = session;
    const id = randomUUID();
    const client = { id: deriveId(clientName), name: clientName };
    const booking = { id: randomUUID(), client, notes, sessions: [{ id, ...toSlot(session) }] };
    await runEdit(staff.frontdesk, bookingCreateEdit, booking, addMinutes(now, -5 * 24 * 60 - 17));
    if (engineer) {
        const assignment = { id, engineerId: staff[engineer].memberId };
        await runEdit(staff.manager, sessionAssignEdit, assignment, addMinutes(now, -3 * 24 * 60 + 95));
    }
    if (!isTentative) await runEdit(staff.frontdesk, sessionConfirmEdit, { id }, addMinutes(now, -2 * 24 * 60 + 41));
}

export async function loadSampleSchedule(studio: SampleStudio): Promise<void> {
    for (const room of ROOMS)
        await studio.runEdit(studio.staff.owner, roomCreateEdit, { id: deriveId(room.name), ...room });
    await studio.writeChanges([
        ...CLIENT_NAMES.map((name, index) =>
            createClientRecord({
                id: deriveId(name),
                name,
                email: `hello@${name.normalize('NFD').replace(/\W/g, '').toLowerCase()}.test`,
                phone: index % 3 === 2 ? null : `(212) 555-01${20 + index * 7}`,
            }),
        ),
        ...listRegularSessions(studio).flatMap((session) => buildBooking(studio, session)),
    ]);
    for (const session of listCurrentSessions(studio)) await bookThroughEdits(studio, session);
}
