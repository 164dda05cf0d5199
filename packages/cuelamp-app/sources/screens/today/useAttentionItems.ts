import {
    formatDuration,
    getDurationMs,
    getShiftDurationMs,
    isArrivalOverdue,
    isSessionActive,
    isShiftFlagged,
    roomList,
    sessionAssignEdit,
    type Session,
} from '@cuelamp/core';
import type { IconName } from '@/components/Icon';
import { useNow } from '@/hooks/useNow';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { openScreen } from '@/navigation/navigate';
import { useRecordsById } from '@/sync/useRecords';
import { useMembership } from '@/sync/WorkspaceProvider';
import { todayText } from '@/text/today';
import { useUnpreparedSessions } from '../prep/useUnpreparedSessions';
import { useShiftFormat } from '../timesheets/useShiftFormat';
import { usePendingCorrections } from '../timesheets/useTimesheets';
import type { TodaySectionProps } from './TodaySheet';
import { useArrivals, useLookaheadEnd } from './useArrivals';
import { useOpenShifts } from './useOpenShifts';
import { useTodaySessions } from './useTodaySessions';

const text = todayText.attention;

interface AttentionItem {
    key: string;
    icon: IconName;
    title: string;
    subtitle: string;
    actionLabel: string;
    onPress(): void;
}

function useStaffItems({ onOpenSheet }: TodaySectionProps): AttentionItem[] {
    const now = useNow();
    const { formatDayAndTime } = useTimeFormat();
    const { getMemberName } = useShiftFormat();
    const flaggedShifts = useOpenShifts().items.filter((shift) => isShiftFlagged(shift, now));
    const overdueArrivals = useArrivals().filter((arrival) => isArrivalOverdue(arrival, now));
    return [
        ...flaggedShifts.map((shift): AttentionItem => ({
            key: `flagged/${shift.id}`,
            icon: 'alert-circle',
            title: text.longShift(getMemberName(shift.memberId), formatDuration(getShiftDurationMs(shift, now))),
            subtitle: text.clockedIn(formatDayAndTime(shift.clockIn)),
            actionLabel: text.review,
            onPress: () => onOpenSheet({ kind: 'shift', shiftId: shift.id }),
        })),
        ...overdueArrivals.map((arrival): AttentionItem => ({
            key: `overdue/${arrival.id}`,
            icon: 'person-outline',
            title: text.absent(arrival.member.displayName),
            subtitle: text.dueAt(formatDayAndTime(arrival.start), formatDuration(getDurationMs(arrival.start, now))),
            actionLabel: text.resolve,
            onPress: () => onOpenSheet({ kind: 'arrival', arrival }),
        })),
    ];
}

function useSessionItems({ onOpenSheet }: TodaySectionProps): AttentionItem[] {
    const now = useNow();
    const lookaheadEnd = useLookaheadEnd();
    const rooms = useRecordsById(roomList);
    const { formatDayAndTime } = useTimeFormat();
    const canAssign = sessionAssignEdit.isAllowed(useMembership());
    const unassignedSessions = useTodaySessions().items.filter(
        (session) =>
            isSessionActive(session) && !session.engineerId && session.end > now && session.start < lookaheadEnd,
    );
    const describeSession = ({ roomId, start }: Session) =>
        text.roomAt(rooms.get(roomId)?.name ?? '', formatDayAndTime(start));
    return [
        ...unassignedSessions.map((session): AttentionItem => ({
            key: `unassigned/${session.id}`,
            icon: 'headset-outline',
            title: text.unassigned(session.clientName),
            subtitle: describeSession(session),
            actionLabel: canAssign ? text.assign : text.review,
            onPress: () =>
                onOpenSheet({ kind: 'session', sessionId: session.id, initialStep: canAssign ? 'assign' : undefined }),
        })),
        ...useUnpreparedSessions().map((session): AttentionItem => ({
            key: `unprepared/${session.id}`,
            icon: 'checkbox-outline',
            title: text.unprepared(session.clientName),
            subtitle: describeSession(session),
            actionLabel: text.openChecklist,
            onPress: () => openScreen('Checklist', { sessionId: session.id }),
        })),
    ];
}

function useCorrectionItems({ onOpenSheet }: TodaySectionProps): AttentionItem[] {
    const { formatDayAndTime } = useTimeFormat();
    const { getMemberName } = useShiftFormat();
    return usePendingCorrections().items.map(({ id, memberId, shiftId, requestedAt }) => ({
        key: `correction/${id}`,
        icon: 'create-outline',
        title: (shiftId ? text.correction : text.missedShift)(getMemberName(memberId)),
        subtitle: text.requestedAt(formatDayAndTime(requestedAt)),
        actionLabel: text.review,
        onPress: () => onOpenSheet({ kind: 'correction', correctionId: id }),
    }));
}

/** What an owner or a manager should act on, most urgent kind first. */
export function useAttentionItems(props: TodaySectionProps): AttentionItem[] {
    return [...useStaffItems(props), ...useSessionItems(props), ...useCorrectionItems(props)];
}
