import { EVERY_ROLE, OWNER_AND_MANAGER, type AccessTable } from '../accessTable';

export const table: AccessTable = {
    routes: {
        'GET shifts': EVERY_ROLE,
        'GET shifts/{id}': EVERY_ROLE,
        'GET shifts/{id}/history': EVERY_ROLE,
        'POST shifts': EVERY_ROLE,
        'POST shifts/{id}/clock-out': EVERY_ROLE,
        'PATCH shifts/{id}': OWNER_AND_MANAGER,
        'POST shifts/{id}/void': OWNER_AND_MANAGER,
        'POST members/{memberId}/shifts': OWNER_AND_MANAGER,
        'GET timesheets/export': OWNER_AND_MANAGER,

        'GET shift-corrections': EVERY_ROLE,
        'GET shift-corrections/{id}': EVERY_ROLE,
        'POST shift-corrections': EVERY_ROLE,
        'DELETE shift-corrections/{id}': EVERY_ROLE,
        'POST shift-corrections/{id}/approve': OWNER_AND_MANAGER,
        'POST shift-corrections/{id}/decline': OWNER_AND_MANAGER,

        'GET planned-shifts': EVERY_ROLE,
        'GET planned-shifts/{id}': EVERY_ROLE,
        'POST planned-shifts': OWNER_AND_MANAGER,
        'POST planned-shifts/copy-week': OWNER_AND_MANAGER,
        'PATCH planned-shifts/{id}': OWNER_AND_MANAGER,
        'DELETE planned-shifts/{id}': OWNER_AND_MANAGER,
    },
    // Floor staff receive only their own planned shifts and requests, which the API tests check.
    liveEvents: { shifts: EVERY_ROLE, 'planned-shifts': EVERY_ROLE, 'shift-corrections': EVERY_ROLE },
};
