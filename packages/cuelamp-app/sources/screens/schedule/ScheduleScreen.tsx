import { addDays, canEditSchedule, countDaysBetween, dateSchema, formatDate } from '@cuelamp/core';
import { useState } from 'react';
import { IconButton } from '@/components/IconButton';
import { ScreenFrame } from '@/components/Screen';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { useToday } from '@/hooks/useNow';
import { openScreen } from '@/navigation/navigate';
import { useMembership } from '@/sync/WorkspaceProvider';
import { bookingText } from '@/text/booking';
import { navigationText } from '@/text/navigation';
import { scheduleText } from '@/text/schedule';
import { DaySchedule } from './DaySchedule';
import { DayStrip } from './DayStrip';
import { GoToDateSheet } from './GoToDateSheet';
import { ScheduleControls } from './ScheduleControls';
import { ScheduleStatus } from './ScheduleStatus';
import { SessionSheet } from './SessionSheet';
import { useDateParam } from './useDateParam';
import { useScheduleWeek } from './useScheduleWeek';
import { DAYS_PER_WEEK } from './useWeekSessions';
import { WeekSchedule } from './WeekSchedule';
import { WeekSwipeArea } from './WeekSwipeArea';

export function ScheduleScreen(params: { date?: string; filter?: string }) {
    const canBook = canEditSchedule(useMembership());
    const isWide = useIsWideLayout();
    const today = useToday();
    const [selectedSessionId, setSelectedSessionId] = useState<string>();
    const [isChoosingDate, setIsChoosingDate] = useState(false);

    const [dateParam, selectDate] = useDateParam(params.date);
    const date = dateSchema.safeParse(dateParam).data ?? today;
    // Pages are aligned to today, so the first one is always the coming seven days.
    const weekOffset = Math.floor(countDaysBetween(today, date) / DAYS_PER_WEEK);
    const week = useScheduleWeek({
        firstDate: addDays(today, weekOffset * DAYS_PER_WEEK),
        showsOwnOnly: params.filter === 'mine',
    });
    const changeWeek = (weekCount: number) => selectDate(addDays(date, weekCount * DAYS_PER_WEEK));

    const month = formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'month' : 'monthYear');
    const dayStrip = <DayStrip week={week} selectedDate={date} onSelect={selectDate} />;
    const header = (
        <>
            <ScheduleControls
                dateLabel={formatDate(date, 'long')}
                showsOwnOnly={week.showsOwnOnly}
                onChangeWeek={changeWeek}
                onSelectToday={date === today ? undefined : () => selectDate(undefined)}
            />
            <ScheduleStatus week={week} />
        </>
    );
    const viewProps = { date, week, header, onSelectSession: setSelectedSessionId };

    return (
        <ScreenFrame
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
                    {canBook && (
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
            {isWide ? <WeekSchedule {...viewProps} dayStrip={dayStrip} /> : <DaySchedule {...viewProps} />}
            {selectedSessionId ? (
                <SessionSheet sessionId={selectedSessionId} onClose={() => setSelectedSessionId(undefined)} />
            ) : null}
            {isChoosingDate && (
                <GoToDateSheet initialDate={date} onSelect={selectDate} onClose={() => setIsChoosingDate(false)} />
            )}
        </ScreenFrame>
    );
}
