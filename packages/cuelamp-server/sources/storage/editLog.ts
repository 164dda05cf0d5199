import type { Change, ErrorBody } from '@cuelamp/core';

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
    subjectIds: string[];
    refusal: { status: number; body: ErrorBody } | null;
    editedAt: string;
    receivedAt: string;
}
