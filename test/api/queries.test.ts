import { randomUUID } from 'node:crypto';
import { createRecord, findRecords, roomType, runQuery } from '@cuelamp/core';
import fc from 'fast-check';
import { expect } from 'vitest';
import { test } from '../support/apiTest';

const rate = fc.integer({ min: 0, max: 4 });
const nullableRate = fc.option(rate);
const operators = fc.record(
    { in: fc.array(rate), not: nullableRate, lt: rate, lte: rate, gt: rate, gte: rate },
    { requiredKeys: [] },
);
const conditions = fc.oneof(
    fc.record({ hourlyRate: fc.oneof(nullableRate, operators) }),
    fc.record({ archived: fc.boolean() }),
    fc.record({ name: fc.record({ contains: fc.constantFrom('ROOM', '%', '_', '\\', "'", '') }) }),
);
const filter = fc.oneof(
    conditions,
    fc.record(
        { and: fc.array(conditions, { maxLength: 2 }), or: fc.array(conditions, { maxLength: 3 }) },
        { requiredKeys: [] },
    ),
);
const orderBy = fc.record({ field: fc.constantFrom('id', 'sortOrder'), direction: fc.constantFrom('asc', 'desc') });

test('a query selects the same records in PostgreSQL as in memory', async ({ studio }) => {
    const names = ['Room', 'room 100%', 'a_b', 'back\\slash', "O'Neil", 'Booth'];
    await studio.writeChanges(
        Array.from({ length: 24 }, (_, index) =>
            createRecord(roomType, {
                id: randomUUID(),
                name: `${names[index % 6]} ${index}`,
                sortOrder: index % 7,
                hourlyRate: index % 4 === 0 ? null : index % 5,
                archived: index % 3 === 0,
            }),
        ),
    );
    const rooms = await studio.read(findRecords(roomType, {}));

    await fc.assert(
        fc.asyncProperty(
            filter,
            orderBy,
            fc.option(fc.integer({ min: 1, max: 30 }), { nil: undefined }),
            async (where, ordering, limit) => {
                const options = { orderBy: ordering, limit };
                expect(await studio.read(findRecords(roomType, where, options))).toEqual(
                    runQuery(rooms, { where, ...options }),
                );
            },
        ),
        { numRuns: 300 },
    );
});
