import { z } from 'zod';
import { idSchema, instantSchema, LIMITS, nameSchema, noteSchema } from '../fields';
import { defineList } from '../records/list';
import type { Filter } from '../records/query';
import { baseRecordSchema, defineRecordType } from '../records/recordType';
import { allowEveryMember } from '../team/permissions';
import { formatDateTime } from '../time/formatting';
import { addMilliseconds, DAY_MS } from '../time/instants';

const sessionSchema = baseRecordSchema.extend({
    roomId: idSchema,
    bookingId: idSchema,
    clientId: idSchema,
    clientName: nameSchema,
    start: instantSchema,
    end: instantSchema,
    engineerId: idSchema.nullable(),
    /** "in_progress" and "completed" are never stored: `getSessionStatus` derives them from "confirmed". */
    status: z.enum(['tentative', 'confirmed', 'in_progress', 'completed', 'cancelled']),
    notes: noteSchema,
});
export type Session = z.infer<typeof sessionSchema>;
export type SessionStatus = Session['status'];

export function getSessionStatus(session: Pick<Session, 'status' | 'start' | 'end'>, now: string): SessionStatus {
    if (session.status === 'tentative' || session.status === 'cancelled') return session.status;
    if (now >= session.end) return 'completed';
    return now >= session.start ? 'in_progress' : 'confirmed';
}

/** Every session that is not cancelled holds its room. */
export function isSessionActive({ status }: Pick<Session, 'status'>): boolean {
    return status !== 'cancelled';
}

/** "Ines Varga, Thu, Jan 7 at 16:00", for summaries. */
export function describeSession(
    { clientName, start }: Pick<Session, 'clientName' | 'start'>,
    timezone: string,
): string {
    return `${clientName}, ${formatDateTime(start, timezone)}`;
}

export const sessionType = defineRecordType({
    collection: 'sessions',
    label: 'session',
    schema: sessionSchema,
    getReadFilter: () => ({}),
    presentRecord: (session, { now }) => ({ ...session, status: getSessionStatus(session, now) }),
    canReadHistory: allowEveryMember,
});

/** Selects sessions that overlap [from, to). The lower bound on `start` keeps the index scan independent of history size. */
export function buildSessionOverlapFilter(from: string | undefined, to: string | undefined): Filter<Session> {
    const earliestStart = from && addMilliseconds(from, -LIMITS.sessionDays * DAY_MS);
    return { start: { gte: earliestStart, lt: to }, end: { gt: from } };
}

export const sessionList = defineList({
    recordType: sessionType,
    params: z
        .object({
            from: instantSchema,
            to: instantSchema,
            roomId: idSchema,
            bookingId: idSchema,
            clientId: idSchema,
            engineerId: idSchema,
            order: z.enum(['asc', 'desc']),
        })
        .partial(),
    buildQuery: ({ from, to, roomId, bookingId, clientId, engineerId, order = 'asc' }) => ({
        where: { ...buildSessionOverlapFilter(from, to), roomId, bookingId, clientId, engineerId },
        orderBy: { field: 'start', direction: order },
    }),
});
