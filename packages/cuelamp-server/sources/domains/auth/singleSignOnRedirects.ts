import {
    AUTH_SCREEN_PATHS,
    listSingleSignOnRedirectUris,
    MINUTE_MS,
    singleSignOnCallbackRoute,
    type SingleSignOnError,
    type singleSignOnStartRoute,
} from '@cuelamp/core';
import type { z } from 'zod';
import type { ServerContext } from '../../context';
import { generateSecret } from '../../security/secrets';
import { isAuthorizationDenied, type ProviderIdentity } from '../../services/singleSignOn/singleSignOnClient';
import { defineOneTimeCode } from './oneTimeCode';

type AppRequest = z.output<typeof singleSignOnStartRoute.input>;

/** The OAuth `state`. `codeVerifier` and `nonce` belong to the server's own flow with the provider. */
const stateCodes = defineOneTimeCode<{ appRequest: AppRequest; codeVerifier: string; nonce: string }>(
    'single_sign_on_state',
    10 * MINUTE_MS,
);

/** The code that the app exchanges for a token. It is useless without the verifier of `codeChallenge`. */
export const exchangeCodes = defineOneTimeCode<{ identity: ProviderIdentity; codeChallenge: string }>(
    'single_sign_on_exchange',
    MINUTE_MS,
);

function getCallbackUrl({ settings }: ServerContext): string {
    return `${settings.PUBLIC_URL}/v1/${singleSignOnCallbackRoute.path}`;
}

function buildErrorUrl(redirectUri: string, error: SingleSignOnError): string {
    return `${redirectUri}?error=${error}`;
}

/** Shows an error in the browser app, for a request without a trusted redirect address. */
function buildWebErrorUrl({ settings }: ServerContext, error: SingleSignOnError): string {
    return buildErrorUrl(`${settings.PUBLIC_URL}/${AUTH_SCREEN_PATHS.singleSignOn}`, error);
}

/** Returns the address to redirect to: the provider's, or the app's with an error. */
export async function startAuthorization(context: ServerContext, appRequest: AppRequest): Promise<string> {
    const { services, settings, logger } = context;
    const { redirectUri } = appRequest;
    if (!listSingleSignOnRedirectUris(settings.PUBLIC_URL).includes(redirectUri)) {
        return buildWebErrorUrl(context, 'foreign_redirect');
    }
    if (!services.singleSignOn) return buildErrorUrl(redirectUri, 'not_set_up');

    const secrets = { codeVerifier: generateSecret(), nonce: generateSecret() };
    const state = await stateCodes.issueCode(context, { appRequest, ...secrets });
    try {
        return await services.singleSignOn.buildAuthorizationUrl(getCallbackUrl(context), { state, ...secrets });
    } catch (error) {
        logger.warn({ err: error }, 'OpenID discovery failed');
        return buildErrorUrl(redirectUri, 'provider_failed');
    }
}

/** Returns the app's address with a code or an error. `queryString` is that of the provider's redirect. */
export async function handleProviderCallback(
    context: ServerContext,
    state: string,
    queryString: string,
): Promise<string> {
    const { services, logger } = context;
    const authorization = await stateCodes.redeemCode(context, state);
    if (!authorization || !services.singleSignOn) return buildWebErrorUrl(context, 'invalid_state');

    const { appRequest, ...secrets } = authorization;
    const { redirectUri, codeChallenge } = appRequest;
    try {
        const identity = await services.singleSignOn.fetchIdentity(getCallbackUrl(context) + queryString, {
            state,
            ...secrets,
        });
        return `${redirectUri}?code=${await exchangeCodes.issueCode(context, { identity, codeChallenge })}`;
    } catch (error) {
        if (isAuthorizationDenied(error)) return buildErrorUrl(redirectUri, 'denied');
        logger.warn({ err: error }, 'OpenID code exchange failed');
        return buildErrorUrl(redirectUri, 'provider_failed');
    }
}
