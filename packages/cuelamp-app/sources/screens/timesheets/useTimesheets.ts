import {
    buildTimesheet,
    dateSchema,
    getDayRange,
    getWeekStartDate,
    memberList,
    plannedShiftList,
    shiftCorrectionList,
    shiftList,
    type Member,
    type Timesheet,
} from '@cuelamp/core';
import { useNow, useToday } from '@/hooks/useNow';
import { useRecords, type ReadStatus } from '@/sync/useRecords';
import { useMembership } from '@/sync/WorkspaceProvider';

export interface MemberWeek {
    member: Member;
    timesheet: Timesheet;
}

export interface WeekResult {
    timesheet: Timesheet;
    reads: ReadStatus[];
    /** False while `timesheet` holds only the records that other reads have cached. */
    isComplete: boolean;
    /** Whether a queued edit changes the shift or planned shift. */
    isPending(id: string): boolean;
}

/** Leaves a margin inside the range of `dateSchema`, because the adjacent weeks are read too. */
const weekParamSchema = dateSchema.refine((date) => date >= '1971' && date < '2199');

/** Returns the first day of the week that contains the date in `weekParam`, or of the current week when it is invalid. */
export function useWeekStartDate(weekParam?: string): string {
    const today = useToday();
    return getWeekStartDate(weekParamSchema.safeParse(weekParam).data ?? today, useMembership().weekStart);
}

/** One member's week or, without `memberId`, everyone's combined. */
export function useTimesheet(startDate: string, memberId?: string): WeekResult {
    const { timezone } = useMembership();
    const now = useNow();
    const params = { memberId, ...getDayRange(startDate, 7, timezone) };
    const shifts = useRecords(shiftList, params);
    const plannedShifts = useRecords(plannedShiftList, params);
    return {
        timesheet: buildTimesheet(startDate, shifts.items, plannedShifts.items, { timezone, now }),
        reads: [shifts, plannedShifts],
        isComplete: shifts.isComplete && plannedShifts.isComplete,
        isPending: (id) => shifts.isPending(id) || plannedShifts.isPending(id),
    };
}

/** Everyone's week, combined and per member. Former members are included only when they have hours in it. */
export function useTeamTimesheets(startDate: string): WeekResult & { memberWeeks: MemberWeek[] } {
    const { timezone } = useMembership();
    const now = useNow();
    const members = useRecords(memberList, {});
    const team = useTimesheet(startDate);
    const shifts = team.timesheet.days.flatMap((day) => day.shifts);
    const plannedShifts = team.timesheet.days.flatMap((day) => day.plannedShifts);
    const memberWeeks = members.items
        .map((member) => {
            const isOwn = ({ memberId }: { memberId: string }) => memberId === member.id;
            return {
                member,
                timesheet: buildTimesheet(startDate, shifts.filter(isOwn), plannedShifts.filter(isOwn), {
                    timezone,
                    now,
                }),
            };
        })
        .filter(({ member, timesheet }) => member.active || timesheet.workedMs + timesheet.plannedMs > 0);
    return { ...team, memberWeeks, reads: [...team.reads, members] };
}

/** Everyone's waiting requests for an owner or a manager, otherwise the member's own. */
export function usePendingCorrections() {
    return useRecords(shiftCorrectionList, { status: 'pending' });
}
