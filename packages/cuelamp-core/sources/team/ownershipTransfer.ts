import { z } from 'zod';
import { defineEdit } from '../edits/edit';
import { idSchema } from '../fields';
import { updateRecord } from '../records/changes';
import { getRecord } from '../records/reads';
import { Refusal } from '../refusal';
import { getRoleGrant } from './grants';
import { memberType } from './member';
import { listInvitationWithdrawals } from './memberChanges';
import { isOwner } from './permissions';
import { workspaceProfileType } from './workspace';

/** Makes the member an owner and the actor a manager. */
export const ownershipTransferEdit = defineEdit({
    name: 'member.transferOwnership',
    title: 'Transfer ownership',
    method: 'POST',
    path: 'members/:id/transfer-ownership',
    input: z.object({ id: idSchema }),
    isAllowed: isOwner,
    requiresConnection: true,
    *decide({ id }, { actor, workspaceId }) {
        const newOwner = yield* getRecord(memberType, id);
        if (!newOwner.active || id === actor.memberId) {
            throw new Refusal('invalid_new_owner', 'Choose another active team member.');
        }
        const formerOwner = yield* getRecord(memberType, actor.memberId);
        const profile = yield* getRecord(workspaceProfileType, workspaceId);
        const managerGrant = getRoleGrant(profile, 'manager');
        return {
            changes: [
                updateRecord(memberType, newOwner, getRoleGrant(profile, 'owner')),
                updateRecord(memberType, formerOwner, managerGrant),
                ...(yield* listInvitationWithdrawals({ ...formerOwner, ...managerGrant }, profile)),
            ],
            summary: `Transfer ownership to ${newOwner.displayName}`,
        };
    },
});
