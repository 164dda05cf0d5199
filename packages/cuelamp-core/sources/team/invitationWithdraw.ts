import { z } from 'zod';
import { defineEdit } from '../edits/edit';
import { idSchema } from '../fields';
import { deleteRecord } from '../records/changes';
import { getRecord } from '../records/reads';
import { assertCanManageRole } from './grants';
import { invitationType } from './invitation';
import { isOwnerOrManager } from './permissions';

export const invitationWithdrawEdit = defineEdit({
    name: 'invitation.withdraw',
    title: 'Withdraw an invitation',
    method: 'DELETE',
    path: 'invitations/:id',
    input: z.object({ id: idSchema }),
    isAllowed: isOwnerOrManager,
    requiresConnection: true,
    *decide({ id }, { actor }) {
        const invitation = yield* getRecord(invitationType, id);
        assertCanManageRole(actor, invitation.role);
        return { changes: [deleteRecord(invitationType, invitation)], summary: 'Withdraw an invitation' };
    },
});
