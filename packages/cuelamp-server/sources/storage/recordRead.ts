import { runReadingAsync, type BaseRecord, type Reading, type ReadRequest } from '@cuelamp/core';
import { CompiledQuery } from 'kysely';
import { buildRequestSource, runBatched } from './batchedStatement';
import type { Database } from './database';
import { compileSelect } from './querySql';
import { getRecordTable, loadColumnTypes } from './recordTable';

/** The best plan for a limited read depends on its values, so it is planned on every call. */
async function readLimitedRecords(database: Database, workspaceId: string, read: ReadRequest): Promise<BaseRecord[]> {
    const parameters: unknown[] = [read.query.limit];
    const select = compileSelect(workspaceId, read, (_column, value) => `$${parameters.push(value)}`);
    return (
        await database.withoutPlugins().executeQuery<BaseRecord>(CompiledQuery.raw(`${select} limit $1`, parameters))
    ).rows;
}

async function readAllRecords(database: Database, workspaceId: string, read: ReadRequest): Promise<BaseRecord[]> {
    const columnTypes = await loadColumnTypes(database, getRecordTable(read.recordType).name);
    const request: Record<string, unknown> = {};
    const columnDefinitions: string[] = [];
    const select = compileSelect(workspaceId, read, (column, value) => {
        const name = `value_${columnDefinitions.length}`;
        request[name] = value;
        columnDefinitions.push(`${name} ${columnTypes.get(column)}${Array.isArray(value) ? '[]' : ''}`);
        return `request.${name}`;
    });
    return runBatched(
        database,
        `select "batchIndex", found.* from ${buildRequestSource(columnDefinitions.join())}, lateral (${select}) found`,
        request,
    );
}

/** Runs one of core's readings against the records of one workspace. */
export function readWorkspace<Result>(
    database: Database,
    workspaceId: string,
    reading: Reading<Result>,
): Promise<Result> {
    return runReadingAsync(reading, (read) =>
        read.query.limit === undefined
            ? readAllRecords(database, workspaceId, read)
            : readLimitedRecords(database, workspaceId, read),
    );
}
