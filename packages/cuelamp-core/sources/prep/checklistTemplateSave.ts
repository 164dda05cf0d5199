import { z } from 'zod';
import { defineEdit } from '../edits/edit';
import { LIMITS, nameSchema } from '../fields';
import { updateRecordIfLatest } from '../records/changes';
import { findRecord } from '../records/reads';
import { isOwnerOrManager } from '../team/permissions';
import { assertUniqueItemTexts, ITEM_LIMIT_MESSAGE } from './checklistRules';
import { checklistKindSchema, checklistTemplateType, getChecklistTemplateId } from './checklistTemplate';

export const checklistTemplateSaveEdit = defineEdit({
    name: 'checklistTemplate.save',
    title: 'Edit a checklist template',
    method: 'POST',
    path: 'checklist-templates',
    input: z.object({
        kind: checklistKindSchema,
        items: z.array(nameSchema).max(LIMITS.itemsPerChecklist, ITEM_LIMIT_MESSAGE),
    }),
    isAllowed: isOwnerOrManager,
    *decide({ kind, items }, { editedAt, workspaceId }) {
        assertUniqueItemTexts(items);
        const id = getChecklistTemplateId(workspaceId, kind);
        const stored = yield* findRecord(checklistTemplateType, id);
        // The insert also goes through last-write-wins, so that it records the time that an older queued save loses to.
        const emptyTemplate = { id, kind, items: [], revision: 0, updatedAt: editedAt, fieldEditedAt: {} };
        const change = updateRecordIfLatest(checklistTemplateType, stored ?? emptyTemplate, { items }, editedAt);
        return {
            changes: [{ ...change, before: stored ?? null }],
            summary: `Edit the ${kind === 'arrival' ? 'arrival' : 'close-out'} template`,
        };
    },
});
