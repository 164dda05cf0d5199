import type { Area } from '../../area';

export const bankArea: Area = { recordTypes: [], lists: [], edits: [] };
