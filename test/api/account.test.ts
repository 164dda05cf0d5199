import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import {
    accountDeleteEndpoint,
    accountEndpoint,
    accountRenameEndpoint,
    addMinutes,
    createRecord,
    isActiveOwner,
    memberList,
    membershipListEndpoint,
    memberType,
    memberUpdateEdit,
    ownershipTransferEdit,
    plannedShiftList,
    plannedShiftType,
    sessionList,
    shiftClockInEdit,
    shiftList,
    workspaceDeleteEndpoint,
    invitationAcceptEndpoint,
} from '@cuelamp/core';
import { describe, expect } from 'vitest';
import { loadSample } from '../../dev/sample';
import { countRaceStatuses, createStudioAt, test } from '../support/apiTest';
import { dumpDatabase } from '../support/databaseDump';
import { invitePerson } from '../support/mailedCodes';
import { waitUntil } from '../support/polling';
import { signIn } from '../support/signInRequests';
import { createTestClient } from '../support/testClient';
import { createTestStudio } from '../support/testStudio';

const NOW = '2027-06-07T13:00:00.000Z';
const CONFIRMATION = { confirm: 'DELETE' };

function deleteAccount(client) {
    return client.callEndpoint(accountDeleteEndpoint, CONFIRMATION);
}

async function countOwners(studio) {
    return (await studio.engineer.listRecords(memberList)).filter(isActiveOwner).length;
}

describe.for([
    [
        'deactivation',
        ({ manager, engineer }) => manager.sendEdit(memberUpdateEdit, { id: engineer.memberId, active: false }),
    ],
    ['account deletion', ({ engineer }) => deleteAccount(engineer)],
])('%s', ([, removeEngineer]) => {
    test('closes the open shift', async ({ server }) => {
        const studio = await createStudioAt(server, NOW);
        await studio.engineer.sendEdit(
            shiftClockInEdit,
            { id: randomUUID(), source: 'app' },
            { editedAt: addMinutes(NOW, -90) },
        );

        await removeEngineer(studio);

        expect(await studio.manager.listRecords(shiftList)).toMatchObject([{ clockOut: NOW }]);
    });

    test('unassigns future sessions and keeps past ones', async ({ server }) => {
        const studio = await createStudioAt(server, NOW);
        const fields = { roomId: await studio.createRoom(), engineerId: studio.engineer.memberId };
        await studio.createSession({ ...fields, start: addMinutes(NOW, -300) });
        await studio.createSession({ ...fields, start: addMinutes(NOW, 300) });

        await removeEngineer(studio);

        expect(await studio.manager.listRecords(sessionList)).toMatchObject([
            { engineerId: fields.engineerId },
            { engineerId: null },
        ]);
    });

    test('removes future planned shifts', async ({ server }) => {
        const studio = await createStudioAt(server, NOW);
        const period = { start: addMinutes(NOW, 60), end: addMinutes(NOW, 300) };
        await studio.writeChanges([
            createRecord(plannedShiftType, { id: randomUUID(), memberId: studio.engineer.memberId, ...period }),
        ]);

        await removeEngineer(studio);

        expect(await studio.manager.listRecords(plannedShiftList)).toEqual([]);
    });

    test('closes the open socket', async ({ studio }) => {
        const { socket, revocations } = await studio.engineer.openSocket();

        await removeEngineer(studio);

        await waitUntil(() => socket.disconnected);
        expect(revocations).toHaveLength(1);
    });

    test('keeps the display name', async ({ studio }) => {
        await removeEngineer(studio);

        expect(await studio.assistant.getRecord(memberType, studio.engineer.memberId)).toMatchObject({
            displayName: 'Mara Quill',
            active: false,
        });
    });
});

