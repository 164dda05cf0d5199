import {
    checkSlotDraft,
    findSlotConflict,
    sessionRescheduleEdit,
    toSlotDraft,
    type Session,
    type SlotDraft,
} from '@cuelamp/core';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/overlays/Sheet';
import { Section } from '@/components/Section';
import { useAction } from '@/hooks/useAction';
import { useSubmitEdit } from '@/sync/useSubmitEdit';
import { useMembership } from '@/sync/WorkspaceProvider';
import { commonText } from '@/text/common';
import { sessionText } from '@/text/session';
import { SlotFields } from '../slots/SlotFields';
import { useAvailability } from '../slots/useAvailability';

interface RescheduleSheetProps {
    session: Session;
    subtitle: string;
    onClose(): void;
}

export function RescheduleSheet({ session, subtitle, onClose }: RescheduleSheetProps) {
    const { timezone } = useMembership();
    const submitEdit = useSubmitEdit();
    const [editedDraft, setEditedDraft] = useState<SlotDraft>();
    const draft = editedDraft ?? toSlotDraft(session, timezone);
    const { slot } = checkSlotDraft(draft, timezone);
    const { sessions, bounds } = useAvailability([slot ?? session], session.id);

    const [saveSlot, isSaving] = useAction(async () => {
        // `SlotFields` already shows why an invalid or conflicting slot cannot be saved.
        if (!slot || findSlotConflict(slot, sessions)) return;
        if (editedDraft) await submitEdit(sessionRescheduleEdit, { id: session.id, ...slot });
        onClose();
    });

    return (
        <Sheet title={sessionText.reschedule} subtitle={subtitle} isDirty={editedDraft !== undefined} onClose={onClose}>
            <Section isPadded>
                <SlotFields draft={draft} bookedSlots={sessions} bounds={bounds} onChange={setEditedDraft} />
            </Section>
            <Button label={commonText.save} isBusy={isSaving} onPress={saveSlot} />
        </Sheet>
    );
}
