import {
    membershipListEndpoint,
    signOutEndpoint,
    type Membership,
    type SignInResult,
    type TokenRequest,
    type User,
} from '@cuelamp/core';
import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import type { DeviceServices } from '@/device/deviceServices';
import { createApiClient, type ApiClient } from '@/sync/apiClient';
import { clearCachedReads } from '@/sync/cachePersistence';
import type { ServerClock } from '@/sync/serverClock';
import { readStoredValue, writeStoredValue } from '@/sync/storage';
import { createCookieSignOut } from './cookieSignOut';

const AUTH_STATE_KEY = 'cuelamp/auth';

export interface AuthState {
    /** The address that the user set. It survives sign-out. */
    customServerUrl: string | null;
    user: User | null;
    memberships: Membership[];
    /** The last chosen workspace of each user of this device. */
    workspaceIdsByUser: Record<string, string>;
    /** The email of a user whose token stopped working, until the next sign-in. */
    expiredEmail: string | null;
}

const INITIAL_STATE: AuthState = {
    customServerUrl: null,
    user: null,
    memberships: [],
    workspaceIdsByUser: {},
    expiredEmail: null,
};

/** Returns the chosen workspace, or the only one. */
export function selectMembership({ user, memberships, workspaceIdsByUser }: AuthState): Membership | undefined {
    if (!user) return undefined;
    return memberships.length === 1 ? memberships[0] : memberships.find(({ id }) => id === workspaceIdsByUser[user.id]);
}

export async function loadAuthSession(device: DeviceServices, clock: ServerClock) {
    const { storage, cacheStorage, tokenStore } = device;
    const readState = async () => (await readStoredValue<AuthState>(storage, AUTH_STATE_KEY)) ?? INITIAL_STATE;
    const initialState = await readState();
    // Keychain items outlive an uninstall.
    if (!initialState.user) await tokenStore?.clearToken();
    const store = createStore<AuthState>(() => initialState);
    device.tabs?.watchStorage(AUTH_STATE_KEY, async () =>
        store.setState(replaceEqualDeep(store.getState(), await readState())),
    );

    const cookieSignOut = tokenStore
        ? undefined
        : createCookieSignOut(device, (userId) => createApiClient({ serverUrl: getServerUrl() ?? '', clock, userId }));
    let startedRefreshCount = 0;
    let appliedRefreshNumber = 0;

    async function updateState(patch: Partial<AuthState>): Promise<void> {
        const state = replaceEqualDeep(store.getState(), { ...store.getState(), ...patch });
        if (state === store.getState()) return;
        store.setState(state);
        await writeStoredValue(storage, AUTH_STATE_KEY, state);
    }

    function getServerUrl(): string | undefined {
        return store.getState().customServerUrl ?? device.defaultServerUrl;
    }

    /** Forgets the user, the token and the cached reads. Queued edits stay for the user's next sign-in. */
    async function clearSession(expiredEmail: string | null = null): Promise<void> {
        // The steps run concurrently, so that a failed storage write cannot leave the token in place.
        await Promise.all([
            updateState({ user: null, memberships: [], expiredEmail }),
            tokenStore?.clearToken(),
            clearCachedReads(cacheStorage),
        ]);
    }

    /** Returns a client bound to the current server and to `user`. */
    function createApi(user = store.getState().user): ApiClient {
        return createApiClient({
            serverUrl: getServerUrl() ?? '',
            clock,
            userId: user?.id,
            readToken: tokenStore?.readToken,
            onSignInRequired() {
                if (user && user.id === store.getState().user?.id) clearSession(user.email).catch(console.warn);
            },
        });
    }

    function rememberWorkspace(userId: string, workspaceId: string | undefined): Record<string, string> {
        return { ...store.getState().workspaceIdsByUser, ...(workspaceId && { [userId]: workspaceId }) };
    }

    async function refreshMemberships(): Promise<void> {
        const api = createApi();
        const refreshNumber = ++startedRefreshCount;
        const { items } = await api.callEndpoint(membershipListEndpoint, {});
        // A response that arrives late must not restore permissions that a newer one removed.
        if (refreshNumber < appliedRefreshNumber || !api.userId || api.userId !== store.getState().user?.id) return;
        appliedRefreshNumber = refreshNumber;
        // Remembering the open workspace keeps it open when a second membership appears.
        await updateState({
            memberships: items,
            workspaceIdsByUser: rememberWorkspace(api.userId, selectMembership(store.getState())?.id),
        });
        await clearCachedReads(
            cacheStorage,
            items.map(({ id }) => id),
        );
    }

    /** A failure is ignored, because the next reconnect refreshes again. */
    function refreshMembershipsInBackground(): void {
        refreshMemberships().catch(() => undefined);
    }

    /** The fields that every sign-in request carries. */
    function getTokenRequest(): TokenRequest {
        return { transport: tokenStore ? 'bearer' : 'cookie', deviceName: device.deviceName };
    }

    async function completeSignIn({ token, user, workspaceId }: SignInResult): Promise<void> {
        await cookieSignOut?.cancelSignOut();
        if (token) await tokenStore?.writeToken(token);
        const { items } = await createApi(user).callEndpoint(membershipListEndpoint, {});
        await updateState({
            user,
            memberships: items,
            expiredEmail: null,
            workspaceIdsByUser: rememberWorkspace(user.id, workspaceId),
        });
    }

    async function selectWorkspace(workspaceId: string): Promise<void> {
        const { user } = store.getState();
        if (user) await updateState({ workspaceIdsByUser: rememberWorkspace(user.id, workspaceId) });
    }

    /** Signs out of this device first, so that it works offline. */
    async function signOut(): Promise<void> {
        const { serverUrl, userId } = createApi();
        if (!userId) return;
        // Signing out is the only recovery from a token that cannot be decrypted.
        const token = await tokenStore?.readToken().catch(() => null);
        await cookieSignOut?.storeSignOut(userId);
        await clearSession();

        if (cookieSignOut) return cookieSignOut.sendPendingSignOut();
        // A failure is ignored, because the only copy of the token has been erased.
        const api = createApiClient({ serverUrl, clock, readToken: async () => token ?? null });
        await api.callEndpoint(signOutEndpoint, {}).catch(() => undefined);
    }

    /** Signs out first when the server changes, so that a token never reaches another server. */
    async function setServerUrl(customServerUrl: string): Promise<void> {
        if (customServerUrl !== getServerUrl()) await signOut();
        await updateState({ customServerUrl, expiredEmail: null });
    }

    return {
        store,
        getServerUrl,
        setServerUrl,
        createApi,
        getTokenRequest,
        completeSignIn,
        refreshMemberships,
        refreshMembershipsInBackground,
        selectWorkspace,
        signOut,
        clearSession,
    };
}

export type AuthSession = Awaited<ReturnType<typeof loadAuthSession>>;
