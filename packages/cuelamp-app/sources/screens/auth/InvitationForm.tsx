import {
    currentPasswordSchema,
    invitationAcceptEndpoint,
    newAccountSchema,
    type InvitationPreview,
} from '@cuelamp/core';
import { z } from 'zod';
import { signInWith } from '@/auth/signIn';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { InputBox } from '@/components/forms/InputBox';
import { PasswordField, TextField } from '@/components/forms/TextField';
import { useSubmitForm } from '@/components/forms/useSubmitForm';
import { Icon } from '@/components/Icon';
import { Stack } from '@/components/Stack';
import { openScreen, returnToMain } from '@/navigation/navigate';
import { useRuntime } from '@/runtime';
import { authText } from '@/text/auth';
import { CredentialForm } from './CredentialForm';
import { SingleSignOnButton } from './SingleSignOnButton';

const text = authText.join;
const existingAccountSchema = z.object({ password: currentPasswordSchema });

type InvitationFormValues = { name?: string; password: string };

/** Accepts an invitation while signed out, by creating the account or by signing in to the existing one. */
export function InvitationForm({
    code,
    invitation: { email, hasAccount },
}: {
    code: string;
    invitation: InvitationPreview;
}) {
    const { auth } = useRuntime();
    const { control, submit, isSubmitting, formError, setFocus } = useSubmitForm<
        InvitationFormValues,
        InvitationFormValues
    >({
        schema: hasAccount ? existingAccountSchema : newAccountSchema,
        defaultValues: { name: '', password: '' },
        offlineMessage: authText.needsInternet,
        async onSubmit(values) {
            await signInWith(auth, (api, tokenRequest) =>
                api.callEndpoint(invitationAcceptEndpoint, { code, ...values, ...tokenRequest }),
            );
            returnToMain();
        },
    });
    return (
        <CredentialForm onSubmit={submit}>
            <FieldFrame label={authText.email}>
                <InputBox
                    readOnly
                    aria-label={authText.email}
                    autoComplete="username"
                    value={email}
                    leading={<Icon name="lock-closed-outline" size={16} color="secondary" />}
                />
            </FieldFrame>
            {!hasAccount && (
                <TextField
                    control={control}
                    name="name"
                    label={text.name}
                    autoComplete="name"
                    autoCapitalize="words"
                    enterKeyHint="next"
                    submitBehavior="submit"
                    onSubmitEditing={() => setFocus('password')}
                />
            )}
            <PasswordField
                control={control}
                name="password"
                label={authText.password}
                hint={hasAccount ? text.existingPasswordHint : authText.newPasswordHint}
                autoComplete={hasAccount ? 'current-password' : 'new-password'}
                onSubmitEditing={submit}
            />
            <Callout message={formError} />
            <Stack gap="sm">
                <Button label={text.submit} isBusy={isSubmitting} onPress={submit} />
                <SingleSignOnButton invitationCode={code} />
                {hasAccount && (
                    <Button
                        variant="link"
                        label={authText.forgotPassword.link}
                        onPress={() => openScreen('ForgotPassword', { email })}
                    />
                )}
            </Stack>
        </CredentialForm>
    );
}
