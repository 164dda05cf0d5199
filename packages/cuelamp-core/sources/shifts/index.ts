import type { Area } from '../area';
import { shiftList, shiftType } from './shift';
import { shiftClockInEdit } from './shiftClockIn';
import { shiftClockOutEdit } from './shiftClockOut';

export * from './shift';
export * from './shiftClockIn';
export * from './shiftClockOut';

export const shiftsArea: Area = {
    recordTypes: [shiftType],
    lists: [shiftList],
    edits: [shiftClockInEdit, shiftClockOutEdit],
};
