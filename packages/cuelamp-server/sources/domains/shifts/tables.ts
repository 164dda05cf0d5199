import type { PlannedShift, Shift, ShiftCorrection } from '@cuelamp/core';

declare module '../../storage/database' {
    interface Tables {
        shifts: RecordRow<Shift>;
        plannedShifts: RecordRow<PlannedShift>;
        shiftCorrections: RecordRow<ShiftCorrection>;
    }
}
