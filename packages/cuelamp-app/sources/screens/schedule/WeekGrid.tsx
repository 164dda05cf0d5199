import {
    canEditSchedule,
    formatDate,
    getDayRange,
    listDates,
    listSessionsOnDate,
    type Room,
    type Session,
} from '@cuelamp/core';
import { memo } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Inline } from '@/components/Stack';
import { Tappable } from '@/components/Tappable';
import { useNow } from '@/hooks/useNow';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { openScreen } from '@/navigation/navigate';
import { useMembership } from '@/sync/WorkspaceProvider';
import { scheduleText } from '@/text/schedule';
import { BookedDurationCaption } from './BookedDurationCaption';
import { groupSessionsByRoom } from './roomSessions';
import { SessionBlock } from './SessionBlock';
import { useScheduleWeek, type WeekSelection } from './useScheduleWeek';
import { useSessionLabels } from './useSessionLabels';
import { DAYS_PER_WEEK } from './useWeekSessions';

function BookCellButton({ room, date }: { room: Room; date: string }) {
    return (
        <Tappable
            aria-label={scheduleText.bookRoom(room.name, formatDate(date, 'long'))}
            onPress={() => openScreen('NewBooking', { date, roomId: room.id })}
            style={styles.bookButton}
        >
            <Icon name="add" size={16} color="secondary" />
        </Tappable>
    );
}

/** A row of seven day cells per room. It is memoized and reads its own data, so a change of day does not render it again. */
export const WeekGrid = memo(function WeekGrid({
    onSelectSession,
    ...selection
}: WeekSelection & { onSelectSession(sessionId: string): void }) {
    const { firstDate, rooms, sessions, isPending } = useScheduleWeek(selection);
    const membership = useMembership();
    const now = useNow();
    const { formatTimeRange } = useTimeFormat();
    const { formatSlot, getEngineerName } = useSessionLabels();
    const { from, to } = getDayRange(firstDate, DAYS_PER_WEEK, membership.timezone);
    const columns = listDates(firstDate, DAYS_PER_WEEK).map((columnDate) => ({
        date: columnDate,
        sessions: listSessionsOnDate(sessions, columnDate, membership.timezone),
    }));

    const renderSession = (session: Session) => (
        <SessionBlock
            key={session.id}
            session={session}
            now={now}
            slotLabel={formatSlot(session)}
            isPending={isPending(session.id)}
            onPress={() => onSelectSession(session.id)}
        >
            <AppText variant="caption">{formatTimeRange(session.start, session.end)}</AppText>
            <AppText variant="caption" color="secondary" numberOfLines={1}>
                {getEngineerName(session)}
            </AppText>
        </SessionBlock>
    );
    return groupSessionsByRoom(rooms, sessions).map(({ room, sessions: roomSessions }) => (
        <View key={room.id}>
            <Inline style={styles.roomHeading}>
                <AppText variant="detailStrong" role="heading" aria-level={2} numberOfLines={1}>
                    {room.name}
                </AppText>
                <BookedDurationCaption sessions={roomSessions} bounds={{ start: from, end: to }} />
            </Inline>
            <View style={styles.dayCells}>
                {columns.map((column) => (
                    <View key={column.date} style={styles.dayCell}>
                        {column.sessions.filter(({ roomId }) => roomId === room.id).map(renderSession)}
                        {canEditSchedule(membership) && !room.archived && (
                            <BookCellButton room={room} date={column.date} />
                        )}
                    </View>
                ))}
            </View>
        </View>
    ));
});

const styles = StyleSheet.create((theme) => ({
    roomHeading: {
        paddingVertical: theme.space.sm,
        paddingHorizontal: theme.space.md,
        borderTopWidth: 1,
        borderBottomWidth: 1,
        borderColor: theme.colors.divider,
    },
    // Every cell draws its left border. The negative margin clips the first one.
    dayCells: { flexDirection: 'row', marginLeft: -1 },
    dayCell: {
        flex: 1,
        minWidth: 0,
        minHeight: theme.size.row,
        gap: theme.space.xs,
        padding: theme.space.xs,
        borderLeftWidth: 1,
        borderColor: theme.colors.divider,
    },
    bookButton: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'flex-end',
        paddingBottom: theme.space.md,
        borderRadius: 7,
        _web: { _hover: { backgroundColor: theme.colors.fill } },
    },
}));
