import { randomUUID } from 'node:crypto';
import {
    addMinutes,
    buildRequest,
    membershipListEndpoint,
    roomCreateEdit,
    roomList,
    shiftClockInEdit,
    shiftClockOutEdit,
    shiftList,
    shiftType,
    signInEndpoint,
} from '@cuelamp/core';
import { describe, expect } from 'vitest';
import { TEST_PASSWORD } from '../../dev/sample/studioBuilder';
import { test as apiTest } from '../support/apiTest';
import { createTestClient } from '../support/testClient';
import { createMemoryFetch, MEMORY_SERVER_URL } from './memoryFetch';
import { createMemoryServer } from './memoryServer';

function createMemoryStudio() {
    const server = createMemoryServer();
    const createClient = (token) =>
        createTestClient(MEMORY_SERVER_URL, server.workspaceId, token, createMemoryFetch(server));
    const engineer = server.addMember('engineer', 'Mara Quill');
    return {
        faults: server.faults,
        credentials: { email: engineer.user.email, password: engineer.password },
        engineer: createClient(engineer.token),
        manager: createClient(server.addMember('manager', 'Noor Haddad').token),
        anonymous: createClient(undefined),
    };
}

const createPunch = () => ({ id: randomUUID(), source: 'app' });

describe.each(['real', 'in-memory'])('the %s server', (serverKind) => {
    const test = apiTest.extend({
        clients: ({ studio }, provide) =>
            provide(
                serverKind === 'real'
                    ? { ...studio, credentials: { email: studio.engineer.email, password: TEST_PASSWORD } }
                    : createMemoryStudio(),
            ),
    });

    test('signs in regardless of case and spaces in the email', async ({ clients: { anonymous, credentials } }) => {
        const result = await anonymous.callEndpoint(signInEndpoint, {
            ...credentials,
            email: ` ${credentials.email.toUpperCase()} `,
        });
        expect(result).toMatchObject({ token: expect.any(String), user: { email: credentials.email } });
    });

    test('answers 401 to a wrong password', async ({ clients: { anonymous, credentials } }) => {
        await expect(
            anonymous.callEndpoint(signInEndpoint, { ...credentials, password: 'incorrect' }),
        ).rejects.toMatchObject({ status: 401, code: 'wrong_credentials' });
    });

    test('lists the membership with its permissions', async ({ clients: { engineer } }) => {
        const { items } = await engineer.callEndpoint(membershipListEndpoint, {});
        expect(items).toMatchObject([{ role: 'engineer', permissions: ['patch.edit'], timezone: 'America/New_York' }]);
    });

    test('answers 401 without a token', async ({ clients: { anonymous } }) => {
        await expect(anonymous.listRecords(shiftList)).rejects.toMatchObject({ status: 401, code: 'sign_in_required' });
    });

    test('answers 403 to an edit that the role lacks', async ({ clients: { engineer } }) => {
        await expect(engineer.sendEdit(roomCreateEdit, { id: randomUUID(), name: 'Booth' })).rejects.toMatchObject({
            status: 403,
        });
    });

    test('answers 400 and names the invalid field', async ({ clients: { manager } }) => {
        await expect(manager.sendEdit(roomCreateEdit, { id: randomUUID(), name: ' ' })).rejects.toMatchObject({
            status: 400,
            field: 'name',
        });
    });

    test('answers 409 to a second open shift', async ({ clients: { engineer } }) => {
        await engineer.sendEdit(shiftClockInEdit, createPunch());
        await expect(engineer.sendEdit(shiftClockInEdit, createPunch())).rejects.toMatchObject({
            status: 409,
            code: 'shift_already_open',
        });
    });

    test('refuses to overwrite a record through a reused id', async ({ clients: { engineer, manager } }) => {
        const punch = createPunch();
        await manager.sendEdit(shiftClockInEdit, punch);
        await expect(engineer.sendEdit(shiftClockInEdit, punch)).rejects.toMatchObject({
            status: 409,
            code: 'duplicate_id',
        });
    });

    test('gives a late replay the first response', async ({ clients: { engineer } }) => {
        const punch = createPunch();
        const options = { idempotencyKey: randomUUID() };
        const firstResponse = await engineer.sendEdit(shiftClockInEdit, punch, options);
        await engineer.sendEdit(shiftClockOutEdit, punch);

        expect(await engineer.sendEdit(shiftClockInEdit, punch, options)).toEqual(firstResponse);
        expect(await engineer.listRecords(shiftList, { open: true })).toEqual([]);
    });

    test('repeats a refusal on replay, even when the rule would now accept', async ({ clients: { engineer } }) => {
        const [firstPunch, secondPunch] = [createPunch(), createPunch()];
        const sendSecondPunch = () =>
            engineer.sendEdit(shiftClockInEdit, secondPunch, { idempotencyKey: secondPunch.id });
        await engineer.sendEdit(shiftClockInEdit, firstPunch);
        await expect(sendSecondPunch()).rejects.toMatchObject({ status: 409 });
        await engineer.sendEdit(shiftClockOutEdit, firstPunch);

        await expect(sendSecondPunch()).rejects.toMatchObject({ status: 409 });
    });

    test('scopes an idempotency key to its member', async ({ clients: { engineer, manager } }) => {
        const options = { idempotencyKey: randomUUID() };
        await engineer.sendEdit(shiftClockInEdit, createPunch(), options);
        await manager.sendEdit(shiftClockInEdit, createPunch(), options);
        expect(await manager.listRecords(shiftList, { open: true })).toHaveLength(2);
    });

    test('uses Edited-At as the time of a punch', async ({ clients: { engineer } }) => {
        const editedAt = addMinutes(new Date().toISOString(), -90);
        await engineer.sendEdit(shiftClockInEdit, createPunch(), { editedAt });
        expect(await engineer.listRecords(shiftList)).toMatchObject([{ clockIn: editedAt }]);
    });

    test('changes nothing when a closed shift is ended again', async ({ clients: { engineer } }) => {
        const punch = createPunch();
        await engineer.sendEdit(shiftClockInEdit, punch);
        await engineer.sendEdit(shiftClockOutEdit, punch);
        expect(await engineer.sendEdit(shiftClockOutEdit, punch)).toMatchObject({ changes: [] });
    });

    test('answers 404 for a record that the member may not read', async ({ clients: { engineer, manager } }) => {
        const punch = createPunch();
        await manager.sendEdit(shiftClockInEdit, punch);
        await manager.sendEdit(shiftClockOutEdit, punch);
        await expect(engineer.getRecord(shiftType, punch.id)).rejects.toMatchObject({ status: 404 });
    });

    test('redacts a field that the member may not read', async ({ clients: { engineer, manager } }) => {
        await manager.sendEdit(roomCreateEdit, { id: randomUUID(), name: 'Booth', hourlyRate: 4500 });
        expect(await engineer.listRecords(roomList)).toMatchObject([{ hourlyRate: null }]);
    });

    test('pages a list with a cursor', async ({ clients: { manager } }) => {
        for (const name of ['A', 'B', 'C']) await manager.sendEdit(roomCreateEdit, { id: randomUUID(), name });
        const [{ id: workspaceId }] = (await manager.callEndpoint(membershipListEndpoint, {})).items;
        const fetchPage = async (cursor) =>
            (
                await manager.sendRequest(
                    buildRequest({ method: 'GET', path: 'rooms' }, { limit: 2, cursor }, workspaceId),
                )
            ).json();

        const firstPage = await fetchPage(undefined);

        expect(firstPage.items).toMatchObject([{ name: 'A' }, { name: 'B' }]);
        expect(await fetchPage(firstPage.nextCursor)).toMatchObject({ items: [{ name: 'C' }], nextCursor: null });
    });
});

describe("the in-memory server's switches", () => {
    apiTest.for([
        ['isFailing', 500],
        ['isForbidden', 403],
    ])('%s answers %i', async ([fault, status]) => {
        const { engineer, faults } = createMemoryStudio();
        faults[fault] = true;
        await expect(engineer.sendEdit(shiftClockInEdit, createPunch())).rejects.toMatchObject({ status });
    });

    apiTest('delayMs lets a later request overtake', async () => {
        const { engineer, faults } = createMemoryStudio();
        faults.delayMs = 20;
        const delayedEdit = engineer.sendEdit(shiftClockInEdit, createPunch());
        faults.delayMs = 0;

        expect(await engineer.listRecords(shiftList)).toEqual([]);
        expect((await delayedEdit).changes).toHaveLength(1);
    });
});
