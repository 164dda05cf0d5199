import type { Booking, Client, Room, Session } from '@cuelamp/core';

declare module '../../storage/database' {
    interface Tables {
        rooms: RecordRow<Room>;
        clients: RecordRow<Client>;
        bookings: RecordRow<Booking>;
        sessions: RecordRow<Session>;
    }
}
