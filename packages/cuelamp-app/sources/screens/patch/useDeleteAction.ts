import type { EditDefinition, idSchema } from '@cuelamp/core';
import type { z } from 'zod';
import { requestConfirmation } from '@/components/overlays/dialogs';
import { showToast } from '@/components/overlays/toast';
import { useAction } from '@/hooks/useAction';
import { goBack } from '@/navigation/navigate';
import { useSubmitEdit } from '@/sync/useSubmitEdit';
import { commonText } from '@/text/common';
import { patchText } from '@/text/patch';

interface DeleteActionOptions {
    edit: EditDefinition<z.ZodObject<{ id: typeof idSchema }>>;
    id: string;
    name: string;
    /** Says what else the deletion affects. */
    message: string;
}

/** Returns a handler that asks for confirmation, deletes the current screen's record and leaves the screen. */
export function useDeleteAction({ edit, id, name, message }: DeleteActionOptions): () => void {
    const submitEdit = useSubmitEdit();
    const [deleteRecord] = useAction(async () => {
        const title = patchText.deletion.title(name);
        if (!(await requestConfirmation({ title, message, confirmLabel: commonText.delete, isDestructive: true })))
            return;
        // Leaving first keeps the screen from flashing its missing-record state.
        goBack();
        await submitEdit(edit, { id });
        showToast(patchText.deletion.done(name));
    });
    return deleteRecord;
}
