import { signInEndpoint } from '@cuelamp/core';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { EmailField, PasswordField } from '@/components/forms/TextField';
import { useSubmitForm } from '@/components/forms/useSubmitForm';
import { openScreen } from '@/navigation/navigate';
import { useAuthState, useRuntime } from '@/runtime';
import { authText } from '@/text/auth';
import { AuthLayout } from './AuthLayout';
import { ServerAddressScreen } from './ServerAddressScreen';

export function SignInScreen() {
    const { auth, device } = useRuntime();
    const expiredEmail = useAuthState((state) => state.expiredEmail);
    const serverUrl = useAuthState(auth.getServerUrl);
    const { control, submit, isSubmitting, formError, setFocus } = useSubmitForm({
        schema: signInEndpoint.input.pick({ email: true, password: true }),
        defaultValues: { email: expiredEmail ?? '', password: '' },
        offlineMessage: authText.needsInternet,
        async onSubmit(credentials) {
            await auth.completeSignIn(
                await auth.createApi().callEndpoint(signInEndpoint, { ...credentials, ...auth.getTokenRequest() }),
            );
        },
    });

    if (!serverUrl) return <ServerAddressScreen />;
    return (
        <AuthLayout hasWordmark title={authText.signIn} intro={expiredEmail ? authText.expired : authText.tagline}>
            <EmailField
                control={control}
                name="email"
                label={authText.email}
                placeholder={authText.emailPlaceholder}
                autoComplete="username"
                enterKeyHint="next"
                submitBehavior="submit"
                onSubmitEditing={() => setFocus('password')}
            />
            <PasswordField
                control={control}
                name="password"
                label={authText.password}
                autoComplete="current-password"
                enterKeyHint="go"
                onSubmitEditing={submit}
            />
            <Callout message={formError} />
            <Button label={authText.signIn} isBusy={isSubmitting} onPress={submit} />
            <Button variant="link" label={authText.haveInvitation} onPress={() => openScreen('Join')} />
            {device.tokenStore && (
                <Button
                    variant="link"
                    label={authText.server.link(new URL(serverUrl).host)}
                    onPress={() => openScreen('ServerAddress')}
                />
            )}
        </AuthLayout>
    );
}
