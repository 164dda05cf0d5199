import type { SignInResult, TokenRequest } from '@cuelamp/core';
import type { ApiClient } from '@/sync/apiClient';
import type { AuthSession } from './authSession';

/** Signs in with any endpoint that issues a token. An open session ends first, so that its late 401 cannot end the new one. */
export async function signInWith(
    auth: AuthSession,
    requestToken: (api: ApiClient, tokenRequest: TokenRequest) => Promise<SignInResult>,
): Promise<void> {
    await auth.signOut();
    await auth.completeSignIn(await requestToken(auth.createApi(null), auth.getTokenRequest()));
}
