import { useCallback } from 'react';
import { playLightHaptic } from '@/device/haptics';
import { useWorkspaceSync } from './WorkspaceProvider';
import type { WorkspaceSync } from './workspaceSync';

/** Returns the function that screens make every edit with. Call it inside `useAction` or `useSubmitForm`, which show its errors. */
export function useSubmitEdit(): WorkspaceSync['submitEdit'] {
    const { submitEdit } = useWorkspaceSync();
    return useCallback(
        async (edit, input) => {
            await submitEdit(edit, input);
            playLightHaptic();
        },
        [submitEdit],
    );
}
