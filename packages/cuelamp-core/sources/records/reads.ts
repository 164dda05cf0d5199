import { createNotFoundRefusal } from '../refusal';
import type { Filter, Query } from './query';
import type { BaseRecord, RecordType } from './recordType';

export interface ReadRequest {
    recordType: RecordType;
    query: Query<BaseRecord>;
}

/**
 * A pure computation that needs records. It yields each query and is resumed with the rows, so the
 * same rule runs synchronously over the app's cache and asynchronously over PostgreSQL.
 * Read `yield*` as `await`.
 */
export type Reading<Result> = Generator<ReadRequest, Result, BaseRecord[]>;

export function* findRecords<R extends BaseRecord>(
    recordType: RecordType<R>,
    where: Filter<NoInfer<R>>,
    options: Omit<Query<R>, 'where'> = {},
): Reading<R[]> {
    return (yield { recordType, query: { where, ...options } } as ReadRequest) as R[];
}

export function* findRecord<R extends BaseRecord>(recordType: RecordType<R>, id: string): Reading<R | undefined> {
    const [record] = yield* findRecords(recordType, { id } as Filter<R>);
    return record;
}

/** Like `findRecord`, but throws a 404 refusal when the record is missing. */
export function* getRecord<R extends BaseRecord>(recordType: RecordType<R>, id: string): Reading<R> {
    const record = yield* findRecord(recordType, id);
    if (!record) throw createNotFoundRefusal(recordType.label);
    return record;
}

export function runReading<Result>(
    reading: Reading<Result>,
    readRecords: (request: ReadRequest) => BaseRecord[],
): Result {
    let step = reading.next();
    while (!step.done) step = reading.next(readRecords(step.value));
    return step.value;
}

export async function runReadingAsync<Result>(
    reading: Reading<Result>,
    readRecords: (request: ReadRequest) => Promise<BaseRecord[]>,
): Promise<Result> {
    let step = reading.next();
    while (!step.done) step = reading.next(await readRecords(step.value));
    return step.value;
}
