import { z } from 'zod';
import { defineEdit, type EditContext } from '../edits/edit';
import { nameSchema } from '../fields';
import { Refusal } from '../refusal';
import { allowEveryMember } from '../team/permissions';
import { createChecklistItem, type ChecklistItem } from './checklist';
import { appendItem, CHECKLIST_PATH, checklistKeySchema, findItemByText, getEditableChecklist } from './checklistRules';

/** An item that is already done keeps the member and time of its first tick. */
function setItemDone(item: ChecklistItem, done: boolean, { actor, editedAt }: EditContext): ChecklistItem {
    if (!done) return { ...item, done, doneBy: null, doneAt: null, editedAt };
    return { ...item, done, doneBy: item.doneBy ?? actor.memberId, doneAt: item.doneAt ?? editedAt, editedAt };
}

export const checklistItemTickEdit = defineEdit({
    name: 'checklist.tickItem',
    title: 'Tick a checklist item',
    method: 'POST',
    path: `${CHECKLIST_PATH}/tick`,
    input: checklistKeySchema.extend({ text: nameSchema, done: z.boolean() }),
    isAllowed: allowEveryMember,
    *decide({ text, done, ...key }, context) {
        const { items, clientName, buildChange } = yield* getEditableChecklist(key, context.workspaceId);
        const summary = `${done ? 'Tick' : 'Untick'} “${text}” for ${clientName}`;
        const item = findItemByText(items, text);

        if (!item) {
            // The sender's template was stale. Appending the item keeps the record of the work.
            const tickedItem = setItemDone(createChecklistItem(text), true, context);
            return { changes: done ? [buildChange({ items: appendItem(items, tickedItem) })] : [], summary };
        }
        if (item.editedAt && item.editedAt >= context.editedAt && item.done === done) return { changes: [], summary };
        if (item.editedAt && item.editedAt > context.editedAt) {
            throw new Refusal('superseded', 'Someone changed this item after you did, so their change stands.');
        }
        const updatedItems = items.map((other) => (other === item ? setItemDone(item, done, context) : other));
        return { changes: [buildChange({ items: updatedItems })], summary };
    },
});
