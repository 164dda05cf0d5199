import {
    parseInput,
    Refusal,
    singleSignOnCallbackRoute,
    singleSignOnFinishEndpoint,
    singleSignOnStartRoute,
} from '@cuelamp/core';
import { calculatePKCECodeChallenge } from 'openid-client';
import { respondWithToken } from '../../api/credentials';
import type { Router } from '../../api/router';
import type { ServerContext } from '../../context';
import { runTransaction } from '../../edits/transaction';
import { exchangeCodes, handleProviderCallback, startAuthorization } from './singleSignOnRedirects';
import { signInWithIdentity } from './singleSignOnUser';
import { createThrottle } from './throttle';

const PUBLIC_ROUTE_OPTIONS = { schema: { security: [] } };

export function registerSingleSignOnEndpoints(router: Router, context: ServerContext): void {
    // Each start stores a one-time code, and needs no credential.
    const startThrottle = createThrottle(context.database, {
        name: 'single-sign-on-start',
        maxAttempts: 200,
        windowSeconds: 5 * 60,
    });

    router.addRoute(singleSignOnStartRoute, PUBLIC_ROUTE_OPTIONS, async ({ request, reply }) => {
        const appRequest = parseInput(singleSignOnStartRoute.input, request.query);
        await startThrottle.countAttempt(request.ip);
        return reply.redirect(await startAuthorization(context, appRequest));
    });

    router.addRoute(singleSignOnCallbackRoute, PUBLIC_ROUTE_OPTIONS, async ({ request, reply }) => {
        const { state } = parseInput(singleSignOnCallbackRoute.input, request.query);
        const { search } = new URL(request.url, context.settings.PUBLIC_URL);
        return reply.redirect(await handleProviderCallback(context, state, search));
    });

    router.addPublicEndpoint(singleSignOnFinishEndpoint, async (input, { reply }) => {
        const exchange = await exchangeCodes.redeemCode(context, input.code);
        if (!exchange)
            throw new Refusal('invalid_sign_on_code', 'This sign-in has expired or was already used. Start again.');
        if (exchange.codeChallenge !== (await calculatePKCECodeChallenge(input.codeVerifier))) {
            throw new Refusal('wrong_verifier', 'This sign-in was started somewhere else. Start again on this device.');
        }
        return runTransaction(context, async (transaction) => {
            const { user, workspaceId } = await signInWithIdentity(
                transaction,
                exchange.identity,
                input.invitationCode,
                context.services.clock.getNow(),
            );
            return { ...(await respondWithToken(context, transaction, reply, user, input)), workspaceId };
        });
    });
}
