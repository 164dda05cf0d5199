import { randomUUID } from 'node:crypto';
import { createNotFoundRefusal, stampChanges, type Decision, type Reading } from '@cuelamp/core';
import type { ServerContext } from '../context';
import type { CommittedRevision } from '../live/liveHub';
import type { Settings } from '../settings';
import type { Database } from '../storage/database';
import { listHistorySubjects } from '../storage/editLog';
import { readWorkspace } from '../storage/recordRead';
import { writeEdit } from '../storage/recordWrite';

export interface LockedWorkspace {
    read<Result>(reading: Reading<Result>): Promise<Result>;
    /** Writes a change that did not arrive as an edit, such as a job's result. `name` identifies it in history. */
    writeDecision(name: string, decision: Decision, memberId?: string): Promise<void>;
}

export interface Transaction {
    database: Database;
    settings: Settings;
    /** Takes the row lock that orders a workspace's writes. Lock several workspaces in id order. */
    lockWorkspace(workspaceId: string): Promise<LockedWorkspace>;
    publishAfterCommit(committed: CommittedRevision): void;
}

export type TransactionContext = Pick<ServerContext, 'database' | 'settings' | 'services'> &
    Partial<Pick<ServerContext, 'live'>>;

async function lockWorkspace(
    transaction: Transaction,
    workspaceId: string,
    context: TransactionContext,
): Promise<LockedWorkspace> {
    const { database } = transaction;
    const lockQuery = database
        .selectFrom('workspaces')
        .select('revision')
        .where('id', '=', workspaceId)
        .forNoKeyUpdate();
    await lockQuery.executeTakeFirstOrThrow(() => createNotFoundRefusal('studio'));

    return {
        read: (reading) => readWorkspace(database, workspaceId, reading),
        async writeDecision(name, decision, memberId) {
            if (decision.changes.length === 0) return;
            const { revision: currentRevision } = await lockQuery.executeTakeFirstOrThrow();
            const now = context.services.clock.getNow();
            const revision = currentRevision + 1;
            const committed = { workspaceId, revision, changes: stampChanges(decision.changes, revision, now) };
            const row = {
                ...committed,
                name,
                memberId: memberId ?? null,
                idempotencyKey: randomUUID(),
                summary: decision.summary,
                historySubjects: listHistorySubjects(decision),
                refusal: null,
                warning: null,
                editedAt: now,
                receivedAt: now,
            };
            await writeEdit(database, row, currentRevision);
            transaction.publishAfterCommit(committed);
        },
    };
}

/** Runs `work` in a transaction and publishes its revisions after the commit. `work` must query through `transaction.database` only. */
export async function runTransaction<Result>(
    context: TransactionContext,
    work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
    const committedRevisions: CommittedRevision[] = [];
    const result = await context.database.transaction().execute((database) => {
        const transaction: Transaction = {
            database,
            settings: context.settings,
            lockWorkspace: (workspaceId) => lockWorkspace(transaction, workspaceId, context),
            publishAfterCommit: (committed) => committedRevisions.push(committed),
        };
        return work(transaction);
    });
    for (const committed of committedRevisions) context.live?.publishRevision(committed);
    return result;
}
