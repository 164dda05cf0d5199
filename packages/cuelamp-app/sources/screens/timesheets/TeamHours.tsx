import { formatDuration, isShiftFlagged, ROLE_LABELS, type Timesheet } from '@cuelamp/core';
import { useState } from 'react';
import { Initials } from '@/components/Initials';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { useNow } from '@/hooks/useNow';
import { openScreen } from '@/navigation/navigate';
import { joinDetails } from '@/text/joinDetails';
import { timesheetsText } from '@/text/timesheets';
import { CorrectionsSection } from './CorrectionsSection';
import { HoursCell } from './HoursCell';
import { ShiftSheet } from './ShiftSheet';
import { usePendingCorrections, useTeamTimesheets, type MemberWeek } from './useTimesheets';
import { useIsGridLayout, WeekGrid } from './WeekGrid';
import { WeekReadState } from './WeekReadState';
import { WeekSummary } from './WeekSummary';

const text = timesheetsText.hours;

function formatWorkedSummary({ workedMs, plannedMs }: Timesheet): string {
    const worked = formatDuration(workedMs);
    return plannedMs > 0 ? `${worked} ${text.ofPlanned(formatDuration(plannedMs))}` : worked;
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
    const [selectedShiftId, setSelectedShiftId] = useState<string>();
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
                        renderCell={(day, member) => (
                            <HoursCell day={day} member={member} now={now} onOpenShift={setSelectedShiftId} />
                        )}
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
            {selectedShiftId ? (
                <ShiftSheet shiftId={selectedShiftId} onClose={() => setSelectedShiftId(undefined)} />
            ) : null}
        </>
    );
}
