import type { Area } from '../area';

export const patchArea: Area = { recordTypes: [], lists: [], edits: [] };
