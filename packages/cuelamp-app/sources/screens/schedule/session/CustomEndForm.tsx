import { addMinutes, Refusal, resolveLocalTime, toWallClock, wallClockSchema } from '@cuelamp/core';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { useSubmitForm } from '@/components/forms/useSubmitForm';
import { useTimeFormat } from '@/hooks/useTimeFormat';
import { useMembership } from '@/sync/WorkspaceProvider';
import { sessionText } from '@/text/session';
import { WallClockField } from '../slots/WallClockField';

const DEFAULT_EXTENSION_MINUTES = 90;

export function CustomEndForm({ currentEnd, onSubmit }: { currentEnd: string; onSubmit(end: string): Promise<void> }) {
    const { timezone } = useMembership();
    const { formatDayAndTime, zoneNote } = useTimeFormat();
    const { control, submit, isSubmitting, formError, formState } = useSubmitForm({
        schema: z.object({ end: wallClockSchema }),
        defaultValues: { end: toWallClock(addMinutes(currentEnd, DEFAULT_EXTENSION_MINUTES), timezone) },
        async onSubmit({ end: { date, time } }) {
            const end = resolveLocalTime(date, time, timezone);
            if (end <= currentEnd)
                throw new Refusal('end_not_later', sessionText.extend.endNotLater(formatDayAndTime(currentEnd)));
            await onSubmit(end);
        },
    });
    const { value, onChange } = useController({ control, name: 'end' }).field;
    const endError = formState.errors.end;

    return (
        <>
            <WallClockField
                labels={sessionText.slot.end}
                value={value}
                hint={zoneNote}
                error={(endError?.date ?? endError?.time ?? endError)?.message ?? formError}
                onChange={onChange}
            />
            <Button variant="secondary" label={sessionText.extend.submit} isBusy={isSubmitting} onPress={submit} />
        </>
    );
}
