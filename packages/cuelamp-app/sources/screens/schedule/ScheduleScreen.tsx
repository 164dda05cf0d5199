import { addDays, canEditSchedule, countDaysBetween, dateSchema, formatDate, listDates, roomList } from '@cuelamp/core';
import { useState } from 'react';
import { Callout } from '@/components/Callout';
import { IconButton } from '@/components/IconButton';
import { ReadState } from '@/components/ReadState';
import { Screen } from '@/components/Screen';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { useToday } from '@/hooks/useNow';
import { openScreen, setScreenParams } from '@/navigation/navigate';
import { useRecords } from '@/sync/useRecords';
import { useConnectionState } from '@/sync/useSyncState';
import { useMembership } from '@/sync/WorkspaceProvider';
import { bookingText } from '@/text/booking';
import { navigationText } from '@/text/navigation';
import { scheduleText } from '@/text/schedule';
import { NoRoomsState } from '../rooms/NoRoomsState';
import { DaySchedule } from './DaySchedule';
import { DayStrip } from './DayStrip';
import { GoToDateSheet } from './GoToDateSheet';
import { ScheduleControls } from './ScheduleControls';
import { SessionSheet } from './SessionSheet';
import { DAYS_PER_WEEK, useWeekSessions } from './useWeekSessions';
import { WeekGrid } from './WeekGrid';
import { WeekSwipeArea } from './WeekSwipeArea';

function selectDate(date: string | undefined): void {
    setScreenParams<'Schedule'>({ date });
}

export function ScheduleScreen(params: { date?: string; filter?: string }) {
    const membership = useMembership();
    const isWide = useIsWideLayout();
    const today = useToday();
    const [selectedSessionId, setSelectedSessionId] = useState<string>();
    const [isChoosingDate, setIsChoosingDate] = useState(false);

    const date = dateSchema.safeParse(params.date).data ?? today;
    // Pages are aligned to today, so the first one is always the coming seven days.
    const weekOffset = Math.floor(countDaysBetween(today, date) / DAYS_PER_WEEK);
    const firstDate = addDays(today, weekOffset * DAYS_PER_WEEK);
    const dates = listDates(firstDate, DAYS_PER_WEEK);

    const rooms = useRecords(roomList, {});
    const weekSessions = useWeekSessions(firstDate);
    const isWeekPartial = useConnectionState().status === 'offline' && !weekSessions.isComplete;
    const showsOwnOnly = params.filter === 'mine';
    const sessions = weekSessions.items.filter(({ engineerId }) => !showsOwnOnly || engineerId === membership.memberId);

    const changeWeek = (weekCount: number) => selectDate(addDays(date, weekCount * DAYS_PER_WEEK));
    const dayStrip = <DayStrip dates={dates} selectedDate={date} sessions={sessions} onSelect={selectDate} />;
    const viewProps = {
        date,
        rooms: rooms.items,
        sessions,
        isPending: weekSessions.isPending,
        onSelectSession: setSelectedSessionId,
    };
    const month = formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'month' : 'monthYear');

    return (
        <Screen
            isFullWidth
            title={isWide ? navigationText.tabs.Schedule : month}
            subtitle={isWide ? formatDate(date, 'monthYear') : undefined}
            actions={
                <>
                    <IconButton
                        icon="calendar-number-outline"
                        size={22}
                        label={scheduleText.goToDate}
                        onPress={() => setIsChoosingDate(true)}
                    />
                    {canEditSchedule(membership) && (
                        <IconButton
                            icon="add"
                            size={28}
                            label={bookingText.title}
                            onPress={() => openScreen('NewBooking', { date })}
                        />
                    )}
                </>
            }
            toolbar={!isWide && <WeekSwipeArea onChangeWeek={changeWeek}>{dayStrip}</WeekSwipeArea>}
        >
            <ScheduleControls
                dateLabel={formatDate(date, 'long')}
                showsOwnOnly={showsOwnOnly}
                onChangeWeek={changeWeek}
                onSelectToday={date === today ? undefined : () => selectDate(undefined)}
            />
            <ReadState reads={[rooms, weekSessions]}>
                {isWeekPartial && (
                    <Callout tone="amber" icon="cloud-offline-outline" message={scheduleText.partialWeek} />
                )}
                {rooms.items.every(({ archived }) => archived) && sessions.length === 0 ? (
                    <NoRoomsState />
                ) : isWide ? (
                    <WeekGrid {...viewProps} firstDate={firstDate} header={dayStrip} />
                ) : (
                    <DaySchedule {...viewProps} showsOwnOnly={showsOwnOnly} />
                )}
            </ReadState>
            {selectedSessionId ? (
                <SessionSheet sessionId={selectedSessionId} onClose={() => setSelectedSessionId(undefined)} />
            ) : null}
            {isChoosingDate && (
                <GoToDateSheet initialDate={date} onSelect={selectDate} onClose={() => setIsChoosingDate(false)} />
            )}
        </Screen>
    );
}
