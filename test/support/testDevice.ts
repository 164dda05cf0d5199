import { randomUUID } from 'node:crypto';
import { membershipListEndpoint, type BaseRecord, type ListDefinition } from '@cuelamp/core';
import { createApiClient } from '@/sync/apiClient';
import type { QueueState } from '@/sync/editQueue';
import { mergeOverlay } from '@/sync/overlay';
import { createListSource, type CachedRecords } from '@/sync/recordSource';
import { loadServerClock } from '@/sync/serverClock';
import { openWorkspaceSync, type WorkspaceSync } from '@/sync/workspaceSync';
import type { StudioMember } from '../../dev/sample/studioBuilder';
import { createMemoryStorage } from './memoryStorage';
import { createTestClient } from './testClient';

/** Network behaviors to assign to `device.network`. */
export const NETWORKS = {
    online: fetch,
    offline: () => Promise.reject(new TypeError('Request lost')),
    async losesResponses(url, init) {
        await (await fetch(url, init)).arrayBuffer();
        throw new TypeError('Response lost');
    },
    async duplicatesRequests(url, init) {
        const [duplicate, response] = await Promise.all([fetch(url, init), fetch(url, init)]);
        await duplicate.arrayBuffer();
        return response;
    },
    captivePortal: async () => new Response('<h1>Sign in to Wi-Fi</h1>'),
} satisfies Record<string, typeof fetch>;

interface TestDeviceOptions {
    storage?: ReturnType<typeof createMemoryStorage>;
    clockErrorMs?: number;
    createId?(): string;
}

/** The app's real queue and cache for one member, without React. It opens no socket until `sync.resume()`. */
export async function startTestDevice(
    serverUrl: string,
    member: Pick<StudioMember, 'userId' | 'workspaceId' | 'token'>,
    options: TestDeviceOptions = {},
) {
    const { storage = createMemoryStorage(), clockErrorMs = 0, createId = randomUUID } = options;
    const { userId, workspaceId } = member;
    const state = {
        network: NETWORKS.online as typeof fetch,
        token: member.token,
        clockErrorMs,
        signInRequestCount: 0,
    };
    const { items } = await createTestClient(serverUrl, workspaceId, member.token).callEndpoint(
        membershipListEndpoint,
        {},
    );

    async function openSync(): Promise<WorkspaceSync> {
        const membership = items.find(({ id }) => id === workspaceId);
        if (!membership) throw new Error(`User ${userId} is not a member of workspace ${workspaceId}`);
        const clock = await loadServerClock(storage, () => Date.now() + state.clockErrorMs);
        const api = createApiClient({
            serverUrl,
            clock,
            userId,
            readToken: async () => state.token,
            onSignInRequired: () => (state.signInRequestCount += 1),
            fetch: (url, init) => state.network(url, init),
        });
        return openWorkspaceSync({
            api,
            clock,
            userId,
            membership,
            storage,
            cacheStorage: storage,
            createId,
            onMembershipStale: () => undefined,
        });
    }

    const device = Object.assign(state, {
        storage,
        sync: await openSync(),

        /** Discards everything that is not in storage. */
        async restart(): Promise<void> {
            await device.sync.close();
            device.sync = await openSync();
        },

        /** Fetches a list into the cache, unless it is cached and current. */
        async loadList(list: ListDefinition, params: object = {}): Promise<void> {
            const { queryClient, cache, getReadContext } = device.sync;
            const source = createListSource(list, params, getReadContext());
            await queryClient.fetchQuery({ queryKey: source.queryKey, queryFn: () => cache.fetchSource(source) });
        },

        /** Returns what a screen would show for a loaded list. */
        listShownRecords<R extends BaseRecord>(list: ListDefinition<R>, params: object = {}): R[] {
            const { queryClient, view, getReadContext } = device.sync;
            const source = createListSource(list, params, getReadContext());
            const read = queryClient.getQueryData<CachedRecords>(source.queryKey) ?? { items: [], nextCursor: null };
            return mergeOverlay(
                source,
                read,
                view.replayEdits().overlay.get(list.recordType.collection),
                getReadContext(),
            ) as R[];
        },

        getQueueState: (): QueueState => device.sync.queue.store.getState(),
    });
    return device;
}

export type TestDevice = Awaited<ReturnType<typeof startTestDevice>>;
