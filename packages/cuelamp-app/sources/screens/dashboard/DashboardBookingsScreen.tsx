import { toLocalDate, type Session } from '@cuelamp/core';
import { useState } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { ListScreen } from '@/components/ListScreen';
import { ReadState } from '@/components/ReadState';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { setScreenParams } from '@/navigation/navigate';
import { dashboardText as text } from '@/text/dashboard';
import { useStudioTime } from '../money/useStudioTime';
import { SessionRow } from '../schedule/SessionRow';
import { SessionSheet } from '../schedule/SessionSheet';
import { useSessionLabels } from '../schedule/useSessionLabels';
import { BOOKING_PERIODS, useBookedSessions } from './useBookedSessions';

const PERIOD_OPTIONS = BOOKING_PERIODS.map((value) => ({ value, label: text.periods[value] }));

export function DashboardBookingsScreen({ period: periodParam }: { period?: string }) {
    const period = periodParam === 'week' ? 'week' : 'today';
    const { read, sessions, roomHours } = useBookedSessions(period);
    const { getRoomName } = useSessionLabels();
    const { now, timezone } = useStudioTime();
    const { formatDay, zoneNote } = useTimeFormat();
    const [openSessionId, setOpenSessionId] = useState<string>();

    const getStartDate = ({ start }: Session) => toLocalDate(start, timezone);
    const sections = [...new Set(sessions.map(getStartDate))].map((date) => ({
        key: date,
        title: formatDay(date),
        items: sessions.filter((session) => getStartDate(session) === date),
    }));

    return (
        <ListScreen
            title={text.bookings}
            subtitle={zoneNote}
            toolbar={
                <SegmentedControl
                    label={text.periodLabel}
                    options={PERIOD_OPTIONS}
                    value={period}
                    onChange={(value) => setScreenParams<'DashboardBookings'>({ period: value })}
                />
            }
            header={
                sessions.length > 0 && (
                    <Section>
                        <Row title={text.sessionCount(sessions.length)} value={text.roomHours(roomHours)} />
                    </Section>
                )
            }
            sections={sections}
            renderRow={(session) => (
                <SessionRow
                    session={session}
                    now={now}
                    details={getRoomName(session)}
                    listDate={getStartDate(session)}
                    isPending={read.isPending(session.id)}
                    onPress={() => setOpenSessionId(session.id)}
                />
            )}
            empty={
                <ReadState reads={[read]}>
                    <EmptyState icon="calendar-outline" title={text.nothingBooked} message={text.nothingBookedHint} />
                </ReadState>
            }
        >
            {openSessionId !== undefined && (
                <SessionSheet sessionId={openSessionId} onClose={() => setOpenSessionId(undefined)} />
            )}
        </ListScreen>
    );
}
