import { requestConfirmation } from '@/components/overlays/dialogs';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/runtime';
import { useQueueState } from '@/sync/useSyncState';
import { useMembership } from '@/sync/WorkspaceProvider';
import { accountText } from '@/text/account';

const text = accountText.studios;

/** Returns a function that opens another workspace. It asks first when edits are queued, because only the open workspace syncs. */
export function useSwitchWorkspace(): (workspaceId: string) => void {
    const { auth } = useRuntime();
    const membership = useMembership();
    const waitingEditCount = useQueueState(({ edits }) => edits.length);

    const [switchWorkspace] = useAction(async (workspaceId: string) => {
        if (workspaceId === membership.id) return;
        if (waitingEditCount > 0) {
            const isConfirmed = await requestConfirmation({
                title: text.switchTitle,
                message: text.waitingEdits(waitingEditCount, membership.name),
                confirmLabel: text.switch,
            });
            if (!isConfirmed) return;
        }
        await auth.selectWorkspace(workspaceId);
    });
    return switchWorkspace;
}
