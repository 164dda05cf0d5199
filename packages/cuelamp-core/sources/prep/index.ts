import type { Area } from '../area';

export const prepArea: Area = { recordTypes: [], lists: [], edits: [] };
