import { defineEdit } from '../edits/edit';
import { nameSchema } from '../fields';
import { allowEveryMember } from '../team/permissions';
import { createChecklistItem } from './checklist';
import { appendItem, CHECKLIST_PATH, checklistKeySchema, getEditableChecklist } from './checklistRules';

export const checklistItemAddEdit = defineEdit({
    name: 'checklist.addItem',
    title: 'Add a checklist item',
    method: 'POST',
    path: `${CHECKLIST_PATH}/items`,
    input: checklistKeySchema.extend({ text: nameSchema }),
    isAllowed: allowEveryMember,
    *decide({ text, ...key }, { workspaceId }) {
        const { items, clientName, buildChange } = yield* getEditableChecklist(key, workspaceId);
        return {
            changes: [buildChange({ items: appendItem(items, createChecklistItem(text)) })],
            summary: `Add “${text}” for ${clientName}`,
        };
    },
});
