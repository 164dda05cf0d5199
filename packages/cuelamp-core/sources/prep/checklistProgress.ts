import { getSessionStatus, isSessionActive, type Session } from '../schedule/session';
import { addMilliseconds, HOUR_MS } from '../time/instants';
import type { ChecklistItem } from './checklist';
import type { ChecklistKind } from './checklistTemplate';

export interface ChecklistProgress {
    doneCount: number;
    itemCount: number;
    /** False for a list without items. */
    isFinished: boolean;
}

type SessionTimes = Pick<Session, 'status' | 'start' | 'end'>;

export function getChecklistProgress(items: Pick<ChecklistItem, 'done'>[]): ChecklistProgress {
    const doneCount = items.filter(({ done }) => done).length;
    return { doneCount, itemCount: items.length, isFinished: items.length > 0 && doneCount === items.length };
}

/** Returns the list to work on at `now`, or null for a session that is cancelled or ended unconfirmed. */
export function getCurrentChecklistKind(
    session: SessionTimes,
    arrival: ChecklistProgress,
    now: string,
): ChecklistKind | null {
    switch (getSessionStatus(session, now)) {
        case 'cancelled':
            return null;
        case 'tentative':
            return session.end > now ? 'arrival' : null;
        case 'confirmed':
            return 'arrival';
        case 'in_progress':
            return arrival.doneCount < arrival.itemCount ? 'arrival' : 'closeout';
        case 'completed':
            return 'closeout';
    }
}

/** True when `session` starts within an hour of `now` and its arrival list has unticked items. */
export function isSessionUnprepared(session: SessionTimes, arrival: ChecklistProgress, now: string): boolean {
    const startsSoon = session.start > now && session.start <= addMilliseconds(now, HOUR_MS);
    return isSessionActive(session) && startsSoon && arrival.doneCount < arrival.itemCount;
}
