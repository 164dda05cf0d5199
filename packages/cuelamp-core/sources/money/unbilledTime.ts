import { LIMITS } from '../fields';
import type { Room } from '../schedule/room';
import type { Session } from '../schedule/session';
import { formatDate } from '../time/formatting';
import { getDurationMs, MINUTE_MS } from '../time/instants';
import { toLocalDate } from '../time/zones';
import type { Invoice } from './invoice';
import { toHourQuantity, type InvoiceLine } from './invoiceLine';

interface UnbilledTime {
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
