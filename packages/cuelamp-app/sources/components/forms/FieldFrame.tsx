import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { AppText } from '../AppText';
import { Stack } from '../Stack';

export interface FieldProps<Values extends FieldValues, Output> {
    control: Control<Values, unknown, Output>;
    name: FieldPath<Values>;
    label: string;
    hint?: string;
}

/** A control with its label above and its error or hint below. */
export function FieldFrame({
    label,
    hint,
    error,
    children,
}: {
    label: string;
    hint?: string;
    error?: string;
    children: ReactNode;
}) {
    return (
        <Stack gap="xs">
            <AppText variant="detail" color="secondary" aria-hidden>
                {label}
            </AppText>
            {children}
            {error ? (
                <AppText variant="detail" color="red" role="alert" aria-live="polite">
                    {error}
                </AppText>
            ) : null}
            {hint && !error ? (
                <AppText variant="detail" color="secondary">
                    {hint}
                </AppText>
            ) : null}
        </Stack>
    );
}
