import { EVERY_ROLE, OFFICE_ROLES, OWNER_AND_MANAGER, type AccessTable } from '../accessTable';

export const table: AccessTable = {
    routes: {
        'GET rooms': EVERY_ROLE,
        'GET rooms/{id}': EVERY_ROLE,
        'GET rooms/{id}/history': EVERY_ROLE,
        'POST rooms': OWNER_AND_MANAGER,
        'PATCH rooms/{id}': OWNER_AND_MANAGER,
        'POST rooms/reorder': OWNER_AND_MANAGER,
        'GET clients': OFFICE_ROLES,
        'GET clients/{id}': OFFICE_ROLES,
        'POST clients': OFFICE_ROLES,
        'PATCH clients/{id}': OFFICE_ROLES,
        'GET bookings': OFFICE_ROLES,
        'GET bookings/{id}': OFFICE_ROLES,
        'POST bookings': OFFICE_ROLES,
        'GET sessions': EVERY_ROLE,
        'GET sessions/{id}': EVERY_ROLE,
        'GET sessions/{id}/history': EVERY_ROLE,
        'PATCH sessions/{id}': OFFICE_ROLES,
        'POST sessions/{id}/confirm': OFFICE_ROLES,
        'POST sessions/{id}/reschedule': OFFICE_ROLES,
        'POST sessions/{id}/extend': OFFICE_ROLES,
        'POST sessions/{id}/assign': OFFICE_ROLES,
        'POST sessions/{id}/cancel': OFFICE_ROLES,
    },
    liveEvents: { rooms: EVERY_ROLE, clients: OFFICE_ROLES, bookings: OFFICE_ROLES, sessions: EVERY_ROLE },
};
