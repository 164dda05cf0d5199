import type { Area } from './area';
import { bankArea } from './books/bank';
import { expensesArea } from './books/expenses';
import type { EditDefinition } from './edits/edit';
import { moneyArea } from './money';
import { patchArea } from './patch';
import { prepArea } from './prep';
import type { Change } from './records/changes';
import type { ReadContext, RecordType } from './records/recordType';
import { getVisibleChange, type Commit } from './records/visibility';
import { scheduleArea } from './schedule';
import { shiftsArea } from './shifts';
import { teamArea } from './team';

const AREAS: Area[] = [teamArea, shiftsArea, scheduleArea, prepArea, patchArea, moneyArea, expensesArea, bankArea];

export const RECORD_TYPES = AREAS.flatMap((area) => area.recordTypes);
export const LISTS = AREAS.flatMap((area) => area.lists);
export const EDITS = AREAS.flatMap((area) => area.edits);

const recordTypesByCollection = new Map(RECORD_TYPES.map((recordType) => [recordType.collection, recordType]));
const editsByName = new Map(EDITS.map((edit) => [edit.name, edit]));

export function getRecordType(collection: string): RecordType {
    const recordType = recordTypesByCollection.get(collection);
    if (!recordType) throw new Error(`No record type is registered for collection "${collection}"`);
    return recordType;
}

export function getEdit(name: string): EditDefinition {
    const edit = editsByName.get(name);
    if (!edit) throw new Error(`No edit is registered with name "${name}"`);
    return edit;
}

/** Reduces a committed revision to what the actor in `context` may read. */
export function buildVisibleCommit(revision: number, changes: Change[], context: ReadContext): Commit {
    return {
        revision,
        changes: changes.flatMap((change) => getVisibleChange(getRecordType(change.collection), change, context) ?? []),
    };
}
