import { nameSchema } from '@cuelamp/core';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { TextField } from '@/components/forms/TextField';
import { useSubmitForm } from '@/components/forms/useSubmitForm';
import { Sheet } from '@/components/overlays/Sheet';
import { Section } from '@/components/Section';
import { commonText } from '@/text/common';
import { teamText } from '@/text/team';

const formSchema = z.object({ name: nameSchema });

interface NameSheetProps {
    name: string;
    hint: string;
    onSave(name: string): Promise<unknown>;
    onClose(): void;
}

export function NameSheet({ name, hint, onSave, onClose }: NameSheetProps) {
    const { control, submit, isSubmitting, isDirty, formError } = useSubmitForm({
        schema: formSchema,
        defaultValues: { name },
        async onSubmit(values) {
            await onSave(values.name);
            onClose();
        },
    });
    return (
        <Sheet title={teamText.member.rename} isDirty={isDirty} onClose={onClose}>
            <Section isPadded>
                <TextField
                    control={control}
                    name="name"
                    label={teamText.member.name}
                    hint={hint}
                    autoCapitalize="words"
                    onSubmitEditing={submit}
                />
            </Section>
            <Callout message={formError} />
            <Button label={commonText.save} isBusy={isSubmitting} onPress={submit} />
        </Sheet>
    );
}
