import {
    addMilliseconds,
    formatDuration,
    getDurationMs,
    getLater,
    getSessionStatus,
    isOwnerOrManager,
    memberList,
    MINUTE_MS,
} from '@cuelamp/core';
import { ReadState } from '@/components/ReadState';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { useNow } from '@/hooks/useNow';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { useRuntime } from '@/runtime';
import { useRecordsById } from '@/sync/useRecords';
import { useConnectionState } from '@/sync/useSyncState';
import { useMembership } from '@/sync/WorkspaceProvider';
import { joinDetails } from '@/text/joinDetails';
import { todayText } from '@/text/today';
import { useSessionLabels } from '../schedule/useSessionLabels';
import { OnShiftRow } from './OnShiftRow';
import type { TodaySectionProps } from './TodaySheet';
import { useOpenShifts } from './useOpenShifts';
import { useTodaySessions } from './useTodaySessions';

/** While offline, says when the list was last known to be current. `updatedAtMs` is on the device's clock. */
function useListAgeNote(updatedAtMs: number): string | undefined {
    const { clock } = useRuntime();
    const { status, disconnectedAt } = useConnectionState();
    const { formatDayAndTime } = useTimeFormat();
    const now = useNow();
    if (status !== 'offline' || updatedAtMs === 0) return undefined;

    const updatedAt = addMilliseconds(now, updatedAtMs - clock.getDeviceTimeMs());
    const currentAt = getLater(disconnectedAt ?? updatedAt, updatedAt);
    const ageMs = getDurationMs(currentAt, now);
    return todayText.asOf(
        formatDayAndTime(currentAt),
        ageMs < MINUTE_MS ? todayText.underOneMinute : formatDuration(ageMs),
    );
}

export function OnShiftSection({ onOpenSheet }: TodaySectionProps) {
    const membership = useMembership();
    const openShifts = useOpenShifts();
    const members = useRecordsById(memberList);
    const { getRoomName } = useSessionLabels();
    const now = useNow();
    const ageNote = useListAgeNote(openShifts.updatedAtMs);
    const runningSessions = useTodaySessions().items.filter(
        (session) => getSessionStatus(session, now) === 'in_progress',
    );

    return (
        <Section
            title={todayText.onShift}
            accessory={openShifts.items.length > 0 ? String(openShifts.items.length) : undefined}
            footer={ageNote}
        >
            <ReadState reads={[openShifts]}>
                {openShifts.items.length === 0 && (
                    <Row icon="moon-outline" title={todayText.nobodyOnShift} titleColor="secondary" />
                )}
                {openShifts.items.map((shift) => {
                    const member = members.get(shift.memberId);
                    if (!member) return null;
                    const roomNames = runningSessions
                        .filter(({ engineerId }) => engineerId === member.id)
                        .map(getRoomName);
                    const canOpen = isOwnerOrManager(membership) || member.id === membership.memberId;
                    return (
                        <OnShiftRow
                            key={shift.id}
                            shift={shift}
                            member={member}
                            roomNames={joinDetails(...roomNames)}
                            isPending={openShifts.isPending(shift.id)}
                            onPress={canOpen ? () => onOpenSheet({ kind: 'shift', shiftId: shift.id }) : undefined}
                        />
                    );
                })}
            </ReadState>
        </Section>
    );
}
