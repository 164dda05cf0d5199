import type { z } from 'zod';
import type { WorkspaceRoute } from '../api/endpoint';
import { stampChanges, type Change } from '../records/changes';
import type { Reading } from '../records/reads';
import type { ReadContext, RecordType } from '../records/recordType';
import { createForbiddenRefusal } from '../refusal';

export interface EditContext extends ReadContext {
    /** The idempotency key. */
    editId: string;
    /** The time of the tap, never later than `now`. */
    editedAt: string;
}

export interface Decision {
    changes: Change[];
    /** What the edit does, in the user's words. Shown in the sync queue, in notices and in history. */
    summary: string;
    /** Set when part of the edit was left out. The app keeps it as a notice. */
    warning?: string;
    /** Unchanged records whose history also lists this edit. */
    historySubjects?: { recordType: RecordType; ids: string[] };
}

export interface EditDefinition<Input extends z.ZodObject = z.ZodObject> extends WorkspaceRoute<Input> {
    /** Stored in queues and history, so it never changes. */
    name: string;
    /** When true, the app waits for the server's response instead of queueing the edit. */
    requiresConnection?: boolean;
    /**
     * The rule: returns the changes or throws a `Refusal`. It must be deterministic, and running it over
     * its own result must refuse or change nothing, because a queued edit can outlive a lost response.
     */
    decide(input: z.output<Input>, context: EditContext): Reading<Decision> | Decision;
}

export function defineEdit<Input extends z.ZodObject>(edit: EditDefinition<Input>): EditDefinition<Input> {
    return edit;
}

/** Checks the permission, runs the rule and stamps its changes with `revision`. */
export function* decideEdit(
    edit: EditDefinition,
    input: Record<string, unknown>,
    context: EditContext,
    revision: number,
): Reading<Decision> {
    if (!edit.isAllowed(context.actor)) throw createForbiddenRefusal();
    const result = edit.decide(input, context);
    const decision = 'changes' in result ? result : yield* result;
    return { ...decision, changes: stampChanges(decision.changes, revision, context.editedAt) };
}
