import { z } from 'zod';
import { idSchema, instantSchema, nameSchema, noteSchema } from '../fields';
import { defineList } from '../records/list';
import { baseRecordSchema, defineRecordType } from '../records/recordType';
import { checklistKindSchema, type ChecklistTemplate } from './checklistTemplate';

const checklistItemSchema = z.object({
    /** Unique within the list. Edits address an item by its text, which unlike an index survives template changes. */
    text: nameSchema,
    done: z.boolean(),
    doneBy: idSchema.nullable(),
    doneAt: instantSchema.nullable(),
    /** The time of the latest tick or untick, for last-write-wins. */
    editedAt: instantSchema.nullable(),
    isFromTemplate: z.boolean(),
});
export type ChecklistItem = z.infer<typeof checklistItemSchema>;

const checklistNoteSchema = z.object({ id: idSchema, text: noteSchema, createdBy: idSchema, createdAt: instantSchema });
export type ChecklistNote = z.infer<typeof checklistNoteSchema>;

const checklistSchema = baseRecordSchema.extend({
    sessionId: idSchema,
    /** A copy of the session's end, so that current checklists can be listed without a join. */
    sessionEnd: instantSchema,
    kind: checklistKindSchema,
    items: z.array(checklistItemSchema),
    notes: z.array(checklistNoteSchema),
});
export type Checklist = z.infer<typeof checklistSchema>;
export type ChecklistContent = Pick<Checklist, 'items' | 'notes'>;

/** A checklist is stored by its first edit. Until then it reads as `copyTemplate` of the current template. */
export const checklistType = defineRecordType({
    collection: 'checklists',
    label: 'checklist',
    schema: checklistSchema,
    getReadFilter: () => ({}),
});

/** `from` selects the checklists of sessions that end after it. */
export const checklistList = defineList({
    recordType: checklistType,
    params: z.object({ sessionId: idSchema, from: instantSchema }).partial(),
    buildQuery: ({ sessionId, from }) => ({
        where: { sessionId, sessionEnd: { gt: from } },
        orderBy: { field: 'sessionEnd', direction: 'asc' },
    }),
});

export function createChecklistItem(text: string): ChecklistItem {
    return { text, done: false, doneBy: null, doneAt: null, editedAt: null, isFromTemplate: false };
}

export function copyTemplate(template: ChecklistTemplate | undefined): ChecklistContent {
    const items = (template?.items ?? []).map((text) => ({ ...createChecklistItem(text), isFromTemplate: true }));
    return { items, notes: [] };
}
