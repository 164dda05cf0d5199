import { formatDuration, isShiftFlagged, ROLE_LABELS, type Timesheet, type TimesheetDay } from '@cuelamp/core';
import { AppText } from '@/components/AppText';
import { Initials } from '@/components/Initials';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { useNow } from '@/hooks/useNow';
import { openScreen } from '@/navigation/navigate';
import { joinDetails } from '@/text/joinDetails';
import { timesheetsText } from '@/text/timesheets';
import { CorrectionsSection } from './CorrectionsSection';
import { usePendingCorrections, useTeamTimesheets, type MemberWeek } from './useTimesheets';
import { useIsGridLayout, WeekGrid } from './WeekGrid';
import { WeekReadState } from './WeekReadState';
import { WeekSummary } from './WeekSummary';

const text = timesheetsText.hours;

function formatWorkedSummary({ workedMs, plannedMs }: Timesheet): string {
    const worked = formatDuration(workedMs);
    return plannedMs > 0 ? `${worked} ${text.ofPlanned(formatDuration(plannedMs))}` : worked;
}

function HoursCell({ day, now }: { day: TimesheetDay; now: string }) {
    const openShift = day.shifts.find(({ clockOut }) => clockOut === null);
    const planned = formatDuration(day.plannedMs);
    return (
        <>
            {day.shifts.length > 0 && (
                <AppText variant="mono" align="center">
                    {formatDuration(day.workedMs)}
                </AppText>
            )}
            {day.plannedMs > 0 && (
                <AppText variant="caption" color="secondary" align="center">
                    {day.shifts.length > 0 ? text.ofPlanned(planned) : text.plannedDuration(planned)}
                </AppText>
            )}
            {openShift && (
                <AppText
                    variant="captionStrong"
                    color={isShiftFlagged(openShift, now) ? 'amber' : 'red'}
                    align="center"
                >
                    {text.onShift}
                </AppText>
            )}
        </>
    );
}

function MemberRow({ member, timesheet, now }: MemberWeek & { now: string }) {
    const hasFlaggedShift = timesheet.days.some((day) => day.shifts.some((shift) => isShiftFlagged(shift, now)));
    const planned = timesheet.plannedMs > 0 && text.plannedDuration(formatDuration(timesheet.plannedMs));
    return (
        <Row
            leading={<Initials id={member.id} name={member.displayName} />}
            title={member.displayName}
            subtitle={joinDetails(ROLE_LABELS[member.role], planned, hasFlaggedShift && text.flagged)}
            figure={formatDuration(timesheet.workedMs)}
            figureColor={hasFlaggedShift ? 'amber' : 'text'}
            onPress={() => openScreen('MemberTimesheet', { memberId: member.id, week: timesheet.days[0]?.date })}
        />
    );
}

export function TeamHours({ startDate }: { startDate: string }) {
    const now = useNow();
    const isGrid = useIsGridLayout();
    const { timesheet, memberWeeks, reads, isComplete } = useTeamTimesheets(startDate);
    const pendingCorrections = usePendingCorrections();
    return (
        <>
            <CorrectionsSection
                title={timesheetsText.corrections.waitingTitle}
                corrections={pendingCorrections.items}
                showsMember
            />
            <WeekReadState reads={reads} isComplete={isComplete}>
                {isGrid ? (
                    <WeekGrid
                        teamTimesheet={timesheet}
                        memberWeeks={memberWeeks}
                        totalField="workedMs"
                        formatSummary={formatWorkedSummary}
                        renderCell={(day) => <HoursCell day={day} now={now} />}
                    />
                ) : (
                    <Section title={text.people} accessory={text.worked}>
                        {memberWeeks.map((memberWeek) => (
                            <MemberRow key={memberWeek.member.id} {...memberWeek} now={now} />
                        ))}
                    </Section>
                )}
                {timesheet.workedMs + timesheet.plannedMs > 0 && <WeekSummary timesheet={timesheet} />}
            </WeekReadState>
        </>
    );
}
