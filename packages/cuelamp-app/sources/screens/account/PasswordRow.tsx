import { accountEndpoint, passwordChangeEndpoint } from '@cuelamp/core';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { PasswordField } from '@/components/forms/TextField';
import { useSubmitForm } from '@/components/forms/useSubmitForm';
import { Sheet } from '@/components/overlays/Sheet';
import { showToast } from '@/components/overlays/toast';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { openScreen } from '@/navigation/navigate';
import { CredentialForm } from '@/screens/auth/CredentialForm';
import { useCallEndpoint, useEndpoint } from '@/sync/useEndpoint';
import { accountText } from '@/text/account';
import { authText } from '@/text/auth';

const text = accountText.password;

function PasswordChangeSheet({ email, onClose }: { email: string | undefined; onClose(): void }) {
    const callEndpoint = useCallEndpoint();
    const { control, submit, isSubmitting, isDirty, formError, setFocus } = useSubmitForm({
        schema: passwordChangeEndpoint.input,
        defaultValues: { password: '', newPassword: '' },
        async onSubmit(passwords) {
            await callEndpoint(passwordChangeEndpoint, passwords);
            onClose();
            showToast(text.changed);
        },
    });
    return (
        <Sheet title={text.change} isDirty={isDirty} onClose={onClose}>
            <CredentialForm username={email} onSubmit={submit}>
                <Section isPadded footer={text.footer}>
                    <PasswordField
                        control={control}
                        name="password"
                        label={text.current}
                        autoComplete="current-password"
                        enterKeyHint="next"
                        submitBehavior="submit"
                        onSubmitEditing={() => setFocus('newPassword')}
                    />
                    <PasswordField
                        control={control}
                        name="newPassword"
                        label={authText.newPassword}
                        hint={authText.newPasswordHint}
                        autoComplete="new-password"
                        onSubmitEditing={submit}
                    />
                </Section>
                <Callout message={formError} />
                <Button label={text.change} isBusy={isSubmitting} onPress={submit} />
            </CredentialForm>
        </Sheet>
    );
}

export function PasswordRow() {
    const account = useEndpoint(accountEndpoint, {}).data;
    const [isChanging, setIsChanging] = useState(false);

    // Without a current password to ask for, the emailed link is the proof of identity.
    if (account && !account.hasPassword) {
        return (
            <Row
                icon="key-outline"
                iconColor="amber"
                title={text.set}
                subtitle={text.setHint}
                onPress={() => openScreen('ForgotPassword', { email: account.email })}
            />
        );
    }
    return (
        <>
            <Row icon="key-outline" iconColor="amber" title={text.change} onPress={() => setIsChanging(true)} />
            {isChanging && <PasswordChangeSheet email={account?.email} onClose={() => setIsChanging(false)} />}
        </>
    );
}
