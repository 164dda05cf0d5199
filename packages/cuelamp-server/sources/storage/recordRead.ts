import {
    isOperators,
    runReadingAsync,
    type BaseRecord,
    type Filter,
    type Reading,
    type ReadRequest,
    DEFAULT_ORDERING,
    type RecordType,
} from '@cuelamp/core';
import { CompiledQuery } from 'kysely';
import { runPrepared, type Database } from './database';
import { addParameter, getRecordTable } from './recordTable';

const COMPARISON_OPERATORS: Record<string, string> = {
    lt: '<',
    lte: '<=',
    gt: '>',
    gte: '>=',
    not: 'is distinct from',
};

/** Returns an ILIKE pattern that matches `text` literally, anywhere in a value. */
export function buildContainsPattern(text: string): string {
    return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}

function getColumn(recordType: RecordType, field: string): string {
    const column = getRecordTable(recordType).columns.get(field);
    if (!column) throw new Error(`Collection "${recordType.collection}" has no field "${field}"`);
    return `"${column}"`;
}

function compileOperator(column: string, operator: string, value: unknown, parameters: unknown[]): string {
    if (operator === 'in') return `${column} = any(${addParameter(parameters, value)})`;
    if (operator === 'contains')
        return `${column} ilike ${addParameter(parameters, buildContainsPattern(String(value)))}`;
    if (operator === 'not' && value === null) return `${column} is not null`;
    return `${column} ${COMPARISON_OPERATORS[operator]} ${addParameter(parameters, value)}`;
}

function compileCondition(column: string, condition: unknown, parameters: unknown[]): string[] {
    if (condition === undefined) return [];
    if (condition === null) return [`${column} is null`];
    if (!isOperators(condition)) return [`${column} = ${addParameter(parameters, condition)}`];
    return Object.entries(condition)
        .filter(([, value]) => value !== undefined)
        .map(([operator, value]) => compileOperator(column, operator, value, parameters));
}

function compileFilter(
    recordType: RecordType,
    { and = [], or, ...conditions }: Filter<BaseRecord>,
    parameters: unknown[],
): string {
    const clauses = [
        ...Object.entries(conditions).flatMap(([field, condition]) =>
            compileCondition(getColumn(recordType, field), condition, parameters),
        ),
        ...and.map((filter) => compileFilter(recordType, filter, parameters)),
    ];
    if (or)
        clauses.push(`(${or.map((filter) => compileFilter(recordType, filter, parameters)).join(' or ') || 'false'})`);
    return `(${clauses.join(' and ') || 'true'})`;
}

function compileRead(workspaceId: string, { recordType, query }: ReadRequest): [text: string, parameters: unknown[]] {
    const table = getRecordTable(recordType);
    const parameters: unknown[] = [workspaceId];
    const { field, direction } = query.orderBy ?? DEFAULT_ORDERING;
    const text = `select ${table.columnList} from ${table.name}
        where workspace_id = $1 and ${compileFilter(recordType, query.where, parameters)}
        order by ${getColumn(recordType, field)} ${direction}, id ${direction}
        ${query.limit === undefined ? '' : `limit ${addParameter(parameters, query.limit)}`}`;
    return [text, parameters];
}

async function readRecords(database: Database, workspaceId: string, request: ReadRequest): Promise<BaseRecord[]> {
    const [text, parameters] = compileRead(workspaceId, request);
    // The best plan for a limited read depends on its values, so those are planned on every call.
    if (request.query.limit === undefined) return runPrepared(database, text, parameters);
    return (await database.executeQuery<BaseRecord>(CompiledQuery.raw(text, parameters))).rows;
}

/** Runs one of core's readings against the records of one workspace. */
export function readWorkspace<Result>(
    database: Database,
    workspaceId: string,
    reading: Reading<Result>,
): Promise<Result> {
    return runReadingAsync(reading, (request) => readRecords(database, workspaceId, request));
}
