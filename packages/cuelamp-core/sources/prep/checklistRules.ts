import { z } from 'zod';
import { idSchema, LIMITS } from '../fields';
import { deriveId } from '../ids';
import { normalizeName } from '../names';
import { createRecord, updateRecord, type Change } from '../records/changes';
import { findRecord, type Reading } from '../records/reads';
import { Refusal } from '../refusal';
import { getEditableSession } from '../schedule/sessionRules';
import { checklistType, copyTemplate, type ChecklistContent, type ChecklistItem } from './checklist';
import { checklistKindSchema, checklistTemplateType, getChecklistTemplateId } from './checklistTemplate';

export const CHECKLIST_PATH = 'sessions/:sessionId/checklists/:kind';
export const ITEM_LIMIT_MESSAGE = `A checklist can have at most ${LIMITS.itemsPerChecklist} items.`;

export const checklistKeySchema = z.object({ sessionId: idSchema, kind: checklistKindSchema });

interface EditableChecklist extends ChecklistContent {
    clientName: string;
    /** Returns the insert or update that stores the checklist with `patch` applied. */
    buildChange(patch: Partial<ChecklistContent>): Change;
}

/** Reads the stored checklist or a copy of the template. The id is derived, so every device starts the same record. */
export function* getEditableChecklist(
    { sessionId, kind }: z.infer<typeof checklistKeySchema>,
    workspaceId: string,
): Reading<EditableChecklist> {
    const { clientName, end: sessionEnd } = yield* getEditableSession(sessionId);
    const id = deriveId('checklist', sessionId, kind);
    const stored = yield* findRecord(checklistType, id);
    const { items, notes } =
        stored ?? copyTemplate(yield* findRecord(checklistTemplateType, getChecklistTemplateId(workspaceId, kind)));
    return {
        items,
        notes,
        clientName,
        buildChange: (patch) =>
            stored
                ? updateRecord(checklistType, stored, patch)
                : createRecord(checklistType, { id, sessionId, sessionEnd, kind, items, notes, ...patch }),
    };
}

export function findItemByText(items: ChecklistItem[], text: string): ChecklistItem | undefined {
    const normalizedText = normalizeName(text);
    return items.find((item) => normalizeName(item.text) === normalizedText);
}

export function assertUniqueItemTexts(texts: string[]): void {
    const normalizedTexts = texts.map(normalizeName);
    const duplicateIndex = normalizedTexts.findIndex((text, index) => normalizedTexts.indexOf(text) !== index);
    if (duplicateIndex === -1) return;
    throw new Refusal('duplicate_item', `“${texts[duplicateIndex]}” is already on this list.`, { field: 'text' });
}

export function appendItem(items: ChecklistItem[], item: ChecklistItem): ChecklistItem[] {
    if (items.length >= LIMITS.itemsPerChecklist) throw new Refusal('too_many_items', ITEM_LIMIT_MESSAGE);
    const appendedItems = [...items, item];
    assertUniqueItemTexts(appendedItems.map(({ text }) => text));
    return appendedItems;
}
