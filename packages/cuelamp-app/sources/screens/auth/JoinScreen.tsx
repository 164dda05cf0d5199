import { mailedLinkSchema } from '@cuelamp/core';
import { z } from 'zod';
import { parseInvitationLink, serverUrlSchema } from '@/auth/serverUrl';
import { Button } from '@/components/Button';
import { TextField } from '@/components/forms/TextField';
import { useSubmitForm } from '@/components/forms/useSubmitForm';
import { returnToMain, setScreenParams } from '@/navigation/navigate';
import { useAuthState, useRuntime } from '@/runtime';
import { authText } from '@/text/auth';
import { commonText } from '@/text/common';
import { AuthLayout } from './AuthLayout';
import { InvitationStep } from './InvitationStep';
import { ServerAddressForm } from './ServerAddressForm';

const linkFormSchema = z.object({ link: mailedLinkSchema });

function LinkStep() {
    const { control, submit } = useSubmitForm({
        schema: linkFormSchema,
        defaultValues: { link: '' },
        onSubmit: async ({ link }) => setScreenParams<'Join'>(parseInvitationLink(link)),
    });
    return (
        <AuthLayout title={authText.join.title} intro={authText.join.linkIntro}>
            <TextField
                control={control}
                name="link"
                label={authText.join.link}
                inputMode="url"
                autoCapitalize="none"
                autoCorrect={false}
                onSubmitEditing={submit}
            />
            <Button label={authText.join.continue} onPress={submit} />
            <Button variant="link" label={commonText.cancel} onPress={returnToMain} />
        </AuthLayout>
    );
}

/** Anyone can craft a link, so the user confirms its server before the app sends anything there. */
function ServerStep({ server }: { server: string | undefined }) {
    const text = authText.server;
    // The parsed origin is shown, because "https://studio.example@other.example" reads as the wrong host.
    const origin = serverUrlSchema.safeParse(server).data;
    return (
        <AuthLayout
            title={origin ? text.confirmTitle : text.title}
            intro={origin ? text.confirmIntro(new URL(origin).host) : text.intro}
        >
            <ServerAddressForm
                initialUrl={origin ?? server}
                onConnected={() => setScreenParams<'Join'>({ server: undefined })}
            />
            <Button variant="link" label={commonText.cancel} onPress={returnToMain} />
        </AuthLayout>
    );
}

export function JoinScreen({ code, server }: { code?: string; server?: string }) {
    const { auth, device } = useRuntime();
    const currentServer = useAuthState(auth.getServerUrl);
    // A browser can only use the server that it was loaded from.
    const isOtherServer = Boolean(device.tokenStore && server && server !== currentServer);

    if (!code) return <LinkStep />;
    if (isOtherServer || !currentServer) return <ServerStep key={server} server={server} />;
    return <InvitationStep code={code} />;
}
