import type { Area } from '../area';
import { checklistList, checklistType } from './checklist';
import { checklistItemAddEdit } from './checklistItemAdd';
import { checklistItemRemoveEdit } from './checklistItemRemove';
import { checklistItemTickEdit } from './checklistItemTick';
import { checklistNoteAddEdit } from './checklistNoteAdd';
import { checklistNoteDeleteEdit } from './checklistNoteDelete';
import { checklistTemplateList, checklistTemplateType } from './checklistTemplate';
import { checklistTemplateSaveEdit } from './checklistTemplateSave';

export * from './checklist';
export * from './checklistItemAdd';
export * from './checklistItemRemove';
export * from './checklistItemTick';
export * from './checklistNoteAdd';
export * from './checklistNoteDelete';
export * from './checklistProgress';
export * from './checklistTemplate';
export * from './checklistTemplateSave';

export const prepArea: Area = {
    recordTypes: [checklistTemplateType, checklistType],
    lists: [checklistTemplateList, checklistList],
    edits: [
        checklistTemplateSaveEdit,
        checklistItemTickEdit,
        checklistItemAddEdit,
        checklistItemRemoveEdit,
        checklistNoteAddEdit,
        checklistNoteDeleteEdit,
    ],
};
