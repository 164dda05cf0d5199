import { serverInfoEndpoint } from '@cuelamp/core';
import { useState } from 'react';
import { startSingleSignOn } from '@/auth/singleSignOn';
import { usePublicEndpoint } from '@/auth/usePublicEndpoint';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/runtime';
import { authText } from '@/text/auth';
import { describeError } from '@/text/errors';

/** Renders nothing unless the server has single sign-on set up. */
export function SingleSignOnButton({ invitationCode }: { invitationCode?: string }) {
    const runtime = useRuntime();
    const serverInfo = usePublicEndpoint(serverInfoEndpoint, {});
    const [errorMessage, setErrorMessage] = useState<string>();
    const [startSignIn, isStarting] = useAction(async () => {
        setErrorMessage(undefined);
        try {
            await startSingleSignOn(runtime, invitationCode);
        } catch (error) {
            setErrorMessage(describeError(error, authText.needsInternet));
        }
    });

    if (!serverInfo.data?.hasSingleSignOn) return null;
    return (
        <>
            <Button
                variant="secondary"
                icon="key-outline"
                label={authText.singleSignOn.start}
                isBusy={isStarting}
                onPress={startSignIn}
            />
            <Callout message={errorMessage} />
        </>
    );
}
