import { emailSchema, nameSchema } from '@cuelamp/core';
import * as openId from 'openid-client';
import { isLoopbackUrl, type Settings } from '../../settings';

const PROVIDER_TIMEOUT_SECONDS = 10;

export interface ProviderIdentity {
    issuer: string;
    subject: string;
    /** Absent unless the provider says that it has verified the email. */
    verifiedEmail?: string;
    name?: string;
}

/** The random values that bind a provider's response to one authorization request. */
interface AuthorizationSecrets {
    state: string;
    nonce: string;
    codeVerifier: string;
}

/** An OpenID Connect client for the authorization code flow. */
export interface SingleSignOnClient {
    buildAuthorizationUrl(callbackUrl: string, secrets: AuthorizationSecrets): Promise<string>;
    /** `responseUrl` is the callback address with the query string that the provider redirected to. */
    fetchIdentity(responseUrl: string, secrets: AuthorizationSecrets): Promise<ProviderIdentity>;
}

/** Whether `fetchIdentity` failed because the user cancelled or the provider denied them access. */
export function isAuthorizationDenied(error: unknown): boolean {
    return error instanceof openId.AuthorizationResponseError && error.error === 'access_denied';
}

export function createSingleSignOnClient({
    OIDC_ISSUER,
    OIDC_CLIENT_ID,
    OIDC_CLIENT_SECRET,
}: NonNullable<Settings['singleSignOn']>): SingleSignOnClient {
    let discoveredConfiguration: openId.Configuration | undefined;

    /** Discovery runs on first use, so that the server starts while the provider is down. */
    async function getConfiguration(): Promise<openId.Configuration> {
        discoveredConfiguration ??= await openId.discovery(
            new URL(OIDC_ISSUER),
            OIDC_CLIENT_ID,
            undefined,
            openId.ClientSecretPost(OIDC_CLIENT_SECRET),
            {
                timeout: PROVIDER_TIMEOUT_SECONDS,
                execute: isLoopbackUrl(OIDC_ISSUER) ? [openId.allowInsecureRequests] : [],
            },
        );
        return discoveredConfiguration;
    }

    return {
        async buildAuthorizationUrl(callbackUrl, { state, nonce, codeVerifier }) {
            return openId.buildAuthorizationUrl(await getConfiguration(), {
                redirect_uri: callbackUrl,
                scope: 'openid email profile',
                // Studio computers are shared, so the provider must not reuse the previous person's session.
                prompt: 'login',
                state,
                nonce,
                code_challenge: await openId.calculatePKCECodeChallenge(codeVerifier),
                code_challenge_method: 'S256',
            }).href;
        },

        async fetchIdentity(responseUrl, { state, nonce, codeVerifier }) {
            const configuration = await getConfiguration();
            const tokens = await openId.authorizationCodeGrant(configuration, new URL(responseUrl), {
                expectedState: state,
                expectedNonce: nonce,
                pkceCodeVerifier: codeVerifier,
            });
            const idToken = tokens.claims();
            if (!idToken) throw new Error('The token response has no id_token');
            // A provider may return the claims of a scope only from its userinfo endpoint.
            const claims =
                idToken.email_verified === undefined
                    ? await openId.fetchUserInfo(configuration, tokens.access_token, idToken.sub)
                    : idToken;
            return {
                issuer: idToken.iss,
                subject: idToken.sub,
                verifiedEmail: claims.email_verified === true ? emailSchema.safeParse(claims.email).data : undefined,
                name: nameSchema.safeParse(claims.name).data,
            };
        },
    };
}
