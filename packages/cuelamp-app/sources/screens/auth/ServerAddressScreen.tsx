import { Button } from '@/components/Button';
import { goBack, openScreen } from '@/navigation/navigate';
import { useRuntime } from '@/runtime';
import { authText } from '@/text/auth';
import { commonText } from '@/text/common';
import { AuthLayout } from './AuthLayout';
import { ServerAddressForm } from './ServerAddressForm';

export function ServerAddressScreen() {
    const currentUrl = useRuntime().auth.getServerUrl();
    return (
        <AuthLayout title={authText.server.title} intro={authText.server.intro}>
            <ServerAddressForm initialUrl={currentUrl} onConnected={goBack} />
            {currentUrl ? (
                <Button variant="link" label={commonText.cancel} onPress={goBack} />
            ) : (
                <Button variant="link" label={authText.haveInvitation} onPress={() => openScreen('Join')} />
            )}
        </AuthLayout>
    );
}
