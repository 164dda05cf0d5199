import { serverInfoEndpoint } from '@cuelamp/core';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { TextField } from '@/components/forms/TextField';
import { useSubmitForm } from '@/components/forms/useSubmitForm';
import { goBack } from '@/navigation/navigate';
import { useRuntime } from '@/runtime';
import { createApiClient } from '@/sync/apiClient';
import { authText } from '@/text/auth';
import { commonText } from '@/text/common';
import { AuthLayout } from './AuthLayout';

const serverUrlSchema = z
    .string()
    .trim()
    .transform((text) => (text.includes('://') ? text : `https://${text}`))
    .pipe(z.url({ protocol: /^https?$/, error: authText.server.invalid }))
    .transform((url) => new URL(url).origin);

export function ServerAddressScreen() {
    const { auth, clock } = useRuntime();
    const currentUrl = auth.getServerUrl();
    const { control, submit, isSubmitting, formError } = useSubmitForm({
        schema: z.object({ serverUrl: serverUrlSchema }),
        defaultValues: { serverUrl: currentUrl ?? '' },
        offlineMessage: authText.server.unreachable,
        async onSubmit({ serverUrl }) {
            await createApiClient({ serverUrl, clock }).callEndpoint(serverInfoEndpoint, {});
            // A token must never be sent to another server.
            if (auth.store.getState().user) await auth.signOut();
            await auth.setServerUrl(serverUrl);
            goBack();
        },
    });
    return (
        <AuthLayout title={authText.server.title} intro={authText.server.intro}>
            <TextField
                control={control}
                name="serverUrl"
                label={authText.server.label}
                placeholder={authText.server.placeholder}
                inputMode="url"
                autoCapitalize="none"
                autoCorrect={false}
                onSubmitEditing={submit}
            />
            <Callout message={formError} />
            <Button label={authText.server.submit} isBusy={isSubmitting} onPress={submit} />
            {currentUrl ? <Button variant="link" label={commonText.cancel} onPress={goBack} /> : null}
        </AuthLayout>
    );
}
