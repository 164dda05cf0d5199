import {
    addDays,
    addMinutes,
    getDayStart,
    getEarlier,
    shiftAddEdit,
    shiftCorrectionList,
    type Timesheet,
} from '@cuelamp/core';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Section } from '@/components/Section';
import { useToday } from '@/hooks/useNow';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { useRecords } from '@/sync/useRecords';
import { useMembership } from '@/sync/WorkspaceProvider';
import { joinDetails } from '@/text/joinDetails';
import { timesheetsText } from '@/text/timesheets';
import { CorrectionsSection } from './CorrectionsSection';
import { RefusedClockInsSection } from './RefusedClockInsSection';
import { ShiftAddSheet } from './ShiftAddSheet';
import { ShiftSheet } from './ShiftSheet';
import { TimesheetDayRows } from './TimesheetDayRows';
import type { ShiftTimes } from './shiftTimesForm';
import { usePendingCorrections, useTimesheet } from './useTimesheets';
import { WeekReadState } from './WeekReadState';
import { WeekSummary } from './WeekSummary';

const text = timesheetsText.hours;
const REVIEWED_REQUEST_DAYS = 30;

/** Suggests the first past plan without a clock-in, or else eight hours on the latest past day of the week. */
function suggestMissedShift({ days }: Timesheet, today: string, timezone: string): ShiftTimes {
    const [missedPlan] = days.flatMap((day) => (day.date < today && day.shifts.length === 0 ? day.plannedShifts : []));
    if (missedPlan) return { clockIn: missedPlan.start, clockOut: missedPlan.end };
    const dayStart = getDayStart(getEarlier(days.at(-1)?.date ?? today, addDays(today, -1)), timezone);
    return { clockIn: addMinutes(dayStart, 10 * 60), clockOut: addMinutes(dayStart, 18 * 60) };
}

export function MemberHours({ startDate, memberId }: { startDate: string; memberId: string }) {
    const membership = useMembership();
    const today = useToday();
    const { zoneNote } = useTimeFormat();
    const { timesheet, reads, isComplete, isPending } = useTimesheet(startDate, memberId);
    const pendingCorrections = usePendingCorrections().items.filter((correction) => correction.memberId === memberId);
    const reviewedCorrections = useRecords(shiftCorrectionList, {
        memberId,
        reviewedFrom: getDayStart(addDays(today, -REVIEWED_REQUEST_DAYS), membership.timezone),
    });
    const [selectedShiftId, setSelectedShiftId] = useState<string>();
    const [isAdding, setIsAdding] = useState(false);
    const isEmpty = timesheet.days.every((day) => day.shifts.length + day.plannedShifts.length === 0);

    return (
        <>
            {memberId === membership.memberId && <RefusedClockInsSection />}
            <WeekReadState reads={reads} isComplete={isComplete}>
                {isEmpty ? (
                    <EmptyState icon="time-outline" title={text.emptyTitle} message={text.emptyMessage} />
                ) : (
                    <>
                        <WeekSummary timesheet={timesheet} />
                        <Section title={text.shifts} footer={joinDetails(text.countingRule, zoneNote)}>
                            {timesheet.days.map((day) => (
                                <TimesheetDayRows
                                    key={day.date}
                                    day={day}
                                    isPending={isPending}
                                    onOpenShift={setSelectedShiftId}
                                />
                            ))}
                        </Section>
                    </>
                )}
            </WeekReadState>
            <CorrectionsSection
                title={timesheetsText.corrections.title}
                corrections={[...pendingCorrections, ...reviewedCorrections.items]}
            />
            <Button
                variant="secondary"
                icon="add"
                label={
                    shiftAddEdit.isAllowed(membership) ? timesheetsText.shift.add : timesheetsText.shift.requestMissed
                }
                onPress={() => setIsAdding(true)}
            />
            {selectedShiftId ? (
                <ShiftSheet shiftId={selectedShiftId} onClose={() => setSelectedShiftId(undefined)} />
            ) : null}
            {isAdding && (
                <ShiftAddSheet
                    memberId={memberId}
                    initialTimes={suggestMissedShift(timesheet, today, membership.timezone)}
                    onClose={() => setIsAdding(false)}
                />
            )}
        </>
    );
}
