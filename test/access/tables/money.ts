import { OFFICE_ROLES, OWNER_AND_MANAGER, type AccessTable } from '../accessTable';

export const table: AccessTable = {
    routes: {
        'GET invoices': OFFICE_ROLES,
        'GET invoices/{id}': OFFICE_ROLES,
        'GET invoices/{id}/pdf': OFFICE_ROLES,
        'POST invoices': OWNER_AND_MANAGER,
        'PATCH invoices/{id}': OWNER_AND_MANAGER,
        'POST invoices/{id}/send': OWNER_AND_MANAGER,
        'POST invoices/{id}/void': OWNER_AND_MANAGER,
        'POST invoices/{id}/remind': OFFICE_ROLES,
        'GET payments': OFFICE_ROLES,
        'GET payments/{id}': OFFICE_ROLES,
        'POST payments': OFFICE_ROLES,
        'POST payments/{id}/reverse': OWNER_AND_MANAGER,
        'GET payment-totals': OWNER_AND_MANAGER,
        'GET unbilled-bookings': OWNER_AND_MANAGER,
    },
    liveEvents: { invoices: OFFICE_ROLES, payments: OFFICE_ROLES },
};
