import {
    checklistItemAddEdit,
    checklistItemRemoveEdit,
    checklistItemTickEdit,
    isChecklistItemRemovable,
    isSessionActive,
    type ChecklistItem,
    type ChecklistKind,
    type Session,
} from '@cuelamp/core';
import { useState } from 'react';
import { IconButton } from '@/components/IconButton';
import { TextEntrySheet } from '@/components/overlays/TextEntrySheet';
import { showToast } from '@/components/overlays/toast';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { useAction } from '@/hooks/useAction';
import { useSubmitEdit } from '@/sync/useSubmitEdit';
import { prepText } from '@/text/prep';
import { useAttribution } from './useAttribution';
import { useQueuedTexts } from './useQueuedTexts';

interface ChecklistItemRowProps {
    session: Session;
    kind: ChecklistKind;
    item: ChecklistItem;
    attribution: string | undefined;
    isPending: boolean;
}

function ChecklistItemRow({ session, kind, item, attribution, isPending }: ChecklistItemRowProps) {
    const submitEdit = useSubmitEdit();
    const isEditable = isSessionActive(session);
    const itemKey = { sessionId: session.id, kind, text: item.text };
    const [toggleItem] = useAction(() => submitEdit(checklistItemTickEdit, { ...itemKey, done: !item.done }));
    const [removeItem] = useAction(async () => {
        await submitEdit(checklistItemRemoveEdit, itemKey);
        showToast(prepText.item.removed, () => submitEdit(checklistItemAddEdit, itemKey));
    });
    return (
        <Row
            icon={item.done ? 'checkmark-circle' : 'ellipse-outline'}
            iconColor={item.done ? 'green' : 'secondary'}
            title={item.text}
            titleColor={item.done ? 'secondary' : 'text'}
            subtitle={attribution}
            selection={{ role: 'checkbox', isChecked: item.done }}
            isPending={isPending}
            onPress={isEditable ? toggleItem : undefined}
            action={
                isEditable &&
                isChecklistItemRemovable(item) && (
                    <IconButton
                        icon="close"
                        size={20}
                        color="secondary"
                        label={prepText.item.remove(item.text)}
                        onPress={removeItem}
                    />
                )
            }
        />
    );
}

export function ChecklistItemsSection({
    session,
    kind,
    items,
}: {
    session: Session;
    kind: ChecklistKind;
    items: ChecklistItem[];
}) {
    const submitEdit = useSubmitEdit();
    const formatAttribution = useAttribution();
    const queuedTexts = useQueuedTexts(session.id, kind);
    const [isAdding, setIsAdding] = useState(false);
    return (
        <Section>
            {items.map((item) => (
                <ChecklistItemRow
                    key={item.text}
                    session={session}
                    kind={kind}
                    item={item}
                    attribution={item.doneBy && item.doneAt ? formatAttribution(item.doneBy, item.doneAt) : undefined}
                    isPending={queuedTexts.includes(item.text)}
                />
            ))}
            {isSessionActive(session) && (
                <Row icon="add" title={prepText.item.add} titleColor="blue" onPress={() => setIsAdding(true)} />
            )}
            {isAdding && (
                <TextEntrySheet
                    title={prepText.item.add}
                    label={prepText.item.label}
                    placeholder={prepText.item.placeholder}
                    schema={checklistItemAddEdit.input.shape.text}
                    onSubmit={(text) => submitEdit(checklistItemAddEdit, { sessionId: session.id, kind, text })}
                    onClose={() => setIsAdding(false)}
                />
            )}
        </Section>
    );
}
