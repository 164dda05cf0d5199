import {
    buildVisibleCommit,
    createDuplicateIdRefusal,
    createForbiddenRefusal,
    decideEdit,
    getEarlier,
    parseInput,
    Refusal,
    toErrorBody,
    toRefusal,
    type Commit,
    type Decision,
    type EditContext,
    type EditDefinition,
} from '@cuelamp/core';
import pg from 'pg';
import type { ServerContext } from '../context';
import { loadWorkspaceAccess, type Credential, type StoredResponse } from '../domains/auth/accessLoad';
import type { Database } from '../storage/database';
import { listHistorySubjects } from '../storage/editLog';
import { readWorkspace } from '../storage/recordRead';
import { writeEdit } from '../storage/recordWrite';
import type { EditEffect } from './editEffect';
import { runTransaction } from './transaction';

interface EditRequest {
    edit: EditDefinition;
    effect?: EditEffect;
    credential: Credential;
    workspaceId: string;
    idempotencyKey: string;
    editedAt?: string;
    input: unknown;
}

interface EditOutcome {
    editContext: EditContext;
    response: StoredResponse;
    /** False for a replay, a refusal and an edit without changes. */
    hasNewRevision: boolean;
}

const INTEGRITY_VIOLATION_CLASS = '23';

async function runRule(
    database: Database,
    { edit, input }: EditRequest,
    context: EditContext,
    revision: number,
): Promise<Decision & Pick<StoredResponse, 'refusal'>> {
    try {
        // A missing permission takes precedence over invalid input.
        if (!edit.isAllowed(context.actor)) throw createForbiddenRefusal();
        const reading = decideEdit(edit, parseInput(edit.input, input), context, revision);
        return { ...(await readWorkspace(database, context.workspaceId, reading)), refusal: null };
    } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        return { changes: [], summary: edit.title, refusal: { status: error.status, body: toErrorBody(error) } };
    }
}

/** Returns undefined when another edit committed between this attempt's reads and its write. */
async function attemptEdit(database: Database, request: EditRequest, now: string): Promise<EditOutcome | undefined> {
    const { edit, workspaceId, idempotencyKey } = request;
    const access = await loadWorkspaceAccess(database, request.credential, workspaceId, now, idempotencyKey);
    const editContext = {
        ...access.readContext,
        editId: idempotencyKey,
        editedAt: getEarlier(request.editedAt ?? now, now),
    };
    if (access.storedResponse) return { editContext, response: access.storedResponse, hasNewRevision: false };

    const decision = await runRule(database, request, editContext, access.revision + 1);
    const hasNewRevision = decision.changes.length > 0;
    const row = {
        name: edit.name,
        revision: hasNewRevision ? access.revision + 1 : access.revision,
        changes: decision.changes,
        refusal: decision.refusal,
        warning: decision.warning ?? null,
        workspaceId,
        idempotencyKey,
        memberId: editContext.actor.memberId,
        summary: decision.summary,
        historySubjects: listHistorySubjects(decision),
        editedAt: editContext.editedAt,
        receivedAt: now,
    };
    return (await writeEdit(database, row, access.revision))
        ? { editContext, response: row, hasNewRevision }
        : undefined;
}

async function applyWithoutLock(context: ServerContext, request: EditRequest): Promise<EditOutcome | undefined> {
    try {
        const outcome = await attemptEdit(context.database, request, context.services.clock.getNow());
        if (outcome?.hasNewRevision) {
            const { revision, changes } = outcome.response;
            context.live.publishRevision({ workspaceId: request.workspaceId, revision, changes });
        }
        return outcome;
    } catch (error) {
        // A concurrent request with the same key stored its response first.
        if (error instanceof pg.DatabaseError && error.constraint === 'edit_log_idempotency_key') return undefined;
        throw error;
    }
}

function applyWithLock(context: ServerContext, request: EditRequest): Promise<EditOutcome> {
    const { workspaceId, effect } = request;
    return runTransaction(context, async (transaction) => {
        const workspace = await transaction.lockWorkspace(workspaceId);
        const outcome = await attemptEdit(transaction.database, request, context.services.clock.getNow());
        if (!outcome) throw new Error(`The revision of workspace ${workspaceId} changed while its row was locked`);
        if (outcome.hasNewRevision) {
            const { revision, changes } = outcome.response;
            transaction.publishAfterCommit({ workspaceId, revision, changes });
            await effect?.run({
                transaction,
                workspace,
                changes,
                editContext: outcome.editContext,
                input: parseInput(request.edit.input, request.input),
            });
        }
        return outcome;
    });
}

async function resolveOutcome(context: ServerContext, request: EditRequest): Promise<EditOutcome> {
    if (!request.effect) return (await applyWithoutLock(context, request)) ?? applyWithLock(context, request);
    // Authenticating first keeps non-members from taking the lock.
    await loadWorkspaceAccess(
        context.database,
        request.credential,
        request.workspaceId,
        context.services.clock.getNow(),
    );
    return applyWithLock(context, request);
}

function rethrowConstraintViolation(error: unknown, { logger }: ServerContext): never {
    if (!(error instanceof pg.DatabaseError && error.code?.startsWith(INTEGRITY_VIOLATION_CLASS))) throw error;
    if (error.constraint?.endsWith('_pkey')) throw createDuplicateIdRefusal();
    logger.error(
        { table: error.table, column: error.column, constraint: error.constraint },
        'A rule accepted an edit that violates a constraint',
    );
    throw new Refusal('conflict', 'This conflicts with the studio’s other records.');
}

/**
 * Applies an edit at most once. The first attempt takes no lock and writes only if the workspace revision is
 * unchanged, which saves three round trips. After a lost race, or when the edit has an effect, it runs under the lock.
 */
export async function applyEdit(context: ServerContext, request: EditRequest): Promise<Commit> {
    const { editContext, response } = await resolveOutcome(context, request).catch((error: unknown) =>
        rethrowConstraintViolation(error, context),
    );
    if (response.name !== request.edit.name) {
        throw new Refusal('idempotency_key_reused', 'This Idempotency-Key was already used for another kind of edit.');
    }
    if (response.refusal) throw toRefusal(response.refusal.status, response.refusal.body);
    return {
        ...buildVisibleCommit(response.revision, response.changes, editContext),
        warning: response.warning ?? undefined,
    };
}
