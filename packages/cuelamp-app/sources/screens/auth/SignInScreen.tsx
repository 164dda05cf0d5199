import { signInEndpoint } from '@cuelamp/core';
import { StyleSheet } from 'react-native-unistyles';
import { signInWith } from '@/auth/signIn';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { EmailField, PasswordField } from '@/components/forms/TextField';
import { useSubmitForm } from '@/components/forms/useSubmitForm';
import { Inline, Stack } from '@/components/Stack';
import { openScreen } from '@/navigation/navigate';
import { useAuthState, useRuntime } from '@/runtime';
import { authText } from '@/text/auth';
import { AuthLayout } from './AuthLayout';
import { CredentialForm } from './CredentialForm';
import { ServerAddressScreen } from './ServerAddressScreen';
import { SingleSignOnButton } from './SingleSignOnButton';

const formSchema = signInEndpoint.input.pick({ email: true, password: true });

export function SignInScreen() {
    const { auth, device } = useRuntime();
    const expiredEmail = useAuthState((state) => state.expiredEmail);
    const serverUrl = useAuthState(auth.getServerUrl);
    const { control, submit, isSubmitting, formError, setFocus, getValues } = useSubmitForm({
        schema: formSchema,
        defaultValues: { email: expiredEmail ?? '', password: '' },
        offlineMessage: authText.needsInternet,
        onSubmit: (credentials) =>
            signInWith(auth, (api, tokenRequest) =>
                api.callEndpoint(signInEndpoint, { ...credentials, ...tokenRequest }),
            ),
    });

    function openForgotPassword(): void {
        openScreen('ForgotPassword', formSchema.pick({ email: true }).safeParse(getValues()).data);
    }

    if (!serverUrl) return <ServerAddressScreen />;
    return (
        <AuthLayout hasWordmark title={authText.signIn} intro={expiredEmail ? authText.expired : authText.tagline}>
            <CredentialForm onSubmit={submit}>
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
                <Stack gap="sm">
                    <Button label={authText.signIn} isBusy={isSubmitting} onPress={submit} />
                    <SingleSignOnButton />
                </Stack>
            </CredentialForm>
            <Inline isSpread style={styles.links}>
                <Button variant="link" label={authText.forgotPassword.link} onPress={openForgotPassword} />
                <Button variant="link" label={authText.haveInvitation} onPress={() => openScreen('Join')} />
            </Inline>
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

const styles = StyleSheet.create({ links: { flexWrap: 'wrap' } });
