import type { Session } from '../schedule/session';
import { toLocalDate } from '../time/zones';
import type { PlannedShift } from './plannedShift';

/** A period in which a member is expected at the studio. */
export interface ExpectedShift {
    /** The id of the planned shift or of the session. */
    id: string;
    memberId: string;
    start: string;
    end: string;
    /** False when it stands for a session, whose `end` is not a planned end of the shift. */
    isPlanned: boolean;
}

export function compareByStart(left: { start: string }, right: { start: string }): number {
    return Date.parse(left.start) - Date.parse(right.start);
}

/** Returns the member's planned shifts and, for each day without one, their first assigned session, ordered by start. */
export function listExpectedShifts(
    memberId: string,
    plannedShifts: Pick<PlannedShift, 'id' | 'memberId' | 'start' | 'end'>[],
    sessions: Pick<Session, 'id' | 'engineerId' | 'status' | 'start' | 'end'>[],
    timezone: string,
): ExpectedShift[] {
    const expectedShifts = plannedShifts
        .filter((plannedShift) => plannedShift.memberId === memberId)
        .map(({ id, start, end }) => ({ id, memberId, start, end, isPlanned: true }));
    const coveredDates = new Set(expectedShifts.map(({ start }) => toLocalDate(start, timezone)));
    const assignedSessions = sessions
        .filter(({ engineerId, status }) => engineerId === memberId && status !== 'cancelled')
        .sort(compareByStart);

    for (const { id, start, end } of assignedSessions) {
        const date = toLocalDate(start, timezone);
        const isDuringPlannedShift = expectedShifts.some(
            (shift) => shift.isPlanned && shift.start <= start && start < shift.end,
        );
        if (coveredDates.has(date) || isDuringPlannedShift) continue;
        coveredDates.add(date);
        expectedShifts.push({ id, memberId, start, end, isPlanned: false });
    }
    return expectedShifts.sort(compareByStart);
}
