import { addDays, countDaysBetween, dateSchema } from '@cuelamp/core';
import { useEffect, useRef, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { FieldPair } from '@/components/forms/FieldPair';
import { TextField } from '@/components/forms/TextField';
import { useSubmitForm } from '@/components/forms/useSubmitForm';
import { Sheet } from '@/components/overlays/Sheet';
import { showToast } from '@/components/overlays/toast';
import { Section } from '@/components/Section';
import { SwitchRow } from '@/components/SwitchRow';
import { useNow } from '@/hooks/useNow';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { useMembership } from '@/sync/WorkspaceProvider';
import { commonText } from '@/text/common';
import { timesheetsText } from '@/text/timesheets';
import { resolveShiftTimes, shiftTimesFormSchema, toShiftTimesValues, type ShiftTimes } from './shiftTimesForm';

const text = timesheetsText.shift;

interface ShiftTimesSheetProps {
    title: string;
    subtitle?: string;
    initialTimes: ShiftTimes;
    initialReason?: string;
    /** Offers to leave the shift without a clock-out. */
    canStayOpen: boolean;
    /** The times go to a manager for approval. */
    isRequest: boolean;
    onSubmit(times: ShiftTimes, reason: string): Promise<void>;
    onClose(): void;
}

export function ShiftTimesSheet({
    title,
    subtitle,
    initialReason = '',
    canStayOpen,
    isRequest,
    onSubmit,
    onClose,
    ...props
}: ShiftTimesSheetProps) {
    const { timezone } = useMembership();
    const { zoneNote } = useTimeFormat();
    const now = useNow();
    const [initialTimes] = useState(props.initialTimes);
    const { control, getValues, setValue, submit, isSubmitting, isDirty, formError } = useSubmitForm({
        schema: shiftTimesFormSchema,
        defaultValues: { ...toShiftTimesValues(initialTimes, now, timezone), reason: initialReason },
        async onSubmit(values) {
            await onSubmit(resolveShiftTimes(values, initialTimes, timezone), values.reason);
            onClose();
            showToast(isRequest ? text.requestSent : text.saved);
        },
    });
    const { value: isOpen, onChange: setIsOpen } = useController({ control, name: 'isOpen' }).field;

    // Moving the clock-in to another date moves the clock-out by as many days.
    const clockInDate = useWatch({ control, name: 'clockInDate' });
    const previousClockInDate = useRef(clockInDate);
    useEffect(() => {
        const clockOutDate = getValues('clockOutDate');
        if (!dateSchema.safeParse(clockInDate).success || !dateSchema.safeParse(clockOutDate).success) return;
        setValue('clockOutDate', addDays(clockOutDate, countDaysBetween(previousClockInDate.current, clockInDate)));
        previousClockInDate.current = clockInDate;
    }, [clockInDate, getValues, setValue]);

    return (
        <Sheet title={title} subtitle={subtitle} isDirty={isDirty} onClose={onClose}>
            {canStayOpen && (
                <Section>
                    <SwitchRow title={text.stillOpen} isOn={isOpen} onChange={setIsOpen} />
                </Section>
            )}
            <Section isPadded footer={zoneNote}>
                <FieldPair>
                    <DateTimeField control={control} name="clockInDate" mode="date" label={text.clockInDate} />
                    <DateTimeField control={control} name="clockIn" mode="time" label={text.clockInTime} />
                </FieldPair>
                {!isOpen && (
                    <FieldPair>
                        <DateTimeField control={control} name="clockOutDate" mode="date" label={text.clockOutDate} />
                        <DateTimeField control={control} name="clockOut" mode="time" label={text.clockOutTime} />
                    </FieldPair>
                )}
                <TextField control={control} name="reason" label={text.reason} hint={text.reasonHint} multiline />
            </Section>
            <Callout message={formError} />
            <Button label={isRequest ? text.sendRequest : commonText.save} isBusy={isSubmitting} onPress={submit} />
        </Sheet>
    );
}