describe('deleting an account', () => {
    test('needs the word DELETE', async ({ studio }) => {
        await expect(studio.engineer.callEndpoint(accountDeleteEndpoint, { confirm: 'yes' })).rejects.toMatchObject({
            status: 400,
            field: 'confirm',
        });
    });

    test('ends the token and the password', async ({ server, studio }) => {
        await deleteAccount(studio.engineer);

        await expect(studio.engineer.callEndpoint(accountEndpoint, {})).rejects.toMatchObject({ status: 401 });
        await expect(signIn(server, studio.engineer)).rejects.toMatchObject({ status: 401 });
    });

    test('leaves the email in no table, also where it was only invited', async ({ server, studio }) => {
        const { email, code } = await invitePerson(server, studio.manager);
        const { token } = await studio.anonymous.callEndpoint(invitationAcceptEndpoint, {
            code,
            name: 'Priya Raman',
            password: 'tape is rolling',
        });
        await invitePerson(server, (await createTestStudio(server)).owner, 'engineer', email);
        expect((await dumpDatabase(server)).includes(email)).toBe(true);

        await deleteAccount(createTestClient(server.url, studio.workspaceId, token));

        expect((await dumpDatabase(server)).includes(email)).toBe(false);
    });

    test('changes nothing when the user is the sole owner of any workspace', async ({ server, studio }) => {
        const otherStudio = await createTestStudio(server, 'Attic Sound');
        await studio.addMember(otherStudio.owner, 'engineer');

        await expect(deleteAccount(otherStudio.owner)).rejects.toThrow('Attic Sound needs an owner.');
        expect((await otherStudio.owner.callEndpoint(membershipListEndpoint, {})).items).toHaveLength(2);
    });

    test('works for a sole owner after a transfer', async ({ studio }) => {
        await studio.owner.sendEdit(ownershipTransferEdit, { id: studio.manager.memberId });

        await expect(deleteAccount(studio.owner)).resolves.toEqual({});
    });
});

describe('two owners', () => {
    test.for([{ active: false }, { role: 'engineer' }])(
        'who set each other to %o at once leave one owner',
        async (update, { studio }) => {
            const owners = [studio.owner, await studio.createMember('owner')];

            const statuses = await countRaceStatuses(2, (index) =>
                owners[index].sendEdit(memberUpdateEdit, { id: owners[1 - index].memberId, ...update }),
            );

            expect(statuses).toEqual({ 200: 1, 403: 1 });
            expect(await countOwners(studio)).toBe(1);
        },
    );

    test('who delete their accounts at once leave one owner', async ({ studio }) => {
        const owners = [studio.owner, await studio.createMember('owner')];

        expect(await countRaceStatuses(2, (index) => deleteAccount(owners[index]))).toEqual({ 200: 1, 409: 1 });
        expect(await countOwners(studio)).toBe(1);
    });
});

describe('deleting a workspace', () => {
    test("closes its members' sockets", async ({ studio }) => {
        const { revocations } = await studio.engineer.openSocket();

        await studio.owner.callEndpoint(workspaceDeleteEndpoint, CONFIRMATION);

        expect(await waitUntil(() => revocations[0])).toMatchObject({ code: 'not_a_member' });
    });

    test('removes its files', async ({ server, studio }) => {
        await server.context.services.files.saveFile(`${studio.workspaceId}/receipts/original`, import.meta.filename);
        const listFileDirectories = () => readdir(server.environment.FILES_DIR);
        expect(await listFileDirectories()).toContain(studio.workspaceId);

        await studio.owner.callEndpoint(workspaceDeleteEndpoint, CONFIRMATION);

        await expect.poll(listFileDirectories, { timeout: 20_000 }).not.toContain(studio.workspaceId);
    });

    test('removes every row of the sample studio, and no other workspace', async ({ server }) => {
        const { workspaceId, staff } = await loadSample(server.context, server.standIns);
        const owner = createTestClient(server.url, workspaceId, staff.owner.token);

        await owner.callEndpoint(workspaceDeleteEndpoint, CONFIRMATION);

        expect((await dumpDatabase(server)).includes(workspaceId)).toBe(false);
        expect((await owner.callEndpoint(membershipListEndpoint, {})).items).toMatchObject([{ name: 'Attic Sound' }]);
    });
});

test('renaming an account renames its member in every workspace', async ({ server, studio }) => {
    const otherStudio = await createTestStudio(server);
    const { memberId } = await otherStudio.addMember(studio.engineer, 'assistant');

    await studio.engineer.callEndpoint(accountRenameEndpoint, { name: ' Mara Quill-Reyes ' });

    expect((await studio.owner.getRecord(memberType, studio.engineer.memberId)).displayName).toBe('Mara Quill-Reyes');
    expect((await otherStudio.owner.getRecord(memberType, memberId)).displayName).toBe('Mara Quill-Reyes');
});
