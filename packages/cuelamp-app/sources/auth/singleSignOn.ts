import {
    AUTH_SCREEN_PATHS,
    buildRequest,
    Refusal,
    serverInfoEndpoint,
    singleSignOnFinishEndpoint,
    singleSignOnStartRoute,
} from '@cuelamp/core';
import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync } from 'expo-crypto';
import { createURL } from 'expo-linking';
import { createId } from '@/device/ids';
import type { Runtime } from '@/runtime';
import { readStoredValue, writeStoredValue } from '@/sync/storage';
import { authText } from '@/text/auth';
import { openAuthBrowser } from './authBrowser';
import { signInWith } from './signIn';

const PENDING_ATTEMPT_KEY = 'cuelamp/single-sign-on';

/** Kept in storage, because a browser unloads the app during the flow and Android may end its process. */
interface PendingAttempt {
    codeVerifier: string;
    invitationCode?: string;
}

/** PKCE's S256 method: the SHA-256 digest in base64url without padding. */
async function createCodeChallenge(codeVerifier: string): Promise<string> {
    const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, codeVerifier, {
        encoding: CryptoEncoding.BASE64,
    });
    return digest.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

export async function startSingleSignOn({ auth, device }: Runtime, invitationCode?: string): Promise<void> {
    const api = auth.createApi(null);
    // Throws when offline, where the browser would only show its own error page.
    await api.callEndpoint(serverInfoEndpoint, {});

    const attempt: PendingAttempt = { codeVerifier: createId() + createId(), invitationCode };
    await writeStoredValue(device.storage, PENDING_ATTEMPT_KEY, attempt);
    const redirectUri = createURL(AUTH_SCREEN_PATHS.singleSignOn);
    const codeChallenge = await createCodeChallenge(attempt.codeVerifier);
    await openAuthBrowser(
        api.serverUrl + buildRequest(singleSignOnStartRoute, { redirectUri, codeChallenge }).path,
        redirectUri,
    );
}

export async function finishSingleSignOn({ auth, device }: Runtime, code: string): Promise<void> {
    const attempt = await readStoredValue<PendingAttempt>(device.storage, PENDING_ATTEMPT_KEY);
    if (!attempt) throw new Refusal('invalid_state', authText.singleSignOn.errors.invalid_state);
    await device.storage.multiRemove([PENDING_ATTEMPT_KEY]);
    await signInWith(auth, (api, tokenRequest) =>
        api.callEndpoint(singleSignOnFinishEndpoint, { code, ...attempt, ...tokenRequest }),
    );
}
