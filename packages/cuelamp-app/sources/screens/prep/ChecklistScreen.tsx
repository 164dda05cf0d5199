import { isSessionActive, sessionType } from '@cuelamp/core';
import { useState } from 'react';
import { Callout } from '@/components/Callout';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { ReadState } from '@/components/ReadState';
import { Screen } from '@/components/Screen';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { useRecord } from '@/sync/useRecords';
import { joinDetails } from '@/text/joinDetails';
import { prepText } from '@/text/prep';
import { sessionText } from '@/text/session';
import { SessionSheet } from '../schedule/SessionSheet';
import { useSessionLabels } from '../schedule/useSessionLabels';
import { ChecklistItemsSection } from './ChecklistItemsSection';
import { ChecklistKindControl, parseKindParam } from './ChecklistKindControl';
import { ChecklistNotesSection } from './ChecklistNotesSection';
import { ChecklistProgressSection } from './ChecklistProgressSection';
import { TemplateSetupSection } from './TemplateSetupSection';
import { useChecklists } from './useChecklists';

export function ChecklistScreen(params: { sessionId: string; kind?: string }) {
    const { sessionId } = params;
    const kind = parseKindParam(params.kind);
    const { record: session, ...sessionRead } = useRecord(sessionType, sessionId);
    const { reads, getContent, getProgress } = useChecklists(session);
    const { formatTimeRange } = useTimeFormat();
    const { getRoomName } = useSessionLabels();
    const [isSessionOpen, setIsSessionOpen] = useState(false);
    const { items, notes } = getContent(sessionId, kind);

    return (
        <Screen
            title={session?.clientName ?? prepText.checklist}
            subtitle={session && joinDetails(getRoomName(session), formatTimeRange(session.start, session.end))}
            actions={
                session && (
                    <IconButton
                        icon="information-circle-outline"
                        label={prepText.sessionDetails}
                        onPress={() => setIsSessionOpen(true)}
                    />
                )
            }
            toolbar={session && <ChecklistKindControl value={kind} />}
        >
            <ReadState reads={[sessionRead, ...reads]}>
                {session ? (
                    <>
                        {isSessionActive(session) ? (
                            <ChecklistProgressSection
                                session={session}
                                kind={kind}
                                progress={getProgress(sessionId, kind)}
                            />
                        ) : (
                            <Callout tone="amber" message={prepText.cancelled} />
                        )}
                        {items.length === 0 && notes.length === 0 && <TemplateSetupSection kind={kind} />}
                        <ChecklistItemsSection session={session} kind={kind} items={items} />
                        <ChecklistNotesSection session={session} kind={kind} notes={notes} />
                    </>
                ) : (
                    <EmptyState icon="checkbox-outline" {...sessionText.notFound} />
                )}
            </ReadState>
            {isSessionOpen && <SessionSheet sessionId={sessionId} onClose={() => setIsSessionOpen(false)} />}
        </Screen>
    );
}
