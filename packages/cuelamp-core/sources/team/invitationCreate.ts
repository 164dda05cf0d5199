import { z } from 'zod';
import { defineEdit } from '../edits/edit';
import { emailSchema } from '../fields';
import { deriveId } from '../ids';
import { createRecord, deleteRecord } from '../records/changes';
import { findRecords } from '../records/reads';
import { createForbiddenRefusal } from '../refusal';
import { getInvitationExpiry, invitationType } from './invitation';
import { isOwner, isOwnerOrManager, ROLE_LABELS, roleSchema } from './permissions';

export const invitationCreateEdit = defineEdit({
    name: 'invitation.create',
    title: 'Invite someone',
    method: 'POST',
    path: 'invitations',
    input: z.object({ email: emailSchema, role: roleSchema }),
    isAllowed: isOwnerOrManager,
    requiresConnection: true,
    *decide({ email, role }, { actor, editId, now }) {
        const replacedInvitations = yield* findRecords(invitationType, { email });
        if (!isOwner(actor) && [{ role }, ...replacedInvitations].some(isOwnerOrManager)) {
            throw createForbiddenRefusal('Only an owner can invite managers and owners.');
        }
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
