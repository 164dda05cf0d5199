import { checklistType, findRecords } from '@cuelamp/core';
import type { Sample } from '../../../dev/sample';
import type { Scene } from '../scene';

async function getChecklistPath(sample: Sample): Promise<string> {
    const checklists = await sample.read(findRecords(checklistType, { kind: 'arrival' }));
    return `/prep/sessions/${checklists.find(({ notes }) => notes.length > 0)?.sessionId}`;
}

export const scenes: Scene[] = [
    { name: 'sessions', viewer: 'manager', path: '/prep' },
    { name: 'checklist', viewer: 'assistant', path: getChecklistPath },
    { name: 'templates', viewer: 'manager', path: '/prep/templates' },
    { name: 'empty', viewer: 'emptyStudioOwner', path: '/prep' },
    { name: 'empty-template', viewer: 'emptyStudioOwner', path: '/prep/templates' },
];
