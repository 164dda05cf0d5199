import {
    buildSessionLine,
    canViewMoneyTotals,
    invoiceList,
    listUnbilledTime,
    MINUTE_MS,
    roomList,
    sessionList,
} from '@cuelamp/core';
import { useRecords } from '@/sync/useRecords';
import { useMembership } from '@/sync/WorkspaceProvider';

/** A booking's invoices, and lines for the time that they do not bill. */
export function useBookingBilling(bookingId: string) {
    const membership = useMembership();
    const sessions = useRecords(sessionList, { bookingId });
    const invoices = useRecords(invoiceList, { bookingId });
    const rooms = useRecords(roomList, {});
    const reads = [sessions, invoices, rooms];

    // A partial list of invoices would make billed time look unbilled.
    const isUnbilledTimeKnown = canViewMoneyTotals(membership) && reads.every((read) => read.isComplete);
    const unbilledTime = isUnbilledTimeKnown ? listUnbilledTime(sessions.items, invoices.items) : [];
    return {
        reads,
        invoices,
        clientName: sessions.items[0]?.clientName,
        isUnbilledTimeKnown,
        unbilledDurationMs: unbilledTime.reduce((sum, { minutes }) => sum + minutes * MINUTE_MS, 0),
        unbilledLines: unbilledTime.map((time) => {
            const room = rooms.items.find(({ id }) => id === time.session.roomId);
            return buildSessionLine(time, room, membership.timezone);
        }),
    };
}
