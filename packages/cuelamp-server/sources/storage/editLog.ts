import { getRecordType, type Change, type Decision, type ErrorBody } from '@cuelamp/core';

/** One row per answered edit. It is both the idempotency record and the history. */
export interface EditLogRow {
    workspaceId: string;
    /** Null for a change made by the server. */
    memberId: string | null;
    idempotencyKey: string;
    name: string;
    /** The workspace revision after the edit. Refusals and edits without changes do not increment it. */
    revision: number;
    summary: string;
    warning: string | null;
    changes: Change[];
    refusal: { status: number; body: ErrorBody } | null;
    editedAt: string;
    receivedAt: string;
}

/** A record whose history lists an edit. */
export interface HistorySubject {
    collection: string;
    recordId: string;
}

export interface HistoryEntryRow extends HistorySubject {
    workspaceId: string;
    revision: number;
    editLogId: number;
}

/** The result may contain duplicates. An edit without changes is in no history. */
export function listHistorySubjects({ changes, historySubjects }: Decision): HistorySubject[] {
    if (changes.length === 0) return [];
    const changedSubjects = changes
        .filter(({ collection }) => getRecordType(collection).canReadHistory)
        .map(({ collection, id }) => ({ collection, recordId: id }));
    if (!historySubjects) return changedSubjects;

    const { collection } = historySubjects.recordType;
    return [...changedSubjects, ...historySubjects.ids.map((recordId) => ({ collection, recordId }))];
}
