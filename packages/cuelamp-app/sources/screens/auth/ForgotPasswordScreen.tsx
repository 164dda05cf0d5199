import { passwordResetRequestEndpoint } from '@cuelamp/core';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { EmailField } from '@/components/forms/TextField';
import { useSubmitForm } from '@/components/forms/useSubmitForm';
import { goBack, returnToMain } from '@/navigation/navigate';
import { useRuntime } from '@/runtime';
import { authText } from '@/text/auth';
import { commonText } from '@/text/common';
import { AuthLayout } from './AuthLayout';

const text = authText.forgotPassword;

export function ForgotPasswordScreen({ email = '' }: { email?: string }) {
    const { auth } = useRuntime();
    const [recipient, setRecipient] = useState<string>();
    const { control, submit, isSubmitting, formError } = useSubmitForm({
        schema: passwordResetRequestEndpoint.input,
        defaultValues: { email },
        async onSubmit(values) {
            await auth.createApi(null).callEndpoint(passwordResetRequestEndpoint, values);
            setRecipient(values.email);
        },
    });

    if (recipient) {
        return (
            <AuthLayout title={text.sentTitle} intro={text.sent(recipient)}>
                <Button label={authText.backToSignIn} onPress={returnToMain} />
            </AuthLayout>
        );
    }
    return (
        <AuthLayout title={text.title} intro={text.intro}>
            <EmailField
                control={control}
                name="email"
                label={authText.email}
                placeholder={authText.emailPlaceholder}
                autoComplete="email"
                enterKeyHint="send"
                onSubmitEditing={submit}
            />
            <Callout message={formError} />
            <Button label={text.submit} isBusy={isSubmitting} onPress={submit} />
            <Button variant="link" label={commonText.cancel} onPress={goBack} />
        </AuthLayout>
    );
}
