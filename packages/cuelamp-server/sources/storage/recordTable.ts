import type { RecordType } from '@cuelamp/core';
import { sql } from 'kysely';
import type { Database } from './database';

interface RecordTable {
    name: string;
    /** Column name by record field. */
    columns: Map<string, string>;
    /** All columns, quoted and comma-separated. */
    columnList: string;
    /** Like `columnList`, with each column aliased to its field. */
    selectList: string;
}

const tablesByType = new Map<RecordType, RecordTable>();

function toSnakeCase(field: string): string {
    return field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

function describeTable(recordType: RecordType): RecordTable {
    const columns = new Map(Object.keys(recordType.schema.shape).map((field) => [field, toSnakeCase(field)]));
    const columnList = [...columns.values()].map((column) => `"${column}"`).join(', ');
    const selectList = [...columns].map(([field, column]) => `"${column}" as "${field}"`).join(', ');
    return { name: recordType.collection.replaceAll('-', '_'), columns, columnList, selectList };
}

/** Columns outside the record's schema are server-only: the record store neither reads nor writes them. */
export function getRecordTable(recordType: RecordType): RecordTable {
    const table = tablesByType.get(recordType) ?? describeTable(recordType);
    tablesByType.set(recordType, table);
    return table;
}

const columnTypesByTable = new Map<string, Map<string, string>>();

/** Returns the SQL type of each column, by column name. */
export async function loadColumnTypes(database: Database, tableName: string): Promise<Map<string, string>> {
    const cachedTypes = columnTypesByTable.get(tableName);
    if (cachedTypes) return cachedTypes;
    const { rows } = await sql<{ name: string; type: string }>`
        select attname as name, atttypid::regtype::text as type from pg_attribute where attrelid = ${tableName}::regclass`.execute(
        database,
    );
    const columnTypes = new Map(rows.map(({ name, type }) => [name, type]));
    columnTypesByTable.set(tableName, columnTypes);
    return columnTypes;
}
