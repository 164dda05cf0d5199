import { addDays, formatDate, formatDuration, getDurationMs, plannedWeekCopyEdit } from '@cuelamp/core';
import { useState } from 'react';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { FieldPair } from '@/components/forms/FieldPair';
import { Initials } from '@/components/Initials';
import { requestConfirmation } from '@/components/overlays/dialogs';
import { showToast } from '@/components/overlays/toast';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { useAction } from '@/hooks/useAction';
import { useToday } from '@/hooks/useNow';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { useSubmitEdit } from '@/sync/useSubmitEdit';
import { timesheetsText } from '@/text/timesheets';
import { PlanCell } from './PlanCell';
import { PlannedShiftSheet, type PlanTarget } from './PlannedShiftSheet';
import { useShiftFormat } from './useShiftFormat';
import { useTeamTimesheets, useTimesheet } from './useTimesheets';
import { useIsGridLayout, WeekGrid } from './WeekGrid';
import { WeekReadState } from './WeekReadState';

const text = timesheetsText.plan;

function CopyWeekButton({ startDate }: { startDate: string }) {
    const submitEdit = useSubmitEdit();
    const previousWeek = useTimesheet(addDays(startDate, -7)).timesheet;
    const shiftCount = previousWeek.days.flatMap((day) => day.plannedShifts).length;
    const [copyWeek] = useAction(async () => {
        const request = {
            title: text.copyTitle,
            message: text.copyMessage(shiftCount),
            confirmLabel: text.copyConfirm,
        };
        if (!(await requestConfirmation(request))) return;
        await submitEdit(plannedWeekCopyEdit, { startDate });
        showToast(text.copied);
    });
    return <Button variant="secondary" label={text.copyWeek} isDisabled={shiftCount === 0} onPress={copyWeek} />;
}

export function WeekPlan({ startDate }: { startDate: string }) {
    const today = useToday();
    const isGrid = useIsGridLayout();
    const { formatTimeRange, zoneNote } = useTimeFormat();
    const { getMemberName } = useShiftFormat();
    const { timesheet, memberWeeks, reads, isComplete, isPending } = useTeamTimesheets(startDate);
    const [target, setTarget] = useState<PlanTarget>();
    const plannedDays = timesheet.days.filter((day) => day.plannedShifts.length > 0);
    const defaultDate = timesheet.days.some(({ date }) => date === today) ? today : startDate;

    const grid = (
        <WeekGrid
            teamTimesheet={timesheet}
            memberWeeks={memberWeeks}
            totalField="plannedMs"
            formatSummary={({ plannedMs }) =>
                plannedMs > 0 ? timesheetsText.hours.plannedDuration(formatDuration(plannedMs)) : text.nothingPlanned
            }
            renderCell={(day, member) => (
                <PlanCell day={day} member={member} isPending={isPending} onSelect={setTarget} />
            )}
        />
    );
    const dayList = (
        <>
            {plannedDays.length === 0 && (
                <EmptyState icon="calendar-outline" title={text.emptyTitle} message={text.emptyMessage} />
            )}
            {plannedDays.map(({ date, plannedShifts, plannedMs }) => (
                <Section key={date} title={formatDate(date, 'long')} accessory={formatDuration(plannedMs)}>
                    {plannedShifts.map((plannedShift) => (
                        <Row
                            key={plannedShift.id}
                            leading={
                                <Initials id={plannedShift.memberId} name={getMemberName(plannedShift.memberId)} />
                            }
                            title={getMemberName(plannedShift.memberId)}
                            subtitle={formatTimeRange(plannedShift.start, plannedShift.end)}
                            figure={formatDuration(getDurationMs(plannedShift.start, plannedShift.end))}
                            isPending={isPending(plannedShift.id)}
                            onPress={() => setTarget({ date, plannedShift })}
                        />
                    ))}
                </Section>
            ))}
            {zoneNote ? (
                <AppText variant="detail" color="secondary" align="center">
                    {zoneNote}
                </AppText>
            ) : null}
        </>
    );
    return (
        <>
            <FieldPair>
                <Button icon="add" label={text.add} onPress={() => setTarget({ date: defaultDate })} />
                <CopyWeekButton startDate={startDate} />
            </FieldPair>
            <WeekReadState reads={reads} isComplete={isComplete}>
                {isGrid ? grid : dayList}
            </WeekReadState>
            {target && <PlannedShiftSheet {...target} onClose={() => setTarget(undefined)} />}
        </>
    );
}
