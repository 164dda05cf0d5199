import { Refusal } from '@cuelamp/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { get, useForm, type DefaultValues, type FieldPath, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { useAction } from '@/hooks/useAction';
import { describeError } from '@/text/errors';

interface SubmitFormOptions<Values extends FieldValues, Output> {
    /** Build it from core's field schemas, so that the form and the server apply the same rules. */
    schema: z.ZodType<Output, Values>;
    defaultValues: NoInfer<Values>;
    onSubmit(values: NoInfer<Output>): Promise<void>;
    offlineMessage?: string;
}

/** react-hook-form with error placement: a `Refusal` that names one of the form's fields shows under it, any other error as `formError`. */
export function useSubmitForm<Values extends FieldValues, Output>({
    schema,
    defaultValues,
    onSubmit,
    offlineMessage,
}: SubmitFormOptions<Values, Output>) {
    const form = useForm<Values, unknown, Output>({
        resolver: zodResolver(schema),
        defaultValues: defaultValues as DefaultValues<Values>,
    });
    const { errors, isDirty } = form.formState;

    async function submitValidValues(values: Output): Promise<void> {
        try {
            await onSubmit(values);
        } catch (error) {
            const field = error instanceof Refusal ? error.field : undefined;
            const isFormField = field !== undefined && get(form.getValues(), field) !== undefined;
            form.setError(isFormField ? (field as FieldPath<Values>) : 'root', {
                message: describeError(error, offlineMessage),
            });
        }
    }

    const [submit, isSubmitting] = useAction(() => form.handleSubmit(submitValidValues)());
    return { ...form, submit, isSubmitting, isDirty, formError: errors.root?.message };
}
