import { z } from 'zod';
import { defineWorkspaceEndpoint } from '../api/endpoint';
import { idSchema, instantSchema, LIMITS } from '../fields';
import { findRecords, type Reading } from '../records/reads';
import type { Room } from '../schedule/room';
import { sessionType, type Session } from '../schedule/session';
import { formatDate } from '../time/formatting';
import { addMilliseconds, DAY_MS, getDurationMs, MINUTE_MS } from '../time/instants';
import { toLocalDate } from '../time/zones';
import { canViewMoneyTotals } from './access';
import { invoiceType, type Invoice } from './invoice';
import { toHourQuantity, type InvoiceLine } from './invoiceLine';

/** `readUnbilledBookings` covers sessions that start within this many days before or after now. */
export const UNBILLED_WINDOW_DAYS = 90;

export interface UnbilledTime {
    session: Session;
    minutes: number;
    /** An invoice already bills the rest of the session. */
    isExtension: boolean;
}

/** Returns the minutes that `lines` bill, by session id. */
export function sumMinutesBySession(lines: InvoiceLine[]): Map<string, number> {
    const billedMinutes = new Map<string, number>();
    for (const { sessionId, minutes } of lines.flatMap(({ sessionTime }) => sessionTime ?? [])) {
        billedMinutes.set(sessionId, (billedMinutes.get(sessionId) ?? 0) + minutes);
    }
    return billedMinutes;
}

/** Returns the time of `sessions` that no line bills. Drafts count as billing; void invoices do not. */
export function listUnbilledTime(sessions: Session[], invoices: Pick<Invoice, 'status' | 'lines'>[]): UnbilledTime[] {
    const lines = invoices.filter(({ status }) => status !== 'void').flatMap((invoice) => invoice.lines);
    const billedMinutes = sumMinutesBySession(lines);
    return sessions
        .filter(({ status }) => status !== 'cancelled')
        .map((session) => ({
            session,
            minutes:
                Math.floor(getDurationMs(session.start, session.end) / MINUTE_MS) -
                (billedMinutes.get(session.id) ?? 0),
            isExtension: billedMinutes.has(session.id),
        }))
        .filter(({ minutes }) => minutes > 0);
}

export function buildSessionLine(
    { session, minutes, isExtension }: UnbilledTime,
    room: Pick<Room, 'name' | 'hourlyRate'> | undefined,
    timezone: string,
): InvoiceLine {
    const suffix = `, ${formatDate(toLocalDate(session.start, timezone), 'monthDay')}${isExtension ? ', extra time' : ''}`;
    const fitsLimit = room !== undefined && room.name.length + suffix.length <= LIMITS.nameLength;
    return {
        description: (fitsLimit ? room.name : 'Studio time') + suffix,
        quantity: toHourQuantity(minutes),
        unitPrice: room?.hourlyRate ?? 0,
        sessionTime: { sessionId: session.id, minutes },
    };
}

const unbilledBookingSchema = z.object({
    /** The booking id. */
    id: idSchema,
    clientName: z.string(),
    /** The start of the earliest session with unbilled time. */
    start: instantSchema,
    sessionCount: z.int(),
    minutes: z.int(),
});
export type UnbilledBooking = z.infer<typeof unbilledBookingSchema>;

export const unbilledBookingsEndpoint = defineWorkspaceEndpoint({
    title: 'List the bookings with time that is not billed yet',
    method: 'GET',
    path: 'unbilled-bookings',
    input: z.object({}),
    output: z.object({ items: z.array(unbilledBookingSchema), nextCursor: z.null() }),
    isAllowed: canViewMoneyTotals,
    dependsOn: [sessionType, invoiceType],
});

/** Returns bookings in order of `start`. */
export function* readUnbilledBookings(now: string): Reading<UnbilledBooking[]> {
    const windowMs = UNBILLED_WINDOW_DAYS * DAY_MS;
    const sessions = yield* findRecords(
        sessionType,
        { start: { gte: addMilliseconds(now, -windowMs), lt: addMilliseconds(now, windowMs) } },
        { orderBy: { field: 'start', direction: 'asc' } },
    );
    const invoices = yield* findRecords(invoiceType, { bookingId: { in: sessions.map(({ bookingId }) => bookingId) } });

    const bookings = new Map<string, UnbilledBooking>();
    for (const { session, minutes } of listUnbilledTime(sessions, invoices)) {
        const { bookingId: id, clientName, start } = session;
        const booking = bookings.get(id) ?? { id, clientName, start, sessionCount: 0, minutes: 0 };
        bookings.set(id, { ...booking, sessionCount: booking.sessionCount + 1, minutes: booking.minutes + minutes });
    }
    return [...bookings.values()];
}
