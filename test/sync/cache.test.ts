import { randomUUID } from 'node:crypto';
import {
    createRecord,
    expenseCreateEdit,
    expenseDeleteEdit,
    expenseList,
    expenseUpdateEdit,
    membershipListEndpoint,
    roomList,
    roomType,
    roomUpdateEdit,
} from '@cuelamp/core';
import { expect } from 'vitest';
import { createListSource, PAGE_SIZE } from '@/sync/recordSource';
import { waitUntil } from '../support/polling';
import { NETWORKS } from '../support/testDevice';
import { test } from './syncTest';

const EXPENSE = { id: randomUUID(), vendor: 'Cable Barn', date: '2026-12-01', amount: 4210, category: 'Supplies' };

test('a late commit does not bring back a deleted record', async ({ studio, startDevice }) => {
    const device = await startDevice(studio.owner);
    await device.loadList(expenseList);
    const createCommit = await studio.owner.sendEdit(expenseCreateEdit, EXPENSE);

    device.sync.applyCommit(await studio.owner.sendEdit(expenseDeleteEdit, { id: EXPENSE.id }));
    device.sync.applyCommit(createCommit);

    expect(device.listShownRecords(expenseList)).toEqual([]);
});

test('a slow response does not replace a newer live record', async ({ studio, startDevice }) => {
    await studio.owner.sendEdit(expenseCreateEdit, EXPENSE);
    const device = await startDevice(studio.owner);
    device.network = async (url, init) => {
        const staleResponse = await fetch(url, init);
        device.sync.applyCommit(await studio.owner.sendEdit(expenseUpdateEdit, { id: EXPENSE.id, amount: 5000 }));
        return staleResponse;
    };

    await device.loadList(expenseList);

    expect(device.listShownRecords(expenseList)).toMatchObject([{ amount: 5000 }]);
});

test('a record that a newer read lacks is no longer known to rules', async ({ studio, startDevice }) => {
    await studio.owner.sendEdit(expenseCreateEdit, EXPENSE);
    const device = await startDevice(studio.owner);
    await device.loadList(expenseList, { from: '2026-12-01' });
    await studio.owner.sendEdit(expenseDeleteEdit, { id: EXPENSE.id });

    await device.loadList(expenseList);

    expect(device.sync.cache.listKnownRecords('expenses')).toEqual([]);
});

test('a synced edit is still shown after a restart without network', async ({ studio, startDevice }) => {
    const device = await startDevice(studio.owner);
    await device.loadList(expenseList);
    await device.sync.submitEdit(expenseCreateEdit, EXPENSE);
    await device.sync.drainQueue();

    device.network = NETWORKS.offline;
    await device.restart();

    expect(device.listShownRecords(expenseList)).toMatchObject([EXPENSE]);
});

test('losing a permission removes cached reads from memory and storage', async ({ studio, startDevice }) => {
    await studio.owner.sendEdit(expenseCreateEdit, EXPENSE);
    const device = await startDevice(studio.manager);
    const isStored = () => [...device.storage.entries.values()].join().includes(EXPENSE.vendor);
    await device.loadList(expenseList);
    await waitUntil(isStored);
    const [membership] = (await studio.manager.callEndpoint(membershipListEndpoint, {})).items;

    device.sync.updateMembership({ ...membership, permissions: [] });

    expect(device.listShownRecords(expenseList)).toEqual([]);
    await expect.poll(isStored).toBe(false);
});

test('a change beyond the loaded page appears with the next page, not before', async ({ studio, startDevice }) => {
    const rooms = Array.from({ length: PAGE_SIZE + 5 }, (_, sortOrder) => ({
        id: randomUUID(),
        name: `Room ${sortOrder}`,
        sortOrder,
        hourlyRate: null,
        archived: false,
    }));
    await studio.writeChanges(rooms.map((room) => createRecord(roomType, room)));
    const { queryClient, cache, getReadContext, applyCommit } = (await startDevice(studio.owner)).sync;
    const source = createListSource(roomList, {}, getReadContext(), PAGE_SIZE);
    queryClient.setQueryData(source.queryKey, await cache.fetchSource(source));

    applyCommit(await studio.owner.sendEdit(roomUpdateEdit, { id: rooms.at(-1).id, name: 'Renamed' }));
    expect(queryClient.getQueryData(source.queryKey).items).toHaveLength(PAGE_SIZE);
    await cache.fetchNextPage(source);

    expect(queryClient.getQueryData(source.queryKey).items.at(-1).name).toBe('Renamed');
});
