import type { Area } from '../area';

export * from './amounts';

export const moneyArea: Area = { recordTypes: [], lists: [], edits: [] };
