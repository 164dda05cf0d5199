import { getEarlier } from '../time/instants';
import { isSessionActive, type Session } from './session';

export type RoomState =
    /** "held" means that a tentative session covers the current time. */
    | { kind: 'in_progress' | 'held'; session: Session; until: string }
    /** `until` is the start of the next session, or null when none follows. */
    | { kind: 'free'; until: string | null };

/** `sessions` are those of one room, in any order. */
export function getRoomState(sessions: Session[], now: string): RoomState {
    const remainingSessions = sessions.filter((session) => isSessionActive(session) && session.end > now);
    const session = remainingSessions.find(({ start }) => start <= now);
    if (session) return { kind: session.status === 'tentative' ? 'held' : 'in_progress', session, until: session.end };
    const starts = remainingSessions.map(({ start }) => start);
    return { kind: 'free', until: starts.length > 0 ? starts.reduce(getEarlier) : null };
}
