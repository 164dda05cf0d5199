import { EVERY_ROLE, type AccessTable } from '../accessTable';

export const table: AccessTable = {
    routes: {
        'GET shifts': EVERY_ROLE,
        'GET shifts/{id}': EVERY_ROLE,
        'GET shifts/{id}/history': EVERY_ROLE,
        'POST shifts': EVERY_ROLE,
        'POST shifts/{id}/clock-out': EVERY_ROLE,
    },
    liveEvents: { shifts: EVERY_ROLE },
};
