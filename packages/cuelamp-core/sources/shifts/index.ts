import type { Area } from '../area';
import { plannedShiftList, plannedShiftType } from './plannedShift';
import { plannedShiftCreateEdit } from './plannedShiftCreate';
import { plannedShiftDeleteEdit } from './plannedShiftDelete';
import { plannedShiftUpdateEdit } from './plannedShiftUpdate';
import { plannedWeekCopyEdit } from './plannedWeekCopy';
import { shiftList, shiftType } from './shift';
import { shiftAddEdit } from './shiftAdd';
import { shiftClockInEdit } from './shiftClockIn';
import { shiftClockOutEdit } from './shiftClockOut';
import { shiftCorrectEdit } from './shiftCorrect';
import { shiftCorrectionList, shiftCorrectionType } from './shiftCorrection';
import { shiftCorrectionRequestEdit } from './shiftCorrectionRequest';
import { shiftCorrectionApproveEdit, shiftCorrectionDeclineEdit } from './shiftCorrectionReview';
import { shiftCorrectionWithdrawEdit } from './shiftCorrectionWithdraw';
import { shiftVoidEdit } from './shiftVoid';

export * from './attendance';
export * from './expectedShift';
export * from './plannedShift';
export * from './plannedShiftCreate';
export * from './plannedShiftDelete';
export * from './plannedShiftUpdate';
export * from './plannedWeekCopy';
export * from './shift';
export * from './shiftAdd';
export * from './shiftClockIn';
export * from './shiftClockOut';
export * from './shiftCorrect';
export * from './shiftCorrection';
export * from './shiftCorrectionRequest';
export * from './shiftCorrectionReview';
export * from './shiftCorrectionWithdraw';
export * from './shiftVoid';
export * from './timesheet';
export * from './timesheetExport';

export const shiftsArea: Area = {
    recordTypes: [shiftType, plannedShiftType, shiftCorrectionType],
    lists: [shiftList, plannedShiftList, shiftCorrectionList],
    edits: [
        shiftClockInEdit,
        shiftClockOutEdit,
        shiftAddEdit,
        shiftCorrectEdit,
        shiftVoidEdit,
        shiftCorrectionRequestEdit,
        shiftCorrectionApproveEdit,
        shiftCorrectionDeclineEdit,
        shiftCorrectionWithdrawEdit,
        plannedShiftCreateEdit,
        plannedShiftUpdateEdit,
        plannedShiftDeleteEdit,
        plannedWeekCopyEdit,
    ],
};
