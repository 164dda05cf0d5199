import { roomList, toLocalDate } from '@cuelamp/core';
import { EmptyState } from '@/components/EmptyState';
import { ListScreen } from '@/components/ListScreen';
import { ReadState } from '@/components/ReadState';
import { Row } from '@/components/Row';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { setScreenParams } from '@/navigation/navigate';
import { useRecordsById } from '@/sync/useRecords';
import { useMembership } from '@/sync/WorkspaceProvider';
import { dashboardText as text } from '@/text/dashboard';
import { joinDetails } from '@/text/joinDetails';
import { BOOKING_PERIODS, useBookedSessions } from './useBookedSessions';

const PERIOD_OPTIONS = BOOKING_PERIODS.map((value) => ({ value, label: text.periods[value] }));

export function DashboardBookingsScreen({ period: periodParam }: { period?: string }) {
    const period = periodParam === 'week' ? 'week' : 'today';
    const { read, sessions, roomHours } = useBookedSessions(period);
    const rooms = useRecordsById(roomList);
    const { timezone } = useMembership();
    const { formatDay, formatTimeRange } = useTimeFormat();

    return (
        <ListScreen
            title={text.bookings}
            toolbar={
                <SegmentedControl
                    label={text.periodLabel}
                    options={PERIOD_OPTIONS}
                    value={period}
                    onChange={(value) => setScreenParams<'DashboardBookings'>({ period: value })}
                />
            }
            sections={[
                {
                    key: period,
                    title: text.sessionCount(sessions.length),
                    accessory: text.roomHours(roomHours),
                    items: sessions,
                },
            ]}
            renderRow={({ clientName, roomId, start, end }) => (
                <Row
                    title={clientName}
                    subtitle={joinDetails(
                        formatDay(toLocalDate(start, timezone)),
                        formatTimeRange(start, end),
                        rooms.get(roomId)?.name,
                    )}
                />
            )}
            empty={
                <ReadState reads={[read]}>
                    <EmptyState icon="calendar-outline" title={text.nothingBooked} message={text.nothingBookedHint} />
                </ReadState>
            }
        />
    );
}
