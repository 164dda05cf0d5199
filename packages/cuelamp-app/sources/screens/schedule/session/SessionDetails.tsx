import { canEditSchedule, canReadInvoices, isSessionActive, sessionCancelEdit, type Session } from '@cuelamp/core';
import { Platform } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { requestConfirmation } from '@/components/overlays/dialogs';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { useAction } from '@/hooks/useAction';
import { openScreen } from '@/navigation/navigate';
import { useSubmitEdit } from '@/sync/useSubmitEdit';
import { useMembership } from '@/sync/WorkspaceProvider';
import { sessionText } from '@/text/session';
import { BookingBillingRow } from '../../money/BookingBillingRow';
import { SessionPatchRow } from '../../patch/SessionPatchRow';
import { SessionChecklistRows } from '../../prep/SessionChecklistRows';
import { EngineerRow } from '../slots/EngineerRow';
import { ConfirmButton } from './ConfirmButton';
import { ExtendSection } from './ExtendSection';
import { HistorySection } from './HistorySection';

export type SessionStep = 'assign' | 'reschedule' | 'notes';

interface SessionDetailsProps {
    session: Session;
    onOpenStep(step: SessionStep): void;
    /** Called before another screen opens. */
    onNavigate(): void;
}

export function SessionDetails({ session, onOpenStep, onNavigate }: SessionDetailsProps) {
    const membership = useMembership();
    const hasEditPermission = canEditSchedule(membership);
    const isEditable = hasEditPermission && isSessionActive(session);
    const submitEdit = useSubmitEdit();

    const [cancelSession] = useAction(async () => {
        const { title, message, action, keep } = sessionText.cancel;
        const request = { title: title(session.clientName), message, confirmLabel: action, cancelLabel: keep };
        if (await requestConfirmation({ ...request, isDestructive: true })) {
            await submitEdit(sessionCancelEdit, { id: session.id });
        }
    });
    const editNotes = () => onOpenStep('notes');

    function openClient(): void {
        onNavigate();
        openScreen('Client', { id: session.clientId });
    }

    return (
        <>
            {session.notes !== '' && (
                <Section title={sessionText.notes.label}>
                    <Row
                        title={session.notes}
                        action={
                            isEditable && (
                                <IconButton
                                    icon="create-outline"
                                    size={22}
                                    color="blue"
                                    label={sessionText.notes.edit}
                                    onPress={editNotes}
                                />
                            )
                        }
                    />
                </Section>
            )}
            <Section>
                <EngineerRow
                    engineerId={session.engineerId}
                    onPress={isEditable ? () => onOpenStep('assign') : undefined}
                />
                {isEditable && (
                    <Row
                        icon="calendar-outline"
                        iconColor="blue"
                        title={sessionText.reschedule}
                        onPress={() => onOpenStep('reschedule')}
                    />
                )}
                <SessionChecklistRows session={session} onNavigate={onNavigate} />
                <SessionPatchRow session={session} onNavigate={onNavigate} />
            </Section>
            {isEditable && <ExtendSection session={session} />}
            {isEditable && <ConfirmButton session={session} />}
            {(hasEditPermission || canReadInvoices(membership)) && (
                <Section>
                    <Row
                        icon="musical-notes-outline"
                        iconColor="violet"
                        title={sessionText.client}
                        value={session.clientName}
                        onPress={hasEditPermission ? openClient : undefined}
                    />
                    <BookingBillingRow bookingId={session.bookingId} onNavigate={onNavigate} />
                    {isEditable && session.notes === '' && (
                        <Row icon="create-outline" iconColor="blue" title={sessionText.notes.add} onPress={editNotes} />
                    )}
                </Section>
            )}
            <HistorySection sessionId={session.id} />
            {isEditable && Platform.OS === 'web' && (
                <Section>
                    <Row
                        icon="close-circle-outline"
                        title={sessionText.cancel.action}
                        titleColor="red"
                        onPress={cancelSession}
                    />
                </Section>
            )}
        </>
    );
}
