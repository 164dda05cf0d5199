import { invitationAcceptEndpoint, invitationCreateEdit, invitationType, membershipListEndpoint } from '@cuelamp/core';
import { respondWithToken } from '../../api/credentials';
import { defineEditEffect, listWrittenRecords } from '../../edits/editEffect';
import type { Domain } from '../domain';
import { acceptInvitation } from './invitationAccept';
import { sendInvitation } from './invitationSend';
import { listMemberships } from './membershipList';

export const teamDomain: Domain = {
    editEffects: [
        defineEditEffect(invitationCreateEdit, async ({ transaction, changes, editContext }) => {
            for (const invitation of listWrittenRecords(invitationType, changes)) {
                await sendInvitation(transaction, editContext.workspaceId, invitation);
            }
        }),
    ],
    registerRoutes(router, context) {
        router.addUserEndpoint(membershipListEndpoint, async (_input, { identity }) => ({
            items: await listMemberships(context.database, identity.userId),
            nextCursor: null,
        }));

        router.addPublicEndpoint(invitationAcceptEndpoint, async (input, { reply }) => {
            const { user, workspaceId } = await acceptInvitation(context, input);
            return { ...(await respondWithToken(context, reply, user, input)), workspaceId };
        });
    },
};
