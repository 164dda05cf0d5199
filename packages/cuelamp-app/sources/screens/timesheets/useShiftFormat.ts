import { formatDate, memberList, toLocalDate } from '@cuelamp/core';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { useRecordsById } from '@/sync/useRecords';
import { useMembership } from '@/sync/WorkspaceProvider';
import { timesheetsText } from '@/text/timesheets';
import type { ShiftTimes } from './shiftTimesForm';

export function useShiftFormat() {
    const { timezone } = useMembership();
    const members = useRecordsById(memberList);
    const { formatTime, formatTimeRange } = useTimeFormat();
    return {
        getMemberName: (memberId: string) => members.get(memberId)?.displayName ?? timesheetsText.unknownMember,
        /** "Thu, Jan 7". */
        formatShiftDay: (instant: string) => formatDate(toLocalDate(instant, timezone), 'weekdayMonthDay'),
        /** "09:00–17:00", or "Since 09:00" for an open shift. */
        formatShiftTimes: ({ clockIn, clockOut }: ShiftTimes) =>
            clockOut ? formatTimeRange(clockIn, clockOut) : timesheetsText.hours.openSince(formatTime(clockIn)),
    };
}
