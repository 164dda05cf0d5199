import {
    addDays,
    addMilliseconds,
    compareByStart,
    findNextExpectedShift,
    getDayRange,
    getLater,
    HOUR_MS,
    isOwnerOrManager,
    listExpectedShifts,
    memberList,
    plannedShiftList,
    sessionList,
    shiftList,
    toLocalDate,
    type ExpectedShift,
    type Member,
} from '@cuelamp/core';
import { useNow, useToday } from '@/hooks/useNow';
import { useRecords } from '@/sync/useRecords';
import { useMembership } from '@/sync/WorkspaceProvider';
import { useOpenShifts } from './useOpenShifts';
import { useTodaySessions } from './useTodaySessions';

const PLAN_WINDOW_DAYS = 15;
const MIN_LOOKAHEAD_MS = 6 * HOUR_MS;

export interface Arrival extends ExpectedShift {
    member: Member;
}

/** The end of the studio's day, or six hours from now if that is later, because studios work past midnight. */
export function useLookaheadEnd(): string {
    const { timezone } = useMembership();
    const now = useNow();
    return getLater(getDayRange(toLocalDate(now, timezone), 1, timezone).to, addMilliseconds(now, MIN_LOOKAHEAD_MS));
}

/** Params for `dayCount` days from yesterday: everyone's records for an owner or a manager, otherwise the member's own. */
function useRecentParams(dayCount: number) {
    const membership = useMembership();
    return {
        memberId: isOwnerOrManager(membership) ? undefined : membership.memberId,
        ...getDayRange(addDays(useToday(), -1), dayCount, membership.timezone),
    };
}

export function useRecentShifts() {
    return useRecords(shiftList, useRecentParams(2));
}

/** The next expected shift of each member who is off shift, ordered by start. Floor staff get only their own. */
export function useArrivals(): Arrival[] {
    const membership = useMembership();
    const now = useNow();
    const members = useRecords(memberList, {});
    // A session that runs past midnight is an expected shift only if it was the first of its day.
    const yesterdaySessions = useRecords(sessionList, getDayRange(addDays(useToday(), -1), 1, membership.timezone));
    const sessions = [...yesterdaySessions.items, ...useTodaySessions().items];
    const openShifts = useOpenShifts();
    const recentShifts = useRecentShifts();
    const plannedShifts = useRecords(plannedShiftList, useRecentParams(PLAN_WINDOW_DAYS));
    // Partial data would report people as absent who are not.
    if (!openShifts.isComplete || recentShifts.isLoading || plannedShifts.isLoading) return [];

    return members.items
        .filter(({ id, active }) => active && (isOwnerOrManager(membership) || id === membership.memberId))
        .filter(({ id }) => !openShifts.items.some(({ memberId }) => memberId === id))
        .flatMap((member) => {
            const expectedShifts = listExpectedShifts(member.id, plannedShifts.items, sessions, membership.timezone);
            const nextShift = findNextExpectedShift(expectedShifts, recentShifts.items, now);
            return nextShift ? [{ ...nextShift, member }] : [];
        })
        .sort(compareByStart);
}
