import type { Area } from '../../area';

export const expensesArea: Area = { recordTypes: [], lists: [], edits: [] };
