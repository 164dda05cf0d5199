import { z } from 'zod';
import { defineEdit } from '../edits/edit';
import { idSchema, instantSchema, noteSchema } from '../fields';
import { formatCount } from '../plural';
import { createDuplicateIdRefusal, createRecord, updateRecord, type Change } from '../records/changes';
import { findRecord } from '../records/reads';
import { getEarlier } from '../time/instants';
import { bookingType } from './booking';
import { clientInputSchema, clientType, createClientRecord, type Client } from './client';
import { describeSession, sessionType } from './session';
import {
    assertSlotAvailable,
    canEditSchedule,
    createRoomConflictRefusal,
    getBookableRoom,
    getEligibleEngineer,
} from './sessionRules';
import { findSlotConflict } from './slot';

export const MAX_SESSIONS_PER_BOOKING = 200;

/** An existing client keeps its name and contact details, and gains only the details that it lacks. */
function listClientChanges(input: z.output<typeof clientInputSchema>, existing: Client | undefined): Change[] {
    if (!existing) return [createClientRecord(input)];
    const email = existing.email ?? input.email ?? null;
    const phone = existing.phone ?? input.phone ?? null;
    const isUnchanged = email === existing.email && phone === existing.phone;
    return isUnchanged ? [] : [updateRecord(clientType, existing, { email, phone })];
}

export const bookingCreateEdit = defineEdit({
    name: 'booking.create',
    title: 'Add a booking',
    method: 'POST',
    path: 'bookings',
    input: z.object({
        id: idSchema,
        client: clientInputSchema,
        sessions: z
            .array(z.object({ id: idSchema, roomId: idSchema, start: instantSchema, end: instantSchema }))
            .min(1, 'Add at least one session.')
            .max(MAX_SESSIONS_PER_BOOKING, `A booking can have at most ${MAX_SESSIONS_PER_BOOKING} sessions.`),
        engineerId: idSchema.nullable().default(null),
        status: z.enum(['tentative', 'confirmed']).default('tentative'),
        notes: noteSchema.default(''),
    }),
    isAllowed: canEditSchedule,
    *decide({ id, client, sessions, engineerId, status, notes }, { timezone }) {
        if (yield* findRecord(bookingType, id)) throw createDuplicateIdRefusal();
        for (const [index, session] of sessions.entries()) {
            yield* assertSlotAvailable(session, timezone);
            const conflict = findSlotConflict(session, sessions.slice(0, index));
            if (conflict) throw createRoomConflictRefusal(conflict, timezone);
        }
        for (const roomId of new Set(sessions.map((session) => session.roomId))) yield* getBookableRoom(roomId);
        if (engineerId) yield* getEligibleEngineer(engineerId);

        const existingClient = yield* findRecord(clientType, client.id);
        const clientName = existingClient?.name ?? client.name;
        const sharedFields = { bookingId: id, clientId: client.id, clientName, engineerId, status, notes };
        const start = sessions.map((session) => session.start).reduce(getEarlier);
        const laterSessions = sessions.length > 1 ? `, and ${formatCount(sessions.length - 1, 'more session')}` : '';
        return {
            changes: [
                ...listClientChanges(client, existingClient),
                createRecord(bookingType, { id, clientId: client.id }),
                ...sessions.map((session) => createRecord(sessionType, { ...session, ...sharedFields })),
            ],
            summary: `Book ${describeSession({ clientName, start }, timezone)}${laterSessions}`,
        };
    },
});
