import type { Booking, Checklist, ChecklistTemplate, Client, Room, Session } from '@cuelamp/core';

declare module '../../storage/database' {
    interface Tables {
        rooms: RecordRow<Room>;
        clients: RecordRow<Client>;
        bookings: RecordRow<Booking>;
        sessions: RecordRow<Session>;
        checklistTemplates: RecordRow<ChecklistTemplate>;
        checklists: RecordRow<Checklist>;
    }
}
