import { z } from 'zod';
import { defineEdit } from '../edits/edit';
import { idSchema } from '../fields';
import { updateRecord } from '../records/changes';
import { getRecord } from '../records/reads';
import { assertCanInvite } from './grants';
import { getInvitationExpiry, invitationType } from './invitation';
import { isOwnerOrManager } from './permissions';

export const invitationResendEdit = defineEdit({
    name: 'invitation.resend',
    title: 'Resend an invitation',
    method: 'POST',
    path: 'invitations/:id/resend',
    input: z.object({ id: idSchema }),
    isAllowed: isOwnerOrManager,
    requiresConnection: true,
    *decide({ id }, context) {
        const invitation = yield* getRecord(invitationType, id);
        yield* assertCanInvite(context, invitation.role);
        const patch = { invitedBy: context.actor.memberId, expiresAt: getInvitationExpiry(context.now) };
        return { changes: [updateRecord(invitationType, invitation, patch)], summary: 'Resend an invitation' };
    },
});
