import { shiftList, type Shift } from '@cuelamp/core';
import { useRecords, type RecordsResult } from '@/sync/useRecords';
import { useMembership } from '@/sync/WorkspaceProvider';

export function useOpenShifts(): RecordsResult<Shift> & { ownShift: Shift | undefined } {
    const { memberId } = useMembership();
    const openShifts = useRecords(shiftList, { open: true });
    return { ...openShifts, ownShift: openShifts.items.find((shift) => shift.memberId === memberId) };
}
