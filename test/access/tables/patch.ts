import type { Role } from '@cuelamp/core';
import { EVERY_ROLE, type AccessTable } from '../accessTable';

const PATCH_EDITORS: Role[] = ['owner', 'manager', 'engineer', 'assistant'];

export const table: AccessTable = {
    routes: {
        'GET devices': EVERY_ROLE,
        'GET devices/{id}': EVERY_ROLE,
        'POST devices': PATCH_EDITORS,
        'PATCH devices/{id}': PATCH_EDITORS,
        'DELETE devices/{id}': PATCH_EDITORS,
        'POST devices/{id}/ports': PATCH_EDITORS,
        'GET ports': EVERY_ROLE,
        'GET ports/{id}': EVERY_ROLE,
        'PATCH ports/{id}': PATCH_EDITORS,
        'DELETE ports/{id}': PATCH_EDITORS,
        'POST ports/{id}/disconnect': PATCH_EDITORS,
        'GET connections': EVERY_ROLE,
        'GET connections/{id}': EVERY_ROLE,
        'POST connections': PATCH_EDITORS,
        'PATCH connections': PATCH_EDITORS,
        'GET saved-patches': EVERY_ROLE,
        'GET saved-patches/{id}': EVERY_ROLE,
        'POST saved-patches': PATCH_EDITORS,
        'POST saved-patches/{id}/recall': PATCH_EDITORS,
        'DELETE saved-patches/{id}': PATCH_EDITORS,
        'GET rooms/{id}/patch-sheet': EVERY_ROLE,
    },
    liveEvents: { devices: EVERY_ROLE, ports: EVERY_ROLE, connections: EVERY_ROLE, 'saved-patches': EVERY_ROLE },
};
