import { OFFICE_ROLES, type AccessTable } from '../accessTable';

export const table: AccessTable = {
    routes: {
        'GET /v1/account/receipt-consent': 'user',
        'PUT /v1/account/receipt-consent': 'user',
        'DELETE /v1/account/receipt-consent': 'user',
        'GET expenses': OFFICE_ROLES,
        'GET expenses/{id}': OFFICE_ROLES,
        'GET expenses/{id}/history': OFFICE_ROLES,
        'GET expense-categories': OFFICE_ROLES,
        'GET expense-month-total': OFFICE_ROLES,
        'POST expenses': OFFICE_ROLES,
        'PATCH expenses/{id}': OFFICE_ROLES,
        'DELETE expenses/{id}': OFFICE_ROLES,
        'GET receipts': OFFICE_ROLES,
        'GET receipts/{id}': OFFICE_ROLES,
        'GET receipts/{id}/file': OFFICE_ROLES,
        'GET receipts/{id}/preview': OFFICE_ROLES,
        'POST receipts': OFFICE_ROLES,
        'POST receipts/{id}/read': OFFICE_ROLES,
        'POST receipts/{id}/match': OFFICE_ROLES,
        'POST receipts/{id}/expense': OFFICE_ROLES,
        'POST receipts/{id}/unmatch': OFFICE_ROLES,
        'DELETE receipts/{id}': OFFICE_ROLES,
    },
    liveEvents: { expenses: OFFICE_ROLES, receipts: OFFICE_ROLES },
};
