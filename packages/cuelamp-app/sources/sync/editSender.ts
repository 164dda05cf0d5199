import { buildRequest, getEdit, HEADERS, Refusal, type Commit } from '@cuelamp/core';
import { ConnectionError, type ApiClient } from './apiClient';
import { PARTLY_APPLIED_CODE, type EditQueue, type PendingEdit } from './editQueue';
import type { TabCoordinator } from './storage';

const INITIAL_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 30_000;
/** Refusals that say nothing about the edit itself, which therefore stays queued. */
const RETRYABLE_STATUSES = [401, 408, 429];

interface EditSenderOptions {
    api: ApiClient;
    workspaceId: string;
    queue: EditQueue;
    tabs?: TabCoordinator;
    /** Awaited before an accepted edit leaves the queue. */
    onAccepted(commit: Commit): Promise<void>;
}

export async function sendEdit(
    api: ApiClient,
    workspaceId: string,
    edit: Pick<PendingEdit, 'id' | 'name' | 'payload' | 'createdAt'>,
): Promise<Commit> {
    const request = buildRequest(getEdit(edit.name), edit.payload, workspaceId);
    const { body } = await api.sendRequest<Commit>(request, {
        [HEADERS.idempotencyKey]: edit.id,
        [HEADERS.editedAt]: edit.createdAt,
    });
    return body;
}

/** Sends the queue in order, one edit at a time, and retries with exponential backoff. */
export function createEditSender({ api, workspaceId, queue, tabs, onAccepted }: EditSenderOptions) {
    let activeRun: Promise<void> | undefined;
    let isRunRequested = false;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    let retryDelayMs = INITIAL_RETRY_DELAY_MS;
    let isStopped = false;

    async function sendQueuedEdit(edit: PendingEdit): Promise<void> {
        try {
            const commit = await sendEdit(api, workspaceId, edit);
            await onAccepted(commit);
            const notice = commit.warning ? { edit, code: PARTLY_APPLIED_CODE, message: commit.warning } : undefined;
            await queue.removeEdit(edit.id, notice);
        } catch (error) {
            if (error instanceof Refusal && !RETRYABLE_STATUSES.includes(error.status)) {
                await queue.removeEdit(edit.id, { edit, code: error.code, message: error.message });
                return;
            }
            if (!isStopped) await queue.recordFailedAttempt(edit);
            throw error;
        }
    }

    async function sendUntilEmpty(): Promise<void> {
        // Another tab may have sent or added edits while this one waited for the lock.
        if (tabs) await queue.reloadFromStorage();
        while (!isStopped) {
            const [edit] = queue.store.getState().edits;
            if (!edit) return;
            await sendQueuedEdit(edit);
            retryDelayMs = INITIAL_RETRY_DELAY_MS;
        }
    }

    function scheduleRetry(error: unknown): void {
        if (!(error instanceof ConnectionError || error instanceof Refusal))
            console.error('Failed to send the edit queue', error);
        if (isStopped) return;
        retryTimer = setTimeout(drainQueue, retryDelayMs);
        retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }

    async function runWhileRequested(): Promise<void> {
        while (isRunRequested) {
            isRunRequested = false;
            clearTimeout(retryTimer);
            await (tabs ? tabs.runExclusively(queue.keyPrefix, sendUntilEmpty) : sendUntilEmpty()).catch(scheduleRetry);
        }
        activeRun = undefined;
    }

    /** Resolves when the queue is empty or a retry has been scheduled. Never rejects. */
    function drainQueue(): Promise<void> {
        isRunRequested = true;
        activeRun ??= runWhileRequested();
        return activeRun;
    }

    /** Resolves when the request in flight, if any, has settled. */
    async function stopSending(): Promise<void> {
        isStopped = true;
        clearTimeout(retryTimer);
        await activeRun;
    }

    return { drainQueue, stopSending };
}
