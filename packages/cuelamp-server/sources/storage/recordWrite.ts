import { getRecordType, type Change } from '@cuelamp/core';
import { buildRequestSource, runBatched } from './batchedStatement';
import type { Database } from './database';
import type { EditLogRow, HistorySubject } from './editLog';
import { getRecordTable } from './recordTable';

const REQUEST_SOURCE =
    buildRequestSource(`"workspaceId" uuid, "expectedRevision" bigint, "rowsByWrite" json, revision bigint,
    "memberId" uuid, "idempotencyKey" uuid, name text, summary text, warning text, changes json, "historySubjects" json, refusal json,
    "editedAt" timestamptz, "receivedAt" timestamptz`);

/** SQL text by the write keys that it serves. */
const statementsByWriteKeys = new Map<string, string>();

/** Identifies one operation on one table, such as "insert shifts". */
function getWriteKey({ collection, before, after }: Change): string {
    if (!after) return `delete ${collection}`;
    return `${before ? 'update' : 'insert'} ${collection}`;
}

function compileWrite(writeKey: string): string {
    const [operation, collection = ''] = writeKey.split(' ');
    const { name, columns, columnList } = getRecordTable(getRecordType(collection));
    const source = `accepted, list_json_elements(accepted."rowsByWrite"->'${writeKey}') row_json,
        json_populate_record(null::${name}, row_json) source`;
    const sourceColumns = [...columns.values()].map((column) => `source."${column}"`).join(', ');
    if (operation === 'insert')
        return `insert into ${name} (workspace_id, ${columnList}) select accepted."workspaceId", ${sourceColumns} from ${source}`;

    const isTarget = 'target.workspace_id = accepted."workspaceId" and target.id = source.id';
    if (operation === 'delete') return `delete from ${name} target using ${source} where ${isTarget}`;
    return `update ${name} target set (${columnList}) = (${sourceColumns}) from ${source} where ${isTarget}`;
}

function compileStatement(writeKeys: string[]): string {
    // SKIP LOCKED keeps one locked workspace from delaying the others in its batch.
    return `with accepted as (
            select candidate.* from (select distinct on ("workspaceId") "batchIndex", request.* from ${REQUEST_SOURCE}) candidate,
                lateral (select from workspaces where id = candidate."workspaceId" and revision = candidate."expectedRevision" for no key update skip locked) workspace
        ), new_revision as (
            update workspaces set revision = accepted.revision from accepted where id = accepted."workspaceId"
        ), log as (
            insert into edit_log (workspace_id, revision, member_id, idempotency_key, name, summary, warning, changes, refusal, edited_at, received_at)
            select "workspaceId", revision, "memberId", "idempotencyKey", name, summary, warning, changes, refusal, "editedAt", "receivedAt" from accepted
            returning id, workspace_id
        ), history as (
            insert into history_entries (workspace_id, collection, record_id, revision, edit_log_id)
            select distinct log.workspace_id, subject.collection, subject."recordId", accepted.revision, log.id
            from accepted join log on log.workspace_id = accepted."workspaceId",
                json_to_recordset(accepted."historySubjects") as subject(collection text, "recordId" uuid)
        ) ${writeKeys.map((writeKey, index) => `, write_${index} as (${compileWrite(writeKey)})`).join('')}
        select "batchIndex" from accepted`;
}

function getStatement(writeKeys: string[]): string {
    const cacheKey = writeKeys.join();
    const text = statementsByWriteKeys.get(cacheKey) ?? compileStatement(writeKeys);
    statementsByWriteKeys.set(cacheKey, text);
    return text;
}

function toTableRow({ collection, id, after }: Change): object {
    const { columns } = getRecordTable(getRecordType(collection));
    return Object.fromEntries(Object.entries(after ?? { id }).map(([field, value]) => [columns.get(field), value]));
}

/**
 * Writes the workspace revision, the changed records and the log row in one atomic statement. Writes nothing and
 * returns false when the workspace is past `expectedRevision` or locked by another transaction.
 * The parts run in no defined order, so a constraint that two of them touch must be DEFERRABLE.
 */
export async function writeEdit(
    database: Database,
    row: EditLogRow & { historySubjects: HistorySubject[] },
    expectedRevision: number,
): Promise<boolean> {
    const rowsByWrite: Record<string, object[]> = {};
    for (const change of row.changes) (rowsByWrite[getWriteKey(change)] ??= []).push(toTableRow(change));
    const text = getStatement(Object.keys(rowsByWrite).sort());
    return (await runBatched(database, text, { ...row, expectedRevision, rowsByWrite })).length > 0;
}
