import { defineEdit } from '../edits/edit';
import { idSchema, noteSchema } from '../fields';
import { createDuplicateIdRefusal } from '../records/changes';
import { Refusal } from '../refusal';
import { allowEveryMember } from '../team/permissions';
import { CHECKLIST_PATH, checklistKeySchema, getEditableChecklist } from './checklistRules';

const MAX_NOTES_PER_CHECKLIST = 100;
const SUMMARY_EXCERPT_LENGTH = 140;

function getExcerpt(text: string): string {
    const characters = [...text];
    return characters.length > SUMMARY_EXCERPT_LENGTH
        ? `${characters.slice(0, SUMMARY_EXCERPT_LENGTH).join('')}…`
        : text;
}

export const checklistNoteAddEdit = defineEdit({
    name: 'checklist.addNote',
    title: 'Add a checklist note',
    method: 'POST',
    path: `${CHECKLIST_PATH}/notes`,
    input: checklistKeySchema.extend({ id: idSchema, text: noteSchema.min(1, 'Write a note first.') }),
    isAllowed: allowEveryMember,
    *decide({ id, text, ...key }, { actor, editedAt, workspaceId }) {
        const { notes, clientName, buildChange } = yield* getEditableChecklist(key, workspaceId);
        if (notes.some((note) => note.id === id)) throw createDuplicateIdRefusal();
        if (notes.length >= MAX_NOTES_PER_CHECKLIST) {
            throw new Refusal('too_many_notes', `A checklist can have at most ${MAX_NOTES_PER_CHECKLIST} notes.`);
        }
        return {
            changes: [buildChange({ notes: [...notes, { id, text, createdBy: actor.memberId, createdAt: editedAt }] })],
            summary: `Add a note for ${clientName}: “${getExcerpt(text)}”`,
        };
    },
});
