import { invitationAcceptEndpoint } from '@cuelamp/core';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { PasswordField, TextField } from '@/components/forms/TextField';
import { useSubmitForm } from '@/components/forms/useSubmitForm';
import { returnToMain } from '@/navigation/navigate';
import { useRuntime } from '@/runtime';
import { authText } from '@/text/auth';
import { commonText } from '@/text/common';
import { AuthLayout } from './AuthLayout';

export function JoinScreen({ code = '' }: { code?: string }) {
    const { auth } = useRuntime();
    const { control, submit, isSubmitting, formError, formState } = useSubmitForm({
        schema: invitationAcceptEndpoint.input.pick({ code: true, name: true, password: true }),
        defaultValues: { code, name: '', password: '' },
        offlineMessage: authText.needsInternet,
        async onSubmit(values) {
            await auth.completeSignIn(
                await auth
                    .createApi(null)
                    .callEndpoint(invitationAcceptEndpoint, { ...values, ...auth.getTokenRequest() }),
            );
            returnToMain();
        },
    });
    return (
        <AuthLayout title={authText.join.title} intro={authText.join.intro}>
            {(!code || formState.errors.code || formState.dirtyFields.code) && (
                <TextField
                    control={control}
                    name="code"
                    label={authText.join.code}
                    autoCapitalize="none"
                    autoCorrect={false}
                />
            )}
            <TextField
                control={control}
                name="name"
                label={authText.join.name}
                autoComplete="name"
                autoCapitalize="words"
            />
            <PasswordField
                control={control}
                name="password"
                label={authText.password}
                hint={authText.join.passwordHint}
                autoComplete="new-password"
                onSubmitEditing={submit}
            />
            <Callout message={formError} />
            <Button label={authText.join.submit} isBusy={isSubmitting} onPress={submit} />
            <Button variant="link" label={commonText.cancel} onPress={returnToMain} />
        </AuthLayout>
    );
}
