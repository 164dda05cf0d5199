import { canEditSchedule, sessionAssignEdit, sessionNotesUpdateEdit, sessionType } from '@cuelamp/core';
import { useState } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { Sheet } from '@/components/overlays/Sheet';
import { TextEntrySheet } from '@/components/overlays/TextEntrySheet';
import { ReadState } from '@/components/ReadState';
import { useAction } from '@/hooks/useAction';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { useRecord } from '@/sync/useRecords';
import { useSubmitEdit } from '@/sync/useSubmitEdit';
import { useMembership } from '@/sync/WorkspaceProvider';
import { joinDetails } from '@/text/joinDetails';
import { sessionText } from '@/text/session';
import { RescheduleSheet } from './session/RescheduleSheet';
import { SessionDetails, type SessionStep } from './session/SessionDetails';
import { SessionStatusAccessory } from './session/SessionStatusAccessory';
import { EngineerSheet } from './slots/EngineerSheet';
import { useSessionLabels } from './useSessionLabels';

interface SessionSheetProps {
    sessionId: string;
    /** Opens that step alone: leaving it closes the sheet instead of showing the details. */
    initialStep?: 'assign';
    onClose(): void;
}

export function SessionSheet({ sessionId: id, initialStep, onClose }: SessionSheetProps) {
    const canEdit = canEditSchedule(useMembership());
    const [step, setStep] = useState<SessionStep | undefined>(canEdit ? initialStep : undefined);
    const { record: session, ...sessionRead } = useRecord(sessionType, id);
    const { formatSlot } = useSessionLabels();
    const { zoneNote } = useTimeFormat();
    const submitEdit = useSubmitEdit();

    const closeStep = initialStep ? onClose : () => setStep(undefined);
    const [assignEngineer] = useAction(async (engineerId: string | null) => {
        if (engineerId !== session?.engineerId) await submitEdit(sessionAssignEdit, { id, engineerId });
        closeStep();
    });

    if (!session) {
        return (
            <Sheet title={sessionText.title} onClose={onClose}>
                <ReadState reads={[sessionRead]}>
                    <EmptyState icon="calendar-outline" {...sessionText.notFound} />
                </ReadState>
            </Sheet>
        );
    }
    const stepSubtitle = joinDetails(session.clientName, formatSlot(session));
    switch (step) {
        case 'assign':
            return (
                <EngineerSheet
                    subtitle={stepSubtitle}
                    intervals={[session]}
                    sessionId={id}
                    engineerId={session.engineerId}
                    onSelect={assignEngineer}
                    onClose={closeStep}
                />
            );
        case 'reschedule':
            return <RescheduleSheet session={session} subtitle={stepSubtitle} onClose={closeStep} />;
        case 'notes':
            return (
                <TextEntrySheet
                    isMultiline
                    title={sessionText.notes.title}
                    label={sessionText.notes.label}
                    placeholder={sessionText.notes.placeholder}
                    schema={sessionNotesUpdateEdit.input.shape.notes}
                    initialText={session.notes}
                    onSubmit={(notes) => submitEdit(sessionNotesUpdateEdit, { id, notes })}
                    onClose={closeStep}
                />
            );
        default:
            return (
                <Sheet
                    title={session.clientName}
                    subtitle={joinDetails(formatSlot(session), zoneNote)}
                    accessory={<SessionStatusAccessory session={session} isPending={sessionRead.isPending} />}
                    onClose={onClose}
                >
                    <SessionDetails session={session} onOpenStep={setStep} onNavigate={onClose} />
                </Sheet>
            );
    }
}
