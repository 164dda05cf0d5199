import { formatDuration, isSessionActive, sumOverlapMs, type Interval, type Room, type Session } from '@cuelamp/core';
import { scheduleText } from '@/text/schedule';

export interface RoomSessions {
    room: Room;
    sessions: Session[];
}

/** Keeps the order of `rooms`. An archived room is included only when it has one of `sessions`. */
export function groupSessionsByRoom(rooms: Room[], sessions: Session[]): RoomSessions[] {
    return rooms
        .map((room) => ({ room, sessions: sessions.filter(({ roomId }) => roomId === room.id) }))
        .filter((group) => !group.room.archived || group.sessions.length > 0);
}

/** "4h booked", counting only the time within `bounds`. Undefined when there is none. */
export function formatBookedDuration(sessions: Session[], bounds: Interval): string | undefined {
    const durationMs = sumOverlapMs(sessions.filter(isSessionActive), bounds);
    return durationMs > 0 ? scheduleText.bookedDuration(formatDuration(durationMs)) : undefined;
}
