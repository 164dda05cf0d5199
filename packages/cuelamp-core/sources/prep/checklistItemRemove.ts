import { defineEdit } from '../edits/edit';
import { nameSchema } from '../fields';
import { Refusal } from '../refusal';
import { allowEveryMember } from '../team/permissions';
import type { ChecklistItem } from './checklist';
import { CHECKLIST_PATH, checklistKeySchema, findItemByText, getEditableChecklist } from './checklistRules';

export function isChecklistItemRemovable({ isFromTemplate, done }: ChecklistItem): boolean {
    return !isFromTemplate && !done;
}

export const checklistItemRemoveEdit = defineEdit({
    name: 'checklist.removeItem',
    title: 'Remove a checklist item',
    method: 'POST',
    path: `${CHECKLIST_PATH}/remove-item`,
    input: checklistKeySchema.extend({ text: nameSchema }),
    isAllowed: allowEveryMember,
    *decide({ text, ...key }, { workspaceId }) {
        const { items, clientName, buildChange } = yield* getEditableChecklist(key, workspaceId);
        const item = findItemByText(items, text);
        if (item && !isChecklistItemRemovable(item)) {
            throw new Refusal(
                'item_not_removable',
                'An item that is ticked or comes from the template can’t be removed.',
            );
        }
        return {
            changes: item ? [buildChange({ items: items.filter((other) => other !== item) })] : [],
            summary: `Remove “${text}” for ${clientName}`,
        };
    },
});
