import { signOutEndpoint } from '@cuelamp/core';
import type { DeviceServices } from '@/device/deviceServices';
import { ConnectionError, type ApiClient } from '@/sync/apiClient';
import { readStoredValue, writeStoredValue } from '@/sync/storage';

const PENDING_SIGN_OUT_KEY = 'cuelamp/pending-sign-out';
const RETRY_DELAY_MS = 15_000;

/**
 * Only the server can end an HttpOnly cookie. A browser therefore stores its sign-out, and repeats it at startup,
 * on reconnect and on a timer until the server has answered.
 */
export function createCookieSignOut(
    { storage, watchNetwork }: DeviceServices,
    createApi: (userId: string) => ApiClient,
) {
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    /** Call after a sign-in, which has already ended the token of the cookie that it replaced. */
    function cancelSignOut(): Promise<void> {
        return storage.multiRemove([PENDING_SIGN_OUT_KEY]);
    }

    async function sendPendingSignOut(): Promise<void> {
        const userId = await readStoredValue<string>(storage, PENDING_SIGN_OUT_KEY);
        if (!userId) return;
        try {
            await createApi(userId).callEndpoint(signOutEndpoint, {});
        } catch (error) {
            // Any refusal means that the cookie no longer holds this user's token.
            if (error instanceof ConnectionError) return scheduleRetry();
        }
        await cancelSignOut();
    }

    function retrySignOut(): void {
        sendPendingSignOut().catch(console.warn);
    }

    function scheduleRetry(): void {
        clearTimeout(retryTimer);
        retryTimer = setTimeout(retrySignOut, RETRY_DELAY_MS);
    }

    function storeSignOut(userId: string): Promise<void> {
        return writeStoredValue(storage, PENDING_SIGN_OUT_KEY, userId);
    }

    watchNetwork((isConnected) => isConnected && retrySignOut());
    retrySignOut();
    return { storeSignOut, sendPendingSignOut, cancelSignOut };
}
