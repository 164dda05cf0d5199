import { z } from 'zod';
import { defineWorkspaceEndpoint } from '../api/endpoint';
import { idSchema, instantSchema } from '../fields';
import { createPageSchema } from '../records/list';
import { findRecords, type Reading } from '../records/reads';
import { sessionType } from '../schedule/session';
import { addMilliseconds, DAY_MS } from '../time/instants';
import { canViewMoneyTotals } from './access';
import { invoiceType } from './invoice';
import { listUnbilledTime } from './unbilledTime';

/** `readUnbilledBookings` covers sessions that start within this many days before or after now. */
export const UNBILLED_WINDOW_DAYS = 90;

const unbilledBookingSchema = z.object({
    /** The booking id. */
    id: idSchema,
    clientName: z.string(),
    /** The start of the earliest session with unbilled time. */
    start: instantSchema,
    sessionCount: z.int(),
    minutes: z.int(),
});
type UnbilledBooking = z.infer<typeof unbilledBookingSchema>;

export const unbilledBookingsEndpoint = defineWorkspaceEndpoint({
    title: 'List the bookings with time that is not billed yet',
    method: 'GET',
    path: 'unbilled-bookings',
    input: z.object({}),
    output: createPageSchema(unbilledBookingSchema),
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
