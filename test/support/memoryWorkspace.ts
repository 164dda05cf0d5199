import {
    createMemoryStore,
    decideEdit,
    DEFAULT_PERMISSIONS,
    deriveId,
    findRecords,
    parseInput,
    Refusal,
    runReading,
    type Actor,
    type BaseRecord,
    type Decision,
    type EditContext,
    type EditDefinition,
    type RecordType,
    type Role,
} from '@cuelamp/core';
import type { z } from 'zod';

export function createActor(role: Role, memberId = deriveId(role)): Actor {
    return { memberId, role, permissions: DEFAULT_PERMISSIONS[role] };
}

/** Runs core's rules over plain maps. Unless overridden, an owner makes each edit at `now`, in America/New_York. */
export function createMemoryWorkspace(now = '2027-06-07T13:00:00.000Z') {
    const store = createMemoryStore();
    const defaultContext = {
        actor: createActor('owner'),
        workspaceId: deriveId('workspace'),
        timezone: 'America/New_York',
        weekStart: 1,
        now,
    };
    let revision = 0;

    /** Throws the rule's `Refusal`. */
    function applyEdit<Input extends z.ZodObject>(
        edit: EditDefinition<Input>,
        input: z.input<Input>,
        overrides: Partial<EditContext> = {},
    ): Decision {
        const context = {
            ...defaultContext,
            editId: deriveId('edit', revision),
            editedAt: overrides.now ?? now,
            ...overrides,
        };
        const decision = runReading(
            decideEdit(edit, parseInput(edit.input, input), context, revision + 1),
            store.readRecords,
        );
        store.applyChanges(decision.changes);
        if (decision.changes.length > 0) revision += 1;
        return decision;
    }

    /** Returns the rule's `Refusal` instead of throwing it. */
    function tryEdit<Input extends z.ZodObject>(
        edit: EditDefinition<Input>,
        input: z.input<Input>,
        overrides?: Partial<EditContext>,
    ): Decision | Refusal {
        try {
            return applyEdit(edit, input, overrides);
        } catch (error) {
            if (error instanceof Refusal) return error;
            throw error;
        }
    }

    function listRecords<R extends BaseRecord>(recordType: RecordType<R>): R[] {
        return runReading(findRecords(recordType, {}), store.readRecords);
    }

    return { store, defaultContext, applyEdit, tryEdit, listRecords, getRevision: () => revision };
}
