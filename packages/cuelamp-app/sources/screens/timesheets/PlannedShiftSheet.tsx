import {
    addDays,
    dateSchema,
    getWeekStartDate,
    listDates,
    localTimeSchema,
    memberList,
    plannedShiftCreateEdit,
    plannedShiftDeleteEdit,
    plannedShiftUpdateEdit,
    resolveLocalTime,
    toLocalTime,
    type PlannedShift,
    type RecordFields,
} from '@cuelamp/core';
import { useController, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { FieldPair } from '@/components/forms/FieldPair';
import { useSubmitForm } from '@/components/forms/useSubmitForm';
import { Sheet } from '@/components/overlays/Sheet';
import { showToast } from '@/components/overlays/toast';
import { Section } from '@/components/Section';
import { createId } from '@/device/ids';
import { useAction } from '@/hooks/useAction';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { useRecords } from '@/sync/useRecords';
import { useSubmitEdit } from '@/sync/useSubmitEdit';
import { useMembership } from '@/sync/WorkspaceProvider';
import { commonText } from '@/text/common';
import { timesheetsText } from '@/text/timesheets';
import { WeekdayPicker } from './WeekdayPicker';

const text = timesheetsText.plan;

const planFormSchema = z
    .object({
        memberId: z.string().min(1, text.memberRequired),
        dates: z.array(dateSchema).min(1, text.dayRequired),
        start: localTimeSchema,
        end: localTimeSchema,
    })
    .refine(({ start, end }) => start !== end, { path: ['end'], error: text.sameTimes });

/** With `plannedShift` the sheet changes that shift. Without it, the sheet plans new ones. */
export interface PlanTarget {
    date: string;
    memberId?: string;
    plannedShift?: RecordFields<PlannedShift>;
}

/** An end time before the start time falls on the next day. */
function resolvePeriod(date: string, { start, end }: { start: string; end: string }, timezone: string) {
    return {
        start: resolveLocalTime(date, start, timezone, 'start'),
        end: resolveLocalTime(end < start ? addDays(date, 1) : date, end, timezone, 'end'),
    };
}

export function PlannedShiftSheet({ date, memberId, plannedShift, onClose }: PlanTarget & { onClose(): void }) {
    const { timezone, weekStart } = useMembership();
    const { zoneNote } = useTimeFormat();
    const submitEdit = useSubmitEdit();
    const memberOptions = useRecords(memberList, {})
        .items.filter((member) => member.active || member.id === plannedShift?.memberId)
        .map((member) => ({ value: member.id, label: member.displayName }));

    const { control, submit, isSubmitting, isDirty, formError } = useSubmitForm({
        schema: planFormSchema,
        defaultValues: {
            memberId: plannedShift?.memberId ?? memberId ?? '',
            dates: [date],
            start: plannedShift ? toLocalTime(plannedShift.start, timezone) : '10:00',
            end: plannedShift ? toLocalTime(plannedShift.end, timezone) : '18:00',
        },
        async onSubmit(values) {
            if (plannedShift) {
                const period = resolvePeriod(values.dates[0] ?? date, values, timezone);
                await submitEdit(plannedShiftUpdateEdit, { id: plannedShift.id, memberId: values.memberId, ...period });
            } else {
                const shifts = values.dates.map((day) => ({ id: createId(), ...resolvePeriod(day, values, timezone) }));
                await submitEdit(plannedShiftCreateEdit, { memberId: values.memberId, shifts });
            }
            onClose();
        },
    });
    const dates = useController({ control, name: 'dates' });
    const [start, end] = useWatch({ control, name: ['start', 'end'] });
    const datesLabel = plannedShift ? text.day : text.days;

    const [removeShift, isRemoving] = useAction(async (removed: RecordFields<PlannedShift>) => {
        await submitEdit(plannedShiftDeleteEdit, { id: removed.id });
        onClose();
        showToast(text.removed, () =>
            submitEdit(plannedShiftCreateEdit, {
                memberId: removed.memberId,
                shifts: [{ ...removed, id: createId() }],
            }),
        );
    });

    return (
        <Sheet title={plannedShift ? text.change : text.add} isDirty={isDirty} onClose={onClose}>
            <Section isPadded footer={zoneNote}>
                <ChoiceField control={control} name="memberId" label={text.member} options={memberOptions} />
                <FieldFrame label={datesLabel} error={dates.fieldState.error?.message}>
                    <WeekdayPicker
                        label={datesLabel}
                        dates={listDates(getWeekStartDate(date, weekStart), 7)}
                        selectedDates={dates.field.value}
                        allowsMultiple={!plannedShift}
                        onChange={dates.field.onChange}
                    />
                </FieldFrame>
                <FieldPair>
                    <DateTimeField control={control} name="start" mode="time" label={text.start} />
                    <DateTimeField
                        control={control}
                        name="end"
                        mode="time"
                        label={text.end}
                        hint={end && end < start ? text.endsNextDay : undefined}
                    />
                </FieldPair>
            </Section>
            <Callout message={formError} />
            <Button label={commonText.save} isBusy={isSubmitting} onPress={submit} />
            {plannedShift && (
                <Button
                    variant="secondary"
                    label={text.remove}
                    isBusy={isRemoving}
                    onPress={() => removeShift(plannedShift)}
                />
            )}
        </Sheet>
    );
}
