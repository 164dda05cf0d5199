import type { RecordType } from '@cuelamp/core';

interface RecordTable {
    name: string;
    /** Column name by record field. */
    columns: Map<string, string>;
    /** All columns, quoted and comma-separated. */
    columnList: string;
}

const tablesByType = new Map<RecordType, RecordTable>();

function toSnakeCase(field: string): string {
    return field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

function describeTable(recordType: RecordType): RecordTable {
    const columns = new Map(Object.keys(recordType.schema.shape).map((field) => [field, toSnakeCase(field)]));
    const columnList = [...columns.values()].map((column) => `"${column}"`).join(', ');
    return { name: recordType.collection.replaceAll('-', '_'), columns, columnList };
}

/** Columns outside the record's schema are server-only: the record store neither reads nor writes them. */
export function getRecordTable(recordType: RecordType): RecordTable {
    const table = tablesByType.get(recordType) ?? describeTable(recordType);
    tablesByType.set(recordType, table);
    return table;
}

/** Appends `value` to `parameters` and returns its placeholder. */
export function addParameter(parameters: unknown[], value: unknown): string {
    return `$${parameters.push(value)}`;
}
