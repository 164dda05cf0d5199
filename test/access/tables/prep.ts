import { EVERY_ROLE, OWNER_AND_MANAGER, type AccessTable } from '../accessTable';

export const table: AccessTable = {
    routes: {
        'GET checklist-templates': EVERY_ROLE,
        'GET checklist-templates/{id}': EVERY_ROLE,
        'POST checklist-templates': OWNER_AND_MANAGER,
        'GET checklists': EVERY_ROLE,
        'GET checklists/{id}': EVERY_ROLE,
        'POST sessions/{sessionId}/checklists/{kind}/tick': EVERY_ROLE,
        'POST sessions/{sessionId}/checklists/{kind}/items': EVERY_ROLE,
        'POST sessions/{sessionId}/checklists/{kind}/remove-item': EVERY_ROLE,
        'POST sessions/{sessionId}/checklists/{kind}/notes': EVERY_ROLE,
        'DELETE sessions/{sessionId}/checklists/{kind}/notes/{id}': EVERY_ROLE,
    },
    liveEvents: { 'checklist-templates': EVERY_ROLE, checklists: EVERY_ROLE },
};
