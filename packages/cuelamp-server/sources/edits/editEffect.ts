import type { BaseRecord, Change, EditContext, EditDefinition, RecordType } from '@cuelamp/core';
import type { z } from 'zod';
import type { LockedWorkspace, Transaction } from './transaction';

interface EffectArguments<Input> {
    transaction: Transaction;
    workspace: LockedWorkspace;
    input: Input;
    changes: Change[];
    editContext: EditContext;
}

/** Server-only work that commits atomically with an accepted edit, such as enqueueing a job. Throwing rolls the edit back. */
export interface EditEffect<Input extends z.ZodObject = z.ZodObject> {
    edit: EditDefinition<Input>;
    run(effectArguments: EffectArguments<z.output<Input>>): Promise<void>;
}

export function defineEditEffect<Input extends z.ZodObject>(
    edit: EditDefinition<Input>,
    run: EditEffect<Input>['run'],
): EditEffect<Input> {
    return { edit, run };
}

/** Returns the inserted and updated records of one type. */
export function listWrittenRecords<R extends BaseRecord>(recordType: RecordType<R>, changes: Change[]): R[] {
    return changes.flatMap(({ collection, after }) =>
        collection === recordType.collection && after ? [after as R] : [],
    );
}
