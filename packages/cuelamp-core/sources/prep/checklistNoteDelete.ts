import { defineEdit } from '../edits/edit';
import { idSchema } from '../fields';
import { createForbiddenRefusal } from '../refusal';
import { allowEveryMember, isOwnerOrManager, type Actor } from '../team/permissions';
import type { ChecklistNote } from './checklist';
import { CHECKLIST_PATH, checklistKeySchema, getEditableChecklist } from './checklistRules';

export function canDeleteChecklistNote(actor: Actor, note: ChecklistNote): boolean {
    return note.createdBy === actor.memberId || isOwnerOrManager(actor);
}

export const checklistNoteDeleteEdit = defineEdit({
    name: 'checklist.deleteNote',
    title: 'Delete a checklist note',
    method: 'DELETE',
    path: `${CHECKLIST_PATH}/notes/:id`,
    input: checklistKeySchema.extend({ id: idSchema }),
    isAllowed: allowEveryMember,
    *decide({ id, ...key }, { actor, workspaceId }) {
        const { notes, clientName, buildChange } = yield* getEditableChecklist(key, workspaceId);
        const note = notes.find((candidate) => candidate.id === id);
        if (note && !canDeleteChecklistNote(actor, note))
            throw createForbiddenRefusal('You can only delete your own notes.');
        return {
            changes: note ? [buildChange({ notes: notes.filter((other) => other !== note) })] : [],
            summary: `Delete a note for ${clientName}`,
        };
    },
});
