import { getDayRange, isSessionActive, sessionList, toLocalDate, type Session } from '@cuelamp/core';
import { ReadState } from '@/components/ReadState';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { useNow } from '@/hooks/useNow';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { useRecords } from '@/sync/useRecords';
import { useMembership } from '@/sync/WorkspaceProvider';
import { joinDetails } from '@/text/joinDetails';
import { todayText } from '@/text/today';
import { SessionRow } from '../schedule/SessionRow';
import { useSessionLabels } from '../schedule/useSessionLabels';
import { DAYS_PER_WEEK } from '../schedule/useWeekSessions';
import type { TodaySectionProps } from './TodaySheet';
import { useTodaySessions } from './useTodaySessions';

const UP_NEXT_COUNT = 3;

export function UpNextSection({ onOpenSheet }: TodaySectionProps) {
    const { timezone } = useMembership();
    const now = useNow();
    const today = toLocalDate(now, timezone);
    const { getRoomName, getEngineerName } = useSessionLabels();
    const { zoneNote } = useTimeFormat();

    const weekEnd = getDayRange(today, DAYS_PER_WEEK, timezone).to;
    const isUpcoming = (session: Session) => session.start > now && isSessionActive(session);
    const weekSessions = useTodaySessions();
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
                    const engineerName = getEngineerName(session);
                    return (
                        <SessionRow
                            key={session.id}
                            session={session}
                            now={now}
                            listDate={today}
                            details={joinDetails(
                                getRoomName(session),
                                session.engineerId ? engineerName?.split(' ')[0] : engineerName,
                            )}
                            isPending={weekSessions.isPending(session.id)}
                            onPress={() => onOpenSheet({ kind: 'session', sessionId: session.id })}
                        />
                    );
                })}
            </ReadState>
        </Section>
    );
}
