import { dateSchema } from '@cuelamp/core';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { useSubmitForm } from '@/components/forms/useSubmitForm';
import { Sheet } from '@/components/overlays/Sheet';
import { Section } from '@/components/Section';
import { scheduleText } from '@/text/schedule';

interface GoToDateSheetProps {
    initialDate: string;
    onSelect(date: string): void;
    onClose(): void;
}

export function GoToDateSheet({ initialDate, onSelect, onClose }: GoToDateSheetProps) {
    const { control, submit } = useSubmitForm({
        schema: z.object({ date: dateSchema }),
        defaultValues: { date: initialDate },
        async onSubmit({ date }) {
            onSelect(date);
            onClose();
        },
    });
    return (
        <Sheet title={scheduleText.goToDate} onClose={onClose}>
            <Section isPadded>
                <DateTimeField control={control} name="date" mode="date" label={scheduleText.date} />
            </Section>
            <Button label={scheduleText.showDate} onPress={submit} />
        </Sheet>
    );
}
