import { randomUUID } from 'node:crypto';
import { membershipListEndpoint, shiftClockInEdit, shiftList } from '@cuelamp/core';
import { expect } from 'vitest';
import { openBackgroundSyncs } from '@/sync/backgroundSyncs';
import { loadServerClock } from '@/sync/serverClock';
import { NETWORKS } from '../support/testDevice';
import { createTestStudio } from '../support/testStudio';
import { test } from './syncTest';

/** Leaves a clock-in in the device's stored queue, with the network available again. */
async function queueClockIn(device) {
    await device.loadList(shiftList, { open: true });
    device.network = NETWORKS.offline;
    await device.sync.submitEdit(shiftClockInEdit, { id: randomUUID(), source: 'app' });
    await device.sync.close();
    device.network = NETWORKS.online;
}

async function runBackgroundSyncs({ storage, sync }, member, openWorkspaceId) {
    const { items: memberships } = await member.callEndpoint(membershipListEndpoint, {});
    const options = {
        api: sync.api,
        clock: await loadServerClock(storage),
        userId: member.userId,
        membership: memberships.find(({ id }) => id === openWorkspaceId),
        storage,
        cacheStorage: storage,
        createId: randomUUID,
        onMembershipStale: () => undefined,
    };
    for (const backgroundSync of await openBackgroundSyncs(options, memberships)) {
        await backgroundSync.drainQueue();
        await backgroundSync.close();
    }
}

test('an edit queued in one workspace is sent while another is open', async ({ server, studio, startDevice }) => {
    const otherStudio = await createTestStudio(server, 'Northgate Sound');
    await otherStudio.addMember(studio.engineer, 'engineer');
    const device = await startDevice(studio.engineer);
    await queueClockIn(device);

    await runBackgroundSyncs(device, studio.engineer, otherStudio.workspaceId);

    expect(await studio.manager.listRecords(shiftList)).toMatchObject([{ memberId: studio.engineer.memberId }]);
});

test('the open workspace gets no second sender', async ({ studio, startDevice }) => {
    const device = await startDevice(studio.engineer);
    await queueClockIn(device);

    await runBackgroundSyncs(device, studio.engineer, studio.workspaceId);

    expect(await studio.manager.listRecords(shiftList)).toEqual([]);
});
