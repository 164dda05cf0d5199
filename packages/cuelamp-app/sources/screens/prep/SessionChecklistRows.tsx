import { CHECKLIST_KINDS, type ChecklistKind, type Session } from '@cuelamp/core';
import { Row } from '@/components/Row';
import { openScreen } from '@/navigation/navigate';
import { prepText } from '@/text/prep';
import { useChecklists } from './useChecklists';

/** A row per checklist of `session` with its progress. `onNavigate` is called before the checklist opens. */
export function SessionChecklistRows({ session, onNavigate }: { session: Session; onNavigate(): void }) {
    const { reads, getProgress, isPending } = useChecklists(session);
    const isLoaded = reads.every(({ isLoading, error }) => !isLoading && !error);

    function openChecklist(kind: ChecklistKind): void {
        onNavigate();
        openScreen('Checklist', { sessionId: session.id, kind });
    }

    return CHECKLIST_KINDS.map((kind) => {
        const progress = getProgress(session.id, kind);
        return (
            <Row
                key={kind}
                icon={progress.isFinished ? 'checkbox' : 'checkbox-outline'}
                iconColor="green"
                title={prepText.checklistTitles[kind]}
                value={isLoaded ? prepText.progress(progress) : undefined}
                isPending={isPending(session.id, kind)}
                onPress={() => openChecklist(kind)}
            />
        );
    });
}
