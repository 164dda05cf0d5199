import { z } from 'zod';
import { defineEdit } from '../edits/edit';
import { emailSchema } from '../fields';
import { deriveId } from '../ids';
import { createRecord, deleteRecord } from '../records/changes';
import { findRecords } from '../records/reads';
import { assertCanInvite, assertCanManageRole } from './grants';
import { getInvitationExpiry, invitationType } from './invitation';
import { isOwnerOrManager, ROLE_LABELS, roleSchema } from './permissions';

export const invitationCreateEdit = defineEdit({
    name: 'invitation.create',
    title: 'Invite someone',
    method: 'POST',
    path: 'invitations',
    input: z.object({ email: emailSchema, role: roleSchema }),
    isAllowed: isOwnerOrManager,
    requiresConnection: true,
    *decide({ email, role }, context) {
        const { actor, editId, now } = context;
        yield* assertCanInvite(context, role);
        const replacedInvitations = yield* findRecords(invitationType, { email });
        for (const invitation of replacedInvitations) assertCanManageRole(actor, invitation.role);
        const id = deriveId('invitation', actor.memberId, editId);
        return {
            changes: [
                createRecord(invitationType, {
                    id,
                    email,
                    role,
                    invitedBy: actor.memberId,
                    expiresAt: getInvitationExpiry(now),
                }),
                ...replacedInvitations.map((invitation) => deleteRecord(invitationType, invitation)),
            ],
            summary: `Invite someone as ${ROLE_LABELS[role]}`,
        };
    },
});
