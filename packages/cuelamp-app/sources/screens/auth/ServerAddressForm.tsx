import { z } from 'zod';
import { connectToServer, serverUrlSchema } from '@/auth/serverUrl';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { TextField } from '@/components/forms/TextField';
import { useSubmitForm } from '@/components/forms/useSubmitForm';
import { useAuthState, useRuntime } from '@/runtime';
import { authText } from '@/text/auth';

const text = authText.server;
const formSchema = z.object({ serverUrl: serverUrlSchema });

export function ServerAddressForm({ initialUrl = '', onConnected }: { initialUrl?: string; onConnected(): void }) {
    const runtime = useRuntime();
    const isSignedIn = useAuthState((state) => state.user !== null);
    const { control, submit, isSubmitting, formError } = useSubmitForm({
        schema: formSchema,
        defaultValues: { serverUrl: initialUrl },
        offlineMessage: text.unreachable,
        async onSubmit({ serverUrl }) {
            await connectToServer(runtime, serverUrl);
            onConnected();
        },
    });
    return (
        <>
            <TextField
                control={control}
                name="serverUrl"
                label={text.label}
                placeholder={text.placeholder}
                inputMode="url"
                autoCapitalize="none"
                autoCorrect={false}
                onSubmitEditing={submit}
            />
            {isSignedIn && <Callout tone="amber" message={text.signOutWarning} />}
            <Callout message={formError} />
            <Button label={text.submit} isBusy={isSubmitting} onPress={submit} />
        </>
    );
}
