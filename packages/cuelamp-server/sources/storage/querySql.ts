import {
    DEFAULT_ORDERING,
    isOperators,
    type BaseRecord,
    type Filter,
    type ReadRequest,
    type RecordType,
} from '@cuelamp/core';
import { getRecordTable } from './recordTable';

const COMPARISON_OPERATORS: Record<string, string> = {
    lt: '<',
    lte: '<=',
    gt: '>',
    gte: '>=',
    not: 'is distinct from',
};

/** Records a value, or an array of values, that is compared with `column`. Returns the SQL that refers to it. */
type BindValue = (column: string, value: unknown) => string;

/** Returns an ILIKE pattern that matches `text` literally, anywhere in a value. */
function buildContainsPattern(text: string): string {
    return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}

function getColumn(recordType: RecordType, field: string): string {
    const column = getRecordTable(recordType).columns.get(field);
    if (!column) throw new Error(`Collection "${recordType.collection}" has no field "${field}"`);
    return column;
}

function compileOperator(column: string, operator: string, value: unknown, bindValue: BindValue): string {
    if (operator === 'in') return `"${column}" = any(${bindValue(column, value)})`;
    if (operator === 'contains') return `"${column}" ilike ${bindValue(column, buildContainsPattern(String(value)))}`;
    if (operator === 'not' && value === null) return `"${column}" is not null`;
    return `"${column}" ${COMPARISON_OPERATORS[operator]} ${bindValue(column, value)}`;
}

function compileCondition(column: string, condition: unknown, bindValue: BindValue): string[] {
    if (condition === undefined) return [];
    if (condition === null) return [`"${column}" is null`];
    if (!isOperators(condition)) return [`"${column}" = ${bindValue(column, condition)}`];
    return Object.entries(condition)
        .filter(([, value]) => value !== undefined)
        .map(([operator, value]) => compileOperator(column, operator, value, bindValue));
}

function compileFilter(
    recordType: RecordType,
    { and = [], or, ...conditions }: Filter<BaseRecord>,
    bindValue: BindValue,
): string {
    const clauses = [
        ...Object.entries(conditions).flatMap(([field, condition]) =>
            compileCondition(getColumn(recordType, field), condition, bindValue),
        ),
        ...and.map((filter) => compileFilter(recordType, filter, bindValue)),
    ];
    if (or)
        clauses.push(`(${or.map((filter) => compileFilter(recordType, filter, bindValue)).join(' or ') || 'false'})`);
    return `(${clauses.join(' and ') || 'true'})`;
}

/** Compiles one of core's queries, without its limit. */
export function compileSelect(workspaceId: string, { recordType, query }: ReadRequest, bindValue: BindValue): string {
    const { name, selectList } = getRecordTable(recordType);
    const { field, direction } = query.orderBy ?? DEFAULT_ORDERING;
    return `select ${selectList} from ${name}
        where workspace_id = ${bindValue('workspace_id', workspaceId)} and ${compileFilter(recordType, query.where, bindValue)}
        order by "${getColumn(recordType, field)}" ${direction}, id ${direction}`;
}
