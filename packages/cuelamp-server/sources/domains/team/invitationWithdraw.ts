import { deleteRecord, findRecords, invitationType } from '@cuelamp/core';
import type { LockedWorkspace } from '../../edits/transaction';

export async function withdrawInvitationsTo(workspace: LockedWorkspace, email: string): Promise<void> {
    const invitations = await workspace.read(findRecords(invitationType, { email }));
    await workspace.writeDecision('invitation.withdraw', {
        changes: invitations.map((invitation) => deleteRecord(invitationType, invitation)),
        summary: 'Withdraw an invitation',
    });
}
