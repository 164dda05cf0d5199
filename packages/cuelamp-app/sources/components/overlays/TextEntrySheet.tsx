import type { ReactNode } from 'react';
import { z } from 'zod';
import { commonText } from '@/text/common';
import { Button } from '../Button';
import { Callout } from '../Callout';
import { TextField } from '../forms/TextField';
import { useSubmitForm } from '../forms/useSubmitForm';
import { Section } from '../Section';
import { Sheet } from './Sheet';

interface TextEntrySheetProps {
    title: string;
    label: string;
    placeholder?: string;
    schema: z.ZodType<string, string>;
    /** Leave it out to add a new text. */
    initialText?: string;
    isMultiline?: boolean;
    /** The sheet closes when this resolves. */
    onSubmit(text: string): Promise<void>;
    onClose(): void;
    /** Further actions, under the submit button. */
    children?: ReactNode;
}

/** A sheet with a form of one text field. */
export function TextEntrySheet({
    title,
    label,
    placeholder,
    schema,
    initialText,
    isMultiline = false,
    onSubmit,
    onClose,
    children,
}: TextEntrySheetProps) {
    const { control, submit, isSubmitting, isDirty, formError } = useSubmitForm({
        schema: z.object({ text: schema }),
        defaultValues: { text: initialText ?? '' },
        async onSubmit({ text }) {
            await onSubmit(text);
            onClose();
        },
    });
    return (
        <Sheet title={title} isDirty={isDirty} onClose={onClose}>
            <Section isPadded>
                <TextField
                    control={control}
                    name="text"
                    label={label}
                    placeholder={placeholder}
                    autoFocus
                    multiline={isMultiline}
                    onSubmitEditing={isMultiline ? undefined : submit}
                />
            </Section>
            <Callout message={formError} />
            <Button
                label={initialText === undefined ? commonText.add : commonText.save}
                isBusy={isSubmitting}
                onPress={submit}
            />
            {children}
        </Sheet>
    );
}
