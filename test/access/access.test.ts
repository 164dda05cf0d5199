import { randomUUID } from 'node:crypto';
import { findRecords, getRecord, invitationCreateEdit, memberType, RECORD_TYPES, updateRecord } from '@cuelamp/core';
import { expect } from 'vitest';
import { loadSample } from '../../dev/sample';
import { test } from '../support/apiTest';
import { waitUntil } from '../support/polling';
import { createTestClient } from '../support/testClient';
import { createTestStudio } from '../support/testStudio';
import { EVERY_ROLE } from './accessTable';

const WORKSPACE_PREFIX = '/v1/workspaces/{workspaceId}/';
const tables = Object.values(import.meta.glob('./tables/*.ts', { eager: true, import: 'table' }));
const expectedRoutes = Object.assign({}, ...tables.map((table) => table.routes));
const expectedLiveEvents = Object.assign({}, ...tables.map((table) => table.liveEvents));
const workspaceRoutes = Object.entries(expectedRoutes).filter(([, access]) => Array.isArray(access));

/** Calls a route with an empty body and unknown ids. Any response other than 401, 403 or 5xx means that access was granted. */
async function probeRoute(client, route, workspaceId) {
    const [method, template] = route.split(' ');
    const path = (template.startsWith('/') ? template : WORKSPACE_PREFIX + template)
        .replace('{workspaceId}', workspaceId)
        .replace(/\{\w+\}/g, randomUUID());
    const { status } = await client.sendRequest(
        { method, path, body: method === 'GET' ? undefined : {} },
        { 'idempotency-key': randomUUID() },
    );
    return status === 401 || status === 403 || status >= 500 ? status : 'granted';
}

test('the table lists exactly the routes of the OpenAPI document', async ({ server }) => {
    const { paths } = await (await fetch(`${server.url}/v1/openapi.json`)).json();
    const routes = Object.entries(paths).flatMap(([path, operations]) =>
        Object.keys(operations).map((method) => `${method.toUpperCase()} ${path.replace(WORKSPACE_PREFIX, '')}`),
    );
    expect(routes.sort()).toEqual(Object.keys(expectedRoutes).sort());
});

test.for(EVERY_ROLE)('%s reaches exactly the workspace routes in the table', async (role, { studio }) => {
    for (const [route, roles] of workspaceRoutes) {
        expect
            .soft(await probeRoute(studio[role], route, studio.workspaceId), route)
            .toBe(roles.includes(role) ? 'granted' : 403);
    }
});

test("another workspace's owner reaches no workspace route", async ({ server, studio }) => {
    const otherStudio = await createTestStudio(server);
    for (const [route] of workspaceRoutes)
        expect.soft(await probeRoute(otherStudio.owner, route, studio.workspaceId), route).toBe(403);
});

test('a deactivated member reaches no workspace route', async ({ studio }) => {
    const manager = await studio.read(getRecord(memberType, studio.manager.memberId));
    await studio.writeChanges([updateRecord(memberType, manager, { active: false })]);
    for (const [route] of workspaceRoutes)
        expect.soft(await probeRoute(studio.manager, route, studio.workspaceId), route).toBe(403);
});

test('a request without a token reaches only public routes', async ({ studio }) => {
    for (const [route, access] of Object.entries(expectedRoutes)) {
        expect
            .soft(await probeRoute(studio.anonymous, route, studio.workspaceId), route)
            .toBe(access === 'public' ? 'granted' : 401);
    }
});

test('any signed-in user reaches the user routes', async ({ studio }) => {
    for (const [route] of Object.entries(expectedRoutes).filter(([, access]) => access === 'user')) {
        expect
            .soft(await probeRoute(await studio.createMember('assistant'), route, studio.workspaceId), route)
            .toBe('granted');
    }
});

test('only active members can open a socket', async ({ server, studio }) => {
    const otherStudio = await createTestStudio(server);
    const manager = await studio.read(getRecord(memberType, studio.manager.memberId));
    await studio.writeChanges([updateRecord(memberType, manager, { active: false })]);

    await expect(studio.anonymous.openSocket()).rejects.toMatchObject({ data: { code: 'sign_in_required' } });
    await expect(studio.manager.openSocket()).rejects.toMatchObject({ data: { code: 'not_a_member' } });
    await expect(
        createTestClient(server.url, studio.workspaceId, otherStudio.owner.token).openSocket(),
    ).rejects.toMatchObject({ data: { code: 'not_a_member' } });
});

test('live events carry each collection only to the roles in the table', async ({ server }) => {
    const sample = await loadSample(server.context, server.standIns);
    await sample.runEdit(sample.staff.owner, invitationCreateEdit, { email: 'invited@studio.test', role: 'assistant' });
    const changes = [];
    for (const recordType of RECORD_TYPES) {
        const records = await sample.read(findRecords(recordType, {}));
        changes.push(...records.map((record) => updateRecord(recordType, record, {})));
    }
    const listeners = await Promise.all(
        EVERY_ROLE.map((role) =>
            createTestClient(server.url, sample.workspaceId, sample.staff[role].token).openSocket(),
        ),
    );

    await sample.writeChanges(changes);

    for (const [index, role] of EVERY_ROLE.entries()) {
        const commit = await waitUntil(() =>
            listeners[index].commits.find((candidate) => candidate.changes.some(({ id }) => id === sample.workspaceId)),
        );
        const received = [...new Set(commit.changes.map(({ collection }) => collection))];
        expect
            .soft(
                received.filter((collection) => !expectedLiveEvents[collection]?.includes(role)),
                `leaked to ${role}`,
            )
            .toEqual([]);
        // The sample must hold a record of every type, or a leak of that type could not show.
        if (role === 'owner')
            expect.soft(received.sort()).toEqual(RECORD_TYPES.map(({ collection }) => collection).sort());
    }
});
