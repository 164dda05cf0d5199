import { MAX_SESSIONS_PER_BOOKING, shiftDraftByDays, type SlotDraft } from '@cuelamp/core';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { TextField } from '@/components/forms/TextField';
import { useSubmitForm } from '@/components/forms/useSubmitForm';
import { Sheet } from '@/components/overlays/Sheet';
import { Section } from '@/components/Section';
import { bookingText } from '@/text/booking';
import { DAYS_PER_WEEK } from '../useWeekSessions';

const DEFAULT_WEEK_COUNT = 4;
const MAX_WEEK_COUNT = 52;
const repeatText = bookingText.repeat;

interface RepeatWeeklySheetProps {
    drafts: SlotDraft[];
    /** Receives `drafts` followed by their weekly copies. */
    onChange(drafts: SlotDraft[]): void;
    onClose(): void;
}

export function RepeatWeeklySheet({ drafts, onChange, onClose }: RepeatWeeklySheetProps) {
    const maxWeekCount = Math.min(MAX_WEEK_COUNT, Math.floor(MAX_SESSIONS_PER_BOOKING / drafts.length));
    const message = repeatText.invalidWeekCount(maxWeekCount);
    const { control, submit } = useSubmitForm({
        schema: z.object({
            weekCount: z.string().transform(Number).pipe(z.int(message).min(2, message).max(maxWeekCount, message)),
        }),
        defaultValues: { weekCount: String(Math.min(DEFAULT_WEEK_COUNT, maxWeekCount)) },
        async onSubmit({ weekCount }) {
            const dayOffsets = Array.from({ length: weekCount }, (_, weekIndex) => weekIndex * DAYS_PER_WEEK);
            onChange(dayOffsets.flatMap((dayOffset) => drafts.map((draft) => shiftDraftByDays(draft, dayOffset))));
            onClose();
        },
    });
    return (
        <Sheet title={repeatText.title} onClose={onClose}>
            <Section isPadded>
                <TextField
                    control={control}
                    name="weekCount"
                    label={repeatText.weekCount}
                    hint={repeatText.hint}
                    inputMode="numeric"
                    selectTextOnFocus
                    onSubmitEditing={submit}
                />
            </Section>
            <Button label={repeatText.submit} onPress={submit} />
        </Sheet>
    );
}
