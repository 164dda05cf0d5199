import {
    bankAccountType,
    bankTransactionType,
    checklistTemplateSaveEdit,
    createRecord,
    MINUTE_MS,
    Refusal,
} from '@cuelamp/core';
import { QueryObserver } from '@tanstack/react-query';
import { createListSource } from '@/sync/recordSource';
import { waitUntil } from '../support/polling';
import { NETWORKS, startTestDevice, type TestDevice } from '../support/testDevice';
import type { TestServer } from '../support/testServer';
import { createTestStudio, type TestStudio } from '../support/testStudio';
import { createTestInvoice } from '../support/testInvoice';
import { CHECKLIST_ITEMS, listActions } from './actions';
import { findDeviceDifferences, findEditViolations, findRuleViolations, listReadableLists } from './checks';
import { createRandom, EmptyListError, type Random } from './random';

const MAX_ATTEMPTS_PER_EDIT = 50;
const EDITS_PER_FAULT = 4;

export async function createSeededStudio(server: TestServer, { createId }: Random): Promise<TestStudio> {
    const studio = await createTestStudio(server);
    await createTestInvoice(studio, { total: 80_000 });
    await studio.createRoom('Booth');
    await studio.owner.sendEdit(checklistTemplateSaveEdit, { kind: 'arrival', items: CHECKLIST_ITEMS });
    const account = {
        id: createId(),
        sourceId: createId(),
        institution: 'Bank',
        name: 'Checking',
        mask: '4410',
        balance: 0,
        lastSync: server.clock.getNow(),
    };
    const debit = {
        accountId: account.id,
        accountLabel: account.name,
        date: '2026-12-01',
        amount: -1200,
        description: 'CABLE BARN',
        reconciled: false,
        resolution: null,
        expenseId: null,
    };
    await studio.writeChanges([
        createRecord(bankAccountType, account),
        ...[1, 2, 3].map(() => createRecord(bankTransactionType, { ...debit, id: createId() })),
    ]);
    return studio;
}

/** Observes every readable list, as mounted screens do, and connects. */
function launchApp(device: TestDevice): void {
    const { queryClient, cache, getReadContext, resume } = device.sync;
    for (const list of listReadableLists(device)) {
        const source = createListSource(list, {}, getReadContext());
        new QueryObserver(queryClient, {
            queryKey: source.queryKey,
            queryFn: () => cache.fetchSource(source),
        }).subscribe(() => undefined);
    }
    resume();
}

function listFaults(device: TestDevice, { pickElement, pickInteger }: Random): (() => unknown)[] {
    const changeNetwork = () => (device.network = pickElement(Object.values(NETWORKS)));
    return [
        changeNetwork,
        changeNetwork,
        () => (device.clockErrorMs = (pickInteger(180) - 90) * MINUTE_MS),
        () => {
            device.network = NETWORKS.offline;
            device.sync.live.markOffline();
        },
        () => {
            device.network = NETWORKS.online;
            device.sync.resume();
        },
        async () => {
            await device.restart();
            launchApp(device);
        },
    ];
}

/** Ends all faults. Reads that succeeded over an unbroken socket are not refetched, so they must be right from live events alone. */
async function restoreNetwork(device: TestDevice): Promise<void> {
    const { live, drainQueue, queryClient } = device.sync;
    device.network = NETWORKS.online;
    live.connect();
    await drainQueue();
    await waitUntil(() => live.store.getState().status === 'live' && queryClient.isFetching() === 0);
    await queryClient.refetchQueries({ stale: true });
}

/** Queues `editCount` random edits on five faulty devices in a new studio, and returns what is wrong afterwards. */
export async function runSimulation(
    server: TestServer,
    seed: number,
    editCount: number,
): Promise<{ violations: string[]; noticeCount: number }> {
    const random = createRandom(seed);
    const studio = await createSeededStudio(server, random);
    let nextEditId = '';
    const participants = await Promise.all(
        [studio.owner, studio.manager, studio.frontdesk, studio.engineer, studio.engineer].map(async (member) => ({
            member,
            device: await startTestDevice(server.url, member, { createId: () => nextEditId }),
        })),
    );
    const devices = participants.map(({ device }) => device);
    devices.forEach(launchApp);
    await Promise.all(devices.map(restoreNetwork));

    const editIds: string[] = [];
    for (let attempt = 0; editIds.length < editCount; attempt++) {
        if (attempt > editCount * MAX_ATTEMPTS_PER_EDIT)
            throw new Error(`Seed ${seed} queued only ${editIds.length} edits`);
        const device = random.pickElement(devices);
        nextEditId = random.createId();
        try {
            await random.pickElement(listActions(device, random))();
        } catch (error) {
            if (error instanceof Refusal || error instanceof EmptyListError) continue;
            throw error;
        }
        editIds.push(nextEditId);
        if (random.pickElement([true, false])) await device.sync.drainQueue();
        if (editIds.length % EDITS_PER_FAULT === 0) await random.pickElement(listFaults(device, random))();
    }

    await Promise.all(devices.map(restoreNetwork));
    const violations = await Promise.all([
        findRuleViolations(studio),
        findEditViolations(studio, editIds, devices),
        ...participants.map(({ device, member }) => findDeviceDifferences(device, member)),
    ]);
    await Promise.all(devices.map((device) => device.sync.close()));
    return {
        violations: violations.flat(),
        noticeCount: devices.flatMap((device) => device.getQueueState().notices).length,
    };
}
