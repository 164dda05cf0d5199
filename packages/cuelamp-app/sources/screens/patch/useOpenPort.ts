import { canEditPatch, type Port } from '@cuelamp/core';
import { openScreen } from '@/navigation/navigate';
import { useMembership } from '@/sync/WorkspaceProvider';

/** Returns a function that opens a port's picker or, for a member who cannot repatch, its signal path. */
export function useOpenPort(): (port: Port) => void {
    const canEdit = canEditPatch(useMembership());
    return ({ id }) => (canEdit ? openScreen('Port', { id }) : openScreen('SignalPath', { portId: id }));
}
