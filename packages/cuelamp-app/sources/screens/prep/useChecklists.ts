import {
    checklistList,
    checklistTemplateList,
    copyTemplate,
    getChecklistProgress,
    type ChecklistContent,
    type ChecklistKind,
    type ChecklistProgress,
    type Session,
} from '@cuelamp/core';
import { useRecords } from '@/sync/useRecords';
import { useLookbackRange } from './usePrepSessions';

/** Reads the checklists of all sessions from the lookback range on or, when `session` is older, of that session alone. */
export function useChecklists(session?: Session) {
    const { from } = useLookbackRange();
    const isOlderSession = session !== undefined && session.end <= from;
    const checklists = useRecords(checklistList, isOlderSession ? { sessionId: session.id } : { from });
    const templates = useRecords(checklistTemplateList, {});

    function findChecklist(sessionId: string, kind: ChecklistKind) {
        return checklists.items.find((checklist) => checklist.sessionId === sessionId && checklist.kind === kind);
    }

    function getContent(sessionId: string, kind: ChecklistKind): ChecklistContent {
        return (
            findChecklist(sessionId, kind) ?? copyTemplate(templates.items.find((template) => template.kind === kind))
        );
    }

    function getProgress(sessionId: string, kind: ChecklistKind): ChecklistProgress {
        return getChecklistProgress(getContent(sessionId, kind).items);
    }

    function isPending(sessionId: string, kind: ChecklistKind): boolean {
        const checklist = findChecklist(sessionId, kind);
        return checklist !== undefined && checklists.isPending(checklist.id);
    }

    // `from` changes at midnight. Offline, that read then fails when no list was started, and the templates must still show.
    const reads = isOlderSession ? [templates, checklists] : [templates];
    return { reads, getContent, getProgress, isPending };
}
