import { randomUUID } from 'node:crypto';
import { findRecords, RECORD_TYPES } from '@cuelamp/core';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { loadSample } from '../../dev/sample';
import { createUser } from '../../dev/sample/studioBuilder';
import { createRandom } from '../simulation/random';
import { test as apiTest } from '../support/apiTest';
import { createTestClient } from '../support/testClient';
import { BAD_VALUES, generateValidValue, listValuePaths, replaceValue } from './inputGenerator';

const UUID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;
const COLLECTIONS_BY_FIELD = { engineerId: 'members', fromPortId: 'ports', toPortId: 'ports', pairedOutputId: 'ports' };
const FOREIGN_ID_REQUESTS_PER_ROUTE = 8;
const random = createRandom(1);

async function loadStudio(server) {
    // The sample has fixed emails, so those of an earlier copy are changed first.
    await sql`update users set email = id || '@studio.test'`.execute(server.context.database);
    const sample = await loadSample(server.context, server.standIns);
    const idsByCollection = {};
    for (const recordType of RECORD_TYPES)
        idsByCollection[recordType.collection] = (await sample.read(findRecords(recordType, {}))).map(({ id }) => id);
    return { ...sample, idsByCollection };
}

/** Merges each operation's path, query and body fields into one object schema. */
async function listRoutes(server) {
    const { paths } = await (await fetch(`${server.url}/v1/openapi.json`)).json();
    return Object.entries(paths).flatMap(([template, operations]) =>
        Object.entries(operations).map(([method, { parameters = [], requestBody }]) => {
            const urlFields = parameters
                .filter((parameter) => parameter.in !== 'header' && parameter.name !== 'workspaceId')
                .map(({ name, schema }) => [name, schema]);
            const properties = {
                ...Object.fromEntries(urlFields),
                ...Object.values(requestBody?.content ?? {})[0]?.schema.properties,
            };
            return { method: method.toUpperCase(), template, schema: { properties } };
        }),
    );
}

/** Returns an id of the collection that `field` refers to, or a new id for a record that the request creates. */
function pickRecordId({ idsByCollection }, { template }, field) {
    const collection =
        field === 'id'
            ? /([\w-]+)\/\{id\}/.exec(template)?.[1]
            : (COLLECTIONS_BY_FIELD[field] ?? field.replace(/Ids?$/, 's'));
    return idsByCollection[collection]?.length ? random.pickElement(idsByCollection[collection]) : randomUUID();
}

/** Returns a function that sends as an owner of `studio`, and replaces that owner whenever a request ends their access. */
function createSender(server, studio) {
    let client;
    return async ({ method, template }, input) => {
        client ??= createTestClient(
            server.url,
            studio.workspaceId,
            (await studio.addMember(await createUser(server.context, 'Owner', `${randomUUID()}@studio.test`), 'owner'))
                .token,
        );
        const fields = { ...input, workspaceId: studio.workspaceId };
        const path = template.replace(/\{(\w+)\}/g, (_match, name) =>
            encodeURIComponent(String(fields[name]).toWellFormed()),
        );
        const queryString = new URLSearchParams(Object.entries(input).filter(([, value]) => value !== undefined));
        const request = method === 'GET' ? { method, path: `${path}?${queryString}` } : { method, path, body: input };
        const response = await client.sendRequest(request, { 'idempotency-key': randomUUID() });
        const text = await response.text();
        if (/"(sign_in_required|not_a_member|forbidden)"/.test(text)) client = undefined;
        return { status: response.status, text };
    };
}

const test = apiTest.extend({
    ownStudio: [async ({ server }, provide) => provide(await loadStudio(server)), { scope: 'file' }],
});

test("no route reads or changes another workspace's records by their ids", async ({ server, ownStudio }) => {
    const foreignStudio = await loadStudio(server);
    const readForeignLog = () =>
        server.context.database
            .selectFrom('editLog')
            .select('idempotencyKey')
            .where('workspaceId', '=', foreignStudio.workspaceId)
            .where('memberId', 'is not', null)
            .execute();
    const editCountBefore = (await readForeignLog()).length;
    const unsentForeignIds = new Set(Object.values(foreignStudio.idsByCollection).flat());
    for (const id of Object.values(ownStudio.idsByCollection).flat()) unsentForeignIds.delete(id);
    const foreignOnlyIds = new Set(unsentForeignIds);
    const sendInput = createSender(server, ownStudio);

    for (const route of await listRoutes(server)) {
        for (let index = 0; index < FOREIGN_ID_REQUESTS_PER_ROUTE; index++) {
            const input = generateValidValue(route.schema, '', (field) =>
                pickRecordId(random.pickElement([foreignStudio, foreignStudio, ownStudio]), route, field),
            );
            for (const id of JSON.stringify(input).match(UUID) ?? []) unsentForeignIds.delete(id);
            const { status, text } = await sendInput(route, input);

            const label = `${route.method} ${route.template}`;
            expect.soft(status, label).toBeLessThan(500);
            expect.soft(text.match(UUID)?.filter((id) => unsentForeignIds.has(id)) ?? [], label).toEqual([]);
            if (route.method === 'GET' && foreignOnlyIds.has(input.id)) expect.soft(status, label).toBe(404);
        }
    }
    expect(await readForeignLog()).toHaveLength(editCountBefore);
});

test(
    'no route answers 5xx or logs an error for a bad value in any field',
    { timeout: 300_000 },
    async ({ server, ownStudio }) => {
        const sendInput = createSender(server, ownStudio);
        const failures = [];

        for (const route of await listRoutes(server)) {
            const generateInput = () =>
                generateValidValue(route.schema, '', (field) => pickRecordId(ownStudio, route, field));
            for (const path of listValuePaths(generateInput())) {
                for (const badValue of BAD_VALUES) {
                    const { status } = await sendInput(route, replaceValue(generateInput(), path, badValue));
                    if (status >= 500)
                        failures.push(
                            `${route.method} ${route.template} ${path.join('.')}=${JSON.stringify(badValue)?.slice(0, 40)}`,
                        );
                }
            }
        }

        expect(failures).toEqual([]);
        expect(server.logLines.filter((line) => JSON.parse(line).level >= 50)).toEqual([]);
    },
);
