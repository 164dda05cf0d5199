import {
    getRecord,
    memberContactEndpoint,
    memberType,
    membershipListEndpoint,
    workspaceDeleteEndpoint,
} from '@cuelamp/core';
import { readWorkspace } from '../../storage/recordRead';
import type { Domain } from '../domain';
import { TEAM_EDIT_EFFECTS } from './editEffects';
import { registerInvitationEndpoints } from './invitationEndpoints';
import { findMemberEmail } from './memberEmails';
import { listMemberships } from './membershipList';
import { deleteWorkspace } from './workspaceDelete';

export const teamDomain: Domain = {
    editEffects: TEAM_EDIT_EFFECTS,
    registerRoutes(router, context) {
        registerInvitationEndpoints(router, context);

        router.addUserEndpoint(membershipListEndpoint, async (_input, { identity }) => ({
            items: await listMemberships(context.database, identity.userId),
            nextCursor: null,
        }));

        router.addWorkspaceEndpoint(memberContactEndpoint, async ({ id }, { readContext: { workspaceId } }) => {
            const member = await readWorkspace(context.database, workspaceId, getRecord(memberType, id));
            return { email: await findMemberEmail(context.database, workspaceId, member.id) };
        });

        router.addWorkspaceEndpoint(workspaceDeleteEndpoint, async (_input, { readContext }) => {
            await deleteWorkspace(context, readContext);
            return {};
        });
    },
};
