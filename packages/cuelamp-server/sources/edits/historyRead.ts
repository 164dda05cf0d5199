import {
    buildVisibleCommit,
    createForbiddenRefusal,
    getVisibleRecord,
    readVisibleRecord,
    type BaseRecord,
    type HistoryEntry,
    type Page,
    type ReadContext,
    type RecordType,
} from '@cuelamp/core';
import type { Database } from '../storage/database';
import { readWorkspace } from '../storage/recordRead';

const HISTORY_PAGE_SIZE = 50;

export async function readHistory(
    database: Database,
    recordType: RecordType,
    { id, cursor }: { id: string; cursor?: string },
    context: ReadContext,
): Promise<Page<HistoryEntry<BaseRecord>>> {
    const record = await readWorkspace(database, context.workspaceId, readVisibleRecord(recordType, id, context));
    if (!recordType.canReadHistory?.(record, context)) throw createForbiddenRefusal();

    const rows = await database
        .selectFrom('historyEntries as entry')
        .innerJoin('editLog', 'editLog.id', 'entry.editLogId')
        .selectAll('editLog')
        .where('entry.workspaceId', '=', context.workspaceId)
        .where('entry.collection', '=', recordType.collection)
        .where('entry.recordId', '=', id)
        .$if(cursor !== undefined, (query) => query.where('entry.revision', '<', Number(cursor)))
        .orderBy('entry.revision', 'desc')
        .limit(HISTORY_PAGE_SIZE + 1)
        .execute();

    const items = rows
        .slice(0, HISTORY_PAGE_SIZE)
        .map(({ revision, name, memberId, summary, changes, editedAt, receivedAt }) => {
            const change = changes.find(
                (candidate) => candidate.collection === recordType.collection && candidate.id === id,
            );
            const isFullyVisible = buildVisibleCommit(revision, changes, context).changes.length === changes.length;
            return {
                revision,
                editName: name,
                memberId,
                summary: isFullyVisible ? summary : null,
                editedAt,
                receivedAt,
                before: getVisibleRecord(recordType, change?.before ?? null, context),
                after: getVisibleRecord(recordType, change?.after ?? null, context),
            };
        });
    return { items, nextCursor: rows.length > HISTORY_PAGE_SIZE ? String(items.at(-1)?.revision) : null };
}
