import { OFFICE_ROLES, OWNER_AND_MANAGER, type AccessTable } from '../accessTable';

export const table: AccessTable = {
    routes: {
        'GET bank/setup': ['owner'],
        'POST bank/connect': ['owner'],
        'POST bank/import': ['owner'],
        'POST bank/disconnect': ['owner'],
        'GET bank-connections': ['owner'],
        'GET bank-connections/{id}': ['owner'],
        'GET bank-accounts': ['owner'],
        'GET bank-accounts/{id}': ['owner'],
        'GET bank/unreconciled-count': OFFICE_ROLES,
        'GET bank-transactions': OFFICE_ROLES,
        'GET bank-transactions/{id}': OFFICE_ROLES,
        'POST bank-transactions/{id}/match': OFFICE_ROLES,
        'POST bank-transactions/{id}/create-expense': OFFICE_ROLES,
        'POST bank-transactions/{id}/exclude': OFFICE_ROLES,
        'POST bank-transactions/{id}/unreconcile': OFFICE_ROLES,
        'GET reports/profit-and-loss': OWNER_AND_MANAGER,
        'GET reports/profit-and-loss.csv': OWNER_AND_MANAGER,
        'GET reports/profit-and-loss.pdf': OWNER_AND_MANAGER,
    },
    liveEvents: { 'bank-connections': ['owner'], 'bank-accounts': ['owner'], 'bank-transactions': OFFICE_ROLES },
};
