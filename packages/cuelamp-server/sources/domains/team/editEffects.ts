import { invitationCreateEdit, invitationResendEdit, invitationType, memberUpdateEdit, Refusal } from '@cuelamp/core';
import { defineEditEffect, listWrittenRecords, type EditEffect } from '../../edits/editEffect';
import { sendInvitation } from './invitationSend';
import { withdrawInvitationsTo } from './invitationWithdraw';
import { findActiveMemberByEmail, findMemberEmail } from './memberEmails';

const sendWrittenInvitations: EditEffect['run'] = async ({ transaction, changes, editContext: { workspaceId } }) => {
    for (const invitation of listWrittenRecords(invitationType, changes)) {
        // Core's rule cannot check this, because member records hold no email.
        const member = await findActiveMemberByEmail(transaction.database, workspaceId, invitation.email);
        if (member)
            throw new Refusal('already_a_member', `${member.displayName} is already on the team.`, { field: 'email' });
        await sendInvitation(transaction, workspaceId, invitation);
    }
};

export const TEAM_EDIT_EFFECTS: EditEffect[] = [
    defineEditEffect(invitationCreateEdit, sendWrittenInvitations),
    defineEditEffect(invitationResendEdit, sendWrittenInvitations),
    // An invitation to a member's own email must not undo their deactivation.
    defineEditEffect(memberUpdateEdit, async ({ transaction, workspace, input, editContext }) => {
        if (input.active === undefined) return;
        const email = await findMemberEmail(transaction.database, editContext.workspaceId, input.id);
        if (email) await withdrawInvitationsTo(workspace, email);
    }),
];
