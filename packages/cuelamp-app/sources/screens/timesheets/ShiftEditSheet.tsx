import { shiftCorrectEdit, shiftCorrectionRequestEdit, type Shift } from '@cuelamp/core';
import { useState } from 'react';
import { createId } from '@/device/ids';
import { useSubmitEdit } from '@/sync/useSubmitEdit';
import { useMembership } from '@/sync/WorkspaceProvider';
import { joinDetails } from '@/text/joinDetails';
import { timesheetsText } from '@/text/timesheets';
import type { ShiftTimes } from './shiftTimesForm';
import { ShiftTimesSheet } from './ShiftTimesSheet';
import { useShiftFormat } from './useShiftFormat';

interface ShiftEditSheetProps {
    shift: Shift;
    initialTimes: ShiftTimes;
    onSaved?(): Promise<unknown>;
    onClose(): void;
}

/** An owner or a manager corrects the shift. Anyone else requests the correction. */
export function ShiftEditSheet({ shift, initialTimes, onSaved, onClose }: ShiftEditSheetProps) {
    const submitEdit = useSubmitEdit();
    const { getMemberName, formatShiftDay, formatShiftTimes } = useShiftFormat();
    const isRequest = !shiftCorrectEdit.isAllowed(useMembership());
    // Comparing with the shift as it was opened keeps an untouched field from undoing a concurrent change.
    const [originalShift] = useState(shift);

    async function saveTimes({ clockIn, clockOut }: ShiftTimes, reason: string): Promise<void> {
        const changedTimes = {
            ...(clockIn !== originalShift.clockIn && { clockIn }),
            ...(clockOut !== null && clockOut !== originalShift.clockOut && { clockOut }),
        };
        if (isRequest) {
            await submitEdit(shiftCorrectionRequestEdit, {
                id: createId(),
                shiftId: shift.id,
                ...changedTimes,
                reason,
            });
        } else {
            await submitEdit(shiftCorrectEdit, { id: shift.id, ...changedTimes, reason });
        }
        await onSaved?.();
    }

    return (
        <ShiftTimesSheet
            title={isRequest ? timesheetsText.shift.requestCorrection : timesheetsText.shift.edit}
            subtitle={joinDetails(
                getMemberName(shift.memberId),
                formatShiftDay(shift.clockIn),
                formatShiftTimes(shift),
            )}
            initialTimes={initialTimes}
            canStayOpen={originalShift.clockOut === null}
            isRequest={isRequest}
            onSubmit={saveTimes}
            onClose={onClose}
        />
    );
}
