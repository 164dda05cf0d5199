import { LIMITS } from '../fields';
import { findRecords, type Reading } from '../records/reads';
import { createInvalidInputRefusal, Refusal } from '../refusal';
import { sessionType } from '../schedule/session';
import { formatShortAmount } from './amounts';
import { invoiceType, type Invoice } from './invoice';
import { getInvoiceTotals } from './invoiceTotals';
import { listUnbilledTime, sumMinutesBySession } from './unbilledTime';

export function getTotalsWithinLimit({ lines, taxPercent }: Pick<Invoice, 'lines' | 'taxPercent'>) {
    const totals = getInvoiceTotals(lines, taxPercent);
    if (totals.total > LIMITS.amountCents) {
        const message = `An invoice can total at most ${formatShortAmount(LIMITS.amountCents)}.`;
        throw createInvalidInputRefusal(message, 'lines');
    }
    return totals;
}

/** Refuses `lines` that bill a session twice. Time that the draft's `previousLines` already bill stays allowed. */
export function* assertTimeIsUnbilled(
    { bookingId, lines }: Pick<Invoice, 'bookingId' | 'lines'>,
    previousLines: Invoice['lines'] = [],
): Reading<void> {
    const unbilledTime = listUnbilledTime(
        yield* findRecords(sessionType, { bookingId }),
        yield* findRecords(invoiceType, { bookingId }),
    );
    const billedMinutes = sumMinutesBySession(lines);
    const previousMinutes = sumMinutesBySession(previousLines);
    for (const { description, sessionTime } of lines) {
        if (!sessionTime) continue;
        const { sessionId } = sessionTime;
        const addedMinutes = (billedMinutes.get(sessionId) ?? 0) - (previousMinutes.get(sessionId) ?? 0);
        const unbilledMinutes = unbilledTime.find(({ session }) => session.id === sessionId)?.minutes ?? 0;
        if (addedMinutes > unbilledMinutes) {
            const message = `“${description}” is already on another invoice, or its session has changed. Remove that line, or start again from the booking.`;
            throw new Refusal('time_already_billed', message, { field: 'lines' });
        }
    }
}
