import { shiftList } from '@cuelamp/core';
import { requestConfirmation } from '@/components/overlays/dialogs';
import { Row } from '@/components/Row';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/runtime';
import { useRecords } from '@/sync/useRecords';
import { useCountQueuedEdits } from '@/sync/useSyncState';
import { useMembership } from '@/sync/WorkspaceProvider';
import { accountText } from '@/text/account';

const text = accountText.signOut;

export function SignOutRow() {
    const { auth } = useRuntime();
    const { memberId } = useMembership();
    const countQueuedEdits = useCountQueuedEdits();
    const isOnShift = useRecords(shiftList, { open: true }).items.some((shift) => shift.memberId === memberId);

    const [signOut] = useAction(async () => {
        const waitingEditCount = await countQueuedEdits();
        const warnings = [
            waitingEditCount > 0 && text.waitingEdits(waitingEditCount),
            isOnShift && text.runningShift,
        ].filter(Boolean);
        const isConfirmed = await requestConfirmation({
            title: text.title,
            message: warnings.join('\n\n') || text.needsInternet,
            confirmLabel: text.action,
            isDestructive: warnings.length > 0,
        });
        if (isConfirmed) await auth.signOut();
    });

    return <Row icon="log-out-outline" title={text.action} titleColor="red" onPress={signOut} />;
}
