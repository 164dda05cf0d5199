import { listRoomCables, patchSaveEdit, toCableIds, type SavedPatch } from '@cuelamp/core';
import type { z } from 'zod';
import { requestConfirmation } from '@/components/overlays/dialogs';
import { showToast } from '@/components/overlays/toast';
import { createId } from '@/device/ids';
import { useSubmitEdit } from '@/sync/useSubmitEdit';
import { patchText } from '@/text/patch';
import { usePatch } from './usePatch';

type SaveTarget = Omit<z.input<typeof patchSaveEdit.input>, 'id' | 'cables'>;

/** Returns a function that saves a room's current cables. It resolves to false when the user keeps `replacedPatch`. */
export function useSavePatch(): (target: SaveTarget, replacedPatch: SavedPatch | undefined) => Promise<boolean> {
    const { graph } = usePatch();
    const submitEdit = useSubmitEdit();
    return async (target, replacedPatch) => {
        if (replacedPatch) {
            const { title, message, confirm } = patchText.saved.replace;
            const request = { title: title(replacedPatch.name), message, confirmLabel: confirm, isDestructive: true };
            if (!(await requestConfirmation(request))) return false;
        }
        const cables = listRoomCables(graph, target.roomId).map(toCableIds);
        await submitEdit(patchSaveEdit, { ...target, id: replacedPatch?.id ?? createId(), cables });
        showToast(patchText.saved.done);
        return true;
    };
}
