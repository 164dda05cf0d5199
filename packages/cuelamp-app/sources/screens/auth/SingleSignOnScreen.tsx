import { singleSignOnErrorSchema } from '@cuelamp/core';
import { useEffect, useState } from 'react';
import { finishSingleSignOn } from '@/auth/singleSignOn';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Spinner } from '@/components/Spinner';
import { returnToMain } from '@/navigation/navigate';
import { useRuntime } from '@/runtime';
import { authText } from '@/text/auth';
import { describeError } from '@/text/errors';
import { AuthLayout } from './AuthLayout';

const text = authText.singleSignOn;

/** The screen that the server redirects to at the end of single sign-on. */
export function SingleSignOnScreen({ code, error }: { code?: string; error?: string }) {
    const runtime = useRuntime();
    const [exchangeError, setExchangeError] = useState<string>();

    useEffect(() => {
        if (!code) return;
        finishSingleSignOn(runtime, code).then(returnToMain, (cause: unknown) =>
            setExchangeError(describeError(cause, authText.needsInternet)),
        );
    }, [runtime, code]);

    const errorMessage = code
        ? exchangeError
        : text.errors[singleSignOnErrorSchema.catch('invalid_state').parse(error)];
    if (!errorMessage) {
        return (
            <AuthLayout title={text.title} intro={text.inProgress}>
                <Spinner />
            </AuthLayout>
        );
    }
    return (
        <AuthLayout title={text.title} intro={text.failed}>
            <Callout message={errorMessage} />
            <Button label={authText.backToSignIn} onPress={returnToMain} />
        </AuthLayout>
    );
}
