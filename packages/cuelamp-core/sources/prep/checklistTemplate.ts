import { z } from 'zod';
import { nameSchema } from '../fields';
import { deriveId } from '../ids';
import { defineList } from '../records/list';
import { baseRecordSchema, defineRecordType } from '../records/recordType';

export const CHECKLIST_KINDS = ['arrival', 'closeout'] as const;
export const checklistKindSchema = z.enum(CHECKLIST_KINDS);
export type ChecklistKind = z.infer<typeof checklistKindSchema>;

const checklistTemplateSchema = baseRecordSchema.extend({ kind: checklistKindSchema, items: z.array(nameSchema) });
export type ChecklistTemplate = z.infer<typeof checklistTemplateSchema>;

/** A workspace has at most one template of each kind. */
export function getChecklistTemplateId(workspaceId: string, kind: ChecklistKind): string {
    return deriveId('checklist-template', workspaceId, kind);
}

export const checklistTemplateType = defineRecordType({
    collection: 'checklist-templates',
    label: 'template',
    schema: checklistTemplateSchema,
    getReadFilter: () => ({}),
});

export const checklistTemplateList = defineList({
    recordType: checklistTemplateType,
    params: z.object({}),
    buildQuery: () => ({ where: {}, orderBy: { field: 'kind', direction: 'asc' } }),
});
