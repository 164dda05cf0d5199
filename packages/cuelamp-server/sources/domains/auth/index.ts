import { signInEndpoint, signOutEndpoint } from '@cuelamp/core';
import { clearTokenCookie, respondWithToken } from '../../api/credentials';
import type { Domain } from '../domain';
import { checkPassword } from './passwordCheck';
import { createThrottle } from './throttle';

export const authDomain: Domain = {
    registerRoutes(router, context) {
        const { database } = context;
        const signInThrottle = createThrottle(database, { name: 'sign-in', maxAttempts: 10, windowSeconds: 15 * 60 });

        router.addPublicEndpoint(signInEndpoint, async (input, { request, reply }) => {
            const user = await checkPassword(database, signInThrottle, { ...input, ipAddress: request.ip });
            return respondWithToken(context, reply, user, input);
        });

        router.addUserEndpoint(signOutEndpoint, async (_input, { identity, reply }) => {
            await database.deleteFrom('authTokens').where('id', '=', identity.tokenId).execute();
            context.live.revokeTokens([identity.tokenId]);
            clearTokenCookie(reply);
            return {};
        });
    },
};
