import type { EditDefinition, idSchema } from '@cuelamp/core';
import type { z } from 'zod';
import { requestConfirmation } from '@/components/overlays/dialogs';
import { showToast } from '@/components/overlays/toast';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { useAction } from '@/hooks/useAction';
import { goBack } from '@/navigation/navigate';
import { useSubmitEdit } from '@/sync/useSubmitEdit';
import { commonText } from '@/text/common';

interface DeleteSectionProps {
    edit: EditDefinition<z.ZodObject<{ id: typeof idSchema }>>;
    id: string;
    /** The label of the row. */
    action: string;
    /** The title and message of the confirmation. */
    title: string;
    message: string;
    /** The toast. */
    done: string;
}

/** Asks, deletes the record that the screen shows, and leaves the screen. */
export function DeleteSection({ edit, id, action, title, message, done }: DeleteSectionProps) {
    const submitEdit = useSubmitEdit();
    const [deleteRecord] = useAction(async () => {
        if (!(await requestConfirmation({ title, message, confirmLabel: commonText.delete, isDestructive: true })))
            return;
        await submitEdit(edit, { id });
        showToast(done);
        goBack();
    });
    return (
        <Section>
            <Row icon="trash-outline" title={action} titleColor="red" onPress={deleteRecord} />
        </Section>
    );
}
