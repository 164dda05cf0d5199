import type { EditDefinition } from './edits/edit';
import type { ListDefinition } from './records/list';
import type { RecordType } from './records/recordType';

/** What one area contributes to the catalog. The server derives a route from each entry. */
export interface Area {
    recordTypes: RecordType[];
    lists: ListDefinition[];
    edits: EditDefinition[];
}
