import { deleteConfirmationSchema } from '@cuelamp/core';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { TextField } from '@/components/forms/TextField';
import { useSubmitForm } from '@/components/forms/useSubmitForm';
import { accountText } from '@/text/account';

interface DeleteConfirmationFormProps {
    submitLabel: string;
    onSubmit(confirmation: { confirm: string }): Promise<void>;
}

/** Asks the user to type DELETE before an action that cannot be undone. */
export function DeleteConfirmationForm({ submitLabel, onSubmit }: DeleteConfirmationFormProps) {
    const { control, submit, isSubmitting, formError } = useSubmitForm({
        schema: deleteConfirmationSchema,
        defaultValues: { confirm: '' },
        onSubmit,
    });
    return (
        <>
            <TextField
                control={control}
                name="confirm"
                label={accountText.deletion.confirmLabel}
                autoCapitalize="characters"
                autoComplete="off"
                autoCorrect={false}
                onSubmitEditing={submit}
            />
            <Callout message={formError} />
            <Button variant="destructive" label={submitLabel} isBusy={isSubmitting} onPress={submit} />
        </>
    );
}
