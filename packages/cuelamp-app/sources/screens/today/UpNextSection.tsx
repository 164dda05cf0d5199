import { getSessionStatus, memberList, roomList, sessionList, toLocalDate, type Session } from '@cuelamp/core';
import { ReadState } from '@/components/ReadState';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { useNow } from '@/hooks/useNow';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { useRecords, useRecordsById } from '@/sync/useRecords';
import { useMembership } from '@/sync/WorkspaceProvider';
import { joinDetails } from '@/text/joinDetails';
import { todayText } from '@/text/today';
import { SessionStatusBadge } from '../schedule/SessionStatusBadge';
import type { TodaySectionProps } from './TodaySheet';
import { useTodaySessions } from './useTodaySessions';

const UP_NEXT_COUNT = 3;

export function UpNextSection({ onOpenSheet }: TodaySectionProps) {
    const { timezone } = useMembership();
    const now = useNow();
    const today = toLocalDate(now, timezone);
    const rooms = useRecordsById(roomList);
    const members = useRecordsById(memberList);
    const { formatDay, formatTimeRange, zoneNote } = useTimeFormat();

    const isUpcoming = (session: Session) => session.start > now && session.status !== 'cancelled';
    const weekSessions = useTodaySessions();
    const weekEnd = weekSessions.range.to;
    const upcomingThisWeek = weekSessions.items.filter(isUpcoming);
    const laterSessions = useRecords(
        sessionList,
        { from: weekEnd },
        { isPaged: true, isEnabled: weekSessions.isComplete && upcomingThisWeek.length < UP_NEXT_COUNT },
    );
    const sessions = [
        ...upcomingThisWeek,
        ...laterSessions.items.filter((session) => session.start >= weekEnd && isUpcoming(session)),
    ].slice(0, UP_NEXT_COUNT);

    return (
        <Section title={todayText.upNext} footer={zoneNote}>
            <ReadState reads={[weekSessions]}>
                {sessions.length === 0 && (
                    <Row icon="calendar-outline" title={todayText.nothingBooked} titleColor="secondary" />
                )}
                {sessions.map((session) => {
                    const date = toLocalDate(session.start, timezone);
                    const engineerName = session.engineerId
                        ? members.get(session.engineerId)?.displayName.split(' ')[0]
                        : todayText.noEngineer;
                    return (
                        <Row
                            key={session.id}
                            title={session.clientName}
                            subtitle={joinDetails(
                                date !== today && formatDay(date),
                                formatTimeRange(session.start, session.end),
                                rooms.get(session.roomId)?.name,
                                engineerName,
                            )}
                            trailing={<SessionStatusBadge status={getSessionStatus(session, now)} />}
                            onPress={() => onOpenSheet({ kind: 'session', sessionId: session.id })}
                            hasChevron={false}
                        />
                    );
                })}
            </ReadState>
        </Section>
    );
}
