import {
    canEditSchedule,
    formatDuration,
    matchesFilter,
    MINUTE_MS,
    toLocalDate,
    unbilledBookingsEndpoint,
} from '@cuelamp/core';
import { useState } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { ListScreen } from '@/components/ListScreen';
import { ReadState } from '@/components/ReadState';
import { Row } from '@/components/Row';
import { SearchField } from '@/components/SearchField';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { openScreen } from '@/navigation/navigate';
import { useEndpoint } from '@/sync/useEndpoint';
import { useMembership } from '@/sync/WorkspaceProvider';
import { joinDetails } from '@/text/joinDetails';
import { moneyText } from '@/text/money';
import { useStudioTime } from './useStudioTime';

const text = moneyText.billing;

export function UnbilledBookingsScreen() {
    const { now, timezone } = useStudioTime();
    const { formatDay } = useTimeFormat();
    const canBook = canEditSchedule(useMembership());
    const [searchText, setSearchText] = useState('');
    const search = searchText.trim();
    const read = useEndpoint(unbilledBookingsEndpoint, {});
    const bookings = (read.data?.items ?? []).filter((booking) =>
        matchesFilter(booking, { clientName: { contains: search } }),
    );

    return (
        <ListScreen
            title={text.pickerTitle}
            toolbar={<SearchField label={text.pickerSearch} value={searchText} onChange={setSearchText} />}
            sections={[
                { key: 'started', title: text.started, items: bookings.filter(({ start }) => start <= now).reverse() },
                { key: 'upcoming', title: text.upcoming, items: bookings.filter(({ start }) => start > now) },
            ]}
            renderRow={({ id, clientName, start, sessionCount, minutes }) => (
                <Row
                    title={clientName}
                    subtitle={joinDetails(
                        formatDay(toLocalDate(start, timezone)),
                        sessionCount > 1 && text.sessionCount(sessionCount),
                        text.unbilled(formatDuration(minutes * MINUTE_MS)),
                    )}
                    onPress={() => openScreen('InvoiceCreate', { bookingId: id })}
                />
            )}
            empty={
                <ReadState reads={[read]}>
                    <EmptyState
                        icon="calendar-outline"
                        title={search ? text.noMatch : text.nothingToBill}
                        message={text.pickerHint}
                        action={canBook && { label: text.newBooking, onPress: () => openScreen('NewBooking') }}
                    />
                </ReadState>
            }
        />
    );
}
