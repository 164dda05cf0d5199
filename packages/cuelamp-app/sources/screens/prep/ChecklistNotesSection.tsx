import {
    canDeleteChecklistNote,
    checklistNoteAddEdit,
    checklistNoteDeleteEdit,
    isSessionActive,
    type ChecklistKind,
    type ChecklistNote,
    type Session,
} from '@cuelamp/core';
import { useState } from 'react';
import { IconButton } from '@/components/IconButton';
import { requestConfirmation } from '@/components/overlays/dialogs';
import { TextEntrySheet } from '@/components/overlays/TextEntrySheet';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { createId } from '@/device/ids';
import { useAction } from '@/hooks/useAction';
import { useSubmitEdit } from '@/sync/useSubmitEdit';
import { useMembership } from '@/sync/WorkspaceProvider';
import { commonText } from '@/text/common';
import { prepText } from '@/text/prep';
import { sessionText } from '@/text/session';
import { useAttribution } from './useAttribution';
import { useQueuedTexts } from './useQueuedTexts';

const noteText = prepText.note;

/** The checklist's notes, after the notes of its session. */
export function ChecklistNotesSection({
    session,
    kind,
    notes,
}: {
    session: Session;
    kind: ChecklistKind;
    notes: ChecklistNote[];
}) {
    const membership = useMembership();
    const submitEdit = useSubmitEdit();
    const formatAttribution = useAttribution();
    const queuedTexts = useQueuedTexts(session.id, kind);
    const [isAdding, setIsAdding] = useState(false);
    const checklistKey = { sessionId: session.id, kind };
    const isEditable = isSessionActive(session);

    const [deleteNote] = useAction(async (id: string) => {
        const request = { title: noteText.deleteTitle, confirmLabel: commonText.delete, isDestructive: true };
        if (await requestConfirmation(request)) await submitEdit(checklistNoteDeleteEdit, { ...checklistKey, id });
    });

    if (!isEditable && notes.length === 0 && session.notes === '') return null;
    return (
        <Section title={noteText.title}>
            {session.notes !== '' && <Row title={session.notes} subtitle={sessionText.notes.title} />}
            {notes.map((note) => (
                <Row
                    key={note.id}
                    title={note.text}
                    subtitle={formatAttribution(note.createdBy, note.createdAt)}
                    isPending={queuedTexts.includes(note.text)}
                    action={
                        isEditable &&
                        canDeleteChecklistNote(membership, note) && (
                            <IconButton
                                icon="trash-outline"
                                size={20}
                                color="secondary"
                                label={noteText.delete}
                                onPress={() => deleteNote(note.id)}
                            />
                        )
                    }
                />
            ))}
            {isEditable && <Row title={noteText.add} titleColor="blue" onPress={() => setIsAdding(true)} />}
            {isAdding && (
                <TextEntrySheet
                    isMultiline
                    title={noteText.add}
                    label={noteText.label}
                    placeholder={noteText.placeholder}
                    schema={checklistNoteAddEdit.input.shape.text}
                    onSubmit={(text) => submitEdit(checklistNoteAddEdit, { ...checklistKey, id: createId(), text })}
                    onClose={() => setIsAdding(false)}
                />
            )}
        </Section>
    );
}
