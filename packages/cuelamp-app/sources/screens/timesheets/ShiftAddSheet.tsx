import { shiftAddEdit, shiftCorrectionRequestEdit } from '@cuelamp/core';
import { createId } from '@/device/ids';
import { useSubmitEdit } from '@/sync/useSubmitEdit';
import { useMembership } from '@/sync/WorkspaceProvider';
import { timesheetsText } from '@/text/timesheets';
import type { ShiftTimes } from './shiftTimesForm';
import { ShiftTimesSheet } from './ShiftTimesSheet';
import { useShiftFormat } from './useShiftFormat';

interface ShiftAddSheetProps {
    memberId: string;
    initialTimes: ShiftTimes;
    initialReason?: string;
    onSaved?(): Promise<unknown>;
    onClose(): void;
}

/** An owner or a manager adds the shift. Anyone else requests it. */
export function ShiftAddSheet({ memberId, initialTimes, initialReason, onSaved, onClose }: ShiftAddSheetProps) {
    const submitEdit = useSubmitEdit();
    const { getMemberName } = useShiftFormat();
    const isRequest = !shiftAddEdit.isAllowed(useMembership());
    const addTitle = initialTimes.clockOut ? timesheetsText.shift.add : timesheetsText.shift.addClockIn;

    async function saveShift(times: ShiftTimes, reason: string): Promise<void> {
        if (isRequest) await submitEdit(shiftCorrectionRequestEdit, { id: createId(), ...times, reason });
        else await submitEdit(shiftAddEdit, { id: createId(), memberId, ...times, reason });
        await onSaved?.();
    }

    return (
        <ShiftTimesSheet
            title={isRequest ? timesheetsText.shift.requestMissed : addTitle}
            subtitle={getMemberName(memberId)}
            initialTimes={initialTimes}
            initialReason={initialReason}
            canStayOpen={!isRequest}
            isRequest={isRequest}
            onSubmit={saveShift}
            onClose={onClose}
        />
    );
}
