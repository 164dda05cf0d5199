import { passwordResetEndpoint } from '@cuelamp/core';
import { signInWith } from '@/auth/signIn';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { PasswordField } from '@/components/forms/TextField';
import { useSubmitForm } from '@/components/forms/useSubmitForm';
import { replaceScreen, returnToMain } from '@/navigation/navigate';
import { useRuntime } from '@/runtime';
import { authText } from '@/text/auth';
import { AuthLayout } from './AuthLayout';
import { CredentialForm } from './CredentialForm';
import { ForgotPasswordScreen } from './ForgotPasswordScreen';

const text = authText.resetPassword;
const formSchema = passwordResetEndpoint.input.pick({ password: true });

export function ResetPasswordScreen({ code = '' }: { code?: string }) {
    const { auth } = useRuntime();
    const { control, submit, isSubmitting, formError } = useSubmitForm({
        schema: formSchema,
        defaultValues: { password: '' },
        offlineMessage: authText.needsInternet,
        async onSubmit({ password }) {
            await signInWith(auth, (api, tokenRequest) =>
                api.callEndpoint(passwordResetEndpoint, { code, password, ...tokenRequest }),
            );
            returnToMain();
        },
    });

    if (!code) return <ForgotPasswordScreen />;
    return (
        <AuthLayout title={text.title} intro={text.intro}>
            <CredentialForm onSubmit={submit}>
                <PasswordField
                    control={control}
                    name="password"
                    label={authText.newPassword}
                    hint={authText.newPasswordHint}
                    autoComplete="new-password"
                    onSubmitEditing={submit}
                />
                <Callout message={formError} />
                <Button label={text.submit} isBusy={isSubmitting} onPress={submit} />
            </CredentialForm>
            <Button variant="link" label={text.requestAgain} onPress={() => replaceScreen('ForgotPassword')} />
        </AuthLayout>
    );
}
