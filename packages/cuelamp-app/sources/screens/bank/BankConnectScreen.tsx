import { bankConnectEndpoint, bankConnectionList, bankSetupEndpoint } from '@cuelamp/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { EmptyState } from '@/components/EmptyState';
import { TextField } from '@/components/forms/TextField';
import { useDiscardGuard } from '@/components/forms/useDiscardGuard';
import { useSubmitForm } from '@/components/forms/useSubmitForm';
import { showToast } from '@/components/overlays/toast';
import { ReadState } from '@/components/ReadState';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { useCallEndpoint, useEndpoint } from '@/sync/useEndpoint';
import { useRecords } from '@/sync/useRecords';
import { bankText } from '@/text/bank';
import { BankSetupButton } from './BankSetupButton';
import { OfflineCallout } from './OfflineCallout';

const setupText = bankText.setup;

function SetupSteps({ setupUrl }: { setupUrl: string }) {
    const navigation = useNavigation();
    const callEndpoint = useCallEndpoint();
    const connections = useRecords(bankConnectionList, {});
    const form = useSubmitForm({
        schema: bankConnectEndpoint.input,
        defaultValues: { setupToken: '' },
        async onSubmit(input) {
            await callEndpoint(bankConnectEndpoint, input);
            await connections.refetch();
            showToast(setupText.done);
            navigation.dispatch(StackActions.popTo('Integrations'));
        },
    });
    useDiscardGuard(form);

    return (
        <>
            <OfflineCallout />
            <Section isPadded title={setupText.signInTitle}>
                <AppText>{setupText.signIn}</AppText>
                <BankSetupButton
                    url={setupUrl}
                    onPasteToken={(setupToken) => form.setValue('setupToken', setupToken, { shouldDirty: true })}
                />
            </Section>
            <Section isPadded title={setupText.pasteTitle}>
                <TextField
                    control={form.control}
                    name="setupToken"
                    label={setupText.token}
                    hint={setupText.tokenNote}
                    autoCapitalize="none"
                    autoComplete="off"
                    autoCorrect={false}
                    enterKeyHint="go"
                    onSubmitEditing={form.submit}
                />
                <Callout message={form.formError} />
                <Button label={setupText.submit} isBusy={form.isSubmitting} onPress={form.submit} />
            </Section>
        </>
    );
}

export function BankConnectScreen() {
    const setup = useEndpoint(bankSetupEndpoint, {});
    return (
        <Screen title={bankText.connect}>
            <ReadState reads={[setup]}>
                {setup.data?.url ? (
                    <SetupSteps setupUrl={setup.data.url} />
                ) : (
                    <EmptyState icon="business-outline" {...bankText.notSetUp} />
                )}
            </ReadState>
        </Screen>
    );
}
