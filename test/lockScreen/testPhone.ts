import { randomUUID } from 'node:crypto';
import { shiftClockInEdit, toLocalTime } from '@cuelamp/core';
import { loadAuthSession, selectMembership } from '@/auth/authSession';
import type { DeviceServices } from '@/device/deviceServices';
import type { NotifierPermission } from '@/device/notifier';
import { startShiftTracker } from '@/lockScreen/shiftTracker';
import { loadReminderPreferences } from '@/reminders/reminderPreferences';
import { loadServerClock } from '@/sync/serverClock';
import { openWorkspaceSync } from '@/sync/workspaceSync';
import { createMemoryLockScreen } from '../../dev/app/memoryLockScreen';
import { createMemoryNotifier } from '../../dev/app/memoryNotifier';
import type { StudioMember } from '../../dev/sample/studioBuilder';
import { createMemoryStorage } from '../support/memoryStorage';
import { waitUntil } from '../support/polling';
import type { TestServer } from '../support/testServer';
import { startNetworkLink } from './networkLink';

export interface TestPhoneOptions {
    clockErrorMs?: number;
    displayLifetimeMs?: number;
    permission?: NotifierPermission;
}

const formatTime = (instant: string) => toLocalTime(instant, 'America/New_York');

async function startAppProcess(device: DeviceServices, getDeviceTimeMs: () => number) {
    const clock = await loadServerClock(device.storage, getDeviceTimeMs);
    const auth = await loadAuthSession(device, clock);
    const dependencies = { device, clock, auth, reminderPreferences: await loadReminderPreferences(device) };
    return { ...dependencies, shiftTracker: await startShiftTracker(dependencies) };
}

async function openSelectedWorkspace(app: Awaited<ReturnType<typeof startAppProcess>>, isForeground: () => boolean) {
    const { auth, clock, device, shiftTracker } = app;
    const api = auth.createApi();
    const { userId } = api;
    const membership = selectMembership(auth.store.getState());
    if (!userId || !membership) throw new Error('The test phone has no selected workspace');
    const sync = await openWorkspaceSync({
        ...device,
        api,
        clock,
        userId,
        membership,
        createId: randomUUID,
        onMembershipStale: () => undefined,
    });
    sync.resume();
    const stopTracking = shiftTracker.trackWorkspace({
        sync,
        userId,
        isForeground,
        formatter: { formatTime, formatDayAndTime: formatTime },
    });

    async function close(): Promise<void> {
        stopTracking();
        await shiftTracker.refresh();
        await sync.close();
    }
    return { sync, close };
}

/** The app's real sign-in state, sync and shift tracker without React, over the in-memory Lock Screen and Notifier. Its clock follows the server's. */
export async function startTestPhone(server: TestServer, member: StudioMember, options: TestPhoneOptions = {}) {
    const { clockErrorMs = 0, displayLifetimeMs, permission } = options;
    const getDeviceTimeMs = () => Date.parse(server.clock.getNow()) + clockErrorMs;
    const network = await startNetworkLink(server.url);
    let storedToken: string | null = null;
    let stopWatchingOutbox: (() => void) | undefined;
    const readToken = async () => storedToken;
    const lockScreen = createMemoryLockScreen({ displayLifetimeMs, getDeviceTimeMs, readToken });
    const notifier = createMemoryNotifier(permission);
    const device: DeviceServices = {
        storage: createMemoryStorage(),
        cacheStorage: createMemoryStorage(),
        tokenStore: {
            readToken,
            writeToken: async (token) => void (storedToken = token),
            clearToken: async () => void (storedToken = null),
        },
        defaultServerUrl: network.url,
        deviceName: 'Test phone',
        watchNetwork: () => () => undefined,
        shareFile: async () => undefined,
        lockScreen: {
            ...lockScreen,
            watchOutbox: (listener) => (stopWatchingOutbox = lockScreen.watchOutbox(listener)),
        },
        notifier,
    };

    const state = { isForeground: true, app: await startAppProcess(device, getDeviceTimeMs) };
    const openWorkspace = () => openSelectedWorkspace(state.app, () => state.isForeground);
    const completeSignIn = ({ userId, email, name, token, workspaceId }: StudioMember) =>
        state.app.auth.completeSignIn({ token, workspaceId, user: { id: userId, email, name } });
    await completeSignIn(member);

    const phone = Object.assign(state, {
        network,
        lockScreen,
        notifier,
        workspace: await openWorkspace(),
        getDisplays: () => lockScreen.store.getState().displays,
        getOutbox: () => lockScreen.store.getState().outbox,

        /** Resolves once the queue has been sent or has failed, no read is in flight, and the tracker has run. */
        async waitUntilIdle(): Promise<void> {
            const { sync } = phone.workspace;
            await phone.app.shiftTracker.refresh();
            await waitUntil(() => sync.live.store.getState().status !== 'connecting');
            await sync.drainQueue();
            await waitUntil(() => sync.queryClient.isFetching() === 0);
            await phone.app.shiftTracker.refresh();
        },

        async clockIn(): Promise<string> {
            const id = randomUUID();
            await phone.workspace.sync.submitEdit(shiftClockInEdit, { id, source: 'app' });
            await phone.waitUntilIdle();
            return id;
        },

        async closeApp(): Promise<void> {
            stopWatchingOutbox?.();
            await phone.workspace.close();
        },

        async reopenWorkspace(): Promise<void> {
            await phone.workspace.close();
            phone.workspace = await openWorkspace();
            await phone.waitUntilIdle();
        },

        async launchApp(): Promise<void> {
            phone.app = await startAppProcess(device, getDeviceTimeMs);
            await phone.reopenWorkspace();
        },

        async switchWorkspace(workspaceId: string): Promise<void> {
            await phone.app.auth.selectWorkspace(workspaceId);
            await phone.reopenWorkspace();
        },

        async signIn(nextMember: StudioMember): Promise<void> {
            await phone.workspace.close();
            await completeSignIn(nextMember);
            await phone.reopenWorkspace();
        },

        async dispose(): Promise<void> {
            await phone.closeApp();
            network.close();
        },
    });
    await phone.waitUntilIdle();
    return phone;
}

export type TestPhone = Awaited<ReturnType<typeof startTestPhone>>;
