import { getLater, parseInput, Refusal, type Commit, type EditDefinition, type ReadContext } from '@cuelamp/core';
import type { z } from 'zod';
import { ConnectionError, type ApiClient } from './apiClient';
import type { EditQueue, PendingEdit } from './editQueue';
import { sendEdit } from './editSender';
import type { LocalView } from './localView';
import { createMutex } from './mutex';
import { applyLocally } from './overlay';

interface EditSubmitterOptions {
    api: ApiClient;
    queue: EditQueue;
    view: LocalView;
    createId(): string;
    getReadContext(): ReadContext;
    drainQueue(): Promise<void>;
    applyCommit(commit: Commit): void;
}

type NewEdit = Pick<PendingEdit, 'id' | 'name' | 'payload' | 'createdAt'>;

export function createEditSubmitter({
    api,
    queue,
    view,
    createId,
    getReadContext,
    drainQueue,
    applyCommit,
}: EditSubmitterOptions) {
    const runExclusively = createMutex();
    /** Keys of direct edits whose response was lost, by content, so that trying again cannot apply one twice. */
    const unansweredEditIds = new Map<string, string>();

    /** Runs the rule over local data and returns its summary. A record that is not cached is left for the server to judge. */
    function checkLocally(edit: EditDefinition, newEdit: NewEdit): string {
        try {
            return applyLocally(view.replayEdits().store, newEdit, getReadContext()).summary;
        } catch (error) {
            if (error instanceof Refusal && error.status === 404) return edit.title;
            throw error;
        }
    }

    async function enqueueEdit(edit: EditDefinition, newEdit: NewEdit): Promise<void> {
        await runExclusively(() => {
            const previousCreatedAt = queue.store.getState().edits.at(-1)?.createdAt ?? newEdit.createdAt;
            const orderedEdit = { ...newEdit, createdAt: getLater(newEdit.createdAt, previousCreatedAt) };
            return queue.appendEdit({ ...orderedEdit, summary: checkLocally(edit, orderedEdit) });
        });
        void drainQueue();
    }

    async function sendDirectly(newEdit: NewEdit): Promise<void> {
        // The edit may depend on queued ones.
        await drainQueue();
        if (queue.store.getState().edits.length > 0)
            throw new ConnectionError(`Edit "${newEdit.name}" is blocked by unsent edits`);

        const content = JSON.stringify([newEdit.name, newEdit.payload]);
        const id = unansweredEditIds.get(content) ?? newEdit.id;
        unansweredEditIds.clear();
        try {
            applyCommit(await sendEdit(api, getReadContext().workspaceId, { ...newEdit, id }));
        } catch (error) {
            if (error instanceof ConnectionError) unansweredEditIds.set(content, id);
            throw error;
        }
    }

    /**
     * Resolves once the edit is stored and visible or, for an edit that requires a connection, accepted by the server.
     * Throws a `Refusal` for invalid input or a violated rule, and a `ConnectionError` when a required connection fails.
     */
    return async function submitEdit<Input extends z.ZodObject>(
        edit: EditDefinition<Input>,
        input: z.input<Input>,
    ): Promise<void> {
        const newEdit = {
            id: createId(),
            name: edit.name,
            payload: parseInput(edit.input, input),
            createdAt: getReadContext().now,
        };
        await (edit.requiresConnection ? sendDirectly(newEdit) : enqueueEdit(edit, newEdit));
    };
}
