import { getRecordType, type Change } from '@cuelamp/core';
import { runPrepared, type Database } from './database';
import type { EditLogRow } from './editLog';
import { addParameter, getRecordTable } from './recordTable';

/** Compiles the deletes, updates and inserts of one collection. Each joins `workspace`, so it runs only if that matched. */
function compileWrites(collection: string, changes: Change[], parameters: unknown[]): string[] {
    const { name, columns, columnList } = getRecordTable(getRecordType(collection));
    const sourceColumns = [...columns.values()].map((column) => `source."${column}"`).join(', ');

    function compileSource(batch: Change[]): string {
        const rows = batch.map(({ after }) =>
            Object.fromEntries(Object.entries(after ?? {}).map(([field, value]) => [columns.get(field), value])),
        );
        return `jsonb_populate_recordset(null::${name}, ${addParameter(parameters, JSON.stringify(rows))}) source`;
    }
    function compileTargetFilter(batch: Change[]): string {
        return `target.workspace_id = $1 and target.id = any(${addParameter(
            parameters,
            batch.map(({ id }) => id),
        )})`;
    }

    const deletes = changes.filter(({ after }) => !after);
    const updates = changes.filter(({ before, after }) => before && after);
    const inserts = changes.filter(({ before }) => !before);
    const statements: string[] = [];
    if (deletes.length > 0)
        statements.push(`delete from ${name} target using workspace where ${compileTargetFilter(deletes)}`);
    if (updates.length > 0) {
        statements.push(`update ${name} target set (${columnList}) = (${sourceColumns})
            from workspace, ${compileSource(updates)} where ${compileTargetFilter(updates)} and target.id = source.id`);
    }
    if (inserts.length > 0) {
        statements.push(`insert into ${name} (workspace_id, ${columnList})
            select workspace.id, ${sourceColumns} from workspace, ${compileSource(inserts)}`);
    }
    return statements;
}

/**
 * Writes the workspace revision, the changed records and the log row in one atomic statement.
 * Writes nothing and returns false unless the workspace is still at `expectedRevision`.
 * The parts run in no defined order, so a constraint that two of them touch must be DEFERRABLE.
 */
export async function writeEdit(database: Database, row: EditLogRow, expectedRevision: number): Promise<boolean> {
    const parameters: unknown[] = [row.workspaceId, expectedRevision, row.revision];
    const logValues = [
        row.memberId,
        row.idempotencyKey,
        row.name,
        row.summary,
        JSON.stringify(row.changes),
        row.subjectIds,
        row.refusal,
        row.editedAt,
        row.receivedAt,
    ].map((value) => addParameter(parameters, value));
    const collections = [...new Set(row.changes.map(({ collection }) => collection))].sort();
    const writes = collections.flatMap((collection) =>
        compileWrites(
            collection,
            row.changes.filter((change) => change.collection === collection),
            parameters,
        ),
    );

    const text = `with workspace as (update workspaces set revision = $3 where id = $1 and revision = $2 returning id, revision)
        ${writes.map((statement, index) => `, write_${index} as (${statement})`).join('')}
        insert into edit_log (workspace_id, revision, member_id, idempotency_key, name, summary, changes, subject_ids, refusal, edited_at, received_at)
        select id, revision, ${logValues.join(', ')} from workspace returning revision`;
    return (await runPrepared(database, text, parameters)).length > 0;
}
